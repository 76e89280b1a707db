import fc from 'fast-check';
import {PartIndex} from './partIndex';

it('finds exactly the tiles of a part that spans four cells', () => {
  const index = new PartIndex();
  index.addPart('area', {
    theme: 'dark',
    zoom: 9,
    minX: 5,
    maxX: 12,
    minY: 7,
    maxY: 9,
  });

  fc.assert(
    fc.property(fc.nat(16), fc.integer({min: 5, max: 11}), (x, y) => {
      const isInside = x >= 5 && x <= 12 && y >= 7 && y <= 9;

      expect(index.findAreaId({theme: 'dark', zoom: 9, x, y})).toBe(
        isInside ? 'area' : undefined,
      );
    }),
  );
});
