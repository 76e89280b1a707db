import {screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {openExternalFile} from '../../../__tests__/support/openExternalFile';
import {
  fillField,
  holdButton,
  mountApp,
  openTab,
  pressButton,
  renderApp,
} from '../../../__tests__/support/renderApp';
import {formatGpx, formatTrack} from '../../../__tests__/support/routeFixtures';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';

const GPX = formatGpx(formatTrack());

it('imports the file that launched the app', async () => {
  const phone = await launchPhone();
  const {fileSystem, linking} = phone.device;
  linking.initialUrl = fileSystem.addExternalFile('Café loop.gpx', GPX).uri;

  await mountApp(phone);

  expect(
    await screen.findByRole('heading', {name: 'Café loop'}),
  ).toBeOnTheScreen();
});

it('recognizes a file without a name by its content', async () => {
  await openExternalFile(await renderApp(), '1042', GPX);

  expect(
    await screen.findByRole('heading', {name: 'Imported route'}),
  ).toBeOnTheScreen();
});

it('holds a file until onboarding is complete', async () => {
  await openExternalFile(
    await renderApp({settings: {isOnboarded: false}}),
    'Tour.gpx',
    GPX,
  );

  await fillField('Weight', '70');
  await pressButton('Continue');
  await screen.findByText('Before you set off');
  await pressButton('Continue');

  expect(await screen.findByRole('heading', {name: 'Tour'})).toBeOnTheScreen();
});

it('names the cause for a truncated file', async () => {
  await openExternalFile(await renderApp(), 'Tour.gpx', GPX.slice(0, -20));

  expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
});

it('hides the sheet of the screen that an imported route covers', async () => {
  const phone = await renderApp();
  await pressButton('Bike: Road bike');
  await screen.findByRole('button', {name: 'Close'});

  await openExternalFile(phone, 'Tour.gpx', GPX);
  await screen.findByText('Navigate', {includeHiddenElements: true});

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it('returns to an edited form after the ride of a route that covered it', async () => {
  const phone = await renderApp({tier: 'tier1'});
  await openTab('Training');
  await pressButton('Add a workout');
  await pressButton(/ride workout/i);
  await fillField('Name', 'Hills');
  await openExternalFile(phone, 'Tour.gpx', GPX);
  await pressButton('Navigate');

  await holdButton('Finish');
  await pressButton('Save activity');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Hills')).toBeOnTheScreen();
});
