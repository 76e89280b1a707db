import range from 'lodash/range';
import {createNoise} from '../../../__tests__/support/recordingFixtures';
import {completeTask} from '../task';
import {listIntervals, summarizeIntervals} from './sampleStream';

const SEEDS = ['a', 'b', 'c', 'd', 'e'];

/** Rides 10 km at 8 m/s over the terrain that `getEleM` gives by distance. */
function listRideIntervals(getEleM, values = {}) {
  const samples = range(1, 1251).map(t => ({
    t,
    distanceM: 8 * t,
    ele: getEleM(8 * t),
    ...values,
  }));
  return completeTask(
    listIntervals(samples, [], {sport: 'ride', athlete: {weightKg: 70}}),
  );
}

function measureAscentM(getEleM, values?) {
  const intervals = listRideIntervals(getEleM, values);
  return completeTask(summarizeIntervals(intervals)).ascentM;
}

function getHillEleM(distanceM, heightM) {
  return heightM * Math.max(0, 1 - Math.abs(distanceM - 5000) / 2000);
}

it.each(SEEDS)(
  'counts under 10 m on a flat ride with ±3 m of noise (seed %s)',
  seed => {
    expect(measureAscentM(createNoise(seed, 3))).toBeLessThan(10);
  },
);

it.each(SEEDS)(
  'counts a 100 m hill within 10 m with ±3 m of noise (seed %s)',
  seed => {
    const generateNoise = createNoise(seed, 3);

    const ascentM = measureAscentM(
      distanceM => getHillEleM(distanceM, 100) + generateNoise(),
    );

    expect(Math.abs(ascentM - 100)).toBeLessThan(10);
  },
);

it('counts a 3 m rise in clean barometric altitude', () => {
  expect(measureAscentM(distanceM => getHillEleM(distanceM, 3))).toBeCloseTo(
    3,
    1,
  );
});

it('ignores slow drift within the reported vertical accuracy', () => {
  expect(
    measureAscentM(distanceM => 2 * Math.sin(distanceM / 200), {
      eleAccuracyM: 6,
    }),
  ).toBe(0);
});

it('adds no ascent when the altitude source changes by 48 m', () => {
  expect(measureAscentM(distanceM => (distanceM < 5000 ? 100 : 148))).toBe(0);
});

it('measures the grade of a steady climb', () => {
  expect(
    listRideIntervals(distanceM => 0.06 * distanceM).at(-1).gradePct,
  ).toBeCloseTo(6, 1);
});
