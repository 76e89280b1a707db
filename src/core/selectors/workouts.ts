import {hasEntitlement} from '../../../contract/entitlements';
import type {
  ActiveWorkout,
  WorkoutSelection,
} from '../../domain/workouts/progress';
import {listMissingThresholds} from '../../domain/workouts/targets';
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
