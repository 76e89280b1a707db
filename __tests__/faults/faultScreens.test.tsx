import {act, screen} from '@testing-library/react-native';
import {launchRecording} from '../support/recordingFixtures';
import {mountApp, openTab, pressButton, renderApp} from '../support/renderApp';
import {launchWithSensors} from '../support/sensorFixtures';
import {setFault} from './support/faults';

async function renderRideWithoutBluetooth() {
  const phone = await launchWithSensors(['heartRate'], {sport: 'ride'});
  await mountApp(phone);
  await act(() => setFault(phone, 'bluetoothOff', true));
}

it('shows that Bluetooth is off during a ride', async () => {
  await renderRideWithoutBluetooth();

  expect(screen.getByText('Bluetooth is off')).toBeVisible();
});

it('removes a dismissed warning', async () => {
  await renderRideWithoutBluetooth();

  await pressButton('Bluetooth is off');
  await pressButton('Dismiss');

  expect(screen.queryByText('Bluetooth is off')).toBeNull();
});

it('explains a silent voice sample', async () => {
  const phone = await renderApp();
  await setFault(phone, 'missingSpeechEngine', true);
  await openTab('Settings');
  await pressButton(/Voice/);

  await pressButton(/sample/i);

  expect(await screen.findByText('Voice is not working')).toBeVisible();
});

describe('after the stored state was lost during a ride', () => {
  beforeEach(async () => {
    const phone = await launchRecording();
    const {values} = phone.device.keyValueStorage;
    phone.device.logger.areErrorsExpected = true;
    await phone.moveRider(8, 10);
    await phone.runtime.persistor.flush();
    values.forEach((_value, key) => values.set(key, '{"'));
    await phone.restartApp();
    await mountApp(phone);
  });

  it('opens the recording instead of onboarding', async () => {
    expect(await screen.findByRole('button', {name: 'Pause'})).toBeVisible();
  });

  it('says that the settings were reset', async () => {
    expect(await screen.findByText(/have been reset/)).toBeOnTheScreen();
  });
});
