import {screen} from '@testing-library/react-native';
import {exportBytes} from '../../../../__tests__/support/activityFiles';
import {storeActivity} from '../../../../__tests__/support/activityFixtures';
import {
  formatActivityGpx,
  formatTimedPoints,
} from '../../../../__tests__/support/gpxFixtures';
import {openHistory} from '../../../../__tests__/support/openActivity';
import {openExternalFile} from '../../../../__tests__/support/openExternalFile';
import {pressButton, renderApp} from '../../../../__tests__/support/renderApp';
import {launchPhone} from '../../../../dev/simulators/simulatedPhone';

async function importFiles(contentsByName) {
  const {device} = await openHistory([]);
  Object.entries(contentsByName).forEach(([name, content]) =>
    device.documentPicker.selectFile(name, content),
  );
  await pressButton('Import FIT or GPX files');
}

describe('the report of several picked files', () => {
  beforeEach(async () => {
    const gpx = formatActivityGpx();
    await importFiles({
      'cut.gpx': gpx.slice(0, -20),
      'ride.gpx': gpx,
      'copy.gpx': gpx,
    });
  });

  it('counts the imported activities', async () => {
    expect(await screen.findByText('1 activity imported')).toBeOnTheScreen();
  });

  it('counts the other files by their cause', async () => {
    expect(
      await screen.findByText('1 duplicate skipped · 1 file failed'),
    ).toBeOnTheScreen();
  });

  it('names the file that failed', async () => {
    expect(await screen.findByText('cut.gpx')).toBeOnTheScreen();
  });
});

it('uses the sport that the user chooses', async () => {
  await importFiles({
    'slow.gpx': formatActivityGpx([formatTimedPoints({speedMs: 3})]),
  });

  await pressButton('Run');
  await pressButton('Done');

  expect(await screen.findByRole('button', {name: / run/})).toBeOnTheScreen();
});

it('shows a FIT file that another app opens', async () => {
  const phone = await launchPhone();
  await storeActivity(phone, [{durationS: 60, speedMs: 8}], {
    name: 'Club ride',
  });

  await openExternalFile(
    await renderApp(),
    'ride.fit',
    await exportBytes(phone, 'fit'),
  );

  expect(
    await screen.findByRole('heading', {name: 'Club ride'}),
  ).toBeOnTheScreen();
});

it('offers to add an opened GPX recording to History', async () => {
  await openExternalFile(await renderApp(), 'ride.gpx', formatActivityGpx());

  await pressButton('An activity for my history');

  expect(await screen.findByRole('radio', {name: 'Charts'})).toBeOnTheScreen();
});
