import {act, screen} from '@testing-library/react-native';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {
  mountApp,
  moveRider,
  pressButton,
  renderApp,
} from '../../../__tests__/support/renderApp';

async function renderWithLocation(status) {
  const phone = await renderApp();
  phone.device.permissions.statuses.location = status;
  await act(async () => phone.device.appState.setInForeground(true));
  return phone;
}

it.each(['denied', 'approximate'])(
  'blocks an outdoor recording when location is %s',
  async status => {
    const phone = await renderWithLocation(status);

    await pressButton('Start');

    expect(phone.runtime.recorder.getState()).toBeUndefined();
  },
);

it('offers an indoor ride when location is denied', async () => {
  const phone = await renderWithLocation('denied');

  await pressButton('Start');
  await pressButton('Start an indoor ride');

  expect(phone.runtime.recorder.getState().activity.sport).toBe('indoorRide');
});

it('shows "GPS ready" after the first fix', async () => {
  await moveRider(await renderApp(), 0, 1);

  expect(screen.getByText('GPS ready')).toBeOnTheScreen();
});

it("subtracts this week's activities from the goal", async () => {
  const phone = await launchRecording('ride', {profile: {weeklyGoalM: 50_000}});
  await phone.moveRider(10, 301);
  await phone.saveActivity();

  await mountApp(phone);

  expect(await screen.findByLabelText('To your goal: 47 km')).toBeOnTheScreen();
});
