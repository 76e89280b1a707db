import type {
  ForegroundService,
  OngoingNotification,
} from '../../src/device/foregroundService';
import type {FakeProcess} from './fakeProcess';

export class FakeForegroundService implements ForegroundService {
  /** Present while the service runs. */
  notification?: OngoingNotification;

  constructor(process: FakeProcess) {
    process.onTermination(() => this.stopService());
  }

  async showNotification(notification: OngoingNotification): Promise<void> {
    this.notification = notification;
  }

  async stopService(): Promise<void> {
    this.notification = undefined;
  }
}
