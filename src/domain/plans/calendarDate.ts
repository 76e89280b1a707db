import moment from 'moment';

/** "YYYY-MM-DD". It has no time or zone, so it never moves, and it sorts as text. */
export type CalendarDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';

export const DAYS_PER_WEEK = 7;
export const MONDAY = 1;
/** As ISO 8601 numbers them, from Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Both dates are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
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

export function getMonthRange(date: CalendarDate): DateRange {
  return {
    from: moment.utc(date).startOf('month').format(DATE_FORMAT),
    to: moment.utc(date).endOf('month').format(DATE_FORMAT),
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
