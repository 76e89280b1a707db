import type {Database, SqlStatement} from '../device/database';
import {
  type CalendarDate,
  countDaysBetween,
  type Period,
} from '../domain/calendarDate';
import type {Assignment, PlanDay, PlanProgress} from '../domain/plans/planDay';
import {convertRow, createInsert} from './sql';

export const IS_OPEN_DAY =
  'planDays.id NOT IN (SELECT planDayId FROM completedPlanDays)';

/** Completed days stay on the calendar, but no longer count toward the plan. */
function createPlanRemoval(planId: string): SqlStatement[] {
  return [
    `DELETE FROM planDays WHERE planId = ? AND ${IS_OPEN_DAY}`,
    'UPDATE planDays SET planId = NULL, weekNumber = NULL WHERE planId = ?',
  ].map(sql => ({sql, parameters: [planId]}));
}

function createDayInsert(assignment: Assignment): SqlStatement {
  return createInsert('planDays', {...assignment});
}

/** The training calendar. */
export class PlanRepository {
  constructor(private readonly database: Database) {}

  async listDays({firstDate, lastDate}: Period): Promise<PlanDay[]> {
    const rows = await this.database.execute(
      `SELECT planDays.*, activityId
       FROM planDays LEFT JOIN completedPlanDays ON planDayId = id
       WHERE date BETWEEN ? AND ? ORDER BY date, id`,
      [firstDate, lastDate],
    );
    return rows.map(row => ({
      ...convertRow<PlanDay>(row),
      done: row.activityId !== null,
    }));
  }

  listPlanProgress(): Promise<PlanProgress[]> {
    return this.database.execute<PlanProgress>(
      `SELECT planId, count(*) AS dayCount, count(activityId) AS doneCount,
         max(date) AS endDate
       FROM planDays LEFT JOIN completedPlanDays ON planDayId = id
       WHERE planId IS NOT NULL GROUP BY planId ORDER BY min(date)`,
    );
  }

  addDay(assignment: Assignment): Promise<void> {
    return this.database.executeBatch([createDayInsert(assignment)]);
  }

  /** Replaces an earlier schedule of the same plan. */
  startPlan(planId: string, assignments: Assignment[]): Promise<void> {
    return this.database.executeBatch([
      ...createPlanRemoval(planId),
      ...assignments.map(createDayInsert),
    ]);
  }

  endPlan(planId: string): Promise<void> {
    return this.database.executeBatch(createPlanRemoval(planId));
  }

  moveDay({id}: PlanDay, date: CalendarDate): Promise<void> {
    return this.database.executeBatch([
      {
        sql: 'UPDATE planDays SET date = ? WHERE id = ?',
        parameters: [date, id],
      },
    ]);
  }

  /** Moves `day` to `date`, and the later open days of its plan by as many days. */
  shiftPlan(day: PlanDay, date: CalendarDate): Promise<void> {
    const modifier = `${countDaysBetween(day.date, date)} days`;
    return this.database.executeBatch([
      {
        sql: `UPDATE planDays SET date = date(date, ?)
              WHERE planId = ? AND date >= ? AND ${IS_OPEN_DAY}`,
        parameters: [modifier, day.planId ?? null, day.date],
      },
    ]);
  }

  removeDay(planDayId: number): Promise<void> {
    return this.database.executeBatch([
      {sql: 'DELETE FROM planDays WHERE id = ?', parameters: [planDayId]},
    ]);
  }
}
