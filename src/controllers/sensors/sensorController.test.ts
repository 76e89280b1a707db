import {
  getCurrentSample,
  launchWithSensors,
} from '../../../__tests__/support/sensorFixtures';
import {forgetSensor, selectSensors} from '../../core/slices/sensors.slice';

function launchHeartRateRide() {
  return launchWithSensors(['heartRate'], {sport: 'ride'});
}

it('connects a paired sensor after a restart', async () => {
  const phone = await launchHeartRateRide();

  await phone.restartApp();
  await phone.moveRider(8, 2);

  expect(getCurrentSample(phone).hr).toBe(140);
});

it('opens one connection for a device with several roles', async () => {
  const phone = await launchWithSensors(['trainer'], {sport: 'indoorRide'});

  await phone.moveRider(8, 5);

  expect(phone.device.bluetooth.connectionAttempts).toHaveLength(1);
});

describe('after three sensors were out of range for 2 minutes', () => {
  async function launchAfterDropout() {
    const names = ['heartRate', 'powerMeter', 'speed'];
    const phone = await launchWithSensors(names, {sport: 'ride'});
    const simulators = names.map(name => phone.sensors.devices[name]);
    await phone.moveRider(8, 10);
    phone.device.bluetooth.scanStartCount = 0;
    phone.device.bluetooth.connectionAttempts.length = 0;
    simulators.forEach(simulator => simulator.setInRange(false));
    await phone.moveRider(8, 120);
    return {phone, simulators};
  }

  it('has started no scan', async () => {
    const {phone} = await launchAfterDropout();

    expect(phone.device.bluetooth.scanStartCount).toBe(0);
  });

  it('has one background attempt pending per sensor', async () => {
    const {phone, simulators} = await launchAfterDropout();

    expect(phone.device.bluetooth.connectionAttempts).toEqual(
      simulators.map(({id}) => ({deviceId: id, isDirect: false})),
    );
  });

  it('reconnects one while the others stay absent', async () => {
    const {phone} = await launchAfterDropout();

    phone.sensors.devices.powerMeter.setInRange(true);
    await phone.moveRider(8, 1);

    expect(getCurrentSample(phone).powerW).toBe(200);
  });
});

it('retries a failed attempt every 5 s', async () => {
  const phone = await launchHeartRateRide();
  const {heartRate} = phone.sensors.devices;
  heartRate.refusesConnections = true;
  heartRate.setInRange(false);
  heartRate.setInRange(true);
  phone.device.bluetooth.connectionAttempts.length = 0;

  await phone.advanceTime(30);

  expect(phone.device.bluetooth.connectionAttempts).toHaveLength(6);
});

it('reconnects after Bluetooth was off', async () => {
  const phone = await launchHeartRateRide();
  phone.device.bluetooth.setPoweredOn(false);
  await phone.moveRider(8, 10);

  phone.device.bluetooth.setPoweredOn(true);
  await phone.moveRider(8, 2);

  expect(getCurrentSample(phone).hr).toBe(140);
});

it('makes no attempt without the permission', async () => {
  const phone = await launchHeartRateRide();
  phone.device.permissions.statuses.bluetooth = 'denied';
  phone.device.bluetooth.connectionAttempts.length = 0;

  await phone.restartApp();

  expect(phone.device.bluetooth.connectionAttempts).toEqual([]);
});

it('stays connected in the background during a recording', async () => {
  const phone = await launchHeartRateRide();

  phone.device.appState.setInForeground(false);

  expect(phone.sensors.devices.heartRate.isConnected()).toBe(true);
});

it('disconnects in the background without a recording', async () => {
  const phone = await launchWithSensors(['heartRate']);

  phone.device.appState.setInForeground(false);

  expect(phone.sensors.devices.heartRate.isConnected()).toBe(false);
});

it('disconnects a forgotten sensor', async () => {
  const phone = await launchWithSensors(['heartRate']);
  const {heartRate} = phone.sensors.devices;

  phone.runtime.store.dispatch(forgetSensor(heartRate.id));

  expect(heartRate.isConnected()).toBe(false);
});

it('stores the details that a sensor reports', async () => {
  const phone = await launchWithSensors(['heartRate']);

  await phone.advanceTime(1);

  expect(selectSensors(phone.runtime.store.getState())).toMatchObject([
    {batteryPct: 82, firmware: '1.4', lastSeen: '2026-09-12T08:00:00.000Z'},
  ]);
});

it('announces a low battery once', async () => {
  const phone = await launchHeartRateRide();

  phone.sensors.devices.heartRate.setBatteryLevel(15);
  phone.sensors.devices.heartRate.setBatteryLevel(14);
  await phone.moveRider(8, 5);

  expect(phone.device.speech.listTexts()).toEqual([
    'Heart rate monitor battery low.',
  ]);
});

describe('calibration', () => {
  it.each([
    [{calibrationResult: 1}, {outcome: 'success', offset: -12}],
    [{calibrationResult: 2}, {outcome: 'unsupported'}],
    [{calibrationResult: 4}, {outcome: 'failed'}],
    [{isSilent: true}, {outcome: 'noResponse'}],
  ])('of a meter with %j gives %j', async (behavior, expected) => {
    const phone = await launchWithSensors(['powerMeter']);
    const {id} = Object.assign(phone.sensors.devices.powerMeter, behavior);

    const calibration = phone.runtime.sensors.calibratePowerMeter(id);
    await phone.advanceTime(32);

    expect(await calibration).toEqual(expected);
  });
});
