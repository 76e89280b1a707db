import kebabCase from 'lodash/kebabCase';
import {
  listTargetTypes,
  type Workout,
  type WorkoutGoal,
  type WorkoutItem,
  type WorkoutSport,
} from '../workout';
import type {Template} from './templates';

/** One kind of session. Each row of its progression table becomes a workout. */
export interface Series {
  description: string;
  template: Template;
  rows: number[][];
  formatName(...row: number[]): string;
  createMainSet(...row: number[]): WorkoutItem[];
  ftpFactor?: number;
}

export interface Family {
  sport: WorkoutSport;
  goal: WorkoutGoal;
  series: Series[];
}

/** Favorites and plan days store this id, so a released workout must keep its name. */
export function createBuiltInId(name: string): string {
  return kebabCase(name.normalize('NFKC').replace('×', 'x'));
}

function buildWorkout(
  {sport, goal}: Family,
  series: Series,
  row: number[],
): Workout {
  const {description, template, ftpFactor} = series;
  const steps = [
    ...template.warmup,
    ...series.createMainSet(...row),
    ...template.cooldown,
  ];
  const suffix = listTargetTypes(steps).includes('hr') ? ' by heart rate' : '';
  const name = series.formatName(...row) + suffix;
  const id = createBuiltInId(name);
  return {id, name, description, builtIn: true, sport, goal, steps, ftpFactor};
}

export function buildFamily(family: Family): Workout[] {
  return family.series.flatMap(series =>
    series.rows.map(row => buildWorkout(family, series, row)),
  );
}
