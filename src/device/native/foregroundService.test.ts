import notifee from '@notifee/react-native';
import {NativeModules} from 'react-native';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    cancelNotification: jest.fn(),
    createChannel: async ({id}) => id,
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

// The values of android.content.pm.ServiceInfo.
const TYPE_LOCATION = 8;
const TYPE_CONNECTED_DEVICE = 16;

let isWakeLockHeld = false;
NativeModules.WakeLock = {
  acquireLock: () => (isWakeLockHeld = true),
  releaseLock: () => (isWakeLockHeld = false),
};
const {createNativeForegroundService} = jest.requireActual(
  './foregroundService',
);

async function startService(usage = {usesLocation: true}) {
  const service = createNativeForegroundService();
  await service.showNotification({title: 'Recording', ...usage});
  const [notification] = notifee.displayNotification.mock.lastCall;
  return {service, notification};
}

it.each([
  [{usesLocation: true}, [TYPE_LOCATION]],
  [{usesBluetooth: true}, [TYPE_CONNECTED_DEVICE]],
])('starts for %j with the service types %j', async (usage, expected) => {
  const {notification} = await startService(usage);

  expect(notification.android.foregroundServiceTypes).toEqual(expected);
});

it('starts no service without a permission', async () => {
  const {notification} = await startService({});

  expect(notification.android.asForegroundService).toBeUndefined();
});

it('does not alert for an update', async () => {
  const {notification} = await startService();

  expect(notification).toMatchObject({
    android: {onlyAlertOnce: true},
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {banner: false, sound: false},
    },
  });
});

it('holds the wake lock while it runs', async () => {
  await startService();

  expect(isWakeLockHeld).toBe(true);
});

it('releases the wake lock even if stopping fails', async () => {
  const {service} = await startService();
  notifee.stopForegroundService.mockRejectedValueOnce(new Error('No service'));

  await Promise.allSettled([service.stopService()]);

  expect(isWakeLockHeld).toBe(false);
});

it('ends the headless task when it stops', async () => {
  const {service} = await startService();
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  const task = runTask();

  await service.stopService();

  await expect(task).resolves.toBeUndefined();
});
