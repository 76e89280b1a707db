import sortBy from 'lodash/sortBy';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  findNextWeekday,
  MONDAY,
} from '../calendarDate';
import {countWeeklySessions, listPlanWeeks, type Plan} from './plan';

/** Tuesday, Thursday and Sunday, then Saturday for a fourth session. */
const DEFAULT_WEEKDAYS = [2, 4, 7, 6];

/** A workout on a date. `planId` and `weekNumber` are absent if the user added it. */
export interface Assignment {
  date: CalendarDate;
  workoutId: string;
  planId?: string;
  weekNumber?: number;
}

export interface PlanDay extends Assignment {
  id: number;
  done: boolean;
  /** The saved activity that completed it. */
  activityId?: string;
}

export type DayStatus = 'planned' | 'done' | 'missed';

export interface PlanProgress {
  planId: string;
  dayCount: number;
  doneCount: number;
  endDate: CalendarDate;
}

export interface PlanSchedule {
  startDate: CalendarDate;
  /** One per weekly session; 1 is Monday and 7 is Sunday. */
  weekdays: number[];
}

export function getDayStatus(
  {date, done}: PlanDay,
  today: CalendarDate,
): DayStatus {
  if (done) {
    return 'done';
  }
  return date < today ? 'missed' : 'planned';
}

export function createDefaultSchedule(
  plan: Plan,
  today: CalendarDate,
): PlanSchedule {
  return {
    startDate: findNextWeekday(today, MONDAY),
    weekdays: DEFAULT_WEEKDAYS.slice(0, countWeeklySessions(plan)),
  };
}

/**
 * Each plan week spans seven days from `startDate`. Sessions keep their weekday
 * whichever day that is, so the longest stays on the last of `weekdays`.
 */
export function schedulePlan(
  plan: Plan,
  {startDate, weekdays}: PlanSchedule,
): Assignment[] {
  const sessionCount = countWeeklySessions(plan);
  if (weekdays.length !== sessionCount) {
    throw new RangeError(
      `weekdays must have ${sessionCount} entries, received ${weekdays.length}`,
    );
  }
  const firstDates = sortBy(weekdays).map(weekday =>
    findNextWeekday(startDate, weekday),
  );
  const assignments = listPlanWeeks(plan).flatMap(({workouts}, weekIndex) =>
    workouts.map((workout, sessionIndex) => ({
      date: addDays(firstDates[sessionIndex], weekIndex * DAYS_PER_WEEK),
      workoutId: workout.id,
      planId: plan.id,
      weekNumber: weekIndex + 1,
    })),
  );
  return sortBy(assignments, 'date');
}
