import type {Aggregate} from '../activity/aggregate';
import {getPercentage} from '../metrics/arithmetic';
import type {Recording} from '../recording/recording';
import type {StepReadings} from './stepReadings';
import {
  getMidpoint,
  resolveBand,
  scaleEffort,
  type TargetBand,
  type Thresholds,
} from './targets';
import {
  createTimeline,
  getTimelineDurationS,
  type TimelineStep,
} from './timeline';
import type {TargetType, Workout} from './workout';

export const INTENSITY_RANGE_PCT = {min: 50, max: 150};

export interface WorkoutSelection {
  workout: Workout;
  /** The calendar entry that the workout was chosen from. */
  planDayId?: number;
}

/** What stays constant while a workout runs, whatever is edited in the meantime. */
export interface WorkoutSession
  extends
    Pick<Workout, 'name' | 'ftpFactor'>,
    Pick<WorkoutSelection, 'planDayId'> {
  workoutId: string;
  steps: TimelineStep[];
  thresholds: Thresholds;
}

export interface Compliance {
  /** Seconds that had both a target and a reading. */
  comparedS: number;
  onTargetS: number;
}

interface StepTotals extends Compliance {
  elapsedS: number;
  distanceM: number;
  readings: StepReadings;
  targetLow?: Aggregate;
  targetHigh?: Aggregate;
  /** Consecutive seconds outside the target band. */
  offTargetS: number;
}

/** The recording's counters at the previous update. */
interface Counters {
  t: number;
  movingS: number;
  distanceM: number;
}

/** It has a constant size and is stored as JSON every second. */
export interface WorkoutProgress extends Compliance {
  /** Equals the number of steps once the workout is complete. */
  stepIndex: number;
  /** The recording's `t` at which the step began. */
  stepStartT: number;
  intensityPct: number;
  isTrainerControlled: boolean;
  totals: StepTotals;
  counters: Counters;
}

export interface ActiveWorkout {
  session: WorkoutSession;
  progress: WorkoutProgress;
}

export const EMPTY_STEP_TOTALS: StepTotals = {
  elapsedS: 0,
  distanceM: 0,
  readings: {},
  comparedS: 0,
  onTargetS: 0,
  offTargetS: 0,
};

export function readCounters({
  sample,
  activityStatistics: {movingS, distanceM},
}: Recording): Counters {
  return {t: sample.t, movingS, distanceM};
}

export function createActiveWorkout(
  {workout, planDayId}: WorkoutSelection,
  {ftpW, maxHr, thresholdSpeedMs}: Thresholds,
  recording: Recording,
): ActiveWorkout {
  return {
    session: {
      workoutId: workout.id,
      name: workout.name,
      ftpFactor: workout.ftpFactor,
      planDayId,
      steps: createTimeline(workout, thresholdSpeedMs),
      thresholds: {ftpW, maxHr, thresholdSpeedMs},
    },
    progress: {
      stepIndex: 0,
      stepStartT: recording.sample.t,
      intensityPct: 100,
      isTrainerControlled: true,
      comparedS: 0,
      onTargetS: 0,
      totals: EMPTY_STEP_TOTALS,
      counters: readCounters(recording),
    },
  };
}

export function updateProgress(
  {session, progress}: ActiveWorkout,
  changes: Partial<WorkoutProgress>,
): ActiveWorkout {
  return {session, progress: {...progress, ...changes}};
}

function getScaledStep(
  {session, progress}: ActiveWorkout,
  stepIndex: number,
): TimelineStep | undefined {
  const step = session.steps.at(stepIndex);
  return step && scaleEffort(step, progress.intensityPct);
}

/** Returns the step at the chosen intensity. Absent once the workout is complete. */
export function getCurrentStep(
  workout: ActiveWorkout,
): TimelineStep | undefined {
  return getScaledStep(workout, workout.progress.stepIndex);
}

export function getNextStep(workout: ActiveWorkout): TimelineStep | undefined {
  return getScaledStep(workout, workout.progress.stepIndex + 1);
}

function getStepFraction(step: TimelineStep, totals: StepTotals): number {
  return step.distM === undefined
    ? Math.min(1, totals.elapsedS / step.plannedS)
    : totals.distanceM / step.distM;
}

/** Absent in a free step and once the workout is complete. */
export function getCurrentBand(workout: ActiveWorkout): TargetBand | undefined {
  const step = getCurrentStep(workout);
  return (
    step &&
    resolveBand(
      step,
      getStepFraction(step, workout.progress.totals),
      workout.session.thresholds,
    )
  );
}

/** Returns the middle of the current band, if the step has a target of that type. */
export function getCurrentTarget(
  workout: ActiveWorkout,
  target: TargetType,
): number | undefined {
  const band = getCurrentBand(workout);
  return band && getCurrentStep(workout)?.target === target
    ? getMidpoint(band)
    : undefined;
}

/** A message lasts until the next one, or until its step ends. */
export function getCurrentMessage(workout: ActiveWorkout): string | undefined {
  const step = getCurrentStep(workout);
  return step?.messages?.findLast(
    ({startFraction}) =>
      startFraction <= getStepFraction(step, workout.progress.totals),
  )?.text;
}

/** Absent unless the current step is timed. */
export function getStepRemainingS({
  session,
  progress,
}: ActiveWorkout): number | undefined {
  const durS = session.steps.at(progress.stepIndex)?.durS;
  return durS && durS - progress.totals.elapsedS;
}

/** Absent unless the current step ends at a distance. */
export function getStepRemainingM({
  session,
  progress,
}: ActiveWorkout): number | undefined {
  const distM = session.steps.at(progress.stepIndex)?.distM;
  return distM && distM - progress.totals.distanceM;
}

/** Returns the position on the planned timeline. */
export function getPositionS({session, progress}: ActiveWorkout): number {
  const step = session.steps.at(progress.stepIndex);
  return step
    ? step.startS + step.plannedS * getStepFraction(step, progress.totals)
    : getTimelineDurationS(session.steps);
}

export function getRemainingS(workout: ActiveWorkout): number {
  return getTimelineDurationS(workout.session.steps) - getPositionS(workout);
}

export function getOnTargetPct({
  comparedS,
  onTargetS,
}: Compliance): number | undefined {
  return getPercentage(onTargetS, comparedS);
}
