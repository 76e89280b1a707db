import {getVersion} from 'react-native-device-info';
import type {DeviceInfo} from '../deviceInfo';

export const nativeDeviceInfo: DeviceInfo = {
  getAppVersion: getVersion,
};
