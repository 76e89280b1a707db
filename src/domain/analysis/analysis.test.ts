import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {
  analyzeSections,
  createActivityData,
} from '../../../__tests__/support/activityFixtures';
import {completeTask} from '../task';
import {analyzeActivity} from './analysis';
import {listZoneDurationsS} from './histogram';

it('analyzes an activity without samples', () => {
  expect(analyzeSections([])).toMatchObject({
    elapsedS: 0,
    laps: [],
    bestEfforts: [],
    analysis: {track: '', series: {points: []}},
  });
});

it('reports progress that never decreases', () => {
  const data = createActivityData([{durationS: 2000, speedMs: 8}]);

  const fractions = [...analyzeActivity(data)];

  expect(fractions).toEqual(
    fractions.toSorted((first, second) => first - second),
  );
});

describe('splits', () => {
  it('interpolates the time at each kilometer', () => {
    const {analysis} = analyzeSections([{durationS: 500, speedMs: 3}]);

    expect(analysis.splits.metric[0].movingS).toBeCloseTo(333.33);
  });

  it('ends with the remainder', () => {
    const {analysis} = analyzeSections([{durationS: 500, speedMs: 5}]);

    expect(analysis.splits.imperial.map(split => split.endDistanceM)).toEqual([
      1609.344, 2500,
    ]);
  });

  it('leaves a pause out of its split', () => {
    const {analysis} = analyzeSections([
      {durationS: 100, speedMs: 5},
      {pauseS: 60},
      {durationS: 100, speedMs: 5},
    ]);

    expect(analysis.splits.metric).toMatchObject([{movingS: 200}]);
  });
});

describe('laps', () => {
  it('add up to the moving time wherever they end', () => {
    const data = createActivityData([
      {durationS: 20, speedMs: 5},
      {pauseS: 10},
      {durationS: 20, speedMs: 5},
    ]);

    fc.assert(
      fc.property(fc.array(fc.nat(60)), endTimes => {
        const lapEnds = endTimes
          .toSorted((first, second) => first - second)
          .map(endT => ({endT, trigger: 'manual'}));

        const {laps} = completeTask(analyzeActivity({...data, laps: lapEnds}));

        expect(sumBy(laps, 'movingS')).toBe(40);
      }),
    );
  });
});

describe('chart series', () => {
  it('has at most 240 points', () => {
    const {analysis} = analyzeSections([{durationS: 5000, speedMs: 8}]);

    expect(analysis.series.points).toHaveLength(240);
  });

  it('spaces an outdoor activity by distance', () => {
    const {analysis} = analyzeSections([
      {durationS: 600, speedMs: 2},
      {durationS: 100, speedMs: 12},
    ]);

    expect(analysis.series.points[119]).toMatchObject({
      distanceM: 1200,
      speedMs: 2,
    });
  });

  it('spaces an indoor ride by time', () => {
    const {analysis} = analyzeSections([{durationS: 480, speedMs: 8}], {
      sport: 'indoorRide',
    });

    expect(analysis.series.axis).toBe('movingS');
  });

  it('has a gap where a sensor dropped out', () => {
    const {analysis} = analyzeSections([
      {durationS: 1, speedMs: 8, hr: 140},
      {durationS: 2, speedMs: 8},
      {durationS: 1, speedMs: 8, hr: 150},
    ]);

    expect(analysis.series.points.map(({hr}) => hr)).toEqual([
      140,
      undefined,
      undefined,
      150,
    ]);
  });
});

it('counts a reading on a lower bound toward that zone', () => {
  const {analysis} = analyzeSections([
    {durationS: 30, hr: 139},
    {durationS: 20, hr: 140},
  ]);

  expect(listZoneDurationsS(analysis.histograms.hr, [100, 120, 140])).toEqual([
    0, 30, 20,
  ]);
});
