import uniqBy from 'lodash/uniqBy';
import type {Activity, Lap} from '../../domain/activity/activity';
import type {Track} from '../../domain/activity/sampleRange';
import type {Analysis} from '../../domain/analysis/analysis';
import {
  isKeyEffort,
  type RankedEffort,
} from '../../domain/analysis/bestEfforts';
import type {PeriodTotals} from '../../domain/analysis/periods';
import {getMonthKey, getPeriod, type Period} from '../../domain/calendarDate';
import type {Sport} from '../../domain/sport';
import type {WeatherRecord} from '../../domain/weather';
import {
  type ActivityCursor,
  type ActivityFilter,
  FIRST_PAGE_CURSOR,
} from '../../storage/activityRepository';
import {createLocalQuery, localApi} from './localApi';

const PAGE_SIZE = 30;

export interface ActivityPage {
  activities: Activity[];
  /** The totals of each month that `activities` touch, including those on other pages. */
  months: PeriodTotals[];
}

/** What the detail screen shows. */
export interface ActivityReview {
  activity: Activity;
  laps: Lap[];
  /** Absent until it has been calculated. */
  analysis?: Analysis;
  bestEfforts: RankedEffort[];
  weatherRecords: WeatherRecord[];
}

export const activitiesApi = localApi
  .enhanceEndpoints({addTagTypes: ['Activity', 'ActivityList']})
  .injectEndpoints({
    endpoints: build => ({
      listActivities: build.infiniteQuery<
        ActivityPage,
        ActivityFilter,
        ActivityCursor
      >({
        infiniteQueryOptions: {
          initialPageParam: FIRST_PAGE_CURSOR,
          getNextPageParam({activities}) {
            const last = activities.at(PAGE_SIZE - 1);
            return last && {startedAt: last.startedAt, id: last.id};
          },
        },
        queryFn: createLocalQuery(
          async ({queryArg: filter, pageParam}, {repositories}) => {
            const activities = await repositories.activities.listActivities(
              pageParam,
              PAGE_SIZE,
              filter,
            );
            const dates = activities.map(({localDate}) => localDate);
            const months = uniqBy(dates, getMonthKey).map(date =>
              repositories.activities.sumTotals(
                getPeriod(date, 'month'),
                filter,
              ),
            );
            return {activities, months: await Promise.all(months)};
          },
        ),
        providesTags: ['ActivityList'],
      }),
      listRecentActivities: build.query<Activity[], number>({
        queryFn: createLocalQuery((limit, {repositories}) =>
          repositories.activities.listActivities(FIRST_PAGE_CURSOR, limit),
        ),
        providesTags: ['ActivityList'],
      }),
      listTotals: build.query<
        PeriodTotals[],
        {periods: Period[]; sport?: Sport}
      >({
        queryFn: createLocalQuery(({periods, sport}, {repositories}) =>
          Promise.all(
            periods.map(period =>
              repositories.activities.sumTotals(period, {sport}),
            ),
          ),
        ),
        providesTags: ['ActivityList'],
      }),
      getActivity: build.query<ActivityReview, string>({
        queryFn: createLocalQuery(async (activityId, {repositories}) => {
          const {activities, analyses} = repositories;
          return {
            activity: await activities.getActivity(activityId),
            laps: await activities.listLaps(activityId),
            analysis: await analyses.findAnalysis(activityId),
            bestEfforts: (await analyses.listBestEfforts(activityId)).filter(
              isKeyEffort,
            ),
            weatherRecords: await repositories.weather.listRecords(activityId),
          };
        }),
        providesTags: ['Activity'],
        // Deleting another activity can change the records of this one.
        keepUnusedDataFor: 0,
      }),
      getTrack: build.query<Track, string>({
        queryFn: createLocalQuery(async (activityId, {repositories}) =>
          // Immer skips a frozen object instead of visiting every sample.
          Object.freeze({
            samples: await repositories.activities.listSamples(activityId),
            pauses: await repositories.activities.listPauses(activityId),
          }),
        ),
        keepUnusedDataFor: 0,
      }),
      getRecordedOutline: build.query<string, string>({
        queryFn: createLocalQuery((activityId, {repositories}) =>
          repositories.recordings.getOutline(activityId),
        ),
        // The track grows if the user resumes.
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useListActivitiesInfiniteQuery,
  useListRecentActivitiesQuery,
  useListTotalsQuery,
  useGetActivityQuery,
  useGetTrackQuery,
  useGetRecordedOutlineQuery,
} = activitiesApi;
