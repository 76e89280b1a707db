import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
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
  showPrompts(): Promise<unknown>;
}

async function isGranted(permission: Permission): Promise<boolean> {
  return (await check(permission)) === 'granted';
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
  async showPrompts() {
    await requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    if (await isGranted(ANDROID.ACCESS_FINE_LOCATION)) {
      await request(ANDROID.ACCESS_BACKGROUND_LOCATION);
    }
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
  async showPrompts() {
    if ((await request(IOS.LOCATION_WHEN_IN_USE)) === 'granted') {
      await requestLocationAccuracy({purposeKey: 'recording'});
      await request(IOS.LOCATION_ALWAYS);
    }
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
  showPrompts: () => requestMultiple(listBluetoothPermissions()),
};

const notifications: PermissionHandler = {
  async checkStatus() {
    const {status} = await checkNotifications();
    return status === 'granted' ? 'granted' : 'denied';
  },
  showPrompts: () => requestNotifications(['alert']),
};

function getHandler(name: PermissionName): PermissionHandler {
  const location = Platform.OS === 'android' ? androidLocation : iosLocation;
  return {location, bluetooth, notifications}[name];
}

export const nativePermissions: Permissions = {
  checkPermission: name => getHandler(name).checkStatus(),
  async requestPermission(name) {
    await getHandler(name).showPrompts();
    return getHandler(name).checkStatus();
  },
  openSettings: () => openSettings('application'),
};
