import sumBy from 'lodash/sumBy';
import {findBuiltInWorkout} from '../workouts/library';
import {createBuiltInId} from '../workouts/series/series';
import {createTimeline, summarizeTimeline} from '../workouts/timeline';
import type {Workout, WorkoutSport} from '../workouts/workout';

export const WEEK_PHASES = ['build', 'recovery', 'taper'] as const;

type WeekPhase = (typeof WEEK_PHASES)[number];

/** The longest session comes last. Every week of a plan has the same length. */
type WeekRow = [phase: WeekPhase, ...workoutNames: string[]];

export interface Plan {
  id: string;
  name: string;
  description: string;
  sport: WorkoutSport;
  weeks: WeekRow[];
}

export interface PlanWeek {
  phase: WeekPhase;
  workouts: Workout[];
  durationS: number;
  load: number;
}

function getWorkoutByName(name: string): Workout {
  const workout = findBuiltInWorkout(createBuiltInId(name));
  if (workout === undefined) {
    throw new RangeError(`name must be a built-in workout, received ${name}`);
  }
  return workout;
}

export function countWeeklySessions(plan: Plan): number {
  const [, ...workoutNames] = plan.weeks[0];
  return workoutNames.length;
}

export function listPlanWeeks(
  plan: Plan,
  thresholdSpeedMs?: number,
): PlanWeek[] {
  return plan.weeks.map(([phase, ...workoutNames]) => {
    const workouts = workoutNames.map(getWorkoutByName);
    const summaries = workouts.map(workout =>
      summarizeTimeline(createTimeline(workout, thresholdSpeedMs), plan.sport),
    );
    return {
      phase,
      workouts,
      durationS: sumBy(summaries, 'durationS'),
      load: sumBy(summaries, 'load'),
    };
  });
}
