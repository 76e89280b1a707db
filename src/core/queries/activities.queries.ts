import type {Activity, Lap} from '../../domain/activity/activity';
import {
  createOutline,
  OUTLINE_POINT_COUNT,
} from '../../domain/activity/outline';
import {
  type ActivityCursor,
  FIRST_PAGE_CURSOR,
} from '../../storage/activityRepository';
import {createLocalQuery, localApi} from './localApi';

const PAGE_SIZE = 30;

export const activitiesApi = localApi
  .enhanceEndpoints({addTagTypes: ['Activity', 'ActivityList']})
  .injectEndpoints({
    endpoints: build => ({
      listActivities: build.infiniteQuery<Activity[], void, ActivityCursor>({
        infiniteQueryOptions: {
          initialPageParam: FIRST_PAGE_CURSOR,
          getNextPageParam(page) {
            const last = page.at(PAGE_SIZE - 1);
            return last && {startedAt: last.startedAt, id: last.id};
          },
        },
        queryFn: createLocalQuery(({pageParam}, {repositories}) =>
          repositories.activities.listActivities(pageParam, PAGE_SIZE),
        ),
        providesTags: ['ActivityList'],
      }),
      listRecentActivities: build.query<Activity[], number>({
        queryFn: createLocalQuery((limit, {repositories}) =>
          repositories.activities.listActivities(FIRST_PAGE_CURSOR, limit),
        ),
        providesTags: ['ActivityList'],
      }),
      getDistanceSince: build.query<number, string>({
        queryFn: createLocalQuery((startedAt, {repositories}) =>
          repositories.activities.sumDistanceSinceM(startedAt),
        ),
        providesTags: ['ActivityList'],
      }),
      getActivity: build.query<{activity: Activity; laps: Lap[]}, string>({
        queryFn: createLocalQuery(async (activityId, {repositories}) => ({
          activity: await repositories.activities.getActivity(activityId),
          laps: await repositories.activities.listLaps(activityId),
        })),
      }),
      getRecordedOutline: build.query<string, string>({
        queryFn: createLocalQuery(async (activityId, {repositories}) =>
          createOutline(
            await repositories.recordings.listTrackSamples(
              activityId,
              OUTLINE_POINT_COUNT,
            ),
          ),
        ),
        // The track grows if the user resumes.
        keepUnusedDataFor: 0,
      }),
      deleteActivity: build.mutation<null, string>({
        queryFn: createLocalQuery(async (activityId, {repositories}) => {
          await repositories.activities.deleteActivity(activityId);
          return null;
        }),
        invalidatesTags: ['ActivityList'],
      }),
    }),
  });

export const {
  useListActivitiesInfiniteQuery,
  useListRecentActivitiesQuery,
  useGetDistanceSinceQuery,
  useGetActivityQuery,
  useGetRecordedOutlineQuery,
  useDeleteActivityMutation,
} = activitiesApi;
