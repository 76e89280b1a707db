export interface DeviceInfo {
  getAppVersion(): string;
  /** Absent if the phone does not report it. */
  getBatteryPct(): Promise<number | undefined>;
}
