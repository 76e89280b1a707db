import type {GeoPoint} from './point';

export interface PlanePoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Projects with Web Mercator onto the unit square; y increases southward. */
export function projectPoint({lat, lon}: GeoPoint): PlanePoint {
  const latRad = (lat * Math.PI) / 180;
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI),
  };
}

/** Projects `points` so that they fill `size`, centered and undistorted. */
export function fitPoints(
  points: readonly GeoPoint[],
  size: Size,
  padding: number,
): PlanePoint[] {
  const projectedPoints = points.map(projectPoint);
  const xValues = projectedPoints.map(point => point.x);
  const yValues = projectedPoints.map(point => point.y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const unitsPerPoint = Math.max(
    (maxX - minX) / (size.width - 2 * padding),
    (maxY - minY) / (size.height - 2 * padding),
    Number.EPSILON,
  );
  return projectedPoints.map(({x, y}) => ({
    x: size.width / 2 + (x - (minX + maxX) / 2) / unitsPerPoint,
    y: size.height / 2 + (y - (minY + maxY) / 2) / unitsPerPoint,
  }));
}
