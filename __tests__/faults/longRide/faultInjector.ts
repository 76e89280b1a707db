import {setImmediate} from 'node:timers/promises';
import {selectHasWriteFailure} from '../../../src/core/slices/deviceStatus.slice';
import {setFault} from '../support/faults';

const SPEED_MS = 8;
const WRITE_LATENCY_MS = 400;
/** Time-sliced work runs on real timers, which get a turn at this interval. */
const YIELD_INTERVAL_S = 120;

/** Applies the events of `createFaultSchedule` to a ride, and records their effects. */
export class FaultInjector {
  /** The `t` of each sample that was recorded and not lost in a kill. */
  sampleTimes: number[] = [];
  /** Per kill: the running time whose samples it lost. */
  readonly lostDurationsS: number[] = [];
  readonly faultStarts: {faultName: string; timeMs: number}[] = [];
  /** By `t`. After a suspension, several samples are recorded in one second. */
  private readonly recordingTimesMs = new Map<number, number>();

  constructor(private readonly phone) {
    phone.rider.speedMs = SPEED_MS;
    this.collectSamples();
  }

  async rideUntilTime(timeS: number) {
    const {phone} = this;
    const getRemainingS = () =>
      timeS - phone.device.clock.getMonotonicMs() / 1000;
    while (getRemainingS() > 0) {
      await phone.advanceTime(Math.min(getRemainingS(), YIELD_INTERVAL_S));
      await setImmediate();
    }
  }

  async applyEvent({type, durationS, faultName, isActive}) {
    const {phone} = this;
    switch (type) {
      case 'fault':
        if (isActive) {
          const timeMs = phone.device.clock.getMonotonicMs();
          this.faultStarts.push({faultName, timeMs});
        }
        return setFault(phone, faultName, isActive);
      case 'kill':
        return this.killProcess(durationS);
      case 'suspension':
        return phone.suspendApp(durationS);
      case 'stop':
        await phone.moveRider(0, durationS);
        return phone.moveRider(SPEED_MS, 1);
      case 'car':
        return phone.sensors.devices.radar.sendCar();
    }
  }

  private collectSamples() {
    this.phone.runtime.recorder.subscribe(event => {
      if (event.type === 'sampleAdded') {
        const {t} = event.interval.sample;
        this.sampleTimes.push(t);
        this.recordingTimesMs.set(t, this.phone.device.clock.getMonotonicMs());
      }
    });
  }

  /** Ends the process in the middle of a write. */
  private async killProcess(downtimeS: number) {
    const {phone} = this;
    const {clock, database} = phone.device;
    // The fault `fullDisk` also consumes the reserve, so its samples exist only in memory.
    if (
      database.isDiskFull ||
      selectHasWriteFailure(phone.runtime.store.getState())
    ) {
      return;
    }
    await setImmediate();
    const acknowledgedRequests = new Set(
      phone.backend.requests.filter(({isAcknowledged}) => isAcknowledged),
    );
    database.writeLatencyMs = WRITE_LATENCY_MS;
    await phone.advanceTime(1);
    await setImmediate();
    const [{maxT}] = await database.execute(
      'SELECT max(t) AS maxT FROM samples',
    );
    const firstLostMs = this.recordingTimesMs.get(
      this.sampleTimes.find(t => t > maxT),
    );
    this.lostDurationsS.push(
      firstLostMs ? 1 + (clock.getMonotonicMs() - firstLostMs) / 1000 : 0,
    );
    this.sampleTimes = this.sampleTimes.filter(t => t <= maxT);
    // A response that the phone could not store before the kill counts as lost.
    for (const request of phone.backend.requests) {
      request.isAcknowledged = acknowledgedRequests.has(request);
    }
    database.writeLatencyMs = 0;
    await phone.restartApp(downtimeS);
    this.collectSamples();
  }
}
