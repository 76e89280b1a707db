import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {KMH_PER_MS, SECONDS_PER_HOUR} from '../units';
import {THRESHOLD_HR_PCT} from '../zones';
import {getMidpoint} from './targets';
import {
  isOpenStep,
  isRepeatGroup,
  type Step,
  type WorkoutContent,
  type WorkoutItem,
  type WorkoutSport,
} from './workout';

/** 5:00 min/km, for estimates while the profile has no threshold pace. */
const TYPICAL_THRESHOLD_SPEED_MS = 1000 / 300;
const TYPICAL_RIDE_SPEED_MS = 27 / KMH_PER_MS;
const OPEN_STEP_ESTIMATE_S = 300;
/** Percent of threshold power or speed per percent of maximum heart rate. */
const INTENSITY_PER_HR = {ride: 1.7, run: 1.05};

interface ExpandedStep extends Step {
  /** Present inside a repeat group. `number` starts at 1. */
  repetition?: {number: number; count: number};
}

export interface TimelineStep extends ExpandedStep {
  startS: number;
  /** Equals `durS` for a timed step, and is an estimate otherwise. */
  plannedS: number;
}

export interface WorkoutSummary {
  durationS: number;
  isDurationExact: boolean;
  /** 100 is one hour at threshold. */
  load: number;
}

function expandItem(item: WorkoutItem): ExpandedStep[] {
  if (!isRepeatGroup(item)) {
    return [item];
  }
  const count = item.repeat;
  return range(1, count + 1).flatMap(number =>
    item.steps.map(step => ({
      ...step,
      repetition: {number, count},
      messages: step.messages?.filter(
        ({repetitionNumber}) => repetitionNumber === number,
      ),
    })),
  );
}

/** Returns the effort as a fraction of threshold power or speed. */
function getIntensity(step: Step, sport: WorkoutSport): number {
  const targetPct = getMidpoint(step);
  return step.target === 'hr'
    ? 1 + ((targetPct - THRESHOLD_HR_PCT) * INTENSITY_PER_HR[sport]) / 100
    : targetPct / 100;
}

function estimateStepDurationS(
  step: Step,
  sport: WorkoutSport,
  thresholdSpeedMs: number,
): number {
  if (step.distM === undefined) {
    return step.durS ?? OPEN_STEP_ESTIMATE_S;
  }
  const speedMs =
    sport === 'run'
      ? thresholdSpeedMs * getIntensity(step, sport)
      : TYPICAL_RIDE_SPEED_MS;
  return Math.ceil(step.distM / speedMs);
}

/** Expands repeat groups and lays the steps out in time. */
export function createTimeline(
  {sport, steps}: Pick<WorkoutContent, 'sport' | 'steps'>,
  thresholdSpeedMs = TYPICAL_THRESHOLD_SPEED_MS,
): TimelineStep[] {
  let endS = 0;
  return steps.flatMap(expandItem).map(step => {
    const startS = endS;
    const plannedS = estimateStepDurationS(step, sport, thresholdSpeedMs);
    endS += plannedS;
    return {...step, startS, plannedS};
  });
}

export function getTimelineDurationS(steps: readonly TimelineStep[]): number {
  const lastStep = steps.at(-1);
  return lastStep ? lastStep.startS + lastStep.plannedS : 0;
}

export function summarizeTimeline(
  steps: readonly TimelineStep[],
  sport: WorkoutSport,
): WorkoutSummary {
  const thresholdEquivalentS = sumBy(
    steps,
    step => step.plannedS * getIntensity(step, sport) ** 2,
  );
  return {
    durationS: getTimelineDurationS(steps),
    isDurationExact: !steps.some(step => step.distM || isOpenStep(step)),
    load: Math.round((100 * thresholdEquivalentS) / SECONDS_PER_HOUR),
  };
}
