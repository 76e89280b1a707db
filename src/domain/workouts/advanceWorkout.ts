import {addToAggregate} from '../activity/aggregate';
import {MAX_READING_SPAN_S} from '../recording/advanceRecording';
import type {Recording} from '../recording/recording';
import {
  type ActiveWorkout,
  EMPTY_STEP_TOTALS,
  getCurrentBand,
  getCurrentStep,
  getStepRemainingM,
  getStepRemainingS,
  readCounters,
  updateProgress,
} from './progress';
import {listCurrentResult, type StepResult} from './result';
import {addReadings} from './stepReadings';
import {getCurrentStatus} from './targetReading';

/** Later than this in a step, Back restarts it instead of going to the previous one. */
const RESTART_THRESHOLD_S = 5;

export interface WorkoutUpdate {
  workout: ActiveWorkout;
  /** One per step that ended. */
  results: StepResult[];
}

/** A part of the recording that has not been assigned to a step yet. */
interface Span {
  durationS: number;
  distanceM: number;
}

function addSpan(
  workout: ActiveWorkout,
  {durationS, distanceM}: Span,
  recording: Recording,
): ActiveWorkout {
  const {progress} = workout;
  const {totals} = progress;
  const readingS = Math.min(durationS, MAX_READING_SPAN_S);
  const band = getCurrentBand(workout);
  const status = getCurrentStatus(workout, recording);
  const comparedS = status === undefined ? 0 : readingS;
  const onTargetS = status === 'on' ? readingS : 0;
  return updateProgress(workout, {
    comparedS: progress.comparedS + comparedS,
    onTargetS: progress.onTargetS + onTargetS,
    totals: {
      elapsedS: totals.elapsedS + durationS,
      distanceM: totals.distanceM + distanceM,
      readings: addReadings(totals.readings, recording.sample, readingS),
      targetLow: addToAggregate(totals.targetLow, band?.low, readingS),
      targetHigh: addToAggregate(totals.targetHigh, band?.high, readingS),
      comparedS: totals.comparedS + comparedS,
      onTargetS: totals.onTargetS + onTargetS,
      offTargetS: status === 'on' ? 0 : totals.offTargetS + comparedS,
    },
  });
}

/** Returns the part of `span` that ends the current step, if it is long enough. */
function findFinalSpan(workout: ActiveWorkout, span: Span): Span | undefined {
  const remainingS = getStepRemainingS(workout) ?? Infinity;
  const remainingM = getStepRemainingM(workout) ?? Infinity;
  if (span.durationS >= remainingS) {
    const distanceM = (span.distanceM * remainingS) / span.durationS;
    return {durationS: remainingS, distanceM};
  }
  if (span.distanceM >= remainingM) {
    const durationS = Math.ceil(span.durationS * (remainingM / span.distanceM));
    return {durationS, distanceM: remainingM};
  }
  return undefined;
}

function moveToStep(workout: ActiveWorkout, stepIndex: number): WorkoutUpdate {
  return {
    workout: updateProgress(workout, {
      stepIndex,
      stepStartT: workout.progress.counters.t,
      totals: EMPTY_STEP_TOTALS,
    }),
    results: listCurrentResult(workout),
  };
}

export function skipStep(workout: ActiveWorkout): WorkoutUpdate {
  const {session, progress} = workout;
  return moveToStep(
    workout,
    Math.min(progress.stepIndex + 1, session.steps.length),
  );
}

export function endWorkout(workout: ActiveWorkout): WorkoutUpdate {
  return moveToStep(workout, workout.session.steps.length);
}

/** Restarts the step, or goes to the previous one if this one has just begun. */
export function rewindStep(workout: ActiveWorkout): WorkoutUpdate {
  const {stepIndex, totals} = workout.progress;
  if (totals.elapsedS > RESTART_THRESHOLD_S) {
    return moveToStep(workout, stepIndex);
  }
  return {...moveToStep(workout, Math.max(0, stepIndex - 1)), results: []};
}

/** What overshoots a step counts toward the next, so that steps do not drift. */
function distributeSpan(
  workout: ActiveWorkout,
  span: Span,
  recording: Recording,
): WorkoutUpdate {
  if (getCurrentStep(workout) === undefined) {
    return {workout, results: []};
  }
  const finalSpan = findFinalSpan(workout, span);
  if (finalSpan === undefined) {
    return {workout: addSpan(workout, span, recording), results: []};
  }
  const ended = skipStep(addSpan(workout, finalSpan, recording));
  const overshoot = {
    durationS: span.durationS - finalSpan.durationS,
    distanceM: span.distanceM - finalSpan.distanceM,
  };
  const update = distributeSpan(ended.workout, overshoot, recording);
  return {...update, results: [...ended.results, ...update.results]};
}

/** Steps follow moving time, except that a timed rest also runs during an auto-pause. */
export function advanceWorkout(
  workout: ActiveWorkout,
  recording: Recording,
): WorkoutUpdate {
  const previous = workout.progress.counters;
  const counters = readCounters(recording);
  const movingS = counters.movingS - previous.movingS;
  const isStandingRest =
    recording.pause?.trigger === 'auto' &&
    getCurrentStep(workout)?.role === 'rest';
  const restS = isStandingRest
    ? Math.min(counters.t - previous.t, getStepRemainingS(workout) ?? 0)
    : 0;
  const span = {
    durationS: Math.max(movingS, restS),
    distanceM: counters.distanceM - previous.distanceM,
  };
  return distributeSpan(updateProgress(workout, {counters}), span, recording);
}
