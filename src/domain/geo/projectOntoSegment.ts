import clamp from 'lodash/clamp';
import type {PlanePoint} from './projection';

interface SegmentProjection {
  /** 0 at the start of the segment and 1 at its end; outside that range beyond them. */
  fraction: number;
  /** To the nearest point between the two ends. */
  distance: number;
}

export function projectOntoSegment(
  point: PlanePoint,
  from: PlanePoint,
  to: PlanePoint,
): SegmentProjection {
  const segmentX = to.x - from.x;
  const segmentY = to.y - from.y;
  const offsetX = point.x - from.x;
  const offsetY = point.y - from.y;
  const fraction =
    (offsetX * segmentX + offsetY * segmentY) /
    (segmentX ** 2 + segmentY ** 2 || 1);
  const nearestFraction = clamp(fraction, 0, 1);
  return {
    fraction,
    distance: Math.hypot(
      offsetX - nearestFraction * segmentX,
      offsetY - nearestFraction * segmentY,
    ),
  };
}
