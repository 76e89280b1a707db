import {
  createPoints,
  createRouteDraft,
} from '../../../../__tests__/support/routeFixtures';
import {getMetric} from '../catalog';

/** 1 km flat, 2 km at 6%, 1 km at -5%, 1 km at 8%. */
const route = createRouteDraft(
  '',
  createPoints(
    [0, 0, 100],
    [0, 1000, 100],
    [0, 3000, 220],
    [0, 4000, 170],
    [0, 5000, 250],
  ),
);

// The profile is smoothed over points 40 m apart, which rounds off each summit and valley.
it.each([
  ['climbDistanceLeft', 1000, 40],
  ['climbAscentLeft', 60, 2],
  ['climbGradeLeft', 6, 0.2],
  ['climbProgress', 50, 2],
  ['climbTopElevation', 220, 2],
  ['climbsLeft', 2, 0],
  ['routeGrade', 6, 0.1],
  ['gradeAhead', 6, 0.1],
  ['routeAscentLeft', 140, 4],
  ['routeDescentLeft', 50, 4],
  ['nextClimbDistance', 2000, 40],
  ['nextClimbLength', 1000, 40],
  ['nextClimbAscent', 80, 2],
  ['nextClimbGrade', 8, 0.2],
])('has a %s of %d halfway up the first climb', (key, expected, tolerance) => {
  const value = getMetric(key).getValue({navigation: {route, progressM: 2000}});

  expect(Math.abs(value - expected)).toBeLessThanOrEqual(tolerance);
});

it('has no distance to the top between climbs', () => {
  const navigation = {route, progressM: 3500};

  expect(getMetric('climbDistanceLeft').getValue({navigation})).toBeUndefined();
});

it('has no ascent on a route without elevation', () => {
  const navigation = {
    route: createRouteDraft('', createPoints([0, 0], [0, 900])),
    progressM: 0,
  };

  expect(getMetric('routeAscentLeft').getValue({navigation})).toBeUndefined();
});
