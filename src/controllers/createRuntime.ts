import type {Persistor} from 'redux-persist';
import {createStore} from '../core/createStore';
import {updateDeviceStatus} from '../core/slices/deviceStatus.slice';
import {clearActiveRecording} from '../core/slices/recording.slice';
import type {DeviceServices} from '../device/deviceServices';
import {BackendClient} from '../services/backendClient';
import {openRepositories} from '../storage/repositories';
import {AccountController} from './account/accountController';
import {ActivityController} from './activities/activityController';
import {AccountBackupController} from './backup/accountBackupController';
import {type BaseControllers, createBaseControllers} from './baseControllers';
import type {ControllerContext} from './controllerContext';
import type {LiveTrackingController} from './liveTracking/liveTrackingController';
import {startLiveTracking} from './liveTracking/startLiveTracking';
import type {GuidanceController} from './guidance/guidanceController';
import {startGuidance} from './guidance/startGuidance';
import {startMetricSources} from './metrics/startMetricSources';
import {OfflineMapController} from './offlineMaps/offlineMapController';
import {OutgoingQueue} from './outgoing/outgoingQueue';
import {publishLiveTrack} from './recording/publishLiveTrack';
import {RoadCueUpdater} from './routes/roadCueUpdater';
import {RouteController} from './routes/routeController';
import {
  createSegmentControllers,
  type SegmentControllers,
} from './segments/segmentControllers';
import {
  createSensorControllers,
  type SensorControllers,
} from './sensors/sensorControllers';
import {ShareController} from './sharing/shareController';
import {SubscriptionController} from './subscription/subscriptionController';
import {recordWeather} from './weather/recordWeather';
import {WeatherController} from './weather/weatherController';
import {startWorkouts} from './workouts/startWorkouts';
import type {WorkoutController} from './workouts/workoutController';

/** The running app without its UI. It keeps working while no React tree is mounted. */
export interface Runtime
  extends
    ControllerContext,
    BaseControllers,
    SegmentControllers,
    SensorControllers {
  account: AccountController;
  liveTracking: LiveTrackingController;
  guidance: GuidanceController;
  accountBackup: AccountBackupController;
  offlineMaps: OfflineMapController;
  outgoing: OutgoingQueue;
  persistor: Persistor;
  activities: ActivityController;
  routes: RouteController;
  shares: ShareController;
  subscription: SubscriptionController;
  weather: WeatherController;
  workouts: WorkoutController;
}

function syncConnectivity({device, store}: ControllerContext): void {
  store.dispatch(
    updateDeviceStatus({isOnline: device.connectivity.isOnline()}),
  );
  device.connectivity.subscribe(isOnline =>
    store.dispatch(updateDeviceStatus({isOnline})),
  );
}

/** Rejects if stored data cannot be read. Nothing has been started or changed by then. */
export async function createRuntime(device: DeviceServices): Promise<Runtime> {
  const repositories = await openRepositories(device.database);
  const unfinishedActivity =
    await repositories.recordings.findUnfinishedActivity();
  const backend = new BackendClient(device.http);
  const {store, persistor} = await createStore({backend, device, repositories});
  const context = {backend, device, repositories, store};

  // Android stops the timer that redux-persist writes on when the app is hidden.
  device.appState.subscribe(() => persistor.flush());
  syncConnectivity(context);

  const controllers = createBaseControllers(context);
  await controllers.permissions.refreshStatuses();
  const sensorControllers = createSensorControllers(context, controllers);
  const account = new AccountController(context);
  const outgoing = new OutgoingQueue(context, account);
  const routes = new RouteController(context);
  const {trainer} = sensorControllers;
  const activities = new ActivityController(context, controllers.recorder);
  const uploadContext = {...context, activities, outgoing};
  const runtime: Runtime = {
    ...context,
    ...controllers,
    ...sensorControllers,
    ...createSegmentControllers(context, {...controllers, account, activities}),
    account,
    liveTracking: startLiveTracking(context, controllers.recorder, outgoing),
    offlineMaps: new OfflineMapController(context),
    outgoing,
    persistor,
    routes,
    activities,
    accountBackup: new AccountBackupController(uploadContext),
    shares: new ShareController(uploadContext),
    subscription: new SubscriptionController(context, account),
    weather: new WeatherController(context),
    workouts: startWorkouts(context, controllers, trainer),
    guidance: startGuidance(context, {...controllers, routes, trainer}),
  };

  recordWeather(context, controllers, runtime.weather);
  startMetricSources(context, controllers);
  await account.restoreSession();
  runtime.offlineMaps.restoreAreas();
  new RoadCueUpdater(context, runtime.routes).startUpdating();
  publishLiveTrack(context, controllers);
  controllers.snapshots.startPublishing();
  // SQLite decides whether an activity is in progress, whatever was persisted.
  if (unfinishedActivity) {
    controllers.recorder.recoverRecording(unfinishedActivity);
  } else {
    store.dispatch(clearActiveRecording());
  }
  return runtime;
}
