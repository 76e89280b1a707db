import kebabCase from 'lodash/kebabCase';
import type {Workout, WorkoutGoal, WorkoutItem, WorkoutSport} from '../workout';
import type {Template} from './templates';

export interface SeriesHeader {
  /** Its key under `series` in `i18n/en/library.json`. */
  key: string;
  /** The id of each workout, with `*` for its variant. Ids are stored, so it must not change. */
  idPattern: string;
  template: Template;
}

/** One kind of session. Each row of its progression table becomes a workout. */
export interface Series extends SeriesHeader {
  rows: number[][];
  /** Returns the figures that identify a row, such as "4 × 8". */
  formatVariant(...row: number[]): string;
  createMainSet(...row: number[]): WorkoutItem[];
  ftpFactor?: number;
}

export interface Family {
  sport: WorkoutSport;
  goal: WorkoutGoal;
  series: Series[];
}

/** A built-in workout without its text. */
export interface WorkoutDefinition extends Omit<
  Workout,
  'name' | 'description' | 'builtIn'
> {
  seriesKey: string;
  variant: string;
}

function createWorkoutId({idPattern}: Series, variant: string): string {
  const slug = kebabCase(variant.replace('×', 'x').replace('+', 'and'));
  return idPattern.replace('*', slug);
}

function buildDefinition(
  {sport, goal}: Family,
  series: Series,
  row: number[],
): WorkoutDefinition {
  const {key: seriesKey, template, ftpFactor} = series;
  const variant = series.formatVariant(...row);
  const id = createWorkoutId(series, variant);
  const steps = [
    ...template.warmup,
    ...series.createMainSet(...row),
    ...template.cooldown,
  ];
  return {id, seriesKey, variant, sport, goal, steps, ftpFactor};
}

export function buildFamily(family: Family): WorkoutDefinition[] {
  return family.series.flatMap(series =>
    series.rows.map(row => buildDefinition(family, series, row)),
  );
}
