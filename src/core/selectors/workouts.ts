import {hasEntitlement} from '../../../contract/entitlements';
import {
  type ActiveWorkout,
  getCurrentMessage,
  getCurrentStep,
  type WorkoutSelection,
} from '../../domain/workouts/progress';
import {listMissingThresholds} from '../../domain/workouts/targets';
import type {CadenceRange} from '../../domain/workouts/workout';
import type {RootState} from '../rootReducer';
import {selectSnapshot} from '../slices/live.slice';
import {selectProfile} from '../slices/profile.slice';
import {selectTier} from '../slices/subscription.slice';
import {selectWorkoutSelection} from '../slices/training.slice';

/** Absent if the subscription or a threshold was lost after the workout was selected. */
export function selectStartableSelection(
  state: RootState,
): WorkoutSelection | undefined {
  const selection = selectWorkoutSelection(state);
  const steps = selection?.workout.steps ?? [];
  const isStartable =
    hasEntitlement(selectTier(state), 'workouts') &&
    listMissingThresholds(steps, selectProfile(state)).length === 0;
  return isStartable ? selection : undefined;
}

/** Changes every second. */
export function selectActiveWorkout(
  state: RootState,
): ActiveWorkout | undefined {
  return selectSnapshot(state)?.workout;
}

export function selectActiveWorkoutName(state: RootState): string | undefined {
  return selectActiveWorkout(state)?.session.name;
}

export function selectStepMessage(state: RootState): string | undefined {
  const workout = selectActiveWorkout(state);
  return workout && getCurrentMessage(workout);
}

export function selectStepCadence(state: RootState): CadenceRange | undefined {
  const workout = selectActiveWorkout(state);
  return workout && getCurrentStep(workout)?.cadence;
}

export function selectHasStepNotes(state: RootState): boolean {
  return (selectStepMessage(state) ?? selectStepCadence(state)) !== undefined;
}
