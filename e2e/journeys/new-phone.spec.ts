import {createPassClimb} from '../../dev/region/demoTracks';
import {pickFiles, receiveFile} from '../support/fileActions';
import {expect, test} from '../support/fixtures';
import {formatTrack} from '../support/gpxFiles';
import {importGpxFile} from '../support/routeActions';
import {purchasePlus, createEmail, signIn} from '../support/signIn';

const TRACK = createPassClimb();

test('a subscriber moves everything to a new phone', async ({app}) => {
  test.slow();
  const email = createEmail();

  await test.step('use the old phone', async () => {
    await app.openApp();
    await app.submitOnboarding('63.5');
    await app.recordActivity('Ride', 101);
    await app.saveActivity('Ride to keep');
    await app.openTab('Routes');
    await importGpxFile(app, 'pass.gpx', `<gpx>${formatTrack(TRACK)}</gpx>`);
    await app.pressButton('Back');
    await app.openTab('Settings');
    await app.pressButton(/Subscription/);
    await app.pressButton('See plans');
    await purchasePlus(app, email);
    await app.pressButton('Back');
  });

  const archive = await test.step('export a backup file', async () => {
    await app.pressButton(/Backup and restore/);
    return receiveFile(app, 'Export everything');
  });

  await test.step('restore it on the first screen', async () => {
    await app.restartApp('Reinstall the app');
    await pickFiles(app, 'Restore from a backup file', [archive]);
    // The backup also has the nearby segments, if they were downloaded before the export.
    await app.expectText(/^Added 1 activity, 1 route(, \d+ segments)?\.$/);
    await app.pressButton('Done');
    await app.expectText('Before you set off');
    await app.pressButton('Continue');
  });

  await test.step('find the data', async () => {
    await app.pressButton(/^Ride to keep/);
    // 100 s at 9 m/s.
    await app.expectLabel('Distance: 0.90 km');
    await app.pressButton('Back');
    await app.openTab('Routes');
    await app.expectText(TRACK.name);
    await app.openTab('Settings');
    await app.pressButton(/^Profile/);
    await expect(app.getField('Weight')).toHaveValue('63.5');
    await app.pressButton('Back');
  });

  await test.step('get the subscription back', async () => {
    await app.pressButton(/^Sign in/);
    await signIn(app, email);
    await expect(app.getButton(new RegExp(`${email}.*Plus`))).toBeVisible();
  });
});
