import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type {Activity} from '../activity/activity';
import {addDays, type CalendarDate, type Period} from '../calendarDate';
import type {Profile} from '../profile';
import {getActivityLoad} from './activityLoad';

// The time constants of the impulse-response model, as Coggan simplified it.
const FITNESS_DAY_COUNT = 42;
const FATIGUE_DAY_COUNT = 7;

export const TREND_DAY_COUNT = 365;
/** Older load has decayed to less than 0.3%. */
const WARM_UP_DAY_COUNT = 6 * FITNESS_DAY_COUNT;

/** From the highest form down. */
const FORM_STATES = [
  {minForm: 5, state: 'fresh'},
  {minForm: -10, state: 'balanced'},
  {minForm: -30, state: 'building'},
] as const;

/** The values at the end of `date`. */
export interface TrendDay {
  date: CalendarDate;
  fitness: number;
  fatigue: number;
  form: number;
}

/** Returns the period whose activities decide the trend up to `today`. */
export function getTrendPeriod(today: CalendarDate): Period {
  return {
    firstDate: addDays(today, -TREND_DAY_COUNT - WARM_UP_DAY_COUNT),
    lastDate: today,
  };
}

/** Returns `TREND_DAY_COUNT` days that end with `today`. */
export function listTrendDays(
  activities: readonly Activity[],
  profile: Profile,
  today: CalendarDate,
): TrendDay[] {
  const activitiesByDate = groupBy(activities, 'localDate');
  const {firstDate} = getTrendPeriod(today);
  const days: TrendDay[] = [];
  let fitness = 0;
  let fatigue = 0;
  for (let date = firstDate; date <= today; date = addDays(date, 1)) {
    const load = sumBy(
      activitiesByDate[date],
      activity => getActivityLoad(activity, profile)?.load ?? 0,
    );
    fitness += (load - fitness) / FITNESS_DAY_COUNT;
    fatigue += (load - fatigue) / FATIGUE_DAY_COUNT;
    days.push({date, fitness, fatigue, form: fitness - fatigue});
  }
  return days.slice(-TREND_DAY_COUNT);
}

/** Keeps the displayed form equal to the displayed fitness minus fatigue. */
export function roundTrendDay(day: TrendDay): TrendDay {
  const fitness = Math.round(day.fitness);
  const fatigue = Math.round(day.fatigue);
  return {...day, fitness, fatigue, form: fitness - fatigue};
}

export function classifyForm(
  form: number,
): (typeof FORM_STATES)[number]['state'] | 'overloaded' {
  return (
    FORM_STATES.find(({minForm}) => form >= minForm)?.state ?? 'overloaded'
  );
}
