import type {Sport} from '../sport';

const MAX_TILE_COUNT = 24;
/** The step and its target leave room for two rows. */
const MAX_INTERVAL_TILE_COUNT = 6;
export const MAX_SCREEN_NAME_LENGTH = 30;
export const INTERVAL_SCREEN_ID = 'interval';

export const TILE_SIZES = ['s', 'm', 'l'] as const;
export const DATA_SCREEN_LAYOUTS = [
  'oneColumn',
  'twoColumns',
  'threeColumns',
  'mixed',
] as const;

export type TileSize = (typeof TILE_SIZES)[number];
export type DataScreenLayout = (typeof DATA_SCREEN_LAYOUTS)[number];

export interface MetricTile {
  metricKey: string;
  size: TileSize;
  /**
   * Set on default tiles: the metrics to try, in order, when `metricKey` has no sensor or does
   * not apply to the sport. If none is available, the tile is left out.
   */
  fallbackKeys?: string[];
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

export function getMaxTileCount({id}: DataScreen): number {
  return id === INTERVAL_SCREEN_ID ? MAX_INTERVAL_TILE_COUNT : MAX_TILE_COUNT;
}
