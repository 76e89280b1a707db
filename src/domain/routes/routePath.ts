import clamp from 'lodash/clamp';
import sortedIndex from 'lodash/sortedIndex';
import {wrapAngleDeg} from '../geo/angle';
import {type GeoPoint, measureDistanceM} from '../geo/point';
import type {Task} from '../task';

/** How many points a task processes between two yields. */
export const POINT_BATCH_SIZE = 1000;

export interface RoutePoint extends GeoPoint {
  ele?: number;
}

/** At least two points. Consecutive points can be equal. */
export interface RoutePath {
  points: RoutePoint[];
  /** The distance from the start to each point. */
  distancesM: number[];
}

export function* measurePath(points: RoutePoint[]): Task<RoutePath> {
  const distancesM = [0];
  let distanceM = 0;
  for (let index = 1; index < points.length; index++) {
    distanceM += measureDistanceM(points[index - 1], points[index]);
    distancesM.push(distanceM);
    if (index % POINT_BATCH_SIZE === 0) {
      yield index / points.length;
    }
  }
  return {points, distancesM};
}

export function getPathLengthM({distancesM}: RoutePath): number {
  return distancesM[distancesM.length - 1];
}

/** Returns the position at `distanceM` from the start, or the nearer end. */
export function interpolatePosition(
  {points, distancesM}: RoutePath,
  distanceM: number,
): GeoPoint {
  const index = clamp(sortedIndex(distancesM, distanceM), 1, points.length - 1);
  const from = points[index - 1];
  const to = points[index];
  const startM = distancesM[index - 1];
  const lengthM = distancesM[index] - startM;
  const fraction =
    lengthM > 0 ? clamp((distanceM - startM) / lengthM, 0, 1) : 0;
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: from.lon + fraction * wrapAngleDeg(to.lon - from.lon),
  };
}
