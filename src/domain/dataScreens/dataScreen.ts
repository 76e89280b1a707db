import sortBy from 'lodash/sortBy';
import {resolveMetric} from '../metrics/catalog';
import type {Sport} from '../sport';

export const INTERVAL_SCREEN_ID = 'interval';

export type TileSize = 's' | 'm' | 'l';

export type DataScreenLayout =
  'oneColumn' | 'twoColumns' | 'threeColumns' | 'mixed';

export interface MetricTile {
  metricKey: string;
  size: TileSize;
}

export interface TileArrangement {
  layout: DataScreenLayout;
  tiles: MetricTile[];
}

export interface DataScreen extends TileArrangement {
  id: string;
  name: string;
  order: number;
  /** The sports during which the screen is shown. */
  sports: Sport[];
}

/** Returns `tiles` as they apply to `sport`. */
export function resolveTiles(tiles: MetricTile[], sport: Sport): MetricTile[] {
  return tiles.flatMap(tile => {
    const metric = resolveMetric(tile.metricKey, sport);
    return metric ? [{...tile, metricKey: metric.key}] : [];
  });
}

/** Returns the screens for `sport` in order, without tiles that cannot apply. */
export function resolveDataScreens(
  screens: readonly DataScreen[],
  sport: Sport,
): DataScreen[] {
  return sortBy(screens, screen => screen.order)
    .filter(screen => screen.sports.includes(sport))
    .map(screen => ({...screen, tiles: resolveTiles(screen.tiles, sport)}))
    .filter(screen => screen.tiles.length > 0);
}
