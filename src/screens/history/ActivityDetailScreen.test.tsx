import {fireEvent, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {
  createActivityData,
  createWeatherRecord,
} from '../../../__tests__/support/activityFixtures';
import {
  openActivity,
  openHistory,
} from '../../../__tests__/support/openActivity';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {
  fillField,
  mountApp,
  openTab,
  pressButton,
  selectOption,
} from '../../../__tests__/support/renderApp';

const RIDE = createActivityData([{durationS: 240, speedMs: 10, hr: 150}]);

async function openDetail(data = RIDE, phoneOptions?) {
  const phone = await openHistory([data], phoneOptions);
  await openActivity(data.activity.name);
  return phone;
}

async function pressMenuItem(name) {
  await pressButton('Activity options');
  await pressButton(name);
}

function moveScrubber() {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
}

describe('scrubbing', () => {
  it('marks the position on the map', async () => {
    await openDetail();

    moveScrubber();

    expect(screen.getByLabelText('Selected position')).toBeOnTheScreen();
  });

  it('does not redraw the chart paths', async () => {
    await openDetail();
    const getPathProps = () =>
      screen.getByLabelText('Heart rate chart').findAllByType(Path)[0].props;
    const initialProps = getPathProps();

    moveScrubber();

    expect(getPathProps()).toBe(initialProps);
  });
});

it('charts the pace of a run', async () => {
  await openDetail(
    createActivityData([{durationS: 60, speedMs: 4}], {sport: 'run'}),
  );

  expect(screen.getByText('avg 4:10 · best 4:10 /km')).toBeOnTheScreen();
});

it('splits by miles in imperial units', async () => {
  await openDetail(RIDE, {profile: {units: 'imperial'}});

  await selectOption('Splits');

  expect(screen.getByLabelText(/^1: 2:41 · 22.4 mph/)).toBeOnTheScreen();
});

it('keeps the zones of the day after the maximum heart rate changes', async () => {
  const athlete = {weightKg: 70, hrZones: [100, 120, 140, 160, 180]};
  await openDetail(
    {...RIDE, activity: {...RIDE.activity, athlete}},
    {profile: {maxHr: 160}},
  );

  await selectOption('Zones');

  expect(screen.getByText('Tempo 140–159')).toBeOnTheScreen();
});

it('returns to the zones after the FTP is set', async () => {
  await openDetail(
    createActivityData([{durationS: 60, speedMs: 10, powerW: 200}]),
  );
  await selectOption('Zones');

  await pressButton('Set your FTP');
  await fillField('FTP', '100');
  await pressButton('Save');

  expect(await screen.findByText('Sprint 151+')).toBeOnTheScreen();
});

it('shows the saved weather', async () => {
  await openDetail({
    ...RIDE,
    weatherRecords: [
      createWeatherRecord({windSpeedMs: 5, windDirectionDeg: 270}),
    ],
  });

  expect(screen.getByLabelText('Wind from W: 18 km/h')).toBeOnTheScreen();
});

describe('estimated power', () => {
  it('offers the upgrade to a free user', async () => {
    await openDetail();

    await pressButton('Add estimated power');

    expect(await screen.findByText(/^Plus estimates/)).toBeOnTheScreen();
  });

  it('uses the chosen position', async () => {
    await openDetail(RIDE, {tier: 'tier1'});
    await pressButton('Add estimated power');

    await selectOption('Drops');
    await pressButton('Estimate power');

    // (85 × 9.81 × 0.005 + 0.5 × 1.225 × 0.32 × 10²) × 10 ÷ 0.976
    expect(await screen.findByText('avg 244 W')).toBeOnTheScreen();
  });
});

it('shows an edited name', async () => {
  await openDetail();
  await pressMenuItem('Edit activity');

  await fillField('Name', ' Coast road ');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', {name: 'Coast road'}),
  ).toBeOnTheScreen();
});

it('shows the new distance after a trim', async () => {
  await openDetail();
  await pressMenuItem('Trim start or end');

  await pressButton('Decrease End');
  await pressButton('Trim');
  await pressButton('Trim activity');

  expect(await screen.findByLabelText('Distance: 2.39 km')).toBeOnTheScreen();
});

it('saves the track as a route', async () => {
  const {runtime} = await openDetail();
  await pressMenuItem('Save as a route');

  await pressButton('Save');
  await screen.findByText('Saved to your routes');

  expect(await runtime.repositories.routes.listRoutes()).toMatchObject([
    {name: 'Morning ride', distanceM: expect.closeTo(2390, 0)},
  ]);
});

it('removes a deleted activity from History', async () => {
  await openDetail();

  await pressMenuItem('Delete');
  await pressButton('Delete activity');

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

it('reports a change that could not be stored', async () => {
  const {device} = await openDetail();
  device.logger.areErrorsExpected = true;
  device.database.isDiskFull = true;

  await pressMenuItem('Delete');
  await pressButton('Delete activity');

  expect(
    await screen.findByText(/storage could not be changed/),
  ).toBeOnTheScreen();
});

it('retries an analysis that could not be stored', async () => {
  const phone = await launchRecording();
  phone.device.logger.areErrorsExpected = true;
  await phone.moveRider(8, 10);
  await phone.saveActivity('Commute');
  phone.device.database.isDiskFull = true;
  await mountApp(phone);
  await openTab('History');
  await pressButton(/Commute/);
  await screen.findByText('The charts could not be prepared');

  phone.device.database.isDiskFull = false;
  await pressButton('Retry');

  expect(await screen.findByLabelText('Speed chart')).toBeOnTheScreen();
});
