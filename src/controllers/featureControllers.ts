import {AccountController} from './account/accountController';
import {ActivityController} from './activities/activityController';
import {AccountBackupController} from './backup/accountBackupController';
import type {BaseControllers} from './baseControllers';
import type {ControllerContext} from './controllerContext';
import type {GuidanceController} from './guidance/guidanceController';
import {startGuidance} from './guidance/startGuidance';
import type {LiveTrackingController} from './liveTracking/liveTrackingController';
import {startLiveTracking} from './liveTracking/startLiveTracking';
import {startMetricSources} from './metrics/startMetricSources';
import {OfflineMapController} from './offlineMaps/offlineMapController';
import {OutgoingQueue} from './outgoing/outgoingQueue';
import {publishLiveTrack} from './recording/publishLiveTrack';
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

export interface FeatureControllers
  extends SegmentControllers, SensorControllers {
  account: AccountController;
  accountBackup: AccountBackupController;
  activities: ActivityController;
  guidance: GuidanceController;
  liveTracking: LiveTrackingController;
  offlineMaps: OfflineMapController;
  outgoing: OutgoingQueue;
  routes: RouteController;
  shares: ShareController;
  subscription: SubscriptionController;
  weather: WeatherController;
  workouts: WorkoutController;
}

/**
 * This runs before a ride is recovered, so a feature may only subscribe here.
 * Work that can fail or take time belongs in `launchFeatures`.
 */
export function createFeatureControllers(
  context: ControllerContext,
  base: BaseControllers,
): FeatureControllers {
  // First, because the indoor route speed and estimated power use the sensors' readings.
  const sensorControllers = createSensorControllers(context, base);
  const {trainer} = sensorControllers;
  const account = new AccountController(context);
  const activities = new ActivityController(context, base.recorder);
  const outgoing = new OutgoingQueue(context, account);
  const routes = new RouteController(context);
  const weather = new WeatherController(context);
  const uploadContext = {...context, activities, outgoing};

  const workouts = startWorkouts(context, base, trainer);
  const guidance = startGuidance(context, {...base, routes, trainer});
  recordWeather(context, base, weather);
  startMetricSources(context, base);
  publishLiveTrack(context, base);

  return {
    ...sensorControllers,
    ...createSegmentControllers(context, {...base, account, activities}),
    account,
    accountBackup: new AccountBackupController(uploadContext),
    activities,
    guidance,
    liveTracking: startLiveTracking(context, base.recorder, outgoing),
    offlineMaps: new OfflineMapController(context),
    outgoing,
    routes,
    shares: new ShareController(uploadContext),
    subscription: new SubscriptionController(context, account),
    weather,
    workouts,
  };
}
