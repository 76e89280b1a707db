import range from 'lodash/range';
import moment from 'moment';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const PERIOD_COUNTS = {week: 12, month: 12, year: 5};

/** Local dates as YYYY-MM-DD; both are included. */
export interface Period {
  firstDate: string;
  lastDate: string;
}

export interface PeriodTotals extends Period {
  activityCount: number;
  distanceM: number;
  movingS: number;
  ascentM: number;
}

export function formatIsoDate(date: moment.MomentInput): string {
  return moment(date).format(moment.HTML5_FMT.DATE);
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
export function listRecentPeriods(today: string, unit: PeriodUnit): Period[] {
  return range(PERIOD_COUNTS[unit] - 1, -1).map(age =>
    getPeriod(moment(today).subtract(age, unit), unit),
  );
}
