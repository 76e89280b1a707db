import range from 'lodash/range';
import type {PlaneBounds} from '../geo/projection';

/** A tile in the XYZ scheme. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function formatTileKey({z, x, y}: Tile): string {
  return `${z}/${x}/${y}`;
}

export function getParentTile({z, x, y}: Tile): Tile {
  return {z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2)};
}

/** Lists the tiles of zoom level `z` that `bounds` on the unit square touches. */
export function listTilesInBounds(bounds: PlaneBounds, z: number): Tile[] {
  const count = 2 ** z;
  const listIndexes = (min: number, max: number): number[] =>
    range(Math.floor(min * count), Math.floor(max * count) + 1);
  const rows = listIndexes(bounds.minY, bounds.maxY).filter(
    y => y >= 0 && y < count,
  );
  return listIndexes(bounds.minX, bounds.maxX).flatMap(x =>
    rows.map(y => ({z, x: ((x % count) + count) % count, y})),
  );
}
