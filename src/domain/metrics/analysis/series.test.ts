import fc from 'fast-check';
import mean from 'lodash/mean';
import {LiveChartSeries} from './liveChartSeries';
import {ProfileSeries} from './profileSeries';
import {RollingSeries} from './rollingSeries';

const TWELVE_HOURS_S = 12 * 3600;

it('averages any window of a rolling series like a direct calculation', () => {
  const readings = fc.array(fc.option(fc.nat(2000), {nil: undefined}), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(readings, fc.integer({min: 1, max: 20}), (values, windowS) => {
      const series = new RollingSeries(20);
      values.forEach(value => series.appendValue(value, 1));
      const windowValues = values
        .slice(-windowS)
        .filter(value => value !== undefined);

      expect(series.getAverage(windowS)).toBe(
        windowValues.length > 0 ? mean(windowValues) : undefined,
      );
    }),
  );
});

it('keeps 120 chart points after 12 hours', () => {
  const series = new LiveChartSeries();

  series.appendValue(200, TWELVE_HOURS_S);

  expect(series.values).toHaveLength(120);
});

it('charts a dropout as a gap', () => {
  const series = new LiveChartSeries();

  [100, undefined, 300].forEach(value => series.appendValue(value, 5));

  expect(series.values).toEqual([100, null, 300]);
});

describe('the profile of 12 hours at 8 m/s that climb to 432 m', () => {
  const series = new ProfileSeries();
  for (let t = 0; t <= TWELVE_HOURS_S; t++) {
    series.appendPoint(8 * t, t / 100);
  }

  it('has at most 240 points', () => {
    expect(series.values.length).toBeLessThanOrEqual(240);
  });

  it('has half the height in its middle', () => {
    expect(series.values[Math.floor(series.values.length / 2)]).toBeCloseTo(
      216,
      -1,
    );
  });
});
