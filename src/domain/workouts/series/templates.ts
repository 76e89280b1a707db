import type {Effort, Step, WorkoutItem} from '../workout';
import {PACE, POWER, RIDE_HR, RUN_HR} from './efforts';
import {createTimedStep} from './steps';

/** What surrounds the main set of a workout. */
export interface Template {
  warmup: WorkoutItem[];
  /** The effort between intervals. */
  rest: Effort;
  cooldown: Step[];
}

function createWarmup(durationMin: number, effort: Effort): Step {
  return createTimedStep('warmup', durationMin, effort);
}

function createCooldown(durationMin: number, effort: Effort): Step {
  return createTimedStep('cooldown', durationMin, effort);
}

export const EASY_POWER_RIDE: Template = {
  warmup: [createWarmup(5, POWER.warmup)],
  rest: POWER.recovery,
  cooldown: [createCooldown(5, POWER.cooldown)],
};

export const STEADY_POWER_RIDE: Template = {
  ...EASY_POWER_RIDE,
  warmup: [createWarmup(5, POWER.recovery), createWarmup(5, POWER.endurance)],
};

export const HARD_POWER_RIDE: Template = {
  warmup: [
    ...STEADY_POWER_RIDE.warmup,
    createWarmup(3, POWER.tempo),
    createWarmup(2, POWER.recovery),
  ],
  rest: POWER.recovery,
  cooldown: [createCooldown(7, POWER.cooldown)],
};

export const EASY_HR_RIDE: Template = {
  warmup: [createWarmup(5, RIDE_HR.recovery)],
  rest: RIDE_HR.recovery,
  cooldown: [createCooldown(5, RIDE_HR.recovery)],
};

export const STEADY_HR_RIDE: Template = {
  ...EASY_HR_RIDE,
  warmup: [...EASY_HR_RIDE.warmup, createWarmup(10, RIDE_HR.endurance)],
};

export const HARD_HR_RIDE: Template = {
  warmup: [
    ...STEADY_HR_RIDE.warmup,
    createWarmup(3, RIDE_HR.tempo),
    createWarmup(2, RIDE_HR.endurance),
  ],
  rest: RIDE_HR.recovery,
  cooldown: [createCooldown(8, RIDE_HR.recovery)],
};

export const EASY_PACE_RUN: Template = {
  warmup: [createWarmup(5, PACE.recovery)],
  rest: PACE.recovery,
  cooldown: [createCooldown(5, PACE.recovery)],
};

export const STEADY_PACE_RUN: Template = {
  ...EASY_PACE_RUN,
  warmup: [createWarmup(10, PACE.easy)],
};

export const HARD_PACE_RUN: Template = {
  warmup: [
    ...STEADY_PACE_RUN.warmup,
    {
      repeat: 3,
      steps: [
        createWarmup(0.25, PACE.stride),
        createWarmup(0.75, PACE.recovery),
      ],
    },
  ],
  rest: PACE.recovery,
  cooldown: [createCooldown(7, PACE.recovery)],
};

export const EASY_HR_RUN: Template = {
  warmup: [createWarmup(7, RUN_HR.recovery)],
  rest: RUN_HR.easy,
  cooldown: [createCooldown(3, RUN_HR.recovery)],
};

export const HARD_HR_RUN: Template = {
  warmup: [createWarmup(10, RUN_HR.easy), createWarmup(3, RUN_HR.steady)],
  rest: RUN_HR.easy,
  cooldown: [createCooldown(7, RUN_HR.recovery)],
};
