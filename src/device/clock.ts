export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time since the Unix epoch. The user can change it. */
  getTimeMs(): number;
  /** Never decreases while the process runs. Use it for durations. */
  getMonotonicMs(): number;
  getUtcOffsetMin(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
}
