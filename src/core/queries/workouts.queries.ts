import type {WorkoutResult} from '../../domain/workouts/result';
import type {Workout} from '../../domain/workouts/workout';
import {createLocalMutation, createLocalQuery, localApi} from './localApi';

export const workoutsApi = localApi
  .enhanceEndpoints({
    addTagTypes: ['Workout', 'WorkoutList', 'WorkoutResult', 'Calendar'],
  })
  .injectEndpoints({
    endpoints: build => ({
      listOwnWorkouts: build.query<Workout[], void>({
        queryFn: createLocalQuery((_argument, {repositories}) =>
          repositories.workouts.listOwnWorkouts(),
        ),
        providesTags: ['WorkoutList'],
      }),
      getWorkout: build.query<Workout, string>({
        queryFn: createLocalQuery((workoutId, {repositories}) =>
          repositories.workouts.getWorkout(workoutId),
        ),
        providesTags: (_workout, _error, id) => [{type: 'Workout', id}],
      }),
      listWorkoutResults: build.query<WorkoutResult[], string>({
        queryFn: createLocalQuery((activityId, {repositories}) =>
          repositories.workouts.listResults(activityId),
        ),
        providesTags: ['WorkoutResult'],
      }),
      saveWorkout: build.mutation<null, Workout>({
        queryFn: createLocalMutation((workout, {repositories}) =>
          repositories.workouts.saveWorkout(workout),
        ),
        invalidatesTags: (_result, _error, {id}) => [
          {type: 'Workout', id},
          'WorkoutList',
          'Calendar',
        ],
      }),
      deleteWorkout: build.mutation<null, string>({
        queryFn: createLocalMutation((workoutId, {repositories}) =>
          repositories.workouts.deleteWorkout(workoutId),
        ),
        invalidatesTags: ['WorkoutList', 'Calendar'],
      }),
    }),
  });

export const {
  useListOwnWorkoutsQuery,
  useGetWorkoutQuery,
  useListWorkoutResultsQuery,
  useSaveWorkoutMutation,
  useDeleteWorkoutMutation,
} = workoutsApi;
