import moment from 'moment';
import {type CalendarDate, countDaysBetween} from '../domain/calendarDate';
import type {en} from './en';
import {i18n} from './i18n';

export function formatCalendarDate(
  date: CalendarDate,
  format: keyof typeof en.common.dateFormats = 'short',
): string {
  return moment.utc(date).format(i18n.t(`dateFormats.${format}`));
}

/** Returns "Today", "Tomorrow" or the date. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  switch (countDaysBetween(today, date)) {
    case 0:
      return i18n.t('training:calendar.today');
    case 1:
      return i18n.t('training:calendar.tomorrow');
    default:
      return formatCalendarDate(date);
  }
}

/** Returns "Mo" for the format `dd`, and "Monday" for `dddd`. */
export function formatWeekday(weekday: number, format: 'dd' | 'dddd'): string {
  return moment.utc(0).isoWeekday(weekday).format(format);
}
