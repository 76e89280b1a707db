import {v4 as createUuid} from 'uuid';
import {hasEntitlement} from '../../../contract/entitlements';
import {showToast} from '../../components/Toast';
import {workoutsApi} from '../../core/queries/workouts.queries';
import {selectProfile} from '../../core/slices/profile.slice';
import {selectTier} from '../../core/slices/subscription.slice';
import {openUpgradeSheet} from '../../core/slices/upgrade.slice';
import {runTask} from '../../device/runTask';
import {
  readWorkoutFile,
  WORKOUT_FORMAT,
} from '../../domain/formats/workout/readWorkoutFile';
import {i18n} from '../../i18n/i18n';
import type {FileImporter} from '../fileImport/fileImporter';

export const WORKOUT_IMPORTER: FileImporter = {
  format: WORKOUT_FORMAT,
  async importFile(file, {runtime: {device, store}, navigation, taskOptions}) {
    // Another app can open a file here without passing the locked menu.
    if (!hasEntitlement(selectTier(store.getState()), 'workouts')) {
      store.dispatch(openUpgradeSheet('workouts'));
      return;
    }
    const {ftpW} = selectProfile(store.getState());
    const {hasOmissions, ...content} = await runTask(
      readWorkoutFile(file, ftpW),
      device.clock,
      taskOptions,
    );
    const workout = {
      ...content,
      id: createUuid(),
      name: content.name || i18n.t('training:own.importedName'),
      builtIn: false,
    };
    await store
      .dispatch(
        workoutsApi.endpoints.saveWorkout.initiate(workout, {track: false}),
      )
      .unwrap();
    navigation.navigate('WorkoutDetail', {workoutId: workout.id});
    if (hasOmissions) {
      showToast('error', i18n.t('training:own.importOmissions'));
    }
  },
};
