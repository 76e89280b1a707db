import {
  createPoint,
  createPoints,
  createRouteDraft,
} from '../../../__tests__/support/routeFixtures';
import {measureDistanceM} from '../geo/point';
import {indexCourse} from './courseIndex';
import {findWayBack} from './wayBack';

const LOOP = indexCourse(
  createRouteDraft(
    '',
    createPoints([0, 0], [0, 3000], [300, 3000], [300, 0], [0, 0]),
  ),
);
const APPROACHING = {status: 'approaching', progressM: 0};
const LEFT_AT_1_KM = {
  status: 'offRoute',
  progressM: 1000,
  matchedPosition: createPoint(0, 1000),
};

it.each([
  ['the start from nearby', APPROACHING, [-200, 300], [0, 0]],
  [
    'the nearest point if the start is far',
    APPROACHING,
    [-200, 2000],
    [0, 2000],
  ],
  ['the nearest point ahead', LEFT_AT_1_KM, [-100, 1400], [0, 1400]],
  ['no point that is ridden already', LEFT_AT_1_KM, [-100, 800], [0, 1000]],
  ['no point that would skip kilometers', LEFT_AT_1_KM, [200, 1000], [0, 1000]],
])('leads to %s', (_description, guidance, position, expected) => {
  const {target} = findWayBack(guidance, LOOP, createPoint(...position));

  expect(measureDistanceM(target, createPoint(...expected))).toBeCloseTo(0, 0);
});
