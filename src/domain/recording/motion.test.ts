import {
  applyReadings,
  createFixes,
  repeatValue,
} from '../../../__tests__/support/recordingFixtures';

/** Rides at 10 m/s by GPS. `getEntry` overrides the readings of each second. */
function applyRide(durationS, getEntry, options?) {
  const entries = createFixes(repeatValue(10, durationS)).map((fix, index) => ({
    fix,
    ...getEntry(index, fix),
  }));
  return applyReadings(entries, options);
}

it('takes distance from a wheel sensor that roughly agrees with GPS', () => {
  const {recording} = applyRide(100, () => ({sensors: {wheelSpeedMs: 10.5}}));

  expect(recording.sample.distanceM).toBeCloseTo(1050);
});

it('follows GPS once a wheel sensor has disagreed for 5 s', () => {
  const {recording} = applyRide(5, () => ({sensors: {wheelSpeedMs: 5}}));

  expect(recording.sample.speedMs).toBe(10);
});

it('keeps a wheel sensor that disagrees with a poor fix', () => {
  const {recording} = applyRide(20, (_, fix) => ({
    fix: {...fix, accuracyM: 40},
    sensors: {wheelSpeedMs: 5},
  }));

  expect(recording.sample.speedMs).toBe(5);
});

it('does not auto-pause when the magnet slips', () => {
  const {events} = applyRide(30, index => ({
    sensors: {wheelSpeedMs: index < 10 ? 10 : 0},
  }));

  expect(events.filter(({type}) => type === 'paused')).toEqual([]);
});

it('counts a tunnel once when the wheel sensor drops out inside it', () => {
  const {recording} = applyRide(100, (index, fix) => ({
    fix: index >= 20 && index < 80 ? undefined : fix,
    sensors: index < 50 ? {wheelSpeedMs: 10} : {},
  }));

  expect(recording.sample.distanceM).toBeCloseTo(1000, 0);
});

it("adds no jump when another wheel sensor's total takes over", () => {
  const {recording} = applyRide(20, index => ({
    sensors: {
      wheelSpeedMs: 10,
      wheelDistanceM: 10 * index + (index < 10 ? 0 : 5000),
    },
  }));

  expect(recording.sample.distanceM).toBeCloseTo(200);
});

it.each([
  ['ride', {trainerSpeedMs: 9, footpodSpeedMs: 3}, undefined],
  ['run', {wheelSpeedMs: 8, footpodSpeedMs: 3}, 3],
  ['indoorRide', {trainerSpeedMs: 9, virtualSpeedMs: 7}, 9],
  ['indoorRide', {wheelSpeedMs: 0, virtualSpeedMs: 7}, 7],
  ['indoorRide', {hr: 140}, undefined],
])('selects the speed of a %s from %j', (sport, sensors, expectedSpeedMs) => {
  const {recording} = applyReadings([{sensors}], {sport});

  expect(recording.sample.speedMs).toBe(expectedSpeedMs);
});
