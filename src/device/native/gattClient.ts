import {fromByteArray, toByteArray} from 'base64-js';
import {
  type Characteristic as BleCharacteristic,
  BleErrorCode,
  type Device,
} from 'react-native-ble-plx';
import type {Characteristic} from '../../domain/sensors/gatt';
import type {GattClient} from '../bluetooth';
import type {Listener, Unsubscribe} from '../emitter';
import {nativeLogger} from './logger';

const REQUESTED_MTU = 247;
const ATT_HEADER_SIZE = 3;
/** Every monitor ends with one of these errors. */
const MONITOR_END_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.BluetoothPoweredOff,
];

export class NativeGattClient implements GattClient {
  private characteristics: BleCharacteristic[] = [];
  private readonly monitors: {remove(): void}[] = [];

  constructor(private readonly device: Device) {}

  async discoverCharacteristics(): Promise<void> {
    await this.device.discoverAllServicesAndCharacteristics();
    const services = await this.device.services();
    const lists = await Promise.all(
      services.map(service => service.characteristics()),
    );
    this.characteristics = lists.flat();
  }

  removeMonitors(): void {
    this.monitors.forEach(monitor => monitor.remove());
  }

  hasCharacteristic(characteristic: Characteristic): boolean {
    return this.findCharacteristic(characteristic) !== undefined;
  }

  async readValue(characteristic: Characteristic): Promise<Uint8Array> {
    const {value} = await this.getCharacteristic(characteristic).read();
    return toByteArray(value ?? '');
  }

  async writeValue(
    characteristic: Characteristic,
    bytes: Uint8Array,
  ): Promise<void> {
    const target = this.getCharacteristic(characteristic);
    if (target.isWritableWithResponse) {
      await target.writeWithResponse(fromByteArray(bytes));
    } else {
      await target.writeWithoutResponse(fromByteArray(bytes));
    }
  }

  subscribe(
    characteristic: Characteristic,
    listener: Listener<Uint8Array>,
  ): Unsubscribe {
    const source = this.findCharacteristic(characteristic);
    if (!source?.isNotifiable && !source?.isIndicatable) {
      return () => {};
    }
    const monitor = source.monitor((error, update) => {
      if (update?.value) {
        listener(toByteArray(update.value));
      } else if (error && !MONITOR_END_CODES.includes(error.errorCode)) {
        nativeLogger.logError(`Monitoring ${source.uuid} failed`, error);
      }
    });
    this.monitors.push(monitor);
    return () => monitor.remove();
  }

  /** iOS negotiates by itself, and only reports the result. */
  async requestMaxWriteSize(): Promise<number> {
    const {mtu} = await this.device.requestMTU(REQUESTED_MTU);
    return mtu - ATT_HEADER_SIZE;
  }

  private findCharacteristic({
    serviceUuid,
    uuid,
  }: Characteristic): BleCharacteristic | undefined {
    return this.characteristics.find(
      other => other.serviceUUID === serviceUuid && other.uuid === uuid,
    );
  }

  private getCharacteristic(characteristic: Characteristic): BleCharacteristic {
    const match = this.findCharacteristic(characteristic);
    if (match === undefined) {
      throw new Error(
        `The device has no characteristic ${characteristic.uuid}`,
      );
    }
    return match;
  }
}
