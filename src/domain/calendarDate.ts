import moment from 'moment';

/** "YYYY-MM-DD". It has no time or zone, so it never moves, and it sorts as text. */
export type CalendarDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';

export const DAYS_PER_WEEK = 7;
export const MONDAY = 1;
/** As ISO 8601 numbers them, from Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both dates are included. */
export interface Period {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export function getLocalDate(
  timeMs: number,
  utcOffsetMin: number,
): CalendarDate {
  return moment.utc(timeMs).add(utcOffsetMin, 'minutes').format(DATE_FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns "YYYY-MM". */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

/** Returns the period `offset` units after the one that contains `date`. A week starts on Monday. */
export function getPeriod(
  date: CalendarDate,
  unit: PeriodUnit,
  offset = 0,
): Period {
  const calendarUnit = unit === 'week' ? 'isoWeek' : unit;
  const day = moment.utc(date).add(offset, unit);
  return {
    firstDate: day.clone().startOf(calendarUnit).format(DATE_FORMAT),
    lastDate: day.clone().endOf(calendarUnit).format(DATE_FORMAT),
  };
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return moment.utc(to).diff(moment.utc(from), 'days');
}

/** Returns the first date from `date` on that falls on `weekday`. */
export function findNextWeekday(
  date: CalendarDate,
  weekday: number,
): CalendarDate {
  const offset = weekday - moment.utc(date).isoWeekday();
  return addDays(date, (offset + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}
