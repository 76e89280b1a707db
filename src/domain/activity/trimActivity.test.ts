import fc from 'fast-check';
import {
  createActivityData,
  createWeatherRecord,
} from '../../../__tests__/support/activityFixtures';
import {analyzeActivity} from '../analysis/analysis';
import {completeTask} from '../task';
import {trimActivity} from './trimActivity';

const DATA = createActivityData([
  {durationS: 20, speedMs: 5},
  {pauseS: 40},
  {durationS: 20, speedMs: 5},
]);

it('has the totals of exactly the samples in the range', () => {
  fc.assert(
    fc.property(fc.nat(39), fc.nat(39), (first, second) => {
      const range = {
        startIndex: Math.min(first, second),
        endIndex: Math.max(first, second),
      };
      const sampleCount = Math.abs(first - second) + 1;

      const {summary} = completeTask(
        analyzeActivity(trimActivity(DATA, range)),
      );

      expect(summary).toMatchObject({
        movingS: sampleCount,
        distanceM: 5 * sampleCount,
      });
    }),
  );
});

it('starts at the end of a pause that precedes the range', () => {
  const {activity} = trimActivity(DATA, {startIndex: 20, endIndex: 39});

  expect(activity.startedAt).toBe('2026-09-10T08:01:00.000Z');
});

it('keeps only the laps that end inside the range', () => {
  const laps = [5, 15, 75].map(endT => ({endT, trigger: 'manual'}));

  const result = trimActivity({...DATA, laps}, {startIndex: 10, endIndex: 25});

  expect(result.laps).toEqual([{endT: 5, trigger: 'manual'}]);
});

it('keeps the weather that was in effect at the new start', () => {
  const weatherRecords = [0, 5, 15].map(t =>
    createWeatherRecord({t, temperatureC: t}),
  );

  const result = trimActivity(
    {...DATA, weatherRecords},
    {startIndex: 10, endIndex: 39},
  );

  expect(result.weatherRecords).toMatchObject([
    {t: 0, temperatureC: 5},
    {t: 5, temperatureC: 15},
  ]);
});

it('rejects a range beyond the last sample', () => {
  expect(() => trimActivity(DATA, {startIndex: 0, endIndex: 40})).toThrow(
    RangeError,
  );
});
