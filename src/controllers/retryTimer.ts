import type {CancelTimer} from '../device/clock';
import type {DeviceServices} from '../device/deviceServices';
import {BackendError} from '../services/backendError';

const DEFAULT_BACKOFF = {initialDelayMs: 2000, maxDelayMs: 60_000};
/** Bounds `Retry-After`, so that a wrong header cannot stop a channel for days. */
const MAX_REQUESTED_DELAY_MS = 60 * 60_000;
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
    private readonly backoff = DEFAULT_BACKOFF,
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

  scheduleRetry(minDelayS = 0): void {
    const {clock} = this.device;
    const {initialDelayMs, maxDelayMs} = this.backoff;
    const backoffMs =
      Math.min(initialDelayMs * 2 ** this.failureCount, maxDelayMs) *
      (1 - JITTER_FRACTION * Math.random());
    const requestedDelayMs = Math.min(minDelayS * 1000, MAX_REQUESTED_DELAY_MS);
    const delayMs = Math.max(Math.round(backoffMs), requestedDelayMs);
    this.failureCount++;
    this.dueMs = clock.getMonotonicMs() + delayMs;
    this.cancelTimer?.();
    this.cancelTimer = clock.setTimeout(() => {
      this.dueMs = 0;
      this.onRetry?.();
    }, delayMs);
  }
}
