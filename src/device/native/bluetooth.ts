import {toByteArray} from 'base64-js';
import noop from 'lodash/noop';
import once from 'lodash/once';
import {
  BleManager,
  type Device,
  ScanMode,
  State,
  type Subscription,
} from 'react-native-ble-plx';
import type {Advertisement} from '../../domain/sensors/gatt';
import type {Bluetooth, ConnectionRequest} from '../bluetooth';
import type {Unsubscribe} from '../emitter';
import {NativeGattClient} from './gattClient';
import {nativeLogger} from './logger';

const SCAN_MODES = {
  lowLatency: ScanMode.LowLatency,
  balanced: ScanMode.Balanced,
};

/** On iOS, constructing the manager shows the permission prompt. */
const getManager = once(() => new BleManager());

function convertDevice(device: Device): Advertisement {
  return {
    deviceId: device.id,
    name: device.localName ?? device.name ?? '',
    serviceUuids: device.serviceUUIDs ?? [],
    manufacturerData: toByteArray(device.manufacturerData ?? ''),
  };
}

function connectDevice(
  deviceId: string,
  {isDirect, onConnect, onDisconnect}: ConnectionRequest,
): Unsubscribe {
  let isOpen = true;
  let client: NativeGattClient | undefined;
  let disconnection: Subscription | undefined;

  function closeConnection(): void {
    isOpen = false;
    disconnection?.remove();
    client?.removeMonitors();
    // This rejects if the device is already disconnected, which is the goal.
    getManager().cancelDeviceConnection(deviceId).catch(noop);
  }

  function handleFailure(): void {
    if (isOpen) {
      closeConnection();
      onDisconnect();
    }
  }

  async function openConnection(): Promise<void> {
    // Without `timeout`, iOS keeps the request pending until the device appears.
    const device = await getManager().connectToDevice(deviceId, {
      autoConnect: !isDirect,
    });
    if (!isOpen) {
      // On Android, a cancellation can overtake the request that it cancels.
      closeConnection();
      return;
    }
    disconnection = device.onDisconnected(handleFailure);
    client = new NativeGattClient(device);
    await client.discoverCharacteristics();
    if (isOpen) {
      onConnect(client);
    }
  }

  openConnection().catch(handleFailure);
  return closeConnection;
}

export const nativeBluetooth: Bluetooth = {
  watchPower(listener) {
    const subscription = getManager().onStateChange(state => {
      // iOS reports Unknown until its central manager has started.
      if (state !== State.Unknown) {
        listener(state === State.PoweredOn);
      }
    }, true);
    return () => subscription.remove();
  },

  scanDevices(mode, listener) {
    // Without duplicates, iOS reports only the first broadcast of a tire sensor.
    const options = {scanMode: SCAN_MODES[mode], allowDuplicates: true};
    getManager()
      .startDeviceScan(null, options, (error, device) =>
        listener(
          device
            ? {type: 'advertisement', advertisement: convertDevice(device)}
            : {type: 'error', error},
        ),
      )
      .catch(error => listener({type: 'error', error}));
    return () => {
      getManager()
        .stopDeviceScan()
        .catch(error => nativeLogger.logError('Stopping a scan failed', error));
    };
  },

  async listConnectedDevices(serviceUuid) {
    const devices = await getManager().connectedDevices([serviceUuid]);
    return devices.map(device => ({
      ...convertDevice(device),
      serviceUuids: [serviceUuid],
    }));
  },

  connectDevice,
};
