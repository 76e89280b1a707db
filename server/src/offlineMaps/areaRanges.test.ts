import fc from 'fast-check';
import {listPartTiles} from '../../../contract/offlineMaps';
import {getTileFileName} from '../../../contract/tiles';
import {getTileAt} from '../../../src/domain/map/tile';
import type {Position} from '../region/geometry';
import {listCorridorRanges} from './areaRanges';

const lineArbitrary = fc.array(
  fc.tuple(
    fc.double({min: 10, max: 10.2, noNaN: true}),
    fc.double({min: 46, max: 46.2, noNaN: true}),
  ),
  {minLength: 1, maxLength: 5},
);

function listCorridorTiles(line: Position[]) {
  return listCorridorRanges(line, [0, 40, 20, 55]).flatMap(range =>
    listPartTiles({theme: 'light', ...range}),
  );
}

it('covers two tiles beside every point at every zoom', () => {
  const offsetArbitrary = fc.integer({min: -2, max: 2});

  fc.assert(
    fc.property(
      lineArbitrary,
      fc.integer({min: 8, max: 16}),
      offsetArbitrary,
      offsetArbitrary,
      (line, zoom, offsetX, offsetY) => {
        const fileNames = listCorridorTiles(line).map(getTileFileName);

        for (const {x, y} of line.map(([lon, lat]) =>
          getTileAt({lat, lon}, zoom),
        )) {
          expect(fileNames).toContain(
            `light/${zoom}/${x + offsetX}/${y + offsetY}.png`,
          );
        }
      },
    ),
  );
});

it('lists no tile twice', () => {
  fc.assert(
    fc.property(lineArbitrary, line => {
      const fileNames = listCorridorTiles(line).map(getTileFileName);

      expect(new Set(fileNames).size).toBe(fileNames.length);
    }),
  );
});

it('takes under 5% of the bounding box of a 200 km diagonal at zoom 16', () => {
  const [start, end] = [
    {lat: 46, lon: 9},
    {lat: 47.3, lon: 10.8},
  ].map(point => getTileAt(point, 16));

  const tiles = listCorridorTiles([
    [9, 46],
    [10.8, 47.3],
  ]).filter(tile => tile.zoom === 16);

  expect(tiles.length).toBeLessThan(
    0.05 * (end.x - start.x) * (start.y - end.y),
  );
});
