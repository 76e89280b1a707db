import {createLakeLoop} from '../dev/region/demoTracks';
import {expect, test} from './support/fixtures';
import {
  listLoadedTiles,
  openDemoRoute,
  openMapPage,
  startRouteDownload,
  waitForDownload,
} from './support/mapDriver';

test('a ride in airplane mode is recorded on downloaded tiles', async ({
  app,
  context,
}) => {
  await app.openHome('Sign in with Plus');
  await openDemoRoute(app, createLakeLoop().name);
  await startRouteDownload(app);
  await waitForDownload(app);

  await app.runControl('Go offline');
  await context.setOffline(true);
  await app.runControl('Ride');
  await app.pressButton('Navigate');
  await app.advanceTime(300);
  await app.expectLabel(/^Distance: 2\.\d+ km/);
  await openMapPage(app);

  await expect
    .poll(async () => new Set(await listLoadedTiles(app)).size)
    .toBeGreaterThanOrEqual(6);
});
