import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fillField,
  moveRider,
  openTab,
  pressButton,
  renderApp,
} from '../../../../__tests__/support/renderApp';
import {createPoint} from '../../../../__tests__/support/routeFixtures';
import {setUpRoutingServer} from '../../../../__tests__/support/setUpRoutingServer';
import type {SimulatedPhone} from '../../../../dev/simulators/simulatedPhone';
import {ActivityMap} from '../../../components/map/ActivityMap';

const server = setUpRoutingServer();
let phone: SimulatedPhone;

async function tapMap(eastM: number, northM: number) {
  const map = await screen.findByLabelText('Map');
  await act(async () => fireEvent(map, 'press', createPoint(eastM, northM)));
}

/** The leg is 5 km in a straight line and 7 km by road. */
async function drawLeg() {
  await tapMap(0, 0);
  await tapMap(4000, 3000);
}

function setOnline(isOnline: boolean) {
  return act(async () => phone.device.connectivity.setOnline(isOnline));
}

async function expectDistance(text: string) {
  expect(await screen.findByLabelText(`Distance: ${text}`)).toBeOnTheScreen();
}

async function saveRoute() {
  await screen.findByRole('button', {name: 'Save route', disabled: false});
  await pressButton('Save route');
  fireEvent(await screen.findByLabelText('Name'), 'submitEditing');
  await screen.findByText('Cue sheet');
}

beforeEach(async () => {
  phone = await renderApp({serverUrl: server.url});
  await openTab('Routes');
  await pressButton('Create');
});

describe('with a snapped leg', () => {
  beforeEach(async () => {
    await drawLeg();
    await expectDistance('7.00 km');
  });

  it('returns to the start by road', async () => {
    await pressButton('Return to start');

    await expectDistance('14.0 km');
  });

  it('undoes the last point', async () => {
    await pressButton('Undo');

    await expectDistance('0.00 km');
  });

  it('keeps the leg snapped when the next request fails', async () => {
    await setOnline(false);

    await tapMap(4300, 3400);

    await expectDistance('7.50 km');
  });

  it("saves the backend's cues", async () => {
    await saveRoute();
    await pressButton(/Cue sheet/);

    expect(
      await screen.findByText('Turn right onto Mill Lane'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['replaces', 'online', 1],
    ['keeps', 'offline', 2],
  ])(
    '%s the saved route when it is edited %s',
    async (_outcome, connection, expectedCount) => {
      await saveRoute();
      await setOnline(connection === 'online');
      await pressButton('Options for My route');
      await pressButton('Edit on the map');
      await tapMap(4000, 4000);

      await saveRoute();

      expect(await phone.runtime.repositories.routes.listRoutes()).toHaveLength(
        expectedCount,
      );
    },
  );

  it('asks before discarding it', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('with a leg drawn offline', () => {
  beforeEach(async () => {
    await setOnline(false);
    await drawLeg();
    await screen.findByText('Roads are unavailable');
  });

  it('snaps it when the connection returns', async () => {
    await setOnline(true);

    await expectDistance('7.00 km');
  });

  it('saves the raw taps', async () => {
    await saveRoute();

    await expectDistance('5.00 km');
  });

  it('snaps the saved route later', async () => {
    await saveRoute();
    await setOnline(true);

    await pressButton('Snap to roads');

    await expectDistance('7.00 km');
  });
});

it('adds a place from the search', async () => {
  await tapMap(0, 0);
  await pressButton('Search for a place');
  await fillField('Place', 'mill');

  await pressButton(/Old Mill/);

  await expectDistance('7.00 km');
});

it('moves from an old position to the current one', async () => {
  await moveRider(phone, 0, 1);
  await pressButton('Back');
  phone.rider.setTrack([createPoint(0, 0), createPoint(0, 100)]);

  await pressButton('Create');
  await moveRider(phone, 0, 1);

  const {center} = screen.UNSAFE_getByType(ActivityMap).props.camera;
  expect(center.lat).toBeCloseTo(0);
});

it('explains a point outside the region', async () => {
  server.failure = {status: 422, code: 'outsideRegion'};

  await drawLeg();

  expect(
    await screen.findByText('A point is outside our map'),
  ).toBeOnTheScreen();
});
