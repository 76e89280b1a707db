import minBy from 'lodash/minBy';
import type {CancelTimer, Clock, TimeSlice} from '../../src/device/clock';
import {nativeClock} from '../../src/device/native/clock';
import type {FakeProcess} from './fakeProcess';

interface Timer {
  callback(): void;
  dueMs: number;
  intervalMs?: number;
}

/** A clock that moves only when it is told to. */
export class FakeClock implements Clock {
  /** Android stalls timers in the background; they fire late when it stops. */
  areTimersStalled = false;
  /** Replaces the time zone of the computer. */
  utcOffsetMin?: number;
  private monotonicMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(
    private readonly process: FakeProcess,
    private wallClockOffsetMs: number,
  ) {
    process.onTermination(() => this.timers.clear());
  }

  getTimeMs(): number {
    return this.monotonicMs + this.wallClockOffsetMs;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getUtcOffsetMin(timeMs = this.getTimeMs()): number {
    return this.utcOffsetMin ?? nativeClock.getUtcOffsetMin(timeMs);
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.addTimer({callback, dueMs: this.monotonicMs + delayMs});
  }

  setInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.addTimer({
      callback,
      dueMs: this.monotonicMs + intervalMs,
      intervalMs,
    });
  }

  /** Computation takes real time, however simulated time moves. */
  requestTimeSlice(): Promise<TimeSlice> {
    return this.process.bindPromise(nativeClock.requestTimeSlice());
  }

  /** Changes the time of day, as the user or the network can. */
  shiftWallClock(offsetMs: number): void {
    this.wallClockOffsetMs += offsetMs;
  }

  advanceTime(durationMs: number): void {
    const endMs = this.monotonicMs + durationMs;
    for (
      let timer = this.findDueTimer(endMs);
      timer;
      timer = this.findDueTimer(endMs)
    ) {
      this.monotonicMs = Math.max(this.monotonicMs, timer.dueMs);
      if (timer.intervalMs === undefined) {
        this.timers.delete(timer);
      } else {
        timer.dueMs = this.monotonicMs + timer.intervalMs;
      }
      timer.callback();
    }
    this.monotonicMs = endMs;
  }

  private findDueTimer(endMs: number): Timer | undefined {
    const timer = minBy([...this.timers], ({dueMs}) => dueMs);
    return timer && timer.dueMs <= endMs && !this.areTimersStalled
      ? timer
      : undefined;
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }
}
