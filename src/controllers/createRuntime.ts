import type {Persistor} from 'redux-persist';
import {createStore} from '../core/createStore';
import {clearActiveRecording} from '../core/slices/recording.slice';
import type {DeviceServices} from '../device/deviceServices';
import {BackendClient} from '../services/backendClient';
import {openRepositories} from '../storage/repositories';
import {type BaseControllers, createBaseControllers} from './baseControllers';
import type {ControllerContext} from './controllerContext';
import {
  createFeatureControllers,
  type FeatureControllers,
} from './featureControllers';
import {launchFeatures} from './launchFeatures';
import {loadStoredRecording} from './recording/loadStoredRecording';
import {runLaunchStep} from './runLaunchStep';

/** The running app without its UI. It keeps working while no React tree is mounted. */
export interface Runtime
  extends ControllerContext, BaseControllers, FeatureControllers {
  persistor: Persistor;
}

/** Rejects if stored data cannot be read. Nothing has been started or changed by then. */
export async function createRuntime(device: DeviceServices): Promise<Runtime> {
  const repositories = await openRepositories(device.database);
  const storedRecording = await loadStoredRecording(repositories, device.clock);
  const backend = new BackendClient(device.http);
  const {store, persistor} = await createStore({backend, device, repositories});
  const context = {backend, device, repositories, store};

  const base = createBaseControllers(context);
  // Before recovery, because the permissions decide the type of the foreground service.
  await runLaunchStep(device, 'permissions', () =>
    base.permissions.refreshStatuses(),
  );
  // Before recovery, because features get their progress from its `opened` event.
  const features = createFeatureControllers(context, base);
  // After the features, so that they have advanced when a snapshot is taken.
  base.snapshots.startPublishing();

  // SQLite decides whether an activity is in progress, whatever was persisted.
  if (storedRecording) {
    base.recorder.recoverRecording(storedRecording);
  } else {
    store.dispatch(clearActiveRecording());
  }

  // After recovery, so that no failure or delay of a feature can affect it.
  await launchFeatures(context, features);
  return {...context, ...base, ...features, persistor};
}
