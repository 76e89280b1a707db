import {encodeInteger} from '../../../src/domain/sensors/bytes';
import {encodeUint16} from './sensorSimulator';

const WHEEL_CIRCUMFERENCE_M = 2.105;
const UINT16_MODULUS = 65_536;

/** Counts whole revolutions and times the last one, as a reed switch does. */
export class RevolutionCounter {
  /** Starts near the 16-bit rollover, so that every simulated ride crosses it. */
  private revolutions = 65_500;
  private timeS = 60;
  private eventTimeS = 60;

  constructor(private readonly ticksPerS = 1024) {}

  /** Returns the count and the event time after one more second. */
  advanceCrank(cadence: number): number[] {
    const count = this.advanceSecond(cadence / 60);
    return [...encodeUint16(count % UINT16_MODULUS), ...this.encodeEventTime()];
  }

  advanceWheel(speedMs: number): number[] {
    const count = this.advanceSecond(speedMs / WHEEL_CIRCUMFERENCE_M);
    return [...encodeInteger(count, 'uint32'), ...this.encodeEventTime()];
  }

  private advanceSecond(revolutionsPerS: number): number {
    const previousCount = Math.floor(this.revolutions);
    this.timeS++;
    this.revolutions += revolutionsPerS;
    const count = Math.floor(this.revolutions);
    if (count > previousCount) {
      const sinceEventS = (this.revolutions - count) / revolutionsPerS;
      this.eventTimeS = this.timeS - sinceEventS;
    }
    return count;
  }

  private encodeEventTime(): number[] {
    const ticks = Math.round(this.eventTimeS * this.ticksPerS);
    return encodeUint16(ticks % UINT16_MODULUS);
  }
}
