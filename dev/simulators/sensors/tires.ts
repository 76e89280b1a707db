import {encodeInteger} from '../../../src/domain/sensors/bytes';
import {encodeUint16, SensorSimulator} from './sensorSimulator';

const AIRSPY_PACKET_SIZE = 15;

export class AirspySimulator extends SensorSimulator {
  pressureKpa = 450;

  constructor() {
    super({name: 'AIRSPY-7731', serviceUuids: ['fff0']});
    this.addService('fff0', {fff4: {onSubscribe: () => this.advanceSecond()}});
  }

  advanceSecond(): void {
    const pressure = new DataView(new ArrayBuffer(AIRSPY_PACKET_SIZE));
    pressure.setFloat32(8, this.pressureKpa, true);
    pressure.setUint8(14, 0x2e);
    this.sendNotification('fff4', new Uint8Array(pressure.buffer));

    // 18.5 °C and a battery at 45%.
    const status = new DataView(new ArrayBuffer(AIRSPY_PACKET_SIZE));
    status.setFloat32(0, 18.5, true);
    status.setUint8(6, 0x22);
    status.setFloat32(7, 45, true);
    status.setUint8(14, 0x0d);
    this.sendNotification('fff4', new Uint8Array(status.buffer));
  }
}

/** Broadcasts 4.8 bar, 21 °C and a battery at 51%. */
export function createLongTpmsSimulator(): SensorSimulator {
  return new SensorSimulator({
    name: 'TPMS2_20A4F1',
    manufacturerData: [
      ...[0x00, 0x01, 0x81, 0xea, 0xca, 0x20, 0xa4, 0xf1],
      ...encodeInteger(480_000, 'uint32'),
      ...encodeInteger(2100, 'int32'),
      ...[51, 0],
    ],
  });
}

/** Broadcasts 2.9 V, 19 °C and 74.5 psi absolute, which is 60 psi on a gauge. */
export function createShortTpmsSimulator(): SensorSimulator {
  return new SensorSimulator({
    name: 'BR',
    serviceUuids: ['27a5'],
    manufacturerData: [0x28, 29, 19, ...encodeUint16(745).reverse(), 0, 0],
  });
}
