import type {SeasonEffort} from '../../domain/analysis/bestEfforts';
import {
  getTrendPeriod,
  listTrendDays,
  type TrendDay,
} from '../../domain/analysis/fitnessTrend';
import type {CalendarDate} from '../../domain/calendarDate';
import type {Profile} from '../../domain/profile';
import {activitiesApi} from './activities.queries';
import {createLocalQuery} from './localApi';

interface Trends {
  days: TrendDay[];
  efforts: SeasonEffort[];
}

export const {useGetTrendsQuery} = activitiesApi.injectEndpoints({
  endpoints: build => ({
    getTrends: build.query<Trends, {today: CalendarDate; profile: Profile}>({
      queryFn: createLocalQuery(async ({today, profile}, {repositories}) => {
        const activities = await repositories.activities.listActivitiesIn(
          getTrendPeriod(today),
        );
        return {
          days: listTrendDays(activities, profile, today),
          efforts: await repositories.analyses.listSeasonEfforts(),
        };
      }),
      providesTags: ['ActivityList'],
    }),
  }),
});
