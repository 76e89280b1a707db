import {version} from '../../package.json';
import type {DeviceInfo} from '../../src/device/deviceInfo';

export class FakeDeviceInfo implements DeviceInfo {
  getAppVersion(): string {
    return version;
  }
}
