import {act, screen} from '@testing-library/react-native';
import {
  fillField,
  mountApp,
  moveRider,
  pressButton,
  selectDropdownItem,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {selectActiveBike} from '../../core/slices/bikes.slice';
import {selectPreferredSourceIds} from '../../core/slices/sensors.slice';

async function renderSensors(names = []) {
  const phone = await launchWithSensors(names);
  await mountApp(phone);
  await pressButton('Sensors');
  return phone;
}

it('shows the live value of a sensor that was just paired', async () => {
  const phone = await renderSensors();
  await moveRider(phone, 0, 1);

  await pressButton('Pair Chest strap 5120');
  await moveRider(phone, 0, 1);

  expect(
    screen.getByRole('button', {name: /^Chest strap 5120$/}),
  ).toHaveTextContent(/Connected · Battery 82%140 bpm/);
});

it('shows the empty state when a scan finds no device', async () => {
  const phone = await renderSensors();
  Object.values(phone.sensors.devices).forEach(device =>
    device.setInRange(false),
  );

  await moveRider(phone, 0, 30);

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it('opens the system settings from the banner for a denied permission', async () => {
  const phone = await renderSensors();
  phone.device.permissions.statuses.bluetooth = 'denied';
  await act(() => phone.runtime.permissions.refreshStatuses());

  await pressButton('Open Settings');

  expect(phone.device.permissions.openSettingsCount).toBe(1);
});

it('tells a free user that radar alerts are off', async () => {
  await renderSensors(['radar']);

  expect(screen.getByText('Radar alerts are off')).toBeOnTheScreen();
});

it('stores the chosen source of a value', async () => {
  const {runtime, sensors} = await renderSensors([
    'powerMeter',
    'wahooTrainer',
  ]);

  await selectDropdownItem('Power', 'KICKR 6A20');

  expect(selectPreferredSourceIds(runtime.store.getState())).toEqual({
    power: sensors.devices.wahooTrainer.id,
  });
});

it('offers no choice between the two sides of a power meter', async () => {
  await renderSensors(['leftPedal', 'rightPedal']);

  expect(screen.queryByText('Sources')).not.toBeOnTheScreen();
});

it("adjusts the trainer's power", async () => {
  const phone = await renderSensors(['trainer']);

  await selectOption('Watts');
  await pressButton('Increase power');
  await moveRider(phone, 0, 3);

  expect(phone.sensors.devices.trainer.target.powerW).toBe(155);
});

it('renames a sensor', async () => {
  await renderSensors(['heartRate']);
  await pressButton('Chest strap 5120');

  await pressButton('Rename');
  await fillField('Name', 'Polar H10');
  await pressButton('Save');

  expect(screen.getByRole('heading', {name: 'Polar H10'})).toBeOnTheScreen();
});

it('forgets a sensor after a confirmation', async () => {
  await renderSensors(['heartRate']);
  await pressButton('Chest strap 5120');

  await pressButton('Forget this sensor');
  await pressButton('Forget');

  expect(screen.getByText('No sensors yet')).toBeOnTheScreen();
});

it('stores the wheel size on the active bike', async () => {
  const {runtime} = await renderSensors(['speed']);
  await pressButton('Speed 40211');

  await pressButton('Wheel size');
  await pressButton('700 × 40');
  await pressButton('Save');

  expect(selectActiveBike(runtime.store.getState()).wheelCircumferenceM).toBe(
    2.2,
  );
});
