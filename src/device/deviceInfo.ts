export interface DeviceInfo {
  getAppVersion(): string;
}
