import sortedIndex from 'lodash/sortedIndex';
import type {Segment} from '../../../contract/segments';
import {unwrapAngleDeg, wrapAngleDeg} from '../geo/angle';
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

/** The line between two consecutive points of a path. */
interface Edge {
  from: GeoPoint;
  fromM: number;
  toM: number;
  lonScale: number;
  /** The direction of the edge, scaled to meters per degree of latitude. */
  axisX: number;
  axisY: number;
}

export interface SegmentPath extends RoutePath {
  /** Each starts at the point with the same index. */
  edges: Edge[];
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

function listEdges({points, distancesM}: RoutePath): Edge[] {
  return points.slice(1).map((to, index) => {
    const from = points[index];
    const fromM = distancesM[index];
    const toM = distancesM[index + 1];
    const lonScale = getLongitudeScale(from.lat);
    const x = wrapAngleDeg(to.lon - from.lon) * lonScale;
    const y = to.lat - from.lat;
    const scale = (toM - fromM) / (x ** 2 + y ** 2);
    // Between two equal points, any direction gives the same offset.
    const [axisX, axisY] =
      toM > fromM ? [x * scale, y * scale] : [0, METERS_PER_DEGREE];
    return {from, fromM, toM, lonScale, axisX, axisY};
  });
}

function createSegmentPath({polyline}: Line): SegmentPath {
  const path = completeTask(measurePath(decodePolyline(polyline)));
  return {
    ...path,
    edges: listEdges(path),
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

/**
 * Finds `point` on the part of the path within the window, and ignores all other parts.
 * It runs for each attempt at each sample, so its loop avoids allocations.
 */
export function locateOnPath(
  {edges, distancesM}: SegmentPath,
  point: GeoPoint,
  {startM, expectedM, endM}: SearchWindow,
): PathLocation {
  const location = {distanceM: 0, offsetM: Infinity};
  let minCost = Infinity;
  for (
    let index = Math.max(sortedIndex(distancesM, startM) - 1, 0);
    index < edges.length && distancesM[index] < endM;
    index++
  ) {
    const {from, fromM, toM, lonScale, axisX, axisY} = edges[index];
    const x = (unwrapAngleDeg(point.lon, from.lon) - from.lon) * lonScale;
    const y = point.lat - from.lat;
    const alongM = fromM + x * axisX + y * axisY;
    const acrossM = x * axisY - y * axisX;
    const distanceM = Math.min(Math.max(alongM, fromM, startM), toM, endM);
    const offsetM = Math.hypot(acrossM, alongM - distanceM);
    const penaltyM = PROGRESS_WEIGHT * Math.abs(distanceM - expectedM);
    const cost = offsetM + Math.min(penaltyM, MAX_PROGRESS_PENALTY_M);
    if (cost < minCost) {
      minCost = cost;
      location.distanceM = distanceM;
      location.offsetM = offsetM;
    }
  }
  return location;
}
