import {createPassClimb} from '../../dev/region/demoTracks';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  openDemoRoute,
  openMapPage,
  waitForDownload,
  waitForTiles,
} from '../support/mapDriver';
import {selectImperialUnits} from '../support/screenStates';

const MANIFEST_PATTERN = '**/offline/manifest';
const LAST_PARTS_PATTERN = '**/offline/parts/dark/16/**';

test('the map tile', async ({app}) => {
  await app.openHome('Lose GPS');
  await app.recordActivity('Ride', 1);
  await app.pressButton('Next data screen');
  await app.pressButton('Next data screen');
  await captureScreen(app, 'maps/tile-waiting');
  await app.pressButton('Next data screen');
  await app.runControl('Regain GPS');
  await app.advanceTime(150);
  await openMapPage(app);
  await waitForTiles(app);
  await captureScreen(app, 'maps/tile', ['small', 'landscape']);
  await app.pressButton('Turn the map with me');
  await app.pressButton('Mute the voice');
  await captureScreen(app, 'maps/tile-heading-up');
  await app.runControl('Go offline');
  await app.pressButton('Move the map');
  await captureScreen(app, 'maps/tile-blank-grid');
});

test('downloading the map of a route', async ({app, page}) => {
  await app.openHome('Sign in with Plus');
  await openDemoRoute(app, createPassClimb().name);
  await app.pressButton('No thanks');
  await app.pressButton(/^Download offline area/);
  await app.expectText(/^About/);
  await captureScreen(app, 'maps/estimate', DENSE_VARIANTS);
  const stalledRequests = [];
  await page.route(LAST_PARTS_PATTERN, route => stalledRequests.push(route));
  await Promise.all([
    page.waitForRequest(LAST_PARTS_PATTERN, {timeout: 90_000}),
    app.pressButton('Download'),
  ]);
  await captureScreen(app, 'maps/downloading');
  await Promise.all(stalledRequests.map(route => route.abort()));
  await captureScreen(app, 'maps/download-failed');
  await page.unroute(LAST_PARTS_PATTERN);
  await app.pressButton(/^Retry the download/);
  await waitForDownload(app);
  await captureScreen(app, 'maps/ready');
  await app.runControl('Go offline');
  await app.pressButton('Expand the map');
  await captureScreen(app, 'maps/expanded-offline');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.runControl('Free');
  await app.openTab('Settings');
  await app.pressButton('Offline maps');
  await captureScreen(app, 'maps/list-lapsed');
});

test('an area that cannot be downloaded in full', async ({app, page}) => {
  await app.openHome('Sign in with Plus');
  await selectImperialUnits(app);
  await app.pressButton('Offline maps');
  await app.pressButton('Choose an area');
  await app.selectOption('30 mi');
  await page.evaluate(() => {
    window.simulation.device.fileSystem.freeSpaceBytes = 110 * 1024 ** 2;
  });
  await page.route(MANIFEST_PATTERN, () => {});
  await app.pressButton('Continue');
  await captureScreen(app, 'maps/estimate-loading');
  await app.closeSheet();
  await page.unroute(MANIFEST_PATTERN);
  await app.selectOption('20 mi');
  await app.pressButton('Continue');
  await app.expectText('Not enough storage');
  await captureScreen(app, 'maps/estimate-warnings', ['small']);
});

test('offline maps in Settings', async ({app, page}) => {
  await app.openHome();
  await app.openTab('Settings');
  await app.pressButton('Offline maps');
  await captureScreen(app, 'maps/list-locked');
  await app.runControl('Plus');
  await captureScreen(app, 'maps/list-signed-out');
  await app.runControl('Sign in with Plus');
  await app.pressButton('Choose an area');
  await waitForTiles(app);
  await captureScreen(app, 'maps/picker', DENSE_VARIANTS);
  await app.runControl('Go offline');
  await app.pressButton('Continue');
  await captureScreen(app, 'maps/estimate-offline');
  await app.runControl('Go online');
  await app.pressButton('Retry');
  await page.route('**/offline/parts/*/14/**', () => {});
  await app.pressButton('Download');
  await app.pressButton('Choose an area');
  await app.pressButton('Continue');
  await app.pressButton('Download');
  await app.expectText(/^Queued/);
  await captureScreen(app, 'maps/list', DENSE_VARIANTS);
  await app.pressButton('Cancel the download of Area 1');
  await captureScreen(app, 'maps/cancel');
});
