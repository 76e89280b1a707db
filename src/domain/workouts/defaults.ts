import {PACE, POWER, RIDE_HR} from './series/efforts';
import {createRest, createTimedStep, createWork} from './series/steps';
import {
  type Effort,
  type RepeatGroup,
  type Step,
  TARGET_TYPES,
  type TargetType,
  type Workout,
  type WorkoutSport,
} from './workout';

/** What the editor starts a step with. */
export const DEFAULT_EFFORTS: Record<TargetType, {work: Effort; rest: Effort}> =
  {
    power: {work: POWER.threshold, rest: POWER.recovery},
    hr: {work: RIDE_HR.threshold, rest: RIDE_HR.recovery},
    pace: {work: PACE.threshold, rest: PACE.recovery},
  };

function getDefaultEfforts(sport: WorkoutSport): {work: Effort; rest: Effort} {
  return DEFAULT_EFFORTS[TARGET_TYPES[sport][0]];
}

export function createDefaultStep(sport: WorkoutSport): Step {
  return createWork(5, getDefaultEfforts(sport).work);
}

export function createDefaultGroup(sport: WorkoutSport): RepeatGroup {
  const rest = createRest(2, getDefaultEfforts(sport).rest);
  return {repeat: 3, steps: [createDefaultStep(sport), rest]};
}

export function createDefaultWorkout(id: string, sport: WorkoutSport): Workout {
  const {rest} = getDefaultEfforts(sport);
  const steps = [
    createTimedStep('warmup', 10, rest),
    createDefaultGroup(sport),
    createTimedStep('cooldown', 5, rest),
  ];
  return {id, name: '', description: '', builtIn: false, sport, steps};
}
