import uniq from 'lodash/uniq';
import {
  beginScan,
  endScan,
  type FoundDevice,
  saveFoundDevice,
  selectFoundDevice,
} from '../../core/slices/pairing.slice';
import {selectSensor} from '../../core/slices/sensors.slice';
import type {Unsubscribe} from '../../device/emitter';
import type {Advertisement} from '../../domain/sensors/gatt';
import {identifyDevice, PROTOCOLS} from '../../domain/sensors/protocols';
import {MAX_SENSOR_NAME_LENGTH} from '../../domain/sensors/sensor';
import {i18n} from '../../i18n/i18n';
import type {ControllerContext} from '../controllerContext';
import type {SharedScan} from './sharedScan';

const SCAN_DURATION_MS = 30_000;
const PAIRING_TIMEOUT_MS = 20_000;

/** The services by which a device that does not advertise can be looked up. */
const SERVICE_UUIDS = uniq(
  PROTOCOLS.flatMap(({identifyType, characteristic}) =>
    identifyType && characteristic ? characteristic.serviceUuid : [],
  ),
);

function createFoundDevice(
  advertisement: Advertisement,
): FoundDevice | undefined {
  const match = identifyDevice(advertisement);
  const name = advertisement.name.trim().slice(0, MAX_SENSOR_NAME_LENGTH);
  return (
    match && {
      id: advertisement.deviceId,
      name: name || i18n.t(`sensors:types.${match.type}`),
      type: match.type,
      isBroadcast: match.protocol.characteristic === undefined,
      status: match.protocol.isUnsupported ? 'unsupported' : 'available',
    }
  );
}

/** Finds the devices nearby, and pairs the ones that the rider picks. */
export class PairingController {
  private readonly lastAdvertisements = new Map<string, Advertisement>();
  private scanCleanups: Unsubscribe[] = [];

  constructor(
    private readonly context: ControllerContext,
    private readonly scan: SharedScan,
  ) {}

  /** Scans for 30 s. Bluetooth must be ready. */
  startScan(): void {
    const {device, store} = this.context;
    this.stopScan();
    store.dispatch(beginScan());
    this.scanCleanups = [
      device.clock.setTimeout(() => this.stopScan(), SCAN_DURATION_MS),
      this.scan.subscribe('lowLatency', event =>
        event.type === 'error'
          ? this.stopScan('failed')
          : this.addDevice(event.advertisement),
      ),
    ];
    this.addConnectedDevices().catch(error =>
      device.logger.logError('Listing connected devices failed', error),
    );
  }

  stopScan(status: 'idle' | 'failed' = 'idle'): void {
    this.scanCleanups.splice(0).forEach(cleanUp => cleanUp());
    this.context.store.dispatch(endScan(status));
  }

  /** Requests a connection to a found device, which becomes a sensor once it has proved a role. */
  pairDevice(deviceId: string): void {
    const foundDevice = this.findDevice(deviceId);
    if (!foundDevice || !['available', 'failed'].includes(foundDevice.status)) {
      return;
    }
    const {device, store} = this.context;
    const connectingDevice = {...foundDevice, status: 'connecting'} as const;
    store.dispatch(saveFoundDevice(connectingDevice));
    device.clock.setTimeout(() => {
      if (this.findDevice(deviceId) === connectingDevice) {
        store.dispatch(saveFoundDevice({...foundDevice, status: 'failed'}));
      }
    }, PAIRING_TIMEOUT_MS);

    const advertisement = this.lastAdvertisements.get(deviceId);
    if (foundDevice.isBroadcast && advertisement) {
      // The next broadcast can be minutes away.
      this.scan.emitEvent({type: 'advertisement', advertisement});
    }
  }

  private findDevice(deviceId: string): FoundDevice | undefined {
    return selectFoundDevice(this.context.store.getState(), deviceId);
  }

  private addDevice(advertisement: Advertisement): void {
    const {store} = this.context;
    const foundDevice = createFoundDevice(advertisement);
    if (!foundDevice || selectSensor(store.getState(), foundDevice.id)) {
      return;
    }
    this.lastAdvertisements.set(foundDevice.id, advertisement);
    if (this.findDevice(foundDevice.id) === undefined) {
      store.dispatch(saveFoundDevice(foundDevice));
    }
  }

  private async addConnectedDevices(): Promise<void> {
    const {bluetooth} = this.context.device;
    const lists = await Promise.all(
      SERVICE_UUIDS.map(uuid => bluetooth.listConnectedDevices(uuid)),
    );
    lists.flat().forEach(advertisement => this.addDevice(advertisement));
  }
}
