import {useMemo} from 'react';
import {selectProfile} from '../../core/slices/profile.slice';
import {
  createWorkoutEntry,
  type WorkoutEntry,
} from '../../domain/workouts/search';
import type {Workout} from '../../domain/workouts/workout';
import {useAppSelector} from '../../hooks/useStore';

/** Returns the timeline, duration and load of `workout` for this user. */
export function useWorkoutEntry(workout: Workout): WorkoutEntry {
  const {thresholdSpeedMs} = useAppSelector(selectProfile);
  return useMemo(
    () => createWorkoutEntry(workout, thresholdSpeedMs),
    [thresholdSpeedMs, workout],
  );
}
