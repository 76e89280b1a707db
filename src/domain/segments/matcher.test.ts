import fc from 'fast-check';
import {createNoise} from '../../../__tests__/support/recordingFixtures';
import {createPoints} from '../../../__tests__/support/routeFixtures';
import {
  createSegment,
  createTrackSamples,
  ROAD,
  SPRINT,
} from '../../../__tests__/support/segmentFixtures';
import {movePoint} from '../geo/point';
import {completeTask} from '../task';
import {interpolateTimeS, SPLIT_COUNT} from './effort';
import {findEfforts} from './findEfforts';

/** Three legs of 300 m, 20 m apart. */
const HAIRPINS = createPoints(
  [0, 0],
  [300, 0],
  [300, 20],
  [0, 20],
  [0, 40],
  [300, 40],
);
const LOOP = createPoints([0, 0], [0, 250], [250, 250], [250, 0], [0, 0]);

function listEfforts(samples, points = SPRINT) {
  return completeTask(findEfforts(samples, [createSegment(points)]));
}

function listTimesS(samples, points?) {
  return listEfforts(samples, points).map(({elapsedS}) => Math.round(elapsedS));
}

function createRide(...offsets) {
  return createTrackSamples(createPoints(...offsets));
}

function insertPause(samples, startT, durationS) {
  return samples.map(sample =>
    sample.t > startT ? {...sample, t: sample.t + durationS} : sample,
  );
}

function removePositions(samples, startT, endT) {
  return samples.map(sample =>
    sample.t > startT && sample.t < endT ? {t: sample.t} : sample,
  );
}

describe('timing', () => {
  const sparseSamples = createTrackSamples(ROAD, 8, 10);

  it('interpolates the start between two samples', () => {
    expect(listEfforts(sparseSamples)[0].startT).toBeCloseTo(1 + 500 / 8, 1);
  });

  it('interpolates the finish between two samples', () => {
    const [{startT, elapsedS}] = listEfforts(sparseSamples);

    expect(startT + elapsedS).toBeCloseTo(1 + 1500 / 8, 0);
  });

  it('counts a pause on the segment', () => {
    expect(listTimesS(insertPause(createTrackSamples(ROAD), 90, 300))).toEqual([
      400,
    ]);
  });

  it('excludes a pause just before the start', () => {
    const samples = createTrackSamples(createPoints([0, -21.5], [0, 1100]), 2);

    expect(listEfforts(insertPause(samples, 11, 300))[0].elapsedS).toBeCloseTo(
      500,
      0,
    );
  });

  it('excludes a pause just before the finish', () => {
    expect(
      listTimesS(insertPause(createRide([0, -104], [0, 1100]), 111, 300)),
    ).toEqual([100]);
  });

  it('times an activity that is exactly the segment', () => {
    expect(listTimesS(createTrackSamples(SPRINT))).toEqual([100]);
  });

  it('times from the last of two starts', () => {
    expect(
      listTimesS(createRide([0, -100], [0, 30], [0, -100], [0, 1100])),
    ).toEqual([100]);
  });

  it('records where on the segment the time was spent', () => {
    const [effort] = listEfforts(
      insertPause(createTrackSamples(ROAD), 101, 60),
    );

    expect(
      [0.25, 0.75].map(fraction =>
        Math.round(interpolateTimeS(effort, fraction)),
      ),
    ).toEqual([25, 135]);
  });
});

describe('direction', () => {
  it('ignores the wrong direction', () => {
    expect(listTimesS(createTrackSamples(ROAD.toReversed()))).toEqual([]);
  });

  it('ignores a loop in the wrong direction', () => {
    const samples = createTrackSamples([...LOOP, ...LOOP].reverse());

    expect(listTimesS(samples, LOOP)).toEqual([]);
  });

  it.each([-200, 0, 10])(
    'finds one effort after descending to %i m from the start',
    turnM => {
      expect(listTimesS(createRide([0, 1200], [0, turnM], [0, 1200]))).toEqual([
        100,
      ]);
    },
  );

  it('abandons an attempt that turns back', () => {
    expect(
      listTimesS(createRide([0, -100], [0, 500], [0, -100], [0, 1100])),
    ).toEqual([100]);
  });

  it('counts one effort after returning to the start from 80 m', () => {
    expect(
      listTimesS(createRide([0, -100], [0, 80], [0, -10], [0, 1100])),
    ).toEqual([100]);
  });
});

