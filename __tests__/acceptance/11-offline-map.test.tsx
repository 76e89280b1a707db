import {act, screen} from '@testing-library/react-native';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {startFakeSession} from '../../dev/simulators/startFakeSession';
import {mountApp, moveRider, openTab, pressButton} from '../support/renderApp';
import {CORNER_POINTS, createRouteDraft} from '../support/routeFixtures';
import {createManifest, setUpPartServer} from '../support/setUpPartServer';

// e2e/11-offline-map.spec.ts repeats this check with rendered tiles in Chromium.

const server = setUpPartServer();

async function navigateInAirplaneMode() {
  // The route starts on the equator at 10° east, in tile 15/17294/16383.
  server.manifest = createManifest(1, {zoom: 15, x: 17294, y: 16382});
  const phone = await launchPhone({serverUrl: server.url});
  const {runtime, device, rider} = phone;
  await startFakeSession(phone, {tier: 'tier1'});
  await runtime.routes.addRoute(createRouteDraft());
  rider.setTrack(CORNER_POINTS);
  await mountApp(phone);
  await openTab('Routes');
  await pressButton(/^Corner/);
  await pressButton(/Download offline area/);
  await pressButton('Download');
  await screen.findByText('Map available offline');

  await act(async () => device.connectivity.setOnline(false));
  await pressButton('Navigate');
  await moveRider(phone, 10, 11);
  return phone;
}

it('draws the downloaded tiles in airplane mode', async () => {
  await navigateInAirplaneMode();

  await pressButton('Next data screen');
  await pressButton('Next data screen');

  // The fake's URI holds the file, and the server fills each file with its name.
  const contents = screen
    .getAllByTestId('map-tile')
    .map(tile => atob(tile.props.source.uri.split(',')[1]));
  expect(contents).toContainEqual(
    expect.stringMatching('^light/15/17294/16383'),
  );
});

it('records the ride in airplane mode', async () => {
  const phone = await navigateInAirplaneMode();

  expect(Number(phone.readMetric('distance'))).toBeCloseTo(0.1, 1);
});
