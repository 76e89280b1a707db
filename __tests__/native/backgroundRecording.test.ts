import {infoPlist, manifest} from './projects';

it("replaces notifee's three-minute service type", () => {
  expect(manifest.application.service).toMatchObject({
    'android:name': 'app.notifee.core.ForegroundService',
    'android:foregroundServiceType': 'location|connectedDevice',
    'tools:replace': 'android:foregroundServiceType',
  });
});

it.each([
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
])('declares the Android permission %s', name => {
  expect(manifest['uses-permission']).toContainEqual({
    'android:name': `android.permission.${name}`,
  });
});

it.each(['location', 'bluetooth-central', 'audio'])(
  'declares the iOS background mode %s',
  mode => {
    expect(infoPlist.UIBackgroundModes).toContain(mode);
  },
);
