import {
  createPoint,
  createPoints,
} from '../../../__tests__/support/routeFixtures';
import {measureDistanceM} from '../geo/point';
import {interpolatePosition} from './routePath';

/** 100 m north and 200 m east, with each point repeated. */
const PATH = {
  points: createPoints([0, 0], [0, 100], [200, 100]).flatMap(point => [
    point,
    point,
  ]),
  distancesM: [0, 0, 100, 100, 300, 300],
};

it.each([
  [-10, 0, 0],
  [0, 0, 0],
  [40, 0, 40],
  [100, 0, 100],
  [250, 150, 100],
  [310, 200, 100],
])('locates %d m at %d m east, %d m north', (distanceM, eastM, northM) => {
  const position = interpolatePosition(PATH, distanceM);

  expect(measureDistanceM(position, createPoint(eastM, northM))).toBeCloseTo(0);
});
