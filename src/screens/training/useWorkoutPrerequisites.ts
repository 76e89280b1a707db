import {selectProfile} from '../../core/slices/profile.slice';
import {listMissingThresholds} from '../../domain/workouts/targets';
import type {Workout} from '../../domain/workouts/workout';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import type {ThresholdSheetProps} from './ThresholdSheet';

interface Prerequisites {
  /** Calls `onReady` once the user has a subscription and the workout's thresholds. */
  checkPrerequisites(): void;
  /** Spread onto a `ThresholdSheet`. */
  thresholdSheetProps: ThresholdSheetProps;
}

export function useWorkoutPrerequisites(
  workout: Workout,
  onReady: () => void,
): Prerequisites {
  const {runIfEntitled} = useEntitlement('workouts');
  const profile = useAppSelector(selectProfile);
  const {openSheet, sheetProps} = useSheet();
  const targets = listMissingThresholds(workout.steps, profile);
  return {
    checkPrerequisites: () =>
      runIfEntitled(targets.length > 0 ? openSheet : onReady),
    thresholdSheetProps: {...sheetProps, targets, onSave: onReady},
  };
}
