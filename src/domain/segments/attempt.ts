import clamp from 'lodash/clamp';
import {type GeoPoint, measureDistanceM} from '../geo/point';
import {type Effort, SPLIT_COUNT} from './effort';
import {
  locateOnPath,
  type PathLocation,
  projectOntoLine,
  type SegmentPath,
} from './segmentPath';

/** A position further than this from the line is not on the segment. */
export const MAX_OFFSET_M = 25;
/** A start or a finish is not interpolated within a longer step. */
export const MAX_TIMED_STEP_M = 250;
/** A slower step contains a stop, which is assumed to precede the movement. */
const MIN_SPEED_MS = 1;
/** An attempt is abandoned once both limits are exceeded off the segment. */
const MAX_DETOUR_M = 100;
const MAX_MISS_COUNT = 4;
/** How much further than expected an attempt can advance in one step. */
const REACH_FACTOR = 1.2;
const MAX_GAP_M = 1000;
/** The positions of a polyline are rounded to about 1 m. */
const FINISH_TOLERANCE_M = 2;
/** An attempt that stops or turns this close to the finish is complete. */
const STOP_TOLERANCE_M = 10;
const STOP_DURATION_S = 5;

export interface TimedPoint extends GeoPoint {
  t: number;
}

/** The movement between two consecutive positions. */
export interface Step {
  from: TimedPoint;
  to: TimedPoint;
  lengthM: number;
}

/** An effort in progress. It is stored as JSON. */
export interface Attempt {
  segmentId: string;
  startT: number;
  /** How closely the track passed the start. */
  startOffsetM: number;
  /** The distance along the segment. It never decreases. */
  progressM: number;
  /** Where and when `progressM` was reached. */
  reached: TimedPoint;
  splitsS: number[];
  /** Consecutive positions off the segment. */
  missCount: number;
}

type AttemptUpdate =
  | {status: 'active'; attempt: Attempt}
  | {status: 'finished'; effort: Effort}
  | {status: 'abandoned'};

/** Returns the time at `fraction` of `step`. A negative `fraction` extrapolates. */
export function interpolateStepT(
  {from, to, lengthM}: Step,
  fraction: number,
): number {
  const movingS = Math.min(to.t - from.t, lengthM / MIN_SPEED_MS);
  return to.t - (1 - fraction) * movingS;
}

/** Lodash's `round` converts to a string and back, which is slow. */
function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function getAverageSpeedMs({progressM, reached, startT}: Attempt): number {
  return Math.max(progressM / (reached.t - startT || 1), MIN_SPEED_MS);
}

function recordProgress(
  attempt: Attempt,
  {lengthM}: SegmentPath,
  {progressM, reached}: Pick<Attempt, 'progressM' | 'reached'>,
): Attempt {
  let {splitsS} = attempt;
  const previousS = attempt.reached.t - attempt.startT;
  const secondsPerMeter =
    (reached.t - attempt.reached.t) / (progressM - attempt.progressM);
  // The last split is the result, which `finishAttempt` adds.
  while (splitsS.length < SPLIT_COUNT * (progressM / lengthM)) {
    const addedM = (lengthM * splitsS.length) / SPLIT_COUNT - attempt.progressM;
    splitsS = [...splitsS, roundToTenth(previousS + addedM * secondsPerMeter)];
  }
  return {...attempt, progressM, reached, splitsS, missCount: 0};
}

function finishAttempt(
  attempt: Attempt,
  path: SegmentPath,
  endT: number,
): AttemptUpdate {
  const {segmentId, startT, splitsS} = recordProgress(attempt, path, {
    progressM: path.lengthM,
    reached: {...attempt.reached, t: endT},
  });
  const elapsedS = roundToTenth(endT - startT);
  return {
    status: 'finished',
    effort: {segmentId, startT, elapsedS, splitsS: [...splitsS, elapsedS]},
  };
}

/** Searches only as far ahead as the athlete can have come, which excludes a shortcut. */
function locateStep(
  attempt: Attempt,
  path: SegmentPath,
  {from, to, lengthM}: Step,
): PathLocation {
  const {progressM, reached} = attempt;
  const directM = reached === from ? lengthM : measureDistanceM(reached, to);
  // Within a GPS gap, the road can be much longer than the direct line.
  const movingS = lengthM > STOP_TOLERANCE_M ? to.t - from.t : 0;
  const possibleM = Math.max(directM, getAverageSpeedMs(attempt) * movingS);
  return locateOnPath(path, to, {
    startM: progressM - MAX_OFFSET_M,
    expectedM: progressM + directM,
    endM:
      progressM + Math.min(REACH_FACTOR * possibleM, MAX_GAP_M) + MAX_OFFSET_M,
  });
}

function findFinishT({points}: SegmentPath, step: Step): number | undefined {
  const {fraction, offsetM} = projectOntoLine(
    points[points.length - 1],
    step.from,
    step.to,
  );
  return fraction <= 1 &&
    offsetM <= MAX_OFFSET_M &&
    step.lengthM <= MAX_TIMED_STEP_M
    ? interpolateStepT(step, clamp(fraction, 0, 1))
    : undefined;
}

function applyStep(
  attempt: Attempt,
  path: SegmentPath,
  step: Step,
): AttemptUpdate {
  const {distanceM, offsetM} = locateStep(attempt, path, step);
  const finishT =
    distanceM >= path.lengthM - FINISH_TOLERANCE_M
      ? findFinishT(path, step)
      : undefined;
  if (finishT !== undefined) {
    return finishAttempt(attempt, path, finishT);
  }
  if (offsetM > MAX_OFFSET_M) {
    const missCount = attempt.missCount + 1;
    return missCount > MAX_MISS_COUNT &&
      measureDistanceM(attempt.reached, step.to) > MAX_DETOUR_M
      ? {status: 'abandoned'}
      : {status: 'active', attempt: {...attempt, missCount}};
  }
  return {
    status: 'active',
    attempt:
      distanceM > attempt.progressM
        ? recordProgress(attempt, path, {
            progressM: distanceM,
            reached: step.to,
          })
        : {...attempt, missCount: 0},
  };
}

/** Advances to the time `t`. `step` is absent if the position is unknown or unchanged. */
export function advanceAttempt(
  attempt: Attempt,
  path: SegmentPath,
  {t, step}: {t: number; step?: Step},
): AttemptUpdate {
  const remainingM = path.lengthM - attempt.progressM;
  if (
    remainingM <= STOP_TOLERANCE_M &&
    t - attempt.reached.t > STOP_DURATION_S
  ) {
    const remainingS = remainingM / getAverageSpeedMs(attempt);
    return finishAttempt(attempt, path, attempt.reached.t + remainingS);
  }
  return step ? applyStep(attempt, path, step) : {status: 'active', attempt};
}
