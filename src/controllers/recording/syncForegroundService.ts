import {observeStore} from '../../core/observeStore';
import type {RootState} from '../../core/rootReducer';
import {selectFirstWarning} from '../../core/selectors/warnings';
import {selectPermissions} from '../../core/slices/deviceStatus.slice';
import {selectUnits} from '../../core/slices/profile.slice';
import type {OngoingNotification} from '../../device/foregroundService';
import {isOutdoorSport} from '../../domain/sport';
import {formatQuantity} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';
import {joinDetails} from '../../i18n/joinDetails';
import type {ControllerContext} from '../controllerContext';
import {OperationQueue} from '../operationQueue';
import type {RecorderState} from './recorderEvent';
import type {RecordingController} from './recordingController';

const UPDATE_INTERVAL_S = 5;

function formatNotificationText(
  state: RootState,
  {activity, recording}: RecorderState,
): Pick<OngoingNotification, 'title' | 'body'> {
  const units = selectUnits(state);
  const warning = selectFirstWarning(state);
  const {movingS, distanceM} = recording.activityStatistics;
  return {
    title: recording.pause
      ? i18n.t(`recording:pause.${recording.pause.trigger}.title`)
      : i18n.t(`recording:notification.${activity.sport}`),
    body: joinDetails([
      warning && i18n.t(`warnings:${warning}.title`),
      formatQuantity('duration', movingS, units),
      formatQuantity('distance', distanceM, units),
    ]),
  };
}

function createNotification(
  {store}: ControllerContext,
  recorderState: RecorderState,
): OngoingNotification {
  const {activity} = recorderState;
  const permissions = selectPermissions(store.getState());
  return {
    ...formatNotificationText(store.getState(), recorderState),
    channelName: i18n.t('recording:notification.channel'),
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
  const queue = new OperationQueue();
  let shownT: number | undefined;

  // An update that overtook the stop would start the service again.
  function enqueueCall(call: () => Promise<void>): void {
    queue
      .enqueueOperation(call)
      .catch(error => logger.logError('Foreground service call failed', error));
  }

  function showNotification(): void {
    const state = recorder.getState();
    if (state && state.recording.status !== 'finished') {
      shownT = state.recording.sample.t;
      const notification = createNotification(context, state);
      enqueueCall(() => foregroundService.showNotification(notification));
    }
  }

  observeStore(context.store, selectFirstWarning, showNotification);
  recorder.subscribe(({type}, {recording}) => {
    const isOutdated =
      shownT === undefined || recording.sample.t - shownT >= UPDATE_INTERVAL_S;
    if (type === 'finished') {
      shownT = undefined;
      enqueueCall(() => foregroundService.stopService());
    } else if (isOutdated || type === 'paused' || type === 'resumed') {
      showNotification();
    }
  });
}
