import range from 'lodash/range';
import moment from 'moment';
import type {CalendarDate} from '../plans/calendarDate';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const PERIOD_COUNTS = {week: 12, month: 12, year: 5};

/** Both dates are included. */
export interface Period {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface PeriodTotals extends Period {
  activityCount: number;
  distanceM: number;
  movingS: number;
  ascentM: number;
}

function formatIsoDate(date: moment.Moment): CalendarDate {
  return date.format(moment.HTML5_FMT.DATE);
}

/** Returns "YYYY-MM". */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

/** Returns the period that contains `date`. A week starts on Monday. */
export function getPeriod(date: moment.MomentInput, unit: PeriodUnit): Period {
  const calendarUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    firstDate: formatIsoDate(moment(date).startOf(calendarUnit)),
    lastDate: formatIsoDate(moment(date).endOf(calendarUnit)),
  };
}

/** Returns the periods of the totals chart. The last one contains `today`. */
export function listRecentPeriods(
  today: CalendarDate,
  unit: PeriodUnit,
): Period[] {
  return range(PERIOD_COUNTS[unit] - 1, -1).map(age =>
    getPeriod(moment(today).subtract(age, unit), unit),
  );
}
