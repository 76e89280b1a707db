import memoize from 'lodash/memoize';
import once from 'lodash/once';
import {
  getWorkoutDefinition,
  listWorkoutDefinitions,
} from '../domain/workouts/library';
import type {WorkoutDefinition} from '../domain/workouts/series/series';
import type {Workout} from '../domain/workouts/workout';
import type {en} from './en';
import {i18n} from './i18n';

// `domain/` cannot import these types; the test of this file checks that each key has its text.
type SeriesKey = keyof typeof en.library.series;
type PlanKey = keyof typeof en.library.plans;

/** Returns the same object on each call, because lists cache by identity. */
export const translateWorkout = memoize(
  ({seriesKey, variant, ...fields}: WorkoutDefinition): Workout => ({
    ...fields,
    name: i18n.t(`library:series.${seriesKey as SeriesKey}.name`, {variant}),
    description: i18n.t(`library:series.${seriesKey as SeriesKey}.description`),
    builtIn: true,
  }),
);

export const listBuiltInWorkouts = once((): readonly Workout[] =>
  listWorkoutDefinitions().map(translateWorkout),
);

export function getBuiltInWorkout(workoutId: string): Workout {
  return translateWorkout(getWorkoutDefinition(workoutId));
}

export function getPlanName(planId: string): string {
  return i18n.t(`library:plans.${planId as PlanKey}.name`);
}

export function getPlanDescription(planId: string): string {
  return i18n.t(`library:plans.${planId as PlanKey}.description`);
}
