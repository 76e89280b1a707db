import type {CalendarDate, Period} from '../../domain/calendarDate';
import {getPlan} from '../../domain/plans/planCatalog';
import {
  type Assignment,
  type PlanDay,
  type PlanProgress,
  type PlanSchedule,
  schedulePlan,
} from '../../domain/plans/planDay';
import type {Workout} from '../../domain/workouts/workout';
import {createLocalMutation, createLocalQuery, localApi} from './localApi';

export interface ScheduledWorkout extends PlanDay {
  workout: Workout;
}

interface DayMove {
  day: PlanDay;
  date: CalendarDate;
}

/** Saving or deleting an activity changes which days are done. */
const CALENDAR_TAGS = ['Calendar', 'ActivityList'] as const;

const plansApi = localApi
  .enhanceEndpoints({addTagTypes: CALENDAR_TAGS})
  .injectEndpoints({
    endpoints: build => ({
      listScheduledWorkouts: build.query<ScheduledWorkout[], Period>({
        queryFn: createLocalQuery(async (range, {repositories}) => {
          const days = await repositories.plans.listDays(range);
          return Promise.all(
            days.map(async day => ({
              ...day,
              workout: await repositories.workouts.getWorkout(day.workoutId),
            })),
          );
        }),
        providesTags: CALENDAR_TAGS,
      }),
      listPlanProgress: build.query<PlanProgress[], void>({
        queryFn: createLocalQuery((_argument, {repositories}) =>
          repositories.plans.listPlanProgress(),
        ),
        providesTags: CALENDAR_TAGS,
      }),
      startPlan: build.mutation<null, PlanSchedule & {planId: string}>({
        queryFn: createLocalMutation(({planId, ...schedule}, {repositories}) =>
          repositories.plans.startPlan(
            planId,
            schedulePlan(getPlan(planId), schedule),
          ),
        ),
        invalidatesTags: ['Calendar'],
      }),
      endPlan: build.mutation<null, string>({
        queryFn: createLocalMutation((planId, {repositories}) =>
          repositories.plans.endPlan(planId),
        ),
        invalidatesTags: ['Calendar'],
      }),
      shiftPlan: build.mutation<null, DayMove>({
        queryFn: createLocalMutation(({day, date}, {repositories}) =>
          repositories.plans.shiftPlan(day, date),
        ),
        invalidatesTags: ['Calendar'],
      }),
      addPlanDay: build.mutation<null, Assignment>({
        queryFn: createLocalMutation((assignment, {repositories}) =>
          repositories.plans.addDay(assignment),
        ),
        invalidatesTags: ['Calendar'],
      }),
      movePlanDay: build.mutation<null, DayMove>({
        queryFn: createLocalMutation(({day, date}, {repositories}) =>
          repositories.plans.moveDay(day, date),
        ),
        invalidatesTags: ['Calendar'],
      }),
      removePlanDay: build.mutation<null, number>({
        queryFn: createLocalMutation((planDayId, {repositories}) =>
          repositories.plans.removeDay(planDayId),
        ),
        invalidatesTags: ['Calendar'],
      }),
    }),
  });

export const {
  useListScheduledWorkoutsQuery,
  useListPlanProgressQuery,
  useStartPlanMutation,
  useEndPlanMutation,
  useShiftPlanMutation,
  useAddPlanDayMutation,
  useMovePlanDayMutation,
  useRemovePlanDayMutation,
} = plansApi;