describe('following the line', () => {
  it('ignores a parallel road', () => {
    expect(listTimesS(createRide([40, -100], [40, 1100]))).toEqual([]);
  });

  it('ignores a parallel road that shares both ends', () => {
    const samples = createRide(
      [0, -100],
      [0, 200],
      [40, 220],
      [40, 780],
      [0, 800],
      [0, 1100],
    );

    expect(listTimesS(samples)).toEqual([]);
  });

  it('follows hairpins', () => {
    expect(listTimesS(createTrackSamples(HAIRPINS), HAIRPINS)).toEqual([94]);
  });

  it('rejects a shortcut across hairpins', () => {
    const samples = createRide(
      [0, 0],
      [200, 0],
      [200, 20],
      [0, 20],
      [0, 40],
      [350, 40],
    );

    expect(listTimesS(samples, HAIRPINS)).toEqual([]);
  });

  it.each([
    [500, [100]],
    [400, []],
  ])(
    'requires the turning point of an out-and-back: a turn at %i m gives %j',
    (turnM, expectedTimesS) => {
      const samples = createRide([0, -50], [0, turnM], [0, -50]);

      expect(
        listTimesS(samples, createPoints([0, 0], [0, 500], [0, 0])),
      ).toEqual(expectedTimesS);
    },
  );

  it('bridges a GPS gap around a hairpin', () => {
    const samples = removePositions(createTrackSamples(HAIRPINS), 15, 50);

    expect(listTimesS(samples, HAIRPINS)).toEqual([94]);
  });

  it.each([
    ['start', 20, 80],
    ['finish', 120, 180],
  ])('times nothing if a long GPS gap hides the %s', (_end, startT, endT) => {
    expect(
      listTimesS(removePositions(createTrackSamples(ROAD), startT, endT)),
    ).toEqual([]);
  });

  it('survives a single outlier', () => {
    const samples = createTrackSamples(ROAD);
    Object.assign(samples[100], movePoint(samples[100], 200, 90));

    expect(listTimesS(samples)).toEqual([100]);
  });
});

describe('several efforts', () => {
  it('times overlapping segments independently', () => {
    const segments = [
      createSegment(),
      createSegment(createPoints([0, 400], [0, 2400]), {name: 'Long'}),
    ];

    const efforts = completeTask(
      findEfforts(createTrackSamples(ROAD), segments),
    );

    expect(
      efforts.map(({segmentId, elapsedS}) => [segmentId, Math.round(elapsedS)]),
    ).toEqual([
      ['Sprint', 100],
      ['Long', 200],
    ]);
  });

  it('times each lap of a loop', () => {
    const samples = createTrackSamples([...LOOP, ...LOOP, ...LOOP], 8);

    expect(listTimesS(samples, LOOP)).toEqual([125, 125, 125]);
  });

  it('times each lap of a loop that ends past its start', () => {
    const samples = createTrackSamples([...LOOP, ...LOOP, LOOP[1]]);

    expect(listTimesS(samples, [...LOOP, ...createPoints([0, 60])])).toEqual([
      106, 106,
    ]);
  });
});

describe('with 3 m of GPS noise', () => {
  const rides = fc.record({
    seed: fc.string(),
    speedMs: fc.integer({min: 3, max: 15}),
    intervalS: fc.integer({min: 1, max: 5}),
  });

  function listNoisyEfforts({seed, speedMs, intervalS}) {
    const getNoiseM = createNoise(seed, 3);
    const [before, after] = createPoints([-100, 0], [400, 40]);
    const samples = createTrackSamples(
      [before, ...HAIRPINS, after],
      speedMs,
      intervalS,
    ).map(sample => ({
      ...sample,
      ...movePoint(movePoint(sample, getNoiseM(), 0), getNoiseM(), 90),
    }));
    return listEfforts(samples, HAIRPINS);
  }

  it('finds one effort within the time that 12 m take', () => {
    fc.assert(
      fc.property(rides, ride => {
        const efforts = listNoisyEfforts(ride);

        expect(efforts).toHaveLength(1);
        expect(Math.abs(efforts[0].elapsedS * ride.speedMs - 940)).toBeLessThan(
          12,
        );
      }),
      {numRuns: 30},
    );
  });

  it('records every split in ascending order', () => {
    fc.assert(
      fc.property(rides, ride => {
        const [{splitsS}] = listNoisyEfforts(ride);

        expect(splitsS).toHaveLength(SPLIT_COUNT + 1);
        expect(splitsS).toEqual(
          splitsS.toSorted((first, second) => first - second),
        );
      }),
      {numRuns: 30},
    );
  });
});
