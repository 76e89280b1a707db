import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Provider} from 'react-redux';
import {
  listStoredScreens,
  selectMetric,
} from '../../../__tests__/support/dataScreenSteps';
import {
  createFix,
  launchRecording,
} from '../../../__tests__/support/recordingFixtures';
import {
  mountApp,
  moveRider,
  pressButton,
  reportLayouts,
} from '../../../__tests__/support/renderApp';
import {
  createTiles,
  setFirstScreenTiles,
} from '../../../dev/simulators/demoDataScreens';
import {pairSensor} from '../../../dev/simulators/sensors/pairSensor';
import {WINDY_WEATHER} from '../../../dev/simulators/windyWeather';
import {LiveTile} from './LiveTile';
import {TileGrid} from './TileGrid';

const FRAME = {left: 0, top: 0, width: 300, height: 100};

async function launchWithTiles(metricKeys, sport = 'ride') {
  const phone = await launchRecording(sport, {profile: {maxHr: 200}});
  phone.runtime.recorder.addReadingSource(() => ({hr: 150}));
  setFirstScreenTiles(phone.runtime.store, createTiles('m', metricKeys));
  await phone.moveRider(5, 30);
  return phone;
}

function renderWithStore({runtime}, children) {
  return renderAsync(<Provider store={runtime.store}>{children}</Provider>);
}

it('changes a tile on a long press', async () => {
  await mountApp(await launchWithTiles(['heartRate']));

  await act(async () =>
    fireEvent(screen.getByLabelText('Heart rate: 150 bpm'), 'longPress'),
  );
  await selectMetric('% max HR');

  expect(screen.getByLabelText('% max HR: 75 %')).toBeOnTheScreen();
});

it('stores a pace that was chosen on a run as its speed metric', async () => {
  const phone = await launchWithTiles(['heartRate'], 'run');
  await mountApp(phone);

  await act(async () =>
    fireEvent(screen.getByLabelText('Heart rate: 150 bpm'), 'longPress'),
  );
  await selectMetric('Overall pace');

  expect(listStoredScreens(phone)[0].tiles[0].metricKey).toBe('overallSpeed');
});

it('opens the upgrade sheet from a locked tile', async () => {
  await mountApp(await launchWithTiles(['wPrimeBalance']));

  await pressButton('W′ balance: unlock with Pro');

  expect(
    await screen.findByRole('button', {name: 'Continue with Pro'}),
  ).toBeOnTheScreen();
});

it.each([
  ['speedChart', 'ride', 'Speed, last 10 min: avg 18.0 km/h'],
  ['speedChart', 'run', 'Pace, last 10 min: avg 3:20 /km'],
  ['powerChart', 'ride', 'Power chart: -- W'],
  ['heartRateZoneBars', 'ride', 'HR zones: Z3 · 0:30'],
  ['powerZoneBars', 'ride', 'Power zones: --'],
])('summarizes %s on a %s as "%s"', async (metricKey, sport, expected) => {
  const phone = await launchWithTiles([metricKey], sport);

  await renderWithStore(
    phone,
    <TileGrid screen={listStoredScreens(phone)[0]} />,
  );
  await reportLayouts();

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('shows the engaged gears', async () => {
  const phone = await launchWithTiles(['gearDiagram']);
  await pairSensor(phone, 'shifting');
  await phone.advanceTime(2);

  await mountApp(phone);

  expect(screen.getByLabelText('Gears: 2/7')).toBeOnTheScreen();
});

it('shows a west wind as from the left when riding north', async () => {
  const phone = await launchRecording();
  setFirstScreenTiles(phone.runtime.store, createTiles('m', ['windDial']));
  phone.runtime.snapshots.addSource(() => ({weather: WINDY_WEATHER}));
  phone.rider.setTrack([createFix(0), createFix(1000)]);
  await phone.moveRider(5, 5);

  await mountApp(phone);

  expect(
    screen.getByLabelText('Wind: 18 km/h from the left'),
  ).toBeOnTheScreen();
});

it('renders only the tiles whose value changed', async () => {
  const metricKeys = ['speed', 'movingTime', 'heartRate', 'speedChart'];
  const phone = await launchWithTiles(metricKeys);
  const onRender = jest.fn();
  await renderWithStore(
    phone,
    metricKeys.map(metricKey => (
      <Profiler key={metricKey} id={metricKey} onRender={onRender}>
        <LiveTile tile={{metricKey}} frame={FRAME} />
      </Profiler>
    )),
  );
  onRender.mockClear();

  await moveRider(phone, 5, 1);

  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['movingTime']);
});

describe('the grid', () => {
  async function profileGrid(metricKeys) {
    const phone = await launchWithTiles(metricKeys);
    const onRender = jest.fn();
    await renderWithStore(
      phone,
      <Profiler id="grid" onRender={onRender}>
        <TileGrid screen={listStoredScreens(phone)[0]} />
      </Profiler>,
    );
    await reportLayouts();
    onRender.mockClear();
    return {phone, onRender};
  }

  it('does not render while its values are constant', async () => {
    const {phone, onRender} = await profileGrid(['speed', 'heartRate']);

    await moveRider(phone, 5, 10);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('does not render in the background', async () => {
    const {phone, onRender} = await profileGrid([
      'movingTime',
      'speedChart',
      'elevationProfile',
    ]);
    phone.device.appState.setInForeground(false);

    await moveRider(phone, 8, 60);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('is current as soon as the app returns to the foreground', async () => {
    const {phone} = await profileGrid(['movingTime']);
    phone.device.appState.setInForeground(false);
    await moveRider(phone, 5, 60);

    await act(async () => phone.device.appState.setInForeground(true));

    expect(screen.getByLabelText('Time: 1:30')).toBeOnTheScreen();
  });
});
