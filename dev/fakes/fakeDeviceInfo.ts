import {version} from '../../package.json';
import type {DeviceInfo} from '../../src/device/deviceInfo';

export class FakeDeviceInfo implements DeviceInfo {
  batteryPct: number | undefined = 87;

  getAppVersion(): string {
    return version;
  }

  async getBatteryPct(): Promise<number | undefined> {
    return this.batteryPct;
  }
}
