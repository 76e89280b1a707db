export type CancelTimer = () => void;

/** How long a task may block the JavaScript thread before it must yield. */
export const TIME_SLICE_MS = 16;

export interface TimeSlice {
  isExpired(): boolean;
}

export interface Clock {
  /** Wall-clock time since the Unix epoch. The user can change it. */
  getTimeMs(): number;
  /** Never decreases while the process runs. Use it for durations. */
  getMonotonicMs(): number;
  /** `timeMs` defaults to the current time. */
  getUtcOffsetMin(timeMs?: number): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
  /** Resolves after pending events and timers have run. */
  requestTimeSlice(): Promise<TimeSlice>;
}
