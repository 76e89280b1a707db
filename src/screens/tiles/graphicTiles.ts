import type {ComponentType} from 'react';
import {MapTile} from './map/MapTile';
import type {TileProps} from './tileProps';

/**
 * The component of each catalog entry that has `graphic`, by metric key. The grid
 * positions, clips and locks it; `TilePanel` gives it the shared label row.
 */
export const GRAPHIC_TILES: Partial<Record<string, ComponentType<TileProps>>> =
  {
    map: MapTile,
  };
