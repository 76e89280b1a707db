import {DeviceEventEmitter, NativeModules} from 'react-native';
import {flushMicrotasks} from '../../../dev/simulators/simulation';
import {defineCharacteristic} from '../../domain/sensors/gatt';

const DEVICE = {id: 'C4:0F:11:22:33:44', mtu: 23};
const MEASUREMENT = defineCharacteristic('180d', '2a37');

// The library's JavaScript runs unchanged, on a stand-in for its native module.
const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  cancelTransaction: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  connectToDevice: jest.fn(async () => DEVICE),
  cancelDeviceConnection: jest.fn(async () => DEVICE),
  discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
  servicesForDevice: async () => [{id: 1, uuid: MEASUREMENT.serviceUuid}],
  characteristicsForService: async () => [
    {
      id: 2,
      uuid: MEASUREMENT.uuid,
      serviceUUID: MEASUREMENT.serviceUuid,
      isNotifiable: true,
      isWritableWithResponse: true,
    },
  ],
  monitorCharacteristic: jest.fn(() => new Promise(() => {})),
  writeCharacteristic: jest.fn(async () => ({})),
};
NativeModules.BlePlx = nativeModule;
const {nativeBluetooth} = jest.requireActual('./bluetooth');

function connectDevice() {
  return new Promise(resolve => {
    const onDisconnect = jest.fn();
    const closeConnection = nativeBluetooth.connectDevice(DEVICE.id, {
      isDirect: false,
      onConnect: gatt => resolve({gatt, onDisconnect, closeConnection}),
      onDisconnect,
    });
  });
}

it('reconnects in the background without a timeout', async () => {
  await connectDevice();

  expect(nativeModule.connectToDevice).toHaveBeenLastCalledWith(DEVICE.id, {
    autoConnect: true,
  });
});

it('decodes a notification from base64', async () => {
  const {gatt} = await connectDevice();
  const listener = jest.fn();
  gatt.subscribe(MEASUREMENT, listener);
  const [, transactionId] = nativeModule.monitorCharacteristic.mock.lastCall;

  DeviceEventEmitter.emit('ReadEvent', [null, {value: 'Bow='}, transactionId]);

  expect(listener).toHaveBeenCalledWith(Uint8Array.of(0x06, 140));
});

it('encodes a write as base64', async () => {
  const {gatt} = await connectDevice();

  await gatt.writeValue(MEASUREMENT, Uint8Array.of(0x05, 0xfa, 0x00));

  expect(nativeModule.writeCharacteristic.mock.lastCall[1]).toBe('BfoA');
});

it('reports a lost connection', async () => {
  const {onDisconnect} = await connectDevice();

  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('does not report a connection that the app closed', async () => {
  const {onDisconnect, closeConnection} = await connectDevice();

  closeConnection();
  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

  expect(onDisconnect).not.toHaveBeenCalled();
});

it('reports a failed attempt', async () => {
  const onDisconnect = jest.fn();
  nativeModule.connectToDevice.mockRejectedValueOnce(new Error('GATT 133'));

  nativeBluetooth.connectDevice(DEVICE.id, {isDirect: true, onDisconnect});
  await flushMicrotasks();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('converts an advertisement whose optional fields are null', () => {
  const listener = jest.fn();
  const fields = {
    name: null,
    localName: null,
    serviceUUIDs: null,
    manufacturerData: null,
  };
  nativeBluetooth.scanDevices('lowLatency', listener);

  DeviceEventEmitter.emit('ScanEvent', [null, {...DEVICE, ...fields}]);

  expect(listener.mock.lastCall[0].advertisement).toEqual({
    deviceId: DEVICE.id,
    name: '',
    serviceUuids: [],
    manufacturerData: new Uint8Array(),
  });
});
