import range from 'lodash/range';
import {downsampleEvenly} from '../downsample';
import type {GeoPoint} from '../geo/point';
import {getLongitudeScale} from '../geo/projection';

/** A longer input is first sampled evenly, which bounds the work. */
const MAX_INPUT_FACTOR = 4;

/** Of every second point, removes the half that shortens the line least. */
function decimatePath(points: readonly GeoPoint[]): GeoPoint[] {
  const lonScale = getLongitudeScale(points[0].lat);
  const measureLength = (from: GeoPoint, to: GeoPoint): number =>
    Math.hypot(to.lat - from.lat, (to.lon - from.lon) * lonScale);
  const detours = range(1, points.length - 1, 2).map(
    index =>
      measureLength(points[index - 1], points[index]) +
      measureLength(points[index], points[index + 1]) -
      measureLength(points[index - 1], points[index + 1]),
  );
  const median = new Float64Array(detours).sort()[
    Math.floor(detours.length / 2)
  ];
  return points.filter(
    (_point, index) =>
      index % 2 === 0 ||
      index === points.length - 1 ||
      detours[(index - 1) / 2] > median,
  );
}

/**
 * Removes the least significant points until at most `maxCount` (2 or more)
 * remain. Douglas-Peucker would take quadratic time on laps and hairpins.
 */
export function simplifyPath(
  points: readonly GeoPoint[],
  maxCount: number,
): readonly GeoPoint[] {
  let path = downsampleEvenly(points, MAX_INPUT_FACTOR * maxCount);
  while (path.length > maxCount) {
    path = decimatePath(path);
  }
  return path;
}
