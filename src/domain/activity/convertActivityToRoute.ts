import {hasPosition} from '../geo/point';
import {analyzeRoute, type RouteDraft} from '../routes/analyzeRoute';
import type {RoutePoint} from '../routes/routePath';
import type {Sport} from '../sport';
import type {Task} from '../task';
import type {Sample} from './activity';

/** Leaves out positions that added no distance, which are GPS drift at a stop. */
export function listTrackPoints(samples: readonly Sample[]): RoutePoint[] {
  return samples
    .filter(hasPosition)
    .filter(
      ({distanceM}, index, track) => distanceM !== track[index - 1]?.distanceM,
    )
    .map(({lat, lon, ele}) => ({lat, lon, ele}));
}

export function* convertActivityToRoute(
  samples: readonly Sample[],
  sport: Sport,
  name: string,
): Task<RouteDraft> {
  return {
    ...(yield* analyzeRoute(listTrackPoints(samples))),
    name,
    source: 'activity',
    routingProfile: sport === 'run' ? 'foot' : 'road',
  };
}
