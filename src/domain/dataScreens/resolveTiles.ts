import {METRIC_CATALOG, resolveMetric} from '../metrics/catalog';
import type {Metric, MetricFamily} from '../metrics/metric';
import {hasRouteSource, type RouteSource} from '../metrics/routeMetrics';
import type {Sport} from '../sport';
import type {MetricTile} from './dataScreen';
import type {TileSource} from './tileSources';

export interface TileConditions {
  sport: Sport;
  /** The readings that the location receiver or a sensor provides. */
  sources: readonly TileSource[];
  /** Present while a route is followed. */
  route?: RouteSource;
}

export interface ResolvedTile extends Omit<MetricTile, 'fallbackKeys'> {
  /** The index in the stored screen, which differs once tiles are left out. */
  storedIndex: number;
}

/** A family needs any one of its sources. The other families need no sensor. */
const FAMILY_SOURCES: Partial<Record<MetricFamily, TileSource[]>> = {
  distance: ['speedMs'],
  speed: ['speedMs'],
  heartRate: ['hr'],
  power: ['powerW'],
  cadence: ['cadence'],
  energy: ['speedMs', 'hr', 'powerW'],
};

function hasSource({family}: Metric, {sources}: TileConditions): boolean {
  return (
    FAMILY_SOURCES[family]?.some(source => sources.includes(source)) ?? true
  );
}

function findAvailableKey(
  keys: string[],
  conditions: TileConditions,
): string | undefined {
  return keys.find(key => {
    const metric = resolveMetric(key, conditions.sport);
    return (
      metric &&
      hasSource(metric, conditions) &&
      hasRouteSource(metric, conditions.route)
    );
  });
}

/** Returns what `tiles` show under `conditions`, without those that cannot apply. */
export function resolveTiles(
  tiles: readonly MetricTile[],
  conditions: TileConditions,
): ResolvedTile[] {
  // A metric that replaces an earlier tile is not shown a second time.
  const usedFallbackKeys = new Set<string>();
  return tiles.flatMap(({metricKey, size, fallbackKeys}, storedIndex) => {
    const key = fallbackKeys
      ? findAvailableKey(
          [metricKey, ...fallbackKeys].filter(
            candidate => !usedFallbackKeys.has(candidate),
          ),
          conditions,
        )
      : metricKey;
    if (key === undefined) {
      return [];
    }
    if (key !== metricKey) {
      usedFallbackKeys.add(key);
    }
    const metric = resolveMetric(key, conditions.sport);
    return metric ? [{metricKey: metric.key, size, storedIndex}] : [];
  });
}

/** Returns the key that shows `metricKey` on a run and its counterpart on a ride. */
export function getSportIndependentKey(metricKey: string): string {
  return (
    METRIC_CATALOG.find(({runKey}) => runKey === metricKey)?.key ?? metricKey
  );
}
