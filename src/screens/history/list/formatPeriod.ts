import type {
  CalendarDate,
  Period,
  PeriodUnit,
} from '../../../domain/calendarDate';
import {formatCalendarDate} from '../../../i18n/formatCalendarDate';
import {i18n} from '../../../i18n/i18n';

const TICK_FORMATS = {week: 'day', month: 'shortMonth', year: 'year'} as const;

/** Returns "This week", "7 Sep – 13 Sep", "August 2026" or "2025". */
export function formatPeriodTitle(
  {firstDate, lastDate}: Period,
  unit: PeriodUnit,
  today: CalendarDate,
): string {
  if (lastDate >= today) {
    return i18n.t(`history:totals.current.${unit}`);
  }
  if (unit === 'week') {
    return i18n.t('history:totals.dateRange', {
      first: formatCalendarDate(firstDate, 'day'),
      last: formatCalendarDate(lastDate, 'day'),
    });
  }
  return formatCalendarDate(firstDate, unit === 'month' ? 'month' : 'year');
}

export function formatPeriodTick(
  {firstDate, lastDate}: Period,
  unit: PeriodUnit,
  today: CalendarDate,
): string {
  return lastDate >= today
    ? i18n.t('history:totals.now')
    : formatCalendarDate(firstDate, TICK_FORMATS[unit]);
}
