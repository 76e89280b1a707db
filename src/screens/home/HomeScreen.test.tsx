import {act, screen} from '@testing-library/react-native';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {
  mountApp,
  moveRider,
  pressButton,
  renderApp,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';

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

describe('after a failed read', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
    phone.device.logger.areErrorsExpected = true;
    phone.device.database.hasReadFailure = true;
    await mountApp(phone);
  });

  it('shows no distance to the goal', () => {
    expect(screen.getByLabelText('To your goal: --')).toBeOnTheScreen();
  });

  it("shows the week's distance after a retry", async () => {
    await screen.findByText('Your activities could not be loaded');
    phone.device.database.hasReadFailure = false;

    await pressButton(/Your activities could not be loaded/);

    expect(await screen.findByLabelText('This week: 0 km')).toBeOnTheScreen();
  });
});

it('reports no missing weather while Indoor ride is selected', async () => {
  await renderApp();
  await screen.findByLabelText('Weather unavailable');

  await selectOption('Indoor ride');

  expect(screen.queryByLabelText(/^Weather/)).not.toBeOnTheScreen();
});

describe('while an indoor ride is minimized', () => {
  beforeEach(async () => {
    await mountApp(
      await launchRecording('indoorRide', {settings: {sport: 'ride'}}),
    );
    await pressButton('Minimize');
  });

  it('shows the setup of that sport', () => {
    expect(screen.getByText('Indoors')).toBeOnTheScreen();
  });

  it('offers no other sport', () => {
    expect(screen.queryByRole('radio', {name: 'Run'})).toBeNull();
  });
});
