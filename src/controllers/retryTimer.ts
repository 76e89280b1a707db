import type {CancelTimer, Clock} from '../device/clock';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;
/** Spreads the retries of phones that lost the server at the same moment. */
const JITTER_FRACTION = 0.25;

/** Schedules retries with exponential backoff. */
export class RetryTimer {
  private failureCount = 0;
  private dueMs = 0;
  private cancelTimer?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly onRetry: () => void,
  ) {}

  /** Reads the clock, because Android can stall the timer. */
  isWaiting(): boolean {
    return this.clock.getMonotonicMs() < this.dueMs;
  }

  scheduleRetry(minDelayS = 0): void {
    const backoffMs =
      Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS) *
      (1 - JITTER_FRACTION * Math.random());
    const delayMs = Math.max(Math.round(backoffMs), minDelayS * 1000);
    this.failureCount++;
    this.dueMs = this.clock.getMonotonicMs() + delayMs;
    this.cancelTimer?.();
    this.cancelTimer = this.clock.setTimeout(() => {
      this.dueMs = 0;
      this.onRetry();
    }, delayMs);
  }

  resetBackoff(): void {
    this.cancelTimer?.();
    this.failureCount = 0;
    this.dueMs = 0;
  }
}
