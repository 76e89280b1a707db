import sumBy from 'lodash/sumBy';
import {getWorkoutDefinition} from '../workouts/library';
import type {WorkoutDefinition} from '../workouts/series/series';
import {createTimeline, summarizeTimeline} from '../workouts/timeline';
import type {WorkoutSport} from '../workouts/workout';

export const WEEK_PHASES = ['build', 'recovery', 'taper'] as const;

type WeekPhase = (typeof WEEK_PHASES)[number];

/** The longest session comes last. Every week of a plan has the same length. */
type WeekRow = [phase: WeekPhase, ...workoutIds: string[]];

export interface Plan {
  /** Stored in the calendar. Also its key under `plans` in `i18n/en/library.json`. */
  id: string;
  sport: WorkoutSport;
  weeks: WeekRow[];
}

export interface PlanWeek {
  phase: WeekPhase;
  workouts: WorkoutDefinition[];
  durationS: number;
  load: number;
}

export function countWeeklySessions(plan: Plan): number {
  const [, ...workoutIds] = plan.weeks[0];
  return workoutIds.length;
}

export function listPlanWeeks(
  plan: Plan,
  thresholdSpeedMs?: number,
): PlanWeek[] {
  return plan.weeks.map(([phase, ...workoutIds]) => {
    const workouts = workoutIds.map(getWorkoutDefinition);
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
