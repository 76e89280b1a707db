import type {Segment} from '../../../contract/segments';
import type {Activity} from '../activity/activity';
import {decodePolyline} from '../geo/polyline';
import type {Task} from '../task';
import {MAX_TIMED_STEP_M} from './attempt';
import type {Effort} from './effort';
import {advanceMatcher, INITIAL_MATCHER, type MatcherSample} from './matcher';
import {SegmentIndex} from './segmentIndex';

const MAX_SPEED_MS = 30;

/** Returns the segments whose start the activity can have passed, without reading its samples. */
export function* listCandidateSegments<Item extends Segment>(
  {outline, elapsedS}: Pick<Activity, 'outline' | 'elapsedS'>,
  index: SegmentIndex<Item>,
): Task<Item[]> {
  const points = decodePolyline(outline);
  const intervalS = elapsedS / points.length;
  const radiusM = (MAX_SPEED_MS * intervalS) / 2 + MAX_TIMED_STEP_M;
  const candidates = new Set<Item>();
  for (const [pointIndex, point] of points.entries()) {
    index
      .listNearbySegments(point, radiusM)
      .forEach(segment => candidates.add(segment));
    yield pointIndex / points.length;
  }
  return [...candidates];
}

/** Returns the efforts in `samples` in the order of their finishes. */
export function* findEfforts(
  samples: readonly MatcherSample[],
  segments: readonly Segment[],
): Task<Effort[]> {
  const index = new SegmentIndex(segments);
  const efforts: Effort[] = [];
  let matcher = INITIAL_MATCHER;
  for (const [sampleIndex, sample] of samples.entries()) {
    const update = advanceMatcher(matcher, index, sample);
    matcher = update.matcher;
    efforts.push(...update.efforts);
    // The cost of a sample grows with the number of overlapping segments.
    yield sampleIndex / samples.length;
  }
  // This completes an effort whose finish is the end of the activity.
  const lastUpdate = advanceMatcher(matcher, index, {t: Infinity});
  return [...efforts, ...lastUpdate.efforts];
}
