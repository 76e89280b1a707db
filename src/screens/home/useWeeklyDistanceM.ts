import {useListTotalsQuery} from '../../core/queries/activities.queries';
import {getPeriod} from '../../domain/calendarDate';
import {useToday} from '../../hooks/useToday';

/** Returns the distance since Monday, absent while it loads. */
export function useWeeklyDistanceM(): number | undefined {
  const week = getPeriod(useToday(), 'week');
  return useListTotalsQuery({periods: [week]}).data?.[0].distanceM;
}
