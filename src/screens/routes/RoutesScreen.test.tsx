import {act, screen, waitFor} from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {
  CORNER_POINTS,
  createPoints,
  createRouteDraft,
  formatGpx,
  formatTrack,
} from '../../../__tests__/support/routeFixtures';
import type {SimulatedPhone} from '../../../dev/simulators/simulatedPhone';
import {selectFollowedRoute} from '../../core/selectors/guidance';
import {selectSelectedRouteId} from '../../core/slices/routes.slice';
import {setSubscription} from '../../core/slices/subscription.slice';

let phone: SimulatedPhone;
let routeId: string;

async function pressMenuItem(label: string) {
  await openTab('Routes');
  await pressButton('Options for Corner');
  await pressButton(label);
}

async function pressNavigate() {
  await openTab('Routes');
  await pressButton(/^Corner/);
  await pressButton('Navigate');
}

beforeEach(async () => {
  phone = await renderApp();
  routeId = await act(() => phone.runtime.routes.addRoute(createRouteDraft()));
});

it('renames a route', async () => {
  await pressMenuItem('Rename');
  await fillField('Name', 'Commute');
  await pressButton('Save');

  expect(await screen.findByText('Commute')).toBeOnTheScreen();
});

it('opens the reversed route', async () => {
  await pressMenuItem('Reverse');

  expect(await screen.findByLabelText('Ascent: 0 m')).toBeOnTheScreen();
});

it('shares a GPX file named after the route', async () => {
  await pressMenuItem('Export GPX');

  await waitFor(() =>
    expect(phone.device.shareSheet.sharedFiles).toMatchObject([
      {name: 'Corner.gpx'},
    ]),
  );
});

it('deletes a route after a confirmation', async () => {
  await pressMenuItem('Delete');
  await pressButton('Delete route');

  expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
});

it('selects the route on Navigate', async () => {
  await pressNavigate();

  expect(selectSelectedRouteId(phone.runtime.store.getState())).toBe(routeId);
});

it('starts a ride on Navigate', async () => {
  await pressNavigate();

  expect(phone.runtime.recorder.getState().activity.sport).toBe('ride');
});

it('shows the route chosen on Home', async () => {
  await pressButton(/No route/);
  await selectOption('Corner');

  expect(await screen.findByRole('button', {name: /Corner/})).toHaveTextContent(
    /3.00 km · 30 m up/,
  );
});

it.each([
  [/Day 2/, '0.50 km'],
  [/All tracks/, '8.50 km'],
])(
  'imports %s of a file with distant tracks',
  async (option, expectedDistance) => {
    const distantPoints = createPoints([7000, 1000], [7500, 1000]);
    phone.device.documentPicker.selectFile(
      'tour.gpx',
      formatGpx(
        formatTrack(CORNER_POINTS, 'Day 1'),
        formatTrack(distantPoints, 'Day 2'),
      ),
    );
    await openTab('Routes');
    await pressButton('Import GPX');

    await pressButton(option);

    expect(
      await screen.findByLabelText(`Distance: ${expectedDistance}`),
    ).toBeOnTheScreen();
  },
);

it('offers Pro for a route during an indoor ride', async () => {
  await act(async () => phone.runtime.recorder.startRecording('indoorRide'));

  await pressNavigate();

  expect(await screen.findByText('Ride any route indoors')).toBeOnTheScreen();
});

it("follows a route during a Pro subscriber's indoor ride", async () => {
  const {recorder, store} = phone.runtime;
  await act(async () => {
    store.dispatch(setSubscription({tier: 'tier2'}));
    recorder.startRecording('indoorRide');
  });

  await pressNavigate();

  await waitFor(() =>
    expect(selectFollowedRoute(store.getState())?.id).toBe(routeId),
  );
});

it('minimizes a navigated ride to the bar above the tabs', async () => {
  await pressNavigate();

  await pressButton('Minimize');

  expect(
    screen.getByRole('button', {name: 'Open the current activity'}),
  ).toBeOnTheScreen();
});
