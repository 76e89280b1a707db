import fc from 'fast-check';
import times from 'lodash/times';
import {
  createPoint,
  createPoints,
} from '../../../__tests__/support/routeFixtures';
import {completeTask} from '../task';
import {measureGeometry} from './analyzeRoute';
import {interpolateElevationM} from './elevationProfile';

/** Each section is a length in meters and a grade in percent. */
function measureSections(...sections: [number, number][]) {
  let [distanceM, eleM] = [0, 500];
  const points = sections.map(([lengthM, gradePct]) => {
    distanceM += lengthM;
    eleM += (lengthM * gradePct) / 100;
    return createPoint(0, distanceM, eleM);
  });
  return completeTask(measureGeometry([createPoint(0, 0, 500), ...points]));
}

it('sums the ascent of two hills', () => {
  const {ascentM} = measureSections(
    [1000, 5],
    [500, 0],
    [1000, -3],
    [500, 0],
    [2000, 4],
  );

  expect(ascentM).toBeCloseTo(50 + 80, 0);
});

it('counts no ascent for noise of 1 m on a flat road', () => {
  const points = times(500, index =>
    createPoint(0, 13 * index, 100 + Math.sin(index ** 2)),
  );

  expect(completeTask(measureGeometry(points)).ascentM).toBe(0);
});

it('has no ascent without elevation', () => {
  expect(
    completeTask(measureGeometry(createPoints([0, 0], [0, 900]))).ascentM,
  ).toBeUndefined();
});

it('bridges a point without elevation', () => {
  const {profile} = completeTask(
    measureGeometry(createPoints([0, 0, 100], [0, 500], [0, 1000, 200])),
  );

  expect(interpolateElevationM(profile, 500)).toBeCloseTo(150, 1);
});

it('excludes the flat road around a climb', () => {
  const {climbs} = measureSections([3000, 0], [2000, 6], [3000, 0]);

  expect(climbs).toMatchObject([
    {
      startM: expect.closeTo(3000, -2),
      endM: expect.closeTo(5000, -2),
      gainM: expect.closeTo(120, -1),
    },
  ]);
});

it.each([
  [
    'a climb with a short flat',
    1,
    [
      [1000, 6],
      [400, 0],
      [1000, 6],
    ],
  ],
  [
    'climbs on both sides of a descent',
    2,
    [
      [1000, 6],
      [1000, -4],
      [1000, 6],
    ],
  ],
  ['a false flat', 0, [[8000, 2.5]]],
  ['a short ramp', 0, [[300, 12]]],
])('counts %s as %d', (_description, expectedCount, sections) => {
  expect(measureSections(...sections).climbs).toHaveLength(expectedCount);
});

it('never returns overlapping climbs', () => {
  const section = fc.tuple(
    fc.integer({min: 50, max: 3000}),
    fc.integer({min: -12, max: 12}),
  );

  fc.assert(
    fc.property(fc.array(section, {minLength: 1}), sections => {
      const boundsM = measureSections(...sections).climbs.flatMap(
        ({startM, endM}) => [startM, endM],
      );

      expect(boundsM).toEqual(
        boundsM.toSorted((first, second) => first - second),
      );
    }),
  );
});
