import {act, screen} from '@testing-library/react-native';
import {
  saveDataScreen,
  selectDataScreens,
} from '../../src/core/slices/dataScreens.slice';
import {mountApp, moveRider, pressButton} from '../support/renderApp';
import {launchWithSensors} from '../support/sensorFixtures';

async function renderRideWithCar() {
  const phone = await launchWithSensors(['radar'], {tier: 'tier1'});
  const {store} = phone.runtime;
  const [firstScreen] = selectDataScreens(store.getState());
  const tiles = [{metricKey: 'timeToPass', size: 'l'}];
  store.dispatch(saveDataScreen({...firstScreen, tiles}));
  await mountApp(phone);
  await pressButton('Start');
  await moveRider(phone, 8, 3);
  await act(async () =>
    phone.sensors.devices.radar.sendCar({distanceM: 20, closingSpeedMs: 5}),
  );
  return phone;
}

it('alerts for a car at 20 m that closes at 5 m/s', async () => {
  const phone = await renderRideWithCar();

  expect(phone.device.soundPlayer.playedSounds).toEqual(['radarClose']);
});

it('shows a time to pass of 4 s for that car', async () => {
  await renderRideWithCar();

  expect(screen.getByLabelText('Time to pass: 4 s')).toBeOnTheScreen();
});

it('marks that car as a threat on the radar strip', async () => {
  await renderRideWithCar();

  expect(screen.getByLabelText('Caution: car behind')).toBeOnTheScreen();
});
