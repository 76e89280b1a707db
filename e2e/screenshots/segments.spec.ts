import {
  formatActivityGpx,
  formatTimedPoints,
} from '../../__tests__/support/gpxFixtures';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {pickFiles} from '../support/fileActions';
import {test} from '../support/fixtures';
import {dragAcrossChart} from '../support/historyActions';
import {openMapPage, waitForTiles} from '../support/mapDriver';
import {LONG_NAME, selectImperialUnits} from '../support/screenStates';
import {openSegments} from '../support/segmentActions';
import {stallStorageReads} from '../support/stallStorageReads';

async function openDemoSegments(app) {
  await app.openHome('Sign in with Plus');
  await app.runControl('Load a demo week');
  await openSegments(app);
  await app.expectText(/^Best \d/);
}

test('segments that are not available', async ({app}) => {
  await app.openHome('Lose GPS');
  await openSegments(app);
  await captureScreen(app, 'segments/signed-out', ['small']);
  await app.runControl('Sign in with Free');
  await captureScreen(app, 'segments/locked');
  await app.runControl('Sign in with Plus');
  await app.expectText('Finding your position');
  await captureScreen(app, 'segments/searching');
  await app.runControl('Deny location');
  await captureScreen(app, 'segments/no-location');
  await app.runControl('Allow all');
  await app.runControl('Regain GPS');
  await app.page.evaluate(() =>
    window.simulation.rider.setTrack([
      {lat: 0, lon: 0},
      {lat: 1, lon: 0},
    ]),
  );
  await app.advanceTime(1);
  await app.expectText('No segments nearby');
  await captureScreen(app, 'segments/none-nearby');
  await app.page.route('**/segments/nearby*', route => route.abort());
  await app.pressButton('Refresh segments');
  await app.expectText('Segments could not be updated');
  await captureScreen(app, 'segments/update-failed', ['small']);
});

test('segment list without content', async ({app}) => {
  await app.openHome('Sign in with Plus');
  await openSegments(app);
  await app.selectOption('Starred');
  await app.expectText('No starred segments');
  await captureScreen(app, 'segments/none-starred');
  await app.selectOption('Mine');
  await app.expectText('No segments of your own');
  await captureScreen(app, 'segments/none-own');
  await app.runControl('Fail storage reads');
  await app.selectOption('Routes');
  await app.selectOption('Segments');
  await app.expectText('Your segments could not be loaded');
  await captureScreen(app, 'segments/list-error', ['small']);
  await stallStorageReads(app);
  await app.pressButton('Retry');
  await captureScreen(app, 'segments/list-loading', ['small']);
});

test('browsing segments', async ({app}) => {
  await openDemoSegments(app);
  await waitForTiles(app);
  await app.pressButton('Star Lido sprint');
  await captureScreen(app, 'segments/list', DENSE_VARIANTS);
  await app.pressButton(/^North shore time trial/);
  await waitForTiles(app);
  await captureScreen(app, 'segments/detail', DENSE_VARIANTS);
  await app.pressButton(/^Lunch ride/);
  await app.getButton(/^Lido sprint/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'segments/activity-efforts');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await selectImperialUnits(app);
  await app.openTab('Routes');
  await captureScreen(app, 'segments/imperial');
  await app.runControl('Go offline');
  await app.selectOption('Starred');
  await captureScreen(app, 'segments/offline');
  await app.selectOption('Nearby');
  await app.runControl('Fail storage reads');
  await app.pressButton(/^Lido sprint/);
  await captureScreen(app, 'segments/detail-error');
  await stallStorageReads(app);
  await app.pressButton('Retry');
  await captureScreen(app, 'segments/detail-loading');
});

test('creating a segment', async ({app, page}) => {
  await openDemoSegments(app);
  await app.openTab('History');
  await app.pressButton(/^Corvo Pass/);
  await app.pressButton('Activity options');
  await app.pressButton('Create segment');
  const chart = page.getByLabel('Profile with start and end handles');
  await dragAcrossChart(chart, 0.02, 0.2);
  await dragAcrossChart(chart, 0.98, 0.62);
  await captureScreen(app, 'segments/create', ['small']);
  await app.pressButton('Continue');
  await app.fillField('Name', 'The hairpins');
  await captureScreen(app, 'segments/create-name', ['small']);
  await app.pressButton('Save segment');
  await app.expectText('Most recent');
  await app.pressButton(/^Options for/);
  await captureScreen(app, 'segments/menu');
  await app.pressButton('Publish');
  await app.expectText('Publish this segment?');
  await app.pressButton('Publish');
  await app.expectText('Ride · Published by you');
  await app.pressButton(/^Options for/);
  await app.pressButton('Rename');
  await app.fillField('Name', LONG_NAME);
  await app.pressButton('Save');
  await app.expectText(LONG_NAME);
  await captureScreen(app, 'segments/own', ['small']);
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Routes');
  await app.runControl('Free');
  await app.expectText('Your segments');
  await captureScreen(app, 'segments/lapsed', ['largeText']);
  await app.pressButton(/^Options for/);
  await app.pressButton('Delete');
  await app.pressButton('Delete segment');
  await app.expectText('Segment deleted');
});

test('creating a segment across a gap', async ({app}) => {
  const gpx = formatActivityGpx(
    [formatTimedPoints(), formatTimedPoints({startT: 600, startM: 1000})],
    '<name>Ferry ride</name>',
  );
  await app.openHome('Sign in with Plus');
  await app.openTab('History');
  await pickFiles(app, 'Import FIT or GPX files', [
    {name: 'ride.gpx', buffer: Buffer.from(gpx)},
  ]);
  await app.pressButton('Done');
  await app.pressButton(/^Ferry ride/);
  await app.pressButton('Activity options');
  await app.pressButton('Create segment');
  await app.expectText(/has a gap/);
  await captureScreen(app, 'segments/create-gap', ['small', 'largeText']);
});

test('racing a segment', async ({app}) => {
  await openDemoSegments(app);
  await app.openTab('Home');
  await app.recordActivity('Ride', 80);
  await app.expectText('Starts in');
  await captureScreen(app, 'segments/approach', ['small']);
  await app.page.evaluate(() => (window.simulation.rider.speedMs = 12));
  await app.advanceTime(45);
  await app.expectText('Ahead of best');
  await captureScreen(app, 'segments/ahead', [...DENSE_VARIANTS, 'landscape']);
  await app.advanceTime(58);
  await app.expectText('New best');
  await captureScreen(app, 'segments/result');
  await app.runControl('Run');
  await app.advanceTime(90);
  await app.expectText('Behind best');
  await captureScreen(app, 'segments/behind', ['small']);
  await openMapPage(app);
  await waitForTiles(app);
  await captureScreen(app, 'segments/map');
  await app.pressButton('Options');
  await app.pressButton(/^Segments/);
  await captureScreen(app, 'segments/choices', DENSE_VARIANTS);
  await app.selectOption('None');
  await app.expectText(/switched off/);
  await captureScreen(app, 'segments/choices-off');
});
