import {SensorSimulator} from './sensorSimulator';

const UUID_SUFFIX = '-5348-494d-414e-4f5f424c4500';

/** A 2 × 12 drivetrain. */
export class Di2Simulator extends SensorSimulator {
  frontGear = 2;
  rearGear = 7;

  constructor() {
    const serviceUuid = `000018ef${UUID_SUFFIX}`;
    super({name: 'RDR8150 Di2', serviceUuids: [serviceUuid], batteryPct: 60});
    this.addService(serviceUuid, {[`00002ac1${UUID_SUFFIX}`]: {}});
  }

  advanceSecond(): void {
    const message = new Uint8Array(17);
    message.set([0x03, this.frontGear, 2, this.rearGear, 12], 2);
    this.sendNotification(`00002ac1${UUID_SUFFIX}`, message);
  }
}

export function createAxsSimulator(): SensorSimulator {
  return new SensorSimulator({
    name: 'SRAM 1204377',
    manufacturerData: [0x33, 0x09],
  });
}
