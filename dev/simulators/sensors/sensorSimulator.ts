import {encodeInteger} from '../../../src/domain/sensors/bytes';
import {expandUuid} from '../../../src/domain/sensors/gatt';
import {FakePeripheral} from '../../fakes/fakePeripheral';

/** What the simulated athlete is doing. A sensor sends nothing for an absent value. */
export interface Effort {
  speedMs?: number;
  hr?: number;
  powerW?: number;
  /** Crank revolutions or strides per minute. */
  cadence?: number;
}

interface SimulatorOptions {
  name: string;
  serviceUuids?: string[];
  manufacturerData?: number[];
  /** Absent for a device without the battery service. */
  batteryPct?: number;
}

export function encodeUint16(value: number): number[] {
  return encodeInteger(value, 'uint16');
}

function encodeAscii(text: string): number[] {
  return [...text].map(character => character.charCodeAt(0));
}

export class SensorSimulator extends FakePeripheral {
  readonly id: string;
  private batteryPct: number;

  constructor({
    name,
    serviceUuids = [],
    manufacturerData = [],
    batteryPct,
  }: SimulatorOptions) {
    super({
      deviceId: `simulated:${name}`,
      name,
      serviceUuids: serviceUuids.map(expandUuid),
      manufacturerData: Uint8Array.from(manufacturerData),
    });
    this.id = this.advertisement.deviceId;
    this.batteryPct = batteryPct ?? 0;
    this.addService('180a', {
      '2a29': {readValue: () => encodeAscii('Switchback simulator')},
      '2a24': {readValue: () => encodeAscii(name)},
      '2a26': {readValue: () => encodeAscii('1.4\0\0')},
    });
    if (batteryPct !== undefined) {
      this.addService('180f', {'2a19': {readValue: () => [this.batteryPct]}});
    }
  }

  setBatteryLevel(batteryPct: number): void {
    this.batteryPct = batteryPct;
    this.sendNotification('2a19', [batteryPct]);
  }

  /** Sends the packets of one second. Called only while the device is connected. */
  advanceSecond?(effort: Effort): void;
}
