import type {Database, SqlRow, SqlStatement} from '../device/database';
import type {ActivityHeader} from '../domain/activity/activity';
import {getLocalDate} from '../domain/calendarDate';
import {findBuiltInWorkout} from '../domain/workouts/library';
import type {WorkoutResult} from '../domain/workouts/result';
import type {Workout} from '../domain/workouts/workout';
import {createRowsDelete} from './activityRows';
import {IS_OPEN_DAY} from './planRepository';
import {convertRow, createUpsert} from './sql';

function parseWorkoutRow(row: SqlRow): Workout {
  const steps = JSON.parse(row.steps as string);
  return {...convertRow<Workout>(row), builtIn: false, steps};
}

/**
 * Links `result` to the plan day that it was started from, or else to an open day
 * with the same workout on the activity's date. A discarded activity gets no row.
 */
function createResultInsert(
  {id, startedAt, utcOffsetMin}: ActivityHeader,
  result: WorkoutResult,
): SqlStatement {
  return {
    sql: `INSERT INTO workoutResults (activityId, result, planDayId)
          SELECT id, ?2, coalesce(
            (SELECT id FROM planDays WHERE id = ?3),
            (SELECT min(id) FROM planDays
             WHERE workoutId = ?4 AND date = ?5 AND ${IS_OPEN_DAY})
          ) FROM activities WHERE id = ?1`,
    parameters: [
      id,
      JSON.stringify(result),
      result.planDayId ?? null,
      result.workoutId,
      getLocalDate(Date.parse(startedAt), utcOffsetMin),
    ],
  };
}

/** Replaces the results of `activity`. */
export function listResultStatements(
  activity: ActivityHeader,
  results: WorkoutResult[],
): SqlStatement[] {
  return [
    createRowsDelete('workoutResults', activity.id),
    ...results.map(result => createResultInsert(activity, result)),
  ];
}

/** The user's own workouts, and the results of all workouts. */
export class WorkoutRepository {
  constructor(private readonly database: Database) {}

  /** Returns the newest first. */
  async listOwnWorkouts(): Promise<Workout[]> {
    const rows = await this.database.execute(
      'SELECT * FROM workouts ORDER BY rowid DESC',
    );
    return rows.map(parseWorkoutRow);
  }

  /** Finds an own or a built-in workout. */
  async getWorkout(workoutId: string): Promise<Workout> {
    const [row] = await this.database.execute(
      'SELECT * FROM workouts WHERE id = ?',
      [workoutId],
    );
    const workout = row ? parseWorkoutRow(row) : findBuiltInWorkout(workoutId);
    if (workout === undefined) {
      throw new RangeError(`No workout has workoutId ${workoutId}`);
    }
    return workout;
  }

  saveWorkout(workout: Workout): Promise<void> {
    const {id, name, description, sport, goal} = workout;
    const steps = JSON.stringify(workout.steps);
    return this.database.executeBatch([
      createUpsert('workouts', {id, name, description, sport, goal, steps}),
    ]);
  }

  /** Also removes it from the calendar. Results of past activities stay. */
  deleteWorkout(workoutId: string): Promise<void> {
    const parameters = [workoutId];
    return this.database.executeBatch([
      {sql: 'DELETE FROM planDays WHERE workoutId = ?', parameters},
      {sql: 'DELETE FROM workouts WHERE id = ?', parameters},
    ]);
  }

  saveResults(
    activity: ActivityHeader,
    results: WorkoutResult[],
  ): Promise<void> {
    return this.database.executeBatch(listResultStatements(activity, results));
  }

  async listResults(activityId: string): Promise<WorkoutResult[]> {
    const rows = await this.database.execute<{result: string}>(
      'SELECT result FROM workoutResults WHERE activityId = ? ORDER BY id',
      [activityId],
    );
    return rows.map(row => JSON.parse(row.result));
  }
}
