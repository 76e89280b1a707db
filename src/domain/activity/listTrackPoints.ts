import {type GeoPoint, hasPosition} from '../geo/point';
import type {RoutePoint} from '../routes/routePath';
import type {Sample} from './activity';

/** Leaves out positions that added no distance, which are GPS drift at a stop. */
export function listTrackSamples(
  samples: readonly Sample[],
): (Sample & GeoPoint)[] {
  return samples
    .filter(hasPosition)
    .filter(
      ({distanceM}, index, track) => distanceM !== track[index - 1]?.distanceM,
    );
}

export function listTrackPoints(samples: readonly Sample[]): RoutePoint[] {
  return listTrackSamples(samples).map(({lat, lon, ele}) => ({lat, lon, ele}));
}
