import {Emitter} from '../../src/device/emitter';
import type {FakeDevice} from '../fakes/fakeDevice';
import {createDemoTrack} from './demoTrack';
import {RiderSimulator} from './riderSimulator';
import {SimulatedSensors} from './sensors/simulatedSensors';

/** Longer than any chain of promises that waits only on fakes. */
const MICROTASK_COUNT = 30;

export async function flushMicrotasks(): Promise<void> {
  for (let index = 0; index < MICROTASK_COUNT; index++) {
    await Promise.resolve();
  }
}

/** Advances a fake device and everything around it in steps of one second. */
export class Simulation {
  readonly rider: RiderSimulator;
  readonly sensors: SimulatedSensors;
  /** Fires in the middle of each second, where simulators emit their readings. */
  readonly ticks = new Emitter<void>();

  constructor(readonly device: FakeDevice) {
    this.rider = new RiderSimulator(device.location, createDemoTrack());
    this.ticks.subscribe(() => this.rider.advanceSecond());
    this.sensors = new SimulatedSensors(device.bluetooth);
    this.ticks.subscribe(() => this.sensors.advanceSecond(this.rider.speedMs));
  }

  async advanceTime(durationS: number): Promise<void> {
    for (let second = 0; second < durationS; second++) {
      this.advanceSecond();
      await flushMicrotasks();
    }
  }

  protected advanceSecond(): void {
    this.device.clock.advanceTime(500);
    this.ticks.emit();
    this.device.clock.advanceTime(500);
  }
}
