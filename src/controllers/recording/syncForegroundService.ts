import {selectPermissions} from '../../core/slices/deviceStatus.slice';
import {selectUnits} from '../../core/slices/profile.slice';
import type {OngoingNotification} from '../../device/foregroundService';
import {isOutdoorSport} from '../../domain/sport';
import {formatQuantity} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';
import {joinDetails} from '../../i18n/joinDetails';
import type {ControllerContext} from '../controllerContext';
import type {RecorderState} from './recorderEvent';
import type {RecordingController} from './recordingController';

const UPDATE_INTERVAL_S = 5;

function createNotification(
  {store}: ControllerContext,
  {activity, recording}: RecorderState,
): OngoingNotification {
  const units = selectUnits(store.getState());
  const permissions = selectPermissions(store.getState());
  const {movingS, distanceM} = recording.activityStatistics;
  return {
    channelName: i18n.t('recording:notification.channel'),
    title: recording.pause
      ? i18n.t(`recording:pause.${recording.pause.trigger}.title`)
      : i18n.t(`recording:notification.${activity.sport}`),
    body: joinDetails([
      formatQuantity('duration', movingS, units),
      formatQuantity('distance', distanceM, units),
    ]),
    usesLocation:
      isOutdoorSport(activity.sport) && permissions.location === 'granted',
    usesBluetooth: permissions.bluetooth === 'granted',
  };
}

/** Runs the foreground service from Start to Finish, including pauses. */
export function syncForegroundService(
  context: ControllerContext,
  recorder: RecordingController,
): void {
  const {foregroundService, logger} = context.device;
  let lastCall: Promise<void> = Promise.resolve();
  let shownT: number | undefined;

  // An update that overtook the stop would start the service again.
  function enqueueCall(call: () => Promise<void>): void {
    lastCall = lastCall
      .then(call)
      .catch(error => logger.logError('Foreground service call failed', error));
  }

  recorder.subscribe((event, state) => {
    const {status, sample} = state.recording;
    if (event.type === 'finished') {
      shownT = undefined;
      enqueueCall(() => foregroundService.stopService());
    }
    const isOutdated =
      shownT === undefined ||
      sample.t - shownT >= UPDATE_INTERVAL_S ||
      event.type === 'paused' ||
      event.type === 'resumed';
    if (isOutdated && status !== 'finished') {
      shownT = sample.t;
      const notification = createNotification(context, state);
      enqueueCall(() => foregroundService.showNotification(notification));
    }
  });
}
