import type {Statistics} from '../activity/statistics';
import {isOutdoorSport, type Sport} from '../sport';

export const TILE_SOURCES = ['speedMs', 'hr', 'powerW', 'cadence'] as const;

export type TileSource = (typeof TILE_SOURCES)[number];

export function listTileSources(
  sport: Sport,
  statistics: Statistics | undefined,
): TileSource[] {
  return TILE_SOURCES.filter(
    source =>
      (source === 'speedMs' && isOutdoorSport(sport)) ||
      statistics?.[source] !== undefined,
  );
}
