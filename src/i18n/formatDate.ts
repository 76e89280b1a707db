import moment from 'moment';
import type {ActivityHeader} from '../domain/activity/activity';
import type {en} from './en';
import {i18n} from './i18n';

type StartTime = Pick<ActivityHeader, 'startedAt' | 'utcOffsetMin'>;

/** An activity keeps the local time of where it was recorded. */
function getLocalStart({startedAt, utcOffsetMin}: StartTime): moment.Moment {
  return moment(startedAt).utcOffset(utcOffsetMin);
}

export function formatStartTime(
  activity: StartTime,
  format: keyof typeof en.common.dateFormats,
): string {
  return getLocalStart(activity).format(i18n.t(`dateFormats.${format}`));
}

const DAY_PERIODS = [
  {endHour: 4, name: 'night'},
  {endHour: 11, name: 'morning'},
  {endHour: 14, name: 'lunch'},
  {endHour: 17, name: 'afternoon'},
  {endHour: 22, name: 'evening'},
] as const;

/** Returns a name such as "Morning ride". */
export function formatDefaultActivityName(
  activity: StartTime & Pick<ActivityHeader, 'sport'>,
): string {
  const hour = getLocalStart(activity).hour();
  const period =
    DAY_PERIODS.find(({endHour}) => hour < endHour)?.name ?? 'night';
  return i18n.t(`activityNames.${period}`, {
    sport: i18n.t(`sportNouns.${activity.sport}`),
  });
}
