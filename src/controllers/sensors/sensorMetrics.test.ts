import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {saveBike, selectActiveBike} from '../../core/slices/bikes.slice';

const CASSETTE = [34, 30, 27, 24, 21, 19, 17, 15, 14, 13, 12, 11];

async function launchRide(name, sport = 'ride') {
  const phone = await launchWithSensors([name], {sport, tier: 'tier1'});
  await phone.moveRider(sport === 'run' ? 4 : 10, 3);
  return phone;
}

async function launchWithTeeth(sprocketTeeth) {
  const phone = await launchRide('shifting');
  const {store} = phone.runtime;
  const bike = selectActiveBike(store.getState());
  store.dispatch(saveBike({...bike, chainringTeeth: [34, 50], sprocketTeeth}));
  await phone.advanceTime(1);
  return phone;
}

it.each([
  ['leftPower', '104', 'powerMeter', 'ride'],
  ['rightPower', '96', 'powerMeter', 'ride'],
  // 200 W ÷ (2π × 1.5 revolutions a second).
  ['torque', '21.2', 'powerMeter', 'ride'],
  ['frontTirePressure', '4.5', 'tire', 'ride'],
  ['frontTirePressure', '4.8', 'longTpms', 'ride'],
  ['frontTirePressure', '4.1', 'shortTpms', 'ride'],
  ['hrSensorBattery', '82', 'heartRate', 'ride'],
  ['trainerPower', '200', 'tacxTrainer', 'indoorRide'],
  ['footpodPace', '4:10', 'footpod', 'run'],
])('%s reads %s from %s', async (metricKey, expectedText, name, sport) => {
  const phone = await launchRide(name, sport);

  expect(phone.readMetric(metricKey)).toBe(expectedText);
});

it('shows the gear in teeth', async () => {
  const phone = await launchWithTeeth(CASSETTE);

  expect(phone.readMetric('gear')).toBe('50×17');
});

it('shows gear positions when the cassette has another number of sprockets', async () => {
  const phone = await launchWithTeeth(CASSETTE.slice(1));

  expect(phone.readMetric('gear')).toBe('2/7');
});

it('keeps the shift count across a restart', async () => {
  const phone = await launchRide('shifting');
  phone.sensors.devices.shifting.rearGear += 2;
  await phone.advanceTime(1);

  await phone.restartApp();
  await phone.advanceTime(2);

  expect(phone.readMetric('rearShiftCount')).toBe('2');
});

it("adds the rider's speed to a car's closing speed", async () => {
  const phone = await launchRide('radar');

  phone.sensors.devices.radar.sendCar({closingSpeedMs: 15});

  expect(phone.readMetric('carSpeed')).toBe('90.0');
});

it.each([
  ['avgLeftBalanceLastLap', '52'],
  ['avgLeftBalanceLap', '40'],
  // 600 J at 52% and 1800 J at 40%.
  ['avgLeftBalance', '43'],
])('%s reads %s after two laps', async (metricKey, expectedText) => {
  const phone = await launchRide('powerMeter');
  phone.runtime.recorder.completeLap('manual');
  phone.sensors.devices.powerMeter.leftBalancePct = 40;
  phone.sensors.effort.powerW = 600;

  await phone.advanceTime(3);

  expect(phone.readMetric(metricKey)).toBe(expectedText);
});
