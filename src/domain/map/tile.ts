import range from 'lodash/range';
import type {TileAddress} from '../../../contract/tiles';
import type {GeoPoint} from '../geo/point';
import {type PlaneBounds, projectPoint} from '../geo/projection';

export type Tile = Omit<TileAddress, 'theme'>;

export function getTileAt(point: GeoPoint, zoom: number): Tile {
  const {x, y} = projectPoint(point);
  return {zoom, x: Math.floor(x * 2 ** zoom), y: Math.floor(y * 2 ** zoom)};
}

export function formatTileKey({zoom, x, y}: Tile): string {
  return `${zoom}/${x}/${y}`;
}

export function getParentTile({zoom, x, y}: Tile): Tile {
  return {zoom: zoom - 1, x: Math.floor(x / 2), y: Math.floor(y / 2)};
}

/** Lists the tiles of zoom level `zoom` that `bounds` on the unit square touches. */
export function listTilesInBounds(bounds: PlaneBounds, zoom: number): Tile[] {
  const count = 2 ** zoom;
  const listIndexes = (min: number, max: number): number[] =>
    range(Math.floor(min * count), Math.floor(max * count) + 1);
  const rows = listIndexes(bounds.minY, bounds.maxY).filter(
    y => y >= 0 && y < count,
  );
  return listIndexes(bounds.minX, bounds.maxX).flatMap(x =>
    rows.map(y => ({zoom, x: ((x % count) + count) % count, y})),
  );
}
