import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import type {ActivityPage} from '../../../core/queries/activities.queries';
import type {Activity} from '../../../domain/activity/activity';
import type {PeriodTotals} from '../../../domain/analysis/periods';
import {getMonthKey} from '../../../domain/calendarDate';

interface MonthSection {
  key: string;
  month: PeriodTotals;
  data: Activity[];
}

export function listMonthSections(pages: ActivityPage[]): MonthSection[] {
  const activitiesByMonth = groupBy(
    pages.flatMap(page => page.activities),
    ({localDate}) => getMonthKey(localDate),
  );
  const months = pages.flatMap(page => page.months);
  return uniqBy(months, 'firstDate').map(month => {
    const key = getMonthKey(month.firstDate);
    return {key, month, data: activitiesByMonth[key]};
  });
}
