import type {Advertisement, Characteristic} from '../domain/sensors/gatt';
import type {Listener, Unsubscribe} from './emitter';

/** A connected device whose services have been discovered. */
export interface GattClient {
  hasCharacteristic(characteristic: Characteristic): boolean;
  readValue(characteristic: Characteristic): Promise<Uint8Array>;
  writeValue(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Enables notifications or indications, if there are any. They end with the connection. */
  subscribe(
    characteristic: Characteristic,
    listener: Listener<Uint8Array>,
  ): Unsubscribe;
  /** Negotiates larger packets, and returns the number of bytes that one write can carry. */
  requestMaxWriteSize(): Promise<number>;
}

export interface ConnectionRequest {
  /**
   * A direct attempt is quick, but on Android it blocks every other operation
   * until it ends. Any other attempt waits in the background for the device.
   */
  isDirect: boolean;
  onConnect(gatt: GattClient): void;
  /** Called once, when the attempt fails or the connection is lost. */
  onDisconnect(): void;
}

export type ScanMode = 'lowLatency' | 'balanced';

export type ScanEvent =
  | {type: 'advertisement'; advertisement: Advertisement}
  | {type: 'error'; error: unknown};

/** Call nothing before the Bluetooth permission is granted: iOS would prompt for it. */
export interface Bluetooth {
  /** The listener receives whether Bluetooth is on: the current state, then each change. */
  watchPower(listener: Listener<boolean>): Unsubscribe;
  /** Only one scan may run at a time. An error ends it. */
  scanDevices(mode: ScanMode, listener: Listener<ScanEvent>): Unsubscribe;
  /** Lists the devices that the system holds connected, which no longer advertise. */
  listConnectedDevices(serviceUuid: string): Promise<Advertisement[]>;
  /** The result ends the attempt or the connection, without calling `onDisconnect`. */
  connectDevice(deviceId: string, request: ConnectionRequest): Unsubscribe;
}
