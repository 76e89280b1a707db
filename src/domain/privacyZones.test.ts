import fc from 'fast-check';
import {measureDistanceM, movePoint} from './geo/point';
import {
  createCenterOffset,
  getHiddenCircle,
  isInPrivacyZone,
  splitAtPrivacyZones,
} from './privacyZones';

const HOME = {lat: 47, lon: 8};
const ZONE = {
  id: 'home',
  name: 'Home',
  center: HOME,
  radiusM: 400,
  offset: {distanceM: 100, bearingDeg: 90},
};

const moveEast = distanceM => movePoint(HOME, distanceM, 90);
const createRange = (min, max) => fc.double({min, max, noNaN: true});

test('hides the whole chosen circle for any offset', () => {
  fc.assert(
    fc.property(
      fc.record({lat: createRange(-75, 75), lon: createRange(-180, 180)}),
      fc.record({
        distanceM: createRange(0, 199.5),
        bearingDeg: createRange(0, 360),
      }),
      createRange(0, 400),
      createRange(0, 360),
      (center, offset, distanceM, bearingDeg) => {
        const point = movePoint(center, distanceM, bearingDeg);

        expect(isInPrivacyZone(point, [{...ZONE, center, offset}])).toBe(true);
      },
    ),
  );
});

test('centers the hidden circle away from the chosen center', () => {
  const {center} = getHiddenCircle(ZONE);

  expect(measureDistanceM(HOME, center)).toBeCloseTo(100, 0);
});

test('creates offsets of at most 200 m', () => {
  const distancesM = Array.from(
    {length: 100},
    () => createCenterOffset().distanceM,
  );

  expect(Math.max(...distancesM)).toBeLessThanOrEqual(200);
});

test('splits a path where it passes through a zone', () => {
  // The hidden circle spans from 500 m west to 700 m east of home.
  const path = [-900, -510, -490, 0, 690, 710].map(moveEast);

  expect(splitAtPrivacyZones(path, [ZONE])).toEqual([
    [path[0], path[1]],
    [path[5]],
  ]);
});

test('leaves nothing of a path that stays inside a zone', () => {
  expect(splitAtPrivacyZones([0, 300].map(moveEast), [ZONE])).toEqual([]);
});
