export interface OngoingNotification {
  channelName: string;
  title: string;
  body: string;
  /** Must be false without the location permission. */
  usesLocation: boolean;
  /** Must be false without the Bluetooth permission. */
  usesBluetooth: boolean;
}

/** Keeps the process running with the screen locked, behind a notification. */
export interface ForegroundService {
  /** Starts the service, or updates its notification if it is running. */
  showNotification(notification: OngoingNotification): Promise<void>;
  stopService(): Promise<void>;
}
