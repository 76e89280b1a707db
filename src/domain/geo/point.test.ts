import fc from 'fast-check';
import {measureDistanceM, movePoint} from './point';

it('measures one degree of latitude at the equator on the ellipsoid', () => {
  expect(measureDistanceM({lat: 0, lon: 0}, {lat: 1, lon: 0})).toBeCloseTo(
    110_574,
    0,
  );
});

it('measures across the antimeridian by the short way', () => {
  expect(
    measureDistanceM({lat: 0, lon: 179.999}, {lat: 0, lon: -179.999}),
  ).toBeCloseTo(222.6, 1);
});

it('measures the distance that a point was moved', () => {
  const points = fc.record({
    lat: fc.integer({min: -80, max: 80}),
    lon: fc.integer({min: -179, max: 179}),
  });
  fc.assert(
    fc.property(
      points,
      fc.nat(1000),
      fc.nat(359),
      (point, distanceM, bearingDeg) => {
        expect(
          measureDistanceM(point, movePoint(point, distanceM, bearingDeg)),
        ).toBeCloseTo(distanceM, 0);
      },
    ),
  );
});
