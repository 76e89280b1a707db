import {gzipSync} from 'node:zlib';
import type {Route} from '@playwright/test';
import {
  formatActivityGpx,
  formatTimedPoints,
} from '../../__tests__/support/gpxFixtures';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {pickFiles, receiveFile} from '../support/fileActions';
import {test} from '../support/fixtures';
import {openDemoHistory} from '../support/historyActions';
import {LONG_NAME} from '../support/screenStates';

const NOTES_FILE = {name: 'notes.txt', buffer: Buffer.from('Buy inner tubes')};

test('sharing an activity', async ({app}) => {
  await openDemoHistory(app);
  await app.runControl('Sign in with Free');
  await app.pressButton(/Lunch ride/);
  await app.pressButton('Share');
  await app.pressButton(/Connect Trailbook/);
  await captureScreen(app, 'sharing/services', DENSE_VARIANTS);
  await app.runControl('Connect Trailbook directly');
  await captureScreen(app, 'sharing/services-connected', ['small']);
  await app.pressButton('Disconnect Trailbook');
  await captureScreen(app, 'sharing/disconnect');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.runControl('Go offline');
  await app.pressButton('Share');
  await captureScreen(app, 'sharing/share', DENSE_VARIANTS);
  await app.pressButton(/Send to Trailbook/);
  await captureScreen(app, 'sharing/queued');
  await app.page.route(
    '**/services/*/activities/*',
    route =>
      route.fulfill({status: 422, json: {error: {code: 'uploadRejected'}}}),
    {times: 1},
  );
  await app.runControl('Go online');
  await app.expectText('Not sent to Trailbook');
  await captureScreen(app, 'sharing/failed');
  await app.pressButton('Retry');
  await app.expectText('Sent to Trailbook');
  await captureScreen(app, 'sharing/sent');
  await app.pressButton('Activity options');
  await app.pressButton(/Export/);
  await captureScreen(app, 'sharing/export');
});

test('sharing with a privacy zone', async ({app}) => {
  await openDemoHistory(app);
  await app.pressButton(/Lunch ride/);
  await app.pressButton('Share');
  await app.pressButton('Add a privacy zone');
  await app.pressButton('Save zone');
  await app.pressButton('Save');
  await app.pressButton('Share');
  await app.expectText('Privacy zones are hidden.');
  await captureScreen(app, 'sharing/share-with-zone', ['small']);
});

test('connected services while signed out', async ({app}) => {
  const request = new Promise<Route>(resolve =>
    app.page.route('**/api/services', resolve),
  );
  await app.openHome();
  await app.openTab('Settings');
  await app.pressButton(/Connected services/);
  await captureScreen(app, 'sharing/services-loading');
  await (await request).continue();
  await app.expectText('Sign in to connect');
  await captureScreen(app, 'sharing/services-signed-out');
});

test('connected services without a list', async ({app}) => {
  await app.page.route('**/api/services', route =>
    route.fulfill({json: {services: []}}),
  );
  await app.openHome('Go offline');
  await app.openTab('Settings');
  await app.pressButton(/Connected services/);
  await captureScreen(app, 'sharing/services-error');
  await app.runControl('Go online');
  await app.pressButton('Retry');
  await captureScreen(app, 'sharing/services-empty');
});

test('importing activities', async ({app}) => {
  const buffer = Buffer.from(
    formatActivityGpx([formatTimedPoints({speedMs: 3})]),
  );
  await app.openHome();
  await app.openTab('History');
  await pickFiles(app, 'Import FIT or GPX files', [
    {name: 'Park loop.gpx', buffer},
    {name: 'Park loop copy.gpx', buffer},
    {name: 'Sunday.gpx', buffer: buffer.subarray(0, 500)},
    NOTES_FILE,
    {name: `${LONG_NAME}.fit.gz`, buffer: gzipSync(buffer)},
  ]);
  await app.expectText('Ride or run?');
  await captureScreen(app, 'sharing/import-sport');
  await app.page.evaluate(() => {
    window.simulation.device.database.writeLatencyMs = 1000;
  });
  await app.pressButton(/Run/);
  await app.expectText('Importing');
  await captureScreen(app, 'sharing/import-progress');
  await app.advanceUntilVisible(app.getText('1 activity imported'));
  await captureScreen(app, 'sharing/import-report', DENSE_VARIANTS);
});

test('backup', async ({app}) => {
  await openDemoHistory(app);
  await app.openTab('Settings');
  await app.pressButton(/Backup and restore/);
  await captureScreen(app, 'sharing/backup-signed-out');
  await pickFiles(app, 'Restore from a file', [NOTES_FILE]);
  await app.expectText('Restore did not finish');
  await captureScreen(app, 'sharing/restore-failed');
  await app.pressButton('Done');
  const archive = await receiveFile(app, 'Export everything');
  await app.restartApp('Reinstall the app');
  await app.submitOnboarding('70');
  await app.openTab('Settings');
  await app.pressButton(/Backup and restore/);
  await pickFiles(app, 'Restore from a file', [archive]);
  await app.expectText('Which profile is right?');
  await captureScreen(app, 'sharing/restore-profile', DENSE_VARIANTS);
  await app.pressButton(/Use the backup/);
  await app.expectText('Restore finished');
  await captureScreen(app, 'sharing/restore-finished');
  await app.pressButton('Done');

  await app.runControl('Sign in with Free');
  await captureScreen(app, 'sharing/backup', DENSE_VARIANTS);
  await app.runControl('Go offline');
  await app.pressButton('Back up');
  await captureScreen(app, 'sharing/backup-queued');
  await app.runControl('Go online');
  await app.expectText(/activities are stored/);
  await captureScreen(app, 'sharing/backup-current');
  await app.pressButton(/Delete the account backup/);
  await captureScreen(app, 'sharing/backup-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.runControl('Fail storage reads');
  await app.pressButton(/Backup and restore/);
  await captureScreen(app, 'sharing/backup-error');
});
