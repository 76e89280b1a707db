import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import type {
  ForegroundService,
  OngoingNotification,
} from '../foregroundService';
import WakeLock from './specs/NativeWakeLock';

const NOTIFICATION_ID = 'recording';

/** Android throws if the service has a type whose permission is not granted. */
function listServiceTypes(
  notification: OngoingNotification,
): AndroidForegroundServiceType[] {
  const types = [];
  if (notification.usesLocation) {
    types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
  }
  if (notification.usesBluetooth) {
    types.push(
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
    );
  }
  return types;
}

/** Must be called while the entry point loads, before any component mounts. */
export function createNativeForegroundService(): ForegroundService {
  let endHeadlessTask: (() => void) | undefined;

  // Android runs JavaScript timers in the background while this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        endHeadlessTask = resolve;
      }),
  );
  // notifee requires a handler. A press only opens the app, which needs no code.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async showNotification(notification) {
      WakeLock?.acquireLock();
      const channelId = await notifee.createChannel({
        id: NOTIFICATION_ID,
        name: notification.channelName,
        importance: AndroidImportance.LOW,
      });
      const foregroundServiceTypes = listServiceTypes(notification);
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title: notification.title,
        body: notification.body,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          autoCancel: false,
          ongoing: true,
          onlyAlertOnce: true,
          pressAction: {id: 'default'},
          visibility: AndroidVisibility.PUBLIC,
          ...(foregroundServiceTypes.length > 0 && {
            asForegroundService: true,
            foregroundServiceTypes,
          }),
        },
        ios: {
          // A passive notification does not light the screen when it changes.
          interruptionLevel: 'passive',
          foregroundPresentationOptions: {
            alert: false,
            badge: false,
            banner: false,
            list: true,
            sound: false,
          },
        },
      });
    },
    async stopService() {
      try {
        await notifee.stopForegroundService();
        await notifee.cancelNotification(NOTIFICATION_ID);
      } finally {
        // Once the task has ended, notifee treats a queued update as a new start.
        endHeadlessTask?.();
        WakeLock?.releaseLock();
      }
    },
  };
}
