import simplify from 'simplify-js';
import type {GeoPoint} from '../geo/point';
import {projectDistance, projectPath, unprojectPoint} from '../geo/projection';

const INITIAL_TOLERANCE_M = 1;

/** Removes the least significant points until at most `maxCount` (2 or more) remain. */
export function simplifyPath(
  points: readonly GeoPoint[],
  maxCount: number,
): readonly GeoPoint[] {
  if (points.length <= maxCount) {
    return points;
  }
  let path = projectPath(points);
  let tolerance = projectDistance(INITIAL_TOLERANCE_M, points[0].lat);
  while (path.length > maxCount) {
    path = simplify(path, tolerance);
    tolerance *= 2;
  }
  return path.map(unprojectPoint);
}
