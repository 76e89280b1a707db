import type {Statistics} from '../activity/statistics';
import type {Sensor, SensorType} from '../sensors/sensor';
import {appliesToSport} from '../sensors/sources';
import {isOutdoorSport, type Sport} from '../sport';

export const TILE_SOURCES = ['speedMs', 'hr', 'powerW', 'cadence'] as const;

export type TileSource = (typeof TILE_SOURCES)[number];

const SOURCE_ROLES: Record<TileSource, SensorType[]> = {
  // Indoors, power alone gives a virtual speed.
  speedMs: ['speed', 'power', 'trainer'],
  hr: ['hr'],
  powerW: ['power', 'trainer'],
  cadence: ['cadence', 'footpod'],
};

/** A paired sensor counts while it is silent, so that its tile shows "--" instead of disappearing. */
export function listTileSources(
  sport: Sport,
  sensors: readonly Sensor[],
  statistics: Statistics | undefined,
): TileSource[] {
  const pairedRoles = sensors
    .filter(({type}) => appliesToSport(type, sport))
    .flatMap(({roles}) => roles.filter(role => appliesToSport(role, sport)));
  return TILE_SOURCES.filter(
    source =>
      (source === 'speedMs' && isOutdoorSport(sport)) ||
      statistics?.[source] !== undefined ||
      SOURCE_ROLES[source].some(role => pairedRoles.includes(role)),
  );
}
