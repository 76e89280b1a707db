import {
  MAX_SEGMENT_DISTANCE_M,
  MIN_SEGMENT_DISTANCE_M,
  type Segment,
  type SegmentDraft,
} from '../../../contract/segments';
import {ApiError} from '../http/apiError';
import {
  accumulateDistancesM,
  containsPosition,
  decodeLine,
} from '../region/geometry';

export type MeasuredDraft = SegmentDraft & Pick<Segment, 'start' | 'distanceM'>;

/** Answers 400 unless `draft.polyline` is a line of a permitted length. */
export function measureSegment<Draft extends SegmentDraft>(
  draft: Draft,
): Draft & MeasuredDraft {
  const line = decodeLine(draft.polyline);
  if (!line.every(point => containsPosition([-180, -90, 180, 90], point))) {
    const message = 'polyline has a latitude or longitude out of range';
    throw new ApiError(400, 'invalidRequest', message);
  }
  const distanceM = Math.round(accumulateDistancesM(line).at(-1) ?? 0);
  if (
    distanceM < MIN_SEGMENT_DISTANCE_M ||
    distanceM > MAX_SEGMENT_DISTANCE_M
  ) {
    throw new ApiError(
      400,
      'invalidSegmentLength',
      `polyline must be ${MIN_SEGMENT_DISTANCE_M} to ${MAX_SEGMENT_DISTANCE_M} m long, received ${distanceM} m`,
    );
  }
  const [[lon, lat]] = line;
  return {...draft, distanceM, start: {lat, lon}};
}
