import clamp from 'lodash/clamp';
import {convertToDegrees, convertToRadians} from './angle';
import type {GeoPoint} from './point';

/** The latitude at which the Web Mercator square ends. */
const MAX_LAT = 85.0511;
const EQUATOR_LENGTH_M = 40_075_017;
export const METERS_PER_DEGREE = EQUATOR_LENGTH_M / 360;

export interface PlanePoint {
  x: number;
  y: number;
}

export interface PlaneBounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Projects with Web Mercator onto the unit square; y increases southward. */
export function projectPoint({lat, lon}: GeoPoint): PlanePoint {
  const latRad = convertToRadians(clamp(lat, -MAX_LAT, MAX_LAT));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI),
  };
}

export function unprojectPoint({x, y}: PlanePoint): GeoPoint {
  return {
    lat: convertToDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Where the path crosses the antimeridian, x continues past 0 or 1. */
export function projectPath(points: readonly GeoPoint[]): PlanePoint[] {
  const path = points.map(projectPoint);
  for (let index = 1; index < path.length; index++) {
    path[index].x -= Math.round(path[index].x - path[index - 1].x);
  }
  return path;
}

/** Returns the length of a degree of longitude at `lat`, relative to one of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(convertToRadians(lat));
}

/** Converts a ground distance at latitude `lat` to a length on the unit square. */
export function projectDistance(distanceM: number, lat: number): number {
  return distanceM / (EQUATOR_LENGTH_M * getLongitudeScale(lat));
}

export function measurePlaneBounds(points: readonly PlanePoint[]): PlaneBounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {x, y} of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return {minX, minY, maxX, maxY};
}

/** Projects only two corners. Across the antimeridian, the bounds span the world. */
export function projectBounds(points: readonly GeoPoint[]): PlaneBounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {lat, lon} of points) {
    west = lon < west ? lon : west;
    east = lon > east ? lon : east;
    south = lat < south ? lat : south;
    north = lat > north ? lat : north;
  }
  const min = projectPoint({lat: north, lon: west});
  const max = projectPoint({lat: south, lon: east});
  return {minX: min.x, minY: min.y, maxX: max.x, maxY: max.y};
}

export function getBoundsCenter(bounds: PlaneBounds): PlanePoint {
  return {
    x: (bounds.minX + bounds.maxX) / 2,
    y: (bounds.minY + bounds.maxY) / 2,
  };
}

/** Returns the largest factor by which `bounds` can be scaled to fit in `size`. */
export function calculateFitScale(bounds: PlaneBounds, size: Size): number {
  return (
    1 /
    Math.max(
      (bounds.maxX - bounds.minX) / size.width,
      (bounds.maxY - bounds.minY) / size.height,
      Number.EPSILON,
    )
  );
}

/** Projects `points` so that they fill `size`, centered and undistorted. */
export function fitPoints(
  points: readonly GeoPoint[],
  {width, height}: Size,
  padding: number,
): PlanePoint[] {
  const path = projectPath(points);
  const bounds = measurePlaneBounds(path);
  const center = getBoundsCenter(bounds);
  const scale = calculateFitScale(bounds, {
    width: width - 2 * padding,
    height: height - 2 * padding,
  });
  return path.map(({x, y}) => ({
    x: width / 2 + (x - center.x) * scale,
    y: height / 2 + (y - center.y) * scale,
  }));
}
