import {getBatteryLevel, getVersion} from 'react-native-device-info';
import type {DeviceInfo} from '../deviceInfo';

export const nativeDeviceInfo: DeviceInfo = {
  getAppVersion: getVersion,
  async getBatteryPct() {
    // The library returns a fraction, or -1 for an unknown level.
    const level = await getBatteryLevel();
    return level < 0 ? undefined : Math.round(100 * level);
  },
};
