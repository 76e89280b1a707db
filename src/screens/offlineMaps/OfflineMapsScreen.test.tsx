import {screen} from '@testing-library/react-native';
import {
  mountApp,
  openTab,
  pressButton,
} from '../../../__tests__/support/renderApp';
import {setUpPartServer} from '../../../__tests__/support/setUpPartServer';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {startFakeSession} from '../../../dev/simulators/startFakeSession';

const server = setUpPartServer();

async function openOfflineMaps(tier = 'tier1') {
  const phone = await launchPhone({serverUrl: server.url});
  await startFakeSession(phone, {tier});
  server.handlers['/region'] = response =>
    response.json({center: {lat: 42.5, lon: 1.5}});
  await mountApp(phone);
  await openTab('Settings');
  await pressButton('Offline maps');
  return phone;
}

async function requestEstimate() {
  await pressButton('Choose an area');
  await screen.findByRole('button', {name: 'Continue', disabled: false});
  await pressButton('Continue');
}

it('offers the upgrade to a free user', async () => {
  await openOfflineMaps('free');

  expect(
    screen.getByRole('button', {name: 'Unlock with Plus'}),
  ).toBeOnTheScreen();
});

it('shows the estimated size before the download', async () => {
  await openOfflineMaps();

  await requestEstimate();

  expect(await screen.findByText(/^About 18 MB/)).toBeOnTheScreen();
});

it('rejects an area over 500 MB', async () => {
  await openOfflineMaps();
  server.handlers['/offline/manifest'] = response =>
    response.status(422).json({error: {code: 'areaTooLarge'}});

  await requestEstimate();

  expect(await screen.findByText(/larger than 500 MB/)).toBeOnTheScreen();
});

it('says how much storage is missing', async () => {
  const phone = await openOfflineMaps();
  phone.device.fileSystem.freeSpaceBytes = 90 * 1024 ** 2;

  await requestEstimate();

  expect(await screen.findByText(/^Free up 28 MB/)).toBeOnTheScreen();
});

it('removes a deleted area from the list', async () => {
  await openOfflineMaps();
  await requestEstimate();
  await pressButton('Download');

  await pressButton('Delete the offline map of Area 1');
  await pressButton('Delete map');

  expect(await screen.findByText('No offline maps yet')).toBeOnTheScreen();
});
