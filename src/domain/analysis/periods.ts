import range from 'lodash/range';
import {
  type CalendarDate,
  getPeriod,
  type Period,
  type PeriodUnit,
} from '../calendarDate';

const PERIOD_COUNTS = {week: 12, month: 12, year: 5};

export interface PeriodTotals extends Period {
  activityCount: number;
  distanceM: number;
  movingS: number;
  ascentM: number;
}

/** Returns the periods of the totals chart. The last one contains `today`. */
export function listRecentPeriods(
  today: CalendarDate,
  unit: PeriodUnit,
): Period[] {
  return range(1 - PERIOD_COUNTS[unit], 1).map(offset =>
    getPeriod(today, unit, offset),
  );
}
