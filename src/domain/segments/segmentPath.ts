import clamp from 'lodash/clamp';
import sortedIndex from 'lodash/sortedIndex';
import type {Segment} from '../../../contract/segments';
import {wrapAngleDeg} from '../geo/angle';
import {type GeoPoint, measureBearingDeg} from '../geo/point';
import {decodePolyline} from '../geo/polyline';
import {projectOntoSegment} from '../geo/projectOntoSegment';
import {getLongitudeScale, METERS_PER_DEGREE} from '../geo/projection';
import {
  getPathLengthM,
  interpolatePosition,
  measurePath,
  type RoutePath,
} from '../routes/routePath';
import {completeTask} from '../task';

const BEARING_BASELINE_M = 10;
/** Meters of offset per meter from the expected distance. It decides between two legs on one road. */
const PROGRESS_WEIGHT = 0.1;
const MAX_PROGRESS_PENALTY_M = 8;

export interface SegmentPath extends RoutePath {
  lengthM: number;
  startBearingDeg: number;
}

interface Projection {
  /** 0 at the start of the line and 1 at its end; outside that range beyond them. */
  fraction: number;
  /** The distance to the nearest point between the two ends. */
  offsetM: number;
}

export interface PathLocation {
  distanceM: number;
  offsetM: number;
}

interface SearchWindow {
  startM: number;
  expectedM: number;
  endM: number;
}

type Line = Pick<Segment, 'polyline'>;

const pathCache = new WeakMap<Line, SegmentPath>();

function createSegmentPath({polyline}: Line): SegmentPath {
  const path = completeTask(measurePath(decodePolyline(polyline)));
  return {
    ...path,
    lengthM: getPathLengthM(path),
    startBearingDeg: measureBearingDeg(
      path.points[0],
      interpolatePosition(path, BEARING_BASELINE_M),
    ),
  };
}

/** Decodes on first use, and caches by the identity of `segment`. */
export function getSegmentPath(segment: Line): SegmentPath {
  const path = pathCache.get(segment) ?? createSegmentPath(segment);
  pathCache.set(segment, path);
  return path;
}

/** Returns the angle between the direction from `from` to `to` and `bearingDeg`, up to 180. */
export function measureDeviationDeg(
  from: GeoPoint,
  to: GeoPoint,
  bearingDeg: number,
): number {
  return Math.abs(wrapAngleDeg(measureBearingDeg(from, to) - bearingDeg));
}

export function projectOntoLine(
  point: GeoPoint,
  from: GeoPoint,
  to: GeoPoint,
): Projection {
  const lonScale = getLongitudeScale(point.lat);
  const {fraction, distance} = projectOntoSegment(
    {x: wrapAngleDeg(point.lon - from.lon) * lonScale, y: point.lat},
    {x: 0, y: from.lat},
    {x: wrapAngleDeg(to.lon - from.lon) * lonScale, y: to.lat},
  );
  return {fraction, offsetM: distance * METERS_PER_DEGREE};
}

/** Finds `point` on the part of `path` within the window, and ignores all other parts. */
export function locateOnPath(
  path: SegmentPath,
  point: GeoPoint,
  {startM, expectedM, endM}: SearchWindow,
): PathLocation {
  const {points, distancesM, lengthM} = path;
  let fromM = Math.max(startM, 0);
  let from = interpolatePosition(path, fromM);
  let location = {distanceM: fromM, offsetM: Infinity};
  let minCost = Infinity;
  for (
    let index = sortedIndex(distancesM, fromM);
    fromM < Math.min(endM, lengthM);
    index++
  ) {
    const toM = Math.min(distancesM[index], endM);
    const to = toM < endM ? points[index] : interpolatePosition(path, endM);
    const {fraction, offsetM} = projectOntoLine(point, from, to);
    const distanceM = fromM + clamp(fraction, 0, 1) * (toM - fromM);
    const penaltyM = PROGRESS_WEIGHT * Math.abs(distanceM - expectedM);
    const cost = offsetM + Math.min(penaltyM, MAX_PROGRESS_PENALTY_M);
    if (cost < minCost) {
      minCost = cost;
      location = {distanceM, offsetM};
    }
    from = to;
    fromM = toM;
  }
  return location;
}
