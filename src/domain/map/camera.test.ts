import fc from 'fast-check';
import {projectPoint} from '../geo/projection';
import {resolveCamera} from './camera';
import {convertToScreen, createMapFrame} from './viewport';

const SIZE = {width: 390, height: 350};
const INSETS = {top: 90, right: 0, bottom: 24, left: 0};

const fitCamera = points => resolveCamera({mode: 'fit', points}, SIZE, INSETS);

it('keeps fitted points clear of the insets', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({min: 40, max: 50, noNaN: true}),
    lon: fc.double({min: 1, max: 20, noNaN: true}),
  });
  fc.assert(
    fc.property(fc.array(pointArbitrary, {minLength: 1}), points => {
      const target = fitCamera(points);
      const viewport = {...target, ...projectPoint(target)};

      const coveredPoints = points
        .map(point =>
          convertToScreen(
            projectPoint(point),
            viewport,
            createMapFrame(SIZE, INSETS),
          ),
        )
        .filter(({x, y}) => x < 0 || x > 390 || y < 90 || y > 326);

      expect(coveredPoints).toEqual([]);
    }),
  );
});

it('shows a single point at street level', () => {
  expect(fitCamera([{lat: 42, lon: 1}]).zoom).toBe(16);
});

it('centers a track across the antimeridian on that meridian', () => {
  const target = fitCamera([
    {lat: -16.8, lon: 179.9},
    {lat: -16.8, lon: -179.9},
  ]);

  expect(Math.abs(target.lon)).toBeCloseTo(180);
});
