import fc from 'fast-check';
import {simplifyPath} from './simplifyPath';

it('keeps the turnaround of an out-and-back', () => {
  fc.assert(
    fc.property(fc.integer({min: 20, max: 180}), turnIndex => {
      const points = Array.from({length: 200}, (_, index) => ({
        lat: 42,
        lon: Math.abs(index - turnIndex) / 1000,
      }));

      expect(simplifyPath(points, 50)).toContain(points[turnIndex]);
    }),
  );
});

it('returns at most maxCount points', () => {
  const paths = fc.array(fc.record({lat: fc.nat(80), lon: fc.nat(180)}), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(paths, fc.integer({min: 2, max: 50}), (points, maxCount) => {
      expect(simplifyPath(points, maxCount).length).toBeLessThanOrEqual(
        maxCount,
      );
    }),
  );
});
