import sumBy from 'lodash/sumBy';
import {getEffortZoneIndex} from '../../workouts/targets';
import {
  countSteps,
  type Effort,
  isRepeatGroup,
  MAX_STEP_COUNT,
  type Step,
  type StepRole,
  type TargetType,
  type WorkoutItem,
} from '../../workouts/workout';
import {ImportError} from '../importError';

const ENDURANCE_ZONE_INDEX = 1;

export function createRamp(
  target: TargetType,
  startPct: number,
  endPct: number,
): Effort {
  if (startPct === endPct) {
    return {target, low: startPct, high: endPct, mode: 'steady'};
  }
  return startPct < endPct
    ? {target, low: startPct, high: endPct, mode: 'rampUp'}
    : {target, low: endPct, high: startPct, mode: 'rampDown'};
}

/** Returns seconds or meters. All steps of a file have the same unit. */
export function getTotalLength(items: readonly WorkoutItem[]): number {
  return sumBy(items, item =>
    isRepeatGroup(item)
      ? item.repeat * getTotalLength(item.steps)
      : (item.durS ?? item.distM ?? 0),
  );
}

/** Rejects the file as soon as it passes the step limit. */
export function appendItem(items: WorkoutItem[], item: WorkoutItem): void {
  items.push(item);
  if (countSteps(items) > MAX_STEP_COUNT) {
    throw new ImportError('tooManySteps', {stepCount: MAX_STEP_COUNT});
  }
}

function isEasy(step: Step): boolean {
  return getEffortZoneIndex(step) <= ENDURANCE_ZONE_INDEX;
}

function inferInnerRole(step: Step, previous?: WorkoutItem): StepRole {
  const followsHardStep =
    previous !== undefined && !isRepeatGroup(previous) && !isEasy(previous);
  return getEffortZoneIndex(step) === 0 || (isEasy(step) && followsHardStep)
    ? 'rest'
    : 'work';
}

/** Files do not mark rests, so each role follows from the step's intensity and position. */
export function assignRoles(items: WorkoutItem[]): WorkoutItem[] {
  return items.map((item, index) => {
    if (isRepeatGroup(item)) {
      const steps = item.steps.map((step, stepIndex) => ({
        ...step,
        role: inferInnerRole(step, item.steps.at(stepIndex - 1)),
      }));
      return {...item, steps};
    }
    const isAtEdge = index === 0 || index === items.length - 1;
    if (isAtEdge && items.length > 1 && isEasy(item)) {
      return {...item, role: index === 0 ? 'warmup' : 'cooldown'};
    }
    return {...item, role: inferInnerRole(item, items[index - 1])};
  });
}
