import {createFix} from '../../../__tests__/support/recordingFixtures';
import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {saveBike, setActiveBike} from '../../core/slices/bikes.slice';
import {DEFAULT_BIKE_SETUP} from '../../domain/bike';

/** Climbs northward at 5% and 4 m/s, at 85 kg with the bike. */
async function recordClimb({
  sensorNames = [],
  sport = 'ride',
  tier = 'tier1',
  bike = {},
  weather = undefined,
} = {}) {
  const phone = await launchWithSensors(sensorNames, {
    tier,
    profile: {weightKg: 76},
  });
  const {store, recorder, snapshots} = phone.runtime;
  store.dispatch(
    saveBike({
      ...DEFAULT_BIKE_SETUP,
      id: 'chosen',
      name: 'Chosen',
      cda: 0.32,
      ...bike,
    }),
  );
  store.dispatch(setActiveBike('chosen'));
  snapshots.addSource(() => ({weather}));
  phone.rider.setTrack([createFix(0, {ele: 0}), createFix(2000, {ele: 100})]);
  recorder.startRecording(sport);
  await phone.moveRider(4, 40);
  return phone;
}

// Slope and tires need 45.8 N, drag 0.196 × (air speed)², and the drivetrain loses 2.4%.
it.each([
  ['no weather', {}, '201'],
  [
    'a north wind of 5 m/s',
    {weather: {windSpeedMs: 5, windDirectionDeg: 0}},
    '253',
  ],
  [
    'a tailwind faster than the rider',
    {weather: {windSpeedMs: 9, windDirectionDeg: 180}},
    '168',
  ],
  ['a bike on gravel', {bike: {crr: 0.01}}, '218'],
])('estimates the climb with %s', async (_name, options, expected) => {
  const phone = await recordClimb(options);

  expect(phone.readMetric('estPower')).toBe(expected);
});

it.each([
  ['with a power meter', {sensorNames: ['powerMeter']}],
  ['indoors', {sport: 'indoorRide', sensorNames: ['speed']}],
  ['on a run', {sport: 'run'}],
  ['for a free user', {tier: 'free'}],
])('stores no estimate %s', async (_name, options) => {
  const phone = await recordClimb(options);

  expect((await phone.saveActivity()).hasEstPower).toBe(false);
});

it('stores the estimate with the ride', async () => {
  const phone = await recordClimb();

  expect((await phone.saveActivity()).hasEstPower).toBe(true);
});

it('stores no estimate during a short dropout of the power meter', async () => {
  const phone = await recordClimb({sensorNames: ['powerMeter']});

  phone.sensors.devices.powerMeter.setInRange(false);
  await phone.advanceTime(20);

  expect((await phone.saveActivity()).hasEstPower).toBe(false);
});

it('takes over when the power meter stays silent', async () => {
  const phone = await recordClimb({sensorNames: ['powerMeter']});

  phone.sensors.devices.powerMeter.setInRange(false);
  await phone.advanceTime(40);

  expect(phone.readMetric('estPower')).toBe('201');
});
