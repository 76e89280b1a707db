import type {CancelTimer} from '../device/clock';
import type {DeviceServices} from '../device/deviceServices';
import {BackendError} from '../services/backendError';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;
/** Spreads the retries of phones that lost the server at the same moment. */
const JITTER_FRACTION = 0.25;

/** Schedules the retries of a request, with exponential backoff. */
export class RetryTimer {
  private failureCount = 0;
  private dueMs = 0;
  private cancelTimer?: CancelTimer;

  constructor(
    private readonly device: Pick<DeviceServices, 'clock' | 'logger'>,
    private readonly onRetry?: () => void,
  ) {}

  /** Reads the clock, because Android can stall the timer. */
  isWaiting(): boolean {
    return this.device.clock.getMonotonicMs() < this.dueMs;
  }

  /** Schedules a retry. A `BackendError` is routine on a phone; any other error is logged. */
  handleFailure(message: string, error: unknown): void {
    if (error instanceof BackendError) {
      this.scheduleRetry(error.retryAfterS);
    } else {
      this.device.logger.logError(message, error);
      this.scheduleRetry();
    }
  }

  resetBackoff(): void {
    this.cancelTimer?.();
    this.failureCount = 0;
    this.dueMs = 0;
  }

  private scheduleRetry(minDelayS = 0): void {
    const {clock} = this.device;
    const backoffMs =
      Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS) *
      (1 - JITTER_FRACTION * Math.random());
    const delayMs = Math.max(Math.round(backoffMs), minDelayS * 1000);
    this.failureCount++;
    this.dueMs = clock.getMonotonicMs() + delayMs;
    this.cancelTimer?.();
    this.cancelTimer = clock.setTimeout(() => {
      this.dueMs = 0;
      this.onRetry?.();
    }, delayMs);
  }
}
