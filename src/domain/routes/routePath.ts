import CheapRuler from 'cheap-ruler';
import {wrapAngleDeg} from '../geo/angle';
import type {GeoPoint} from '../geo/point';
import type {Task} from '../task';

/** How many points a task processes between two yields. */
export const POINT_BATCH_SIZE = 1000;
/** This far from its latitude, a ruler errs by less than 0.02% between 65° S and 65° N. */
const RULER_RANGE_DEG = 0.005;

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
  // Creating a ruler costs more than using it, so nearby points share one.
  let rulerLat = 0;
  let ruler = new CheapRuler(rulerLat, 'meters');
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const lat = (from.lat + to.lat) / 2;
    if (Math.abs(lat - rulerLat) > RULER_RANGE_DEG) {
      rulerLat = lat;
      ruler = new CheapRuler(rulerLat, 'meters');
    }
    distanceM += ruler.distance([from.lon, from.lat], [to.lon, to.lat]);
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

/**
 * Returns the index of the point that ends the segment at `distanceM`. Lodash's
 * `sortedIndex` checks the type of every value that it visits, which is slow.
 */
function findEndIndex(distancesM: number[], distanceM: number): number {
  let lowIndex = 1;
  let highIndex = distancesM.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (distancesM[middleIndex] < distanceM) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns the position at `distanceM` from the start, or the nearer end. */
export function interpolatePosition(
  {points, distancesM}: RoutePath,
  distanceM: number,
): GeoPoint {
  const index = findEndIndex(distancesM, distanceM);
  const from = points[index - 1];
  const to = points[index];
  const startM = distancesM[index - 1];
  const lengthM = distancesM[index] - startM;
  const fraction =
    distanceM > startM ? Math.min((distanceM - startM) / lengthM, 1) : 0;
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: from.lon + fraction * wrapAngleDeg(to.lon - from.lon),
  };
}
