import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {pairSensor} from '../../../dev/simulators/sensors/pairSensor';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {
  selectFoundDevice,
  selectScanStatus,
} from '../../core/slices/pairing.slice';
import {selectSensors} from '../../core/slices/sensors.slice';

function findDevice({runtime, sensors}, name) {
  return selectFoundDevice(runtime.store.getState(), sensors.devices[name].id);
}

async function scanDevices(phone, durationS = 1) {
  phone.runtime.pairing.startScan();
  await phone.advanceTime(durationS);
}

it.each([
  ['heartRate', ['hr']],
  ['powerMeter', ['power', 'cadence']],
  ['speed', ['speed']],
  ['cadence', ['cadence']],
  ['footpod', ['footpod']],
  ['trainer', ['trainer', 'power', 'speed', 'cadence']],
  ['tacxTrainer', ['trainer', 'power', 'speed', 'cadence']],
  ['wahooTrainer', ['trainer', 'power', 'speed']],
  ['radar', ['radar']],
  ['gardiaRadar', ['radar']],
  ['mageneRadar', ['radar']],
  ['shifting', ['shifting']],
  ['tire', ['tire']],
  ['longTpms', ['tire']],
  ['shortTpms', ['tire']],
  ['glasses', ['glasses']],
])('pairs %s with the roles %j', async (name, roles) => {
  const phone = await launchWithSensors([name]);

  await phone.moveRider(8, 2);

  expect(selectSensors(phone.runtime.store.getState())).toMatchObject([
    {type: roles[0], roles},
  ]);
});

it('lists SRAM AXS as unsupported', async () => {
  const phone = await launchPhone();

  await scanDevices(phone);

  expect(findDevice(phone, 'axsShifting').status).toBe('unsupported');
});

it('does not list a paired sensor', async () => {
  const phone = await launchWithSensors(['longTpms']);

  await scanDevices(phone);

  expect(findDevice(phone, 'longTpms')).toBeUndefined();
});

it('lists a sensor that the system holds connected', async () => {
  const phone = await launchPhone();
  const {heartRate} = phone.sensors.devices;
  heartRate.setInRange(false);
  phone.device.bluetooth.systemConnections.push(heartRate.advertisement);

  await scanDevices(phone);

  expect(findDevice(phone, 'heartRate').type).toBe('hr');
});

it('stops scanning after 30 s', async () => {
  const phone = await launchPhone();

  await scanDevices(phone, 30);

  expect(phone.device.bluetooth.isScanning()).toBe(false);
});

it('starts at most five scans in 30 s', async () => {
  const phone = await launchPhone();

  for (let second = 0; second < 30; second++) {
    await scanDevices(phone);
    phone.runtime.pairing.stopScan();
  }

  expect(phone.device.bluetooth.scanStartCount).toBeLessThanOrEqual(5);
});

it('reports a scan error', async () => {
  const phone = await launchPhone();
  phone.device.logger.areErrorsExpected = true;
  await scanDevices(phone);

  phone.device.bluetooth.failScan();

  expect(selectScanStatus(phone.runtime.store.getState())).toBe('failed');
});

it.each([
  ['heartRate', {refusesConnections: true}],
  ['mageneRadar', {isSilent: true}],
])('fails to pair %s with %j after 20 s', async (name, behavior) => {
  const phone = await launchPhone();
  Object.assign(phone.sensors.devices[name], behavior);

  await pairSensor(phone, name);
  await phone.advanceTime(20);

  expect(findDevice(phone, name).status).toBe('failed');
});

it('assigns two tire sensors to different wheels', async () => {
  const phone = await launchWithSensors(['tire', 'longTpms']);

  expect(selectSensors(phone.runtime.store.getState())).toMatchObject([
    {tirePosition: 'front'},
    {tirePosition: 'rear'},
  ]);
});
