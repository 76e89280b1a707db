import type {ScanEvent, ScanMode} from '../../device/bluetooth';
import type {CancelTimer} from '../../device/clock';
import type {DeviceServices} from '../../device/deviceServices';
import type {Listener, Unsubscribe} from '../../device/emitter';

/** Android ignores a sixth scan start within 30 s. */
const MIN_START_INTERVAL_MS = 7000;
/** Android stops delivering the results of a scan that has run for long. */
const RESTART_INTERVAL_MS = 5 * 60_000;

interface Subscriber {
  mode: ScanMode;
  listener: Listener<ScanEvent>;
}

/** Shares the single Bluetooth scan, which runs while anyone is subscribed. */
export class SharedScan {
  private subscribers: readonly Subscriber[] = [];
  private scan?: {
    mode: ScanMode;
    stop: Unsubscribe;
    cancelRestart: CancelTimer;
  };
  private isThrottled = false;

  constructor(private readonly device: DeviceServices) {}

  subscribe(mode: ScanMode, listener: Listener<ScanEvent>): Unsubscribe {
    const subscriber = {mode, listener};
    this.subscribers = [...this.subscribers, subscriber];
    this.updateScan();
    return () => {
      this.subscribers = this.subscribers.filter(other => other !== subscriber);
      this.updateScan();
    };
  }

  emitEvent(event: ScanEvent): void {
    this.subscribers.forEach(({listener}) => listener(event));
  }

  /** A recent scan is left running, so that a subscriber that returns needs no new start. */
  private updateScan(): void {
    const modes = this.subscribers.map(subscriber => subscriber.mode);
    const mode = modes.includes('lowLatency') ? 'lowLatency' : modes.at(0);
    if (this.isThrottled || mode === this.scan?.mode) {
      return;
    }
    this.stopScan();
    if (mode) {
      this.startScan(mode);
    }
  }

  private startScan(mode: ScanMode): void {
    const {bluetooth, clock} = this.device;
    this.isThrottled = true;
    clock.setTimeout(() => {
      this.isThrottled = false;
      this.updateScan();
    }, MIN_START_INTERVAL_MS);
    this.scan = {
      mode,
      stop: bluetooth.scanDevices(mode, event => this.handleEvent(event)),
      cancelRestart: clock.setTimeout(
        () => this.restartScan(),
        RESTART_INTERVAL_MS,
      ),
    };
  }

  private stopScan(): void {
    this.scan?.cancelRestart();
    this.scan?.stop();
    this.scan = undefined;
  }

  private restartScan(): void {
    this.stopScan();
    this.updateScan();
  }

  private handleEvent(event: ScanEvent): void {
    this.emitEvent(event);
    if (event.type === 'error') {
      this.device.logger.logError('The Bluetooth scan failed', event.error);
      this.restartScan();
    }
  }
}
