import path from 'node:path';
import {type TileAddress, getTileFileName} from '../../../contract/tiles';
import type {Region} from '../region/regionRepository';
import {STYLE_VERSION} from './style/createMapStyle';

export function getCachedTilePath(
  {directory}: Region,
  tile: TileAddress,
): string {
  return path.join(
    directory,
    'tiles',
    `v${STYLE_VERSION}`,
    getTileFileName(tile),
  );
}
