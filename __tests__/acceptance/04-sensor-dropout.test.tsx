import {act, screen} from '@testing-library/react-native';
import {mountApp, moveRider, pressButton} from '../support/renderApp';
import {launchWithSensors} from '../support/sensorFixtures';

async function renderRideOutOfRange() {
  const phone = await launchWithSensors(['heartRate']);
  await mountApp(phone);
  await pressButton('Start');
  await moveRider(phone, 8, 5);
  act(() => phone.sensors.devices.heartRate.setInRange(false));
  await moveRider(phone, 8, 20);
  return phone;
}

it('shows "--" while the heart rate sensor is out of range', async () => {
  await renderRideOutOfRange();

  expect(screen.getByLabelText(/^Heart rate: --/)).toBeOnTheScreen();
});

it('shows the heart rate again once the sensor is back in range', async () => {
  const phone = await renderRideOutOfRange();

  act(() => phone.sensors.devices.heartRate.setInRange(true));
  await moveRider(phone, 8, 1);

  expect(screen.getByLabelText(/^Heart rate: 140 bpm/)).toBeOnTheScreen();
});
