import {screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp} from '../support/renderApp';
import {CORNER_POINTS, formatGpx, formatTrack} from '../support/routeFixtures';

async function importFile(content: string) {
  const {device} = await renderApp();
  device.documentPicker.selectFile('route.gpx', content);
  await openTab('Routes');
  await pressButton('Import GPX');
}

it('lists an imported GPX file with its distance', async () => {
  await importFile(formatGpx(formatTrack(CORNER_POINTS, 'Sunday loop')));
  await screen.findByLabelText('Distance: 3.00 km');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: /^Sunday loop/}),
  ).toHaveTextContent(/3\.00 km/);
});

it.each([
  ['a GPX file without points', formatGpx()],
  ['a file of 0 bytes', ''],
])('shows "No track found" for %s', async (_description, content) => {
  await importFile(content);

  expect(await screen.findByText('No track found')).toBeOnTheScreen();
});
