import fc from 'fast-check';
import {
  applyFixes,
  createFix,
  createFixes,
  createNoise,
  repeatValue,
} from '../../../__tests__/support/recordingFixtures';
import {movePoint} from '../geo/point';

const SEEDS = ['a', 'b', 'c', 'd', 'e'];

/** Ten minutes at one position with 5 m of position noise. */
function createRestStop(seed, northM, {hasSpeed = true} = {}) {
  const generateNoise = createNoise(seed, 1);
  return repeatValue(0, 600).map(() => ({
    ...movePoint(
      createFix(northM + 5 * generateNoise()),
      5 * generateNoise(),
      90,
    ),
    accuracyM: 5,
    ele: 500 + 5 * generateNoise(),
    speedMs: hasSpeed ? 0.25 + 0.25 * generateNoise() : undefined,
  }));
}

describe.each(SEEDS)('a rest stop with noise seed %s', seed => {
  const approach = createFixes(repeatValue(5, 21)).map(fix => ({
    ...fix,
    ele: 500,
  }));
  const fixes = [...approach, ...createRestStop(seed, 105)];

  it.each([true, false])(
    'adds under 10 m when isAutoPauseEnabled is %s',
    isAutoPauseEnabled => {
      expect(
        applyFixes(fixes, {isAutoPauseEnabled}).recording.sample.distanceM,
      ).toBeLessThan(110);
    },
  );

  it('adds no ascent', () => {
    expect(applyFixes(fixes).recording.activityStatistics.ascentM).toBe(0);
  });

  it('pauses once', () => {
    expect(
      applyFixes(fixes).events.filter(({type}) => type === 'paused'),
    ).toHaveLength(1);
  });

  it('adds no distance when the receiver reports no speed', () => {
    const {recording} = applyFixes(createRestStop(seed, 0, {hasSpeed: false}));

    expect(recording.sample.distanceM).toBe(0);
  });
});

describe('a 60 s tunnel at 8 m/s', () => {
  const fixes = createFixes(repeatValue(8, 81)).fill(undefined, 10, 70);
  const {activityStatistics} = applyFixes(fixes).recording;

  it('counts toward the distance', () => {
    expect(activityStatistics.distanceM).toBeCloseTo(640, 0);
  });

  it('counts toward the moving time', () => {
    expect(activityStatistics.movingS).toBe(81);
  });

  it('causes no speed spike', () => {
    expect(activityStatistics.speedMs.max).toBe(8);
  });
});

describe('a 1 km ride with outliers', () => {
  const fixes = createFixes(repeatValue(8, 126));
  fixes[40] = {...fixes[40], lat: 0, lon: 0};
  fixes[80] = {...fixes[80], ...movePoint(fixes[80], 500, 90), speedMs: 35};
  const {activityStatistics} = applyFixes(fixes).recording;

  it('measures 1 km', () => {
    expect(activityStatistics.distanceM).toBeCloseTo(1000, 0);
  });

  it('keeps its maximum speed', () => {
    expect(activityStatistics.speedMs.max).toBe(8);
  });
});

it('does not bridge a gap that implies an implausible speed', () => {
  const fixes = [
    ...createFixes(repeatValue(8, 11)),
    ...repeatValue(undefined, 60),
    ...createFixes(repeatValue(8, 11), 5000),
  ];

  expect(applyFixes(fixes).recording.sample.distanceM).toBeCloseTo(160, 0);
});

it('recovers from a first fix that is far from the true position', () => {
  const fixes = [
    createFix(-3000, {speedMs: 0}),
    ...createFixes(repeatValue(8, 11)),
  ];

  expect(applyFixes(fixes).recording.sample.distanceM).toBeCloseTo(80, 0);
});

it('ignores a fix with the accuracy of a cell tower', () => {
  const {recording} = applyFixes([createFix(0, {accuracyM: 800})]);

  expect(recording.sample.lat).toBeUndefined();
});

it('counts the distance of pushing a bike below the clear speed', () => {
  const {recording} = applyFixes(createFixes(repeatValue(0.6, 1001)));

  expect(recording.sample.distanceM).toBeGreaterThan(570);
});

it('derives 5 m/s from fixes 5 m apart that report no speed', () => {
  const {recording} = applyFixes(
    [0, 5, 10, 15, 20, 25].map(northM => createFix(northM)),
  );

  expect(recording).toMatchObject({
    status: 'recording',
    sample: {speedMs: expect.closeTo(5, 2)},
  });
});

it('does not take the error of a first fix without speed as the maximum speed', () => {
  const {recording} = applyFixes(
    [-10, 3, 6, 9, 12, 15].map(northM => createFix(northM)),
  );

  expect(recording.activityStatistics.speedMs.max).toBeCloseTo(22 / 4, 1);
});

it('does not derive the speed of a run from a jump of 25 m', () => {
  const {recording} = applyFixes(
    [0, 3, 6, 9, 12, 37, 40, 43, 46, 49].map(northM => createFix(northM)),
    {sport: 'run'},
  );

  expect(recording.activityStatistics.speedMs.max).toBeCloseTo(3, 1);
});

it('never decreases the distance, whatever the fixes', () => {
  const fixes = fc
    .tuple(
      fc.integer({min: -300, max: 300}),
      fc.option(fc.nat(60), {nil: undefined}),
      fc.nat(80),
      fc.nat(900),
    )
    .map(([northM, speedMs, accuracyM, ele]) =>
      createFix(northM, {speedMs, accuracyM, ele}),
    );
  fc.assert(
    fc.property(
      fc.array(fc.option(fixes, {nil: undefined}), {
        maxLength: 60,
        size: 'max',
      }),
      entries => {
        const intervals = applyFixes(entries).events.flatMap(
          event => event.interval ?? [],
        );
        expect(intervals.filter(({distanceM}) => !(distanceM >= 0))).toEqual(
          [],
        );
      },
    ),
  );
});
