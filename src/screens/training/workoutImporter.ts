import {v4 as createUuid} from 'uuid';
import {showToast} from '../../components/Toast';
import {workoutsApi} from '../../core/queries/workouts.queries';
import {runIfEntitled} from '../../core/runIfEntitled';
import {selectProfile} from '../../core/slices/profile.slice';
import {runTask} from '../../device/runTask';
import {
  readWorkoutFile,
  WORKOUT_FORMAT,
} from '../../domain/formats/workout/readWorkoutFile';
import {i18n} from '../../i18n/i18n';
import type {FileImporter} from '../fileImport/fileImporter';
import {awaitWrite} from './awaitWrite';

export const WORKOUT_IMPORTER: FileImporter = {
  format: WORKOUT_FORMAT,
  async importFile(file, {runtime: {device, store}, navigation, taskOptions}) {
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

    async function saveWorkout(): Promise<void> {
      const {initiate} = workoutsApi.endpoints.saveWorkout;
      if (await awaitWrite(store.dispatch(initiate(workout, {track: false})))) {
        navigation.navigate('WorkoutDetail', {workoutId: workout.id});
        if (hasOmissions) {
          showToast('error', i18n.t('training:own.importOmissions'));
        }
      }
    }

    // Another app can open a file here without passing the locked menu.
    runIfEntitled(store, 'workouts', saveWorkout);
  },
};
