import meanBy from 'lodash/meanBy';
import {getAverage} from '../activity/aggregate';
import {FTP_RANGE_W} from '../profile';
import {type ActiveWorkout, type Compliance, getCurrentStep} from './progress';
import type {StepReadings} from './stepReadings';
import type {TargetBand} from './targets';
import type {TimelineStep} from './timeline';
import type {TargetType} from './workout';

/** The part of a test step that must have measured power. */
const MIN_TEST_COVERAGE = 0.95;

interface ReadingSummary {
  /** The average of the reading that the step targets. */
  average?: number;
  /** Measured power only. */
  avgPowerW?: number;
  /** The seconds that `avgPowerW` covers. */
  powerS: number;
  /** True if `average` is an estimate, because most of the step lacked measured power. */
  hasEstimatedPower: boolean;
}

/** One attempt at a step. A step that was repeated with Back has several. */
export interface StepResult extends Compliance, ReadingSummary {
  stepIndex: number;
  step: TimelineStep;
  /** The attempt has the samples with `startT < t <= endT`. */
  startT: number;
  endT: number;
  elapsedS: number;
  distanceM: number;
  /** The target band, averaged over the attempt. Absent for a free step. */
  band?: TargetBand;
}

export interface WorkoutResult {
  workoutId: string;
  name: string;
  planDayId?: number;
  steps: StepResult[];
  /** The outcome of an FTP test that was completed with measured power. */
  testedFtpW?: number;
}

export function summarizeReadings(
  readings: StepReadings,
  target: TargetType,
): ReadingSummary {
  const powerS = readings.power?.durationS ?? 0;
  const hasEstimatedPower =
    target === 'power' && (readings.estPower?.durationS ?? 0) > powerS;
  return {
    average: getAverage(readings[hasEstimatedPower ? 'estPower' : target]),
    avgPowerW: getAverage(readings.power),
    powerS,
    hasEstimatedPower,
  };
}

/** Returns the result of the current step, or none if it has not begun. */
export function listCurrentResult(workout: ActiveWorkout): StepResult[] {
  const {stepIndex, stepStartT, counters, totals} = workout.progress;
  const step = getCurrentStep(workout);
  if (step === undefined || totals.elapsedS === 0) {
    return [];
  }
  const {readings, targetLow, targetHigh, offTargetS, ...counts} = totals;
  const low = getAverage(targetLow);
  const high = getAverage(targetHigh);
  return [
    {
      ...counts,
      ...summarizeReadings(readings, step.target),
      stepIndex,
      step,
      startT: stepStartT,
      endT: counters.t,
      band: low === undefined || high === undefined ? undefined : {low, high},
    },
  ];
}

function isValidTest(result: StepResult): boolean {
  return result.powerS >= MIN_TEST_COVERAGE * result.step.plannedS;
}

function calculateFtpW(
  {session: {steps, ftpFactor}}: ActiveWorkout,
  results: StepResult[],
): number | undefined {
  const attempts = steps.flatMap((step, stepIndex) =>
    step.mode === 'free'
      ? results.findLast(
          result => result.stepIndex === stepIndex && isValidTest(result),
        )
      : [],
  );
  if (ftpFactor === undefined || attempts.includes(undefined)) {
    return undefined;
  }
  const ftpW = Math.round(ftpFactor * meanBy(attempts, 'avgPowerW'));
  return ftpW >= FTP_RANGE_W.min && ftpW <= FTP_RANGE_W.max ? ftpW : undefined;
}

/** Adds the step in progress to `endedSteps`. */
export function createWorkoutResult(
  workout: ActiveWorkout,
  endedSteps: StepResult[],
): WorkoutResult {
  const {workoutId, name, planDayId} = workout.session;
  const steps = [...endedSteps, ...listCurrentResult(workout)];
  const testedFtpW = calculateFtpW(workout, steps);
  return {workoutId, name, planDayId, steps, testedFtpW};
}
