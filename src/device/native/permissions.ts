import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;

interface PermissionHandler {
  checkStatus(): Promise<PermissionStatus>;
  showPrompt(): Promise<boolean>;
}

async function isGranted(permission: Permission): Promise<boolean> {
  return (await check(permission)) === 'granted';
}

/** On iOS a fresh refusal is also `blocked`. On Android only a request reports `blocked`. */
function wasPromptShown(before: SystemStatus, after: SystemStatus): boolean {
  return (Platform.OS === 'ios' ? before : after) !== 'blocked';
}

async function requestPermissions(permissions: Permission[]): Promise<boolean> {
  const statusesBefore = await checkMultiple(permissions);
  const statusesAfter = await requestMultiple(permissions);
  return permissions.every(permission =>
    wasPromptShown(statusesBefore[permission], statusesAfter[permission]),
  );
}

// "Always" is requested but never required: a recording that starts in the
// foreground continues in the background with "while in use".
const androidLocation: PermissionHandler = {
  async checkStatus() {
    if (await isGranted(ANDROID.ACCESS_FINE_LOCATION)) {
      return 'granted';
    }
    const isCoarse = await isGranted(ANDROID.ACCESS_COARSE_LOCATION);
    return isCoarse ? 'approximate' : 'denied';
  },
  async showPrompt() {
    const wasShown = await requestPermissions([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    if (await isGranted(ANDROID.ACCESS_FINE_LOCATION)) {
      await request(ANDROID.ACCESS_BACKGROUND_LOCATION);
    }
    return wasShown;
  },
};

const iosLocation: PermissionHandler = {
  async checkStatus() {
    if (!(await isGranted(IOS.LOCATION_WHEN_IN_USE))) {
      return 'denied';
    }
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  },
  async showPrompt() {
    if (await isGranted(IOS.LOCATION_WHEN_IN_USE)) {
      // Grants precise location for as long as the app stays in use.
      await requestLocationAccuracy({purposeKey: 'recording'});
      return true;
    }
    const wasShown = await requestPermissions([IOS.LOCATION_WHEN_IN_USE]);
    if (await isGranted(IOS.LOCATION_WHEN_IN_USE)) {
      // If iOS skips this prompt, as after "Allow Once", the library resolves in 250 ms.
      await request(IOS.LOCATION_ALWAYS);
    }
    return wasShown;
  },
};

function listBluetoothPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

const bluetooth: PermissionHandler = {
  async checkStatus() {
    const statuses = await checkMultiple(listBluetoothPermissions());
    return Object.values(statuses).every(status => status === 'granted')
      ? 'granted'
      : 'denied';
  },
  showPrompt: () => requestPermissions(listBluetoothPermissions()),
};

const notifications: PermissionHandler = {
  async checkStatus() {
    const {status} = await checkNotifications();
    return status === 'granted' ? 'granted' : 'denied';
  },
  async showPrompt() {
    const before = await checkNotifications();
    const after = await requestNotifications(['alert']);
    return wasPromptShown(before.status, after.status);
  },
};

function getHandler(name: PermissionName): PermissionHandler {
  const location = Platform.OS === 'android' ? androidLocation : iosLocation;
  return {location, bluetooth, notifications}[name];
}

export const nativePermissions: Permissions = {
  checkPermission: name => getHandler(name).checkStatus(),
  showPrompt: name => getHandler(name).showPrompt(),
  openSettings: () => openSettings('application'),
};
