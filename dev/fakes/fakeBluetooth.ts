import type {
  Bluetooth,
  ConnectionRequest,
  ScanEvent,
  ScanMode,
} from '../../src/device/bluetooth';
import type {Emitter, Listener, Unsubscribe} from '../../src/device/emitter';
import type {Advertisement} from '../../src/domain/sensors/gatt';
import type {FakePeripheral} from './fakePeripheral';
import type {FakeProcess} from './fakeProcess';
import {ObservableFlag} from './observableFlag';

export class FakeBluetooth extends ObservableFlag implements Bluetooth {
  readonly peripherals: FakePeripheral[] = [];
  readonly connectionAttempts: {deviceId: string; isDirect: boolean}[] = [];
  /** The devices that the system holds connected for another app. */
  readonly systemConnections: Advertisement[] = [];
  scanStartCount = 0;
  private arePacketsDropped = false;
  private readonly scanEvents: Emitter<ScanEvent>;

  constructor(process: FakeProcess) {
    super(process);
    this.scanEvents = process.createEmitter();
    process.onTermination(() =>
      this.peripherals.forEach(peripheral => peripheral.closeConnection()),
    );
  }

  watchPower(listener: Listener<boolean>): Unsubscribe {
    listener(this.value);
    return this.subscribe(listener);
  }

  setPoweredOn(isPoweredOn: boolean): void {
    this.setValue(isPoweredOn);
  }

  /** Drops every notification and advertisement, but keeps the connections. */
  setPacketsDropped(arePacketsDropped: boolean): void {
    this.arePacketsDropped = arePacketsDropped;
    for (const peripheral of this.peripherals) {
      peripheral.isSilent = arePacketsDropped;
    }
  }

  scanDevices(_mode: ScanMode, listener: Listener<ScanEvent>): Unsubscribe {
    if (this.isScanning()) {
      throw new Error('scanDevices was called while a scan is running');
    }
    this.scanStartCount++;
    return this.scanEvents.subscribe(listener);
  }

  isScanning(): boolean {
    return this.scanEvents.hasListeners();
  }

  emitAdvertisements(peripherals = this.peripherals): void {
    for (const peripheral of peripherals) {
      if (this.value && !this.arePacketsDropped && peripheral.isAdvertising()) {
        const {advertisement} = peripheral;
        this.scanEvents.emit({type: 'advertisement', advertisement});
      }
    }
  }

  failScan(): void {
    this.scanEvents.emit({type: 'error', error: new Error('Cannot scan')});
  }

  async listConnectedDevices(serviceUuid: string): Promise<Advertisement[]> {
    return this.systemConnections.filter(({serviceUuids}) =>
      serviceUuids.includes(serviceUuid),
    );
  }

  connectDevice(deviceId: string, request: ConnectionRequest): Unsubscribe {
    const peripheral = this.peripherals.find(
      ({advertisement}) => advertisement.deviceId === deviceId,
    );
    if (peripheral === undefined) {
      throw new RangeError(`deviceId must be simulated, received ${deviceId}`);
    }
    this.connectionAttempts.push({deviceId, isDirect: request.isDirect});
    return peripheral.receiveRequest(request);
  }
}
