import type {Effort, Step, StepRole, WorkoutItem} from '../workout';

export function createTimedStep(
  role: StepRole,
  durationMin: number,
  effort: Effort,
): Step {
  return {role, durS: Math.round(durationMin * 60), ...effort};
}

export function createWork(durationMin: number, effort: Effort): Step {
  return createTimedStep('work', durationMin, effort);
}

export function createRest(durationMin: number, effort: Effort): Step {
  return createTimedStep('rest', durationMin, effort);
}

/** Puts `rest` between consecutive `items`. */
export function joinWithRest(items: WorkoutItem[], rest: Step): WorkoutItem[] {
  return items.flatMap((item, index) => (index === 0 ? [item] : [rest, item]));
}

export function repeatSet(
  setCount: number,
  set: WorkoutItem,
  rest: Step,
): WorkoutItem[] {
  return joinWithRest(Array(setCount).fill(set), rest);
}
