import type {Segment} from '../../../contract/segments';
import type {Sample} from '../activity/activity';
import {hasPosition, measureDistanceM} from '../geo/point';
import {
  advanceAttempt,
  type Attempt,
  interpolateStepT,
  MAX_OFFSET_M,
  MAX_TIMED_STEP_M,
  type Step,
  type TimedPoint,
} from './attempt';
import type {Effort} from './effort';
import type {SegmentIndex} from './segmentIndex';
import {
  getSegmentPath,
  measureDeviationDeg,
  projectOntoLine,
} from './segmentPath';

const MAX_START_DEVIATION_DEG = 80;
const MAX_RESTART_PROGRESS_M = 50;
/** A restart may pass the start this much less closely than the attempt that it replaces. */
const RESTART_TOLERANCE_M = 5;

export type MatcherSample = Pick<Sample, 't' | 'lat' | 'lon'>;

/** The state that both a recording and the search in history advance. It is stored as JSON. */
export interface Matcher {
  position?: TimedPoint;
  /** In the order of their starts. */
  attempts: Attempt[];
}

interface MatcherUpdate {
  matcher: Matcher;
  /** The efforts that the sample completed. */
  efforts: Effort[];
  step?: Step;
}

export const INITIAL_MATCHER: Matcher = {attempts: []};

function createStep(from?: TimedPoint, to?: TimedPoint): Step | undefined {
  if (from === undefined || to === undefined) {
    return undefined;
  }
  const lengthM = measureDistanceM(from, to);
  return lengthM > 0 ? {from, to, lengthM} : undefined;
}

/** Any other attempt continues beside the new one, because a segment can pass its own start. */
function isRestartable({progressM, missCount}: Attempt): boolean {
  return progressM < MAX_RESTART_PROGRESS_M || missCount > 0;
}

/** Adds an attempt if `step` passes the start of `segment`, or leaves from beside it. */
function applyStart(
  attempts: Attempt[],
  segment: Segment,
  step: Step,
): Attempt[] {
  const {from, to} = step;
  const {fraction, offsetM} = projectOntoLine(segment.start, from, to);
  if (fraction >= 1 || offsetM > MAX_OFFSET_M) {
    return attempts;
  }
  const path = getSegmentPath(segment);
  const earlier = attempts.find(
    attempt => attempt.segmentId === segment.id && isRestartable(attempt),
  );
  const toleranceM = fraction >= 0 ? RESTART_TOLERANCE_M : 0;
  if (
    measureDeviationDeg(from, to, path.startBearingDeg) >
      MAX_START_DEVIATION_DEG ||
    (earlier && offsetM > earlier.startOffsetM + toleranceM)
  ) {
    return attempts;
  }
  const startT = interpolateStepT(step, fraction);
  return [
    ...attempts.filter(attempt => attempt !== earlier),
    {
      segmentId: segment.id,
      startT,
      startOffsetM: offsetM,
      progressM: 0,
      reached: {...segment.start, t: startT},
      splitsS: [0],
      missCount: 0,
    },
  ];
}

function applyStarts(
  attempts: Attempt[],
  index: SegmentIndex,
  step?: Step,
): Attempt[] {
  if (step === undefined || step.lengthM > MAX_TIMED_STEP_M) {
    return attempts;
  }
  return index
    .listNearbySegments(step.to, step.lengthM + MAX_OFFSET_M)
    .reduce((result, segment) => applyStart(result, segment, step), attempts);
}

/** A sample without a position advances only the time. */
export function advanceMatcher(
  matcher: Matcher,
  index: SegmentIndex,
  sample: MatcherSample,
): MatcherUpdate {
  const {t} = sample;
  const position = hasPosition(sample)
    ? {t, lat: sample.lat, lon: sample.lon}
    : undefined;
  const step = createStep(matcher.position, position);
  const attempts: Attempt[] = [];
  const efforts: Effort[] = [];
  for (const attempt of applyStarts(matcher.attempts, index, step)) {
    const segment = index.findSegment(attempt.segmentId);
    const update =
      segment && advanceAttempt(attempt, getSegmentPath(segment), {t, step});
    if (update?.status === 'active') {
      attempts.push(update.attempt);
    } else if (update?.status === 'finished') {
      efforts.push(update.effort);
    }
  }
  return {
    matcher: {position: position ?? matcher.position, attempts},
    efforts,
    step,
  };
}
