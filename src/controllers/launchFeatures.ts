import {updateDeviceStatus} from '../core/slices/deviceStatus.slice';
import type {ControllerContext} from './controllerContext';
import type {FeatureControllers} from './featureControllers';
import {watchShareExpiry} from './liveTracking/watchShareExpiry';
import {RoadCueUpdater} from './routes/roadCueUpdater';
import {runLaunchStep} from './runLaunchStep';
import {syncBluetoothPower} from './sensors/syncBluetoothPower';

function syncConnectivity({device, store}: ControllerContext): void {
  const setOnline = (isOnline: boolean): unknown =>
    store.dispatch(updateDeviceStatus({isOnline}));
  setOnline(device.connectivity.isOnline());
  device.connectivity.subscribe(setOnline);
}

/** Starts the work of each feature. It never rejects, and resolves within a second. */
export async function launchFeatures(
  context: ControllerContext,
  features: FeatureControllers,
): Promise<void> {
  function runSteps(steps: Record<string, () => unknown>): Promise<unknown> {
    return Promise.all(
      Object.entries(steps).map(([name, step]) =>
        runLaunchStep(context.device, name, step),
      ),
    );
  }

  // The first screen shows the results of these.
  await runSteps({
    connectivity: () => syncConnectivity(context),
    bluetooth: () => syncBluetoothPower(context),
    subscription: () => features.subscription.dropLapsedSubscription(),
    liveShares: () => watchShareExpiry(context),
    session: () => features.account.restoreSession(),
  });
  // These continue the work of an earlier process, and their requests need the session.
  runSteps({
    offlineMaps: () => features.offlineMaps.restoreAreas(),
    roadCues: () =>
      new RoadCueUpdater(context, features.routes).startUpdating(),
    analyses: () => features.activities.completeAnalyses(),
    segmentEfforts: () => features.effortFinder.updateEfforts(),
  });
}
