import {createLakeLoop, createPassClimb} from '../../dev/region/demoTracks';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {formatTrack} from '../support/gpxFiles';
import {importGpxFile} from '../support/routeActions';
import {stallStorageReads} from '../support/stallStorageReads';

test.beforeEach(async ({app}) => {
  await app.openHome();
  await app.openTab('Routes');
});

test('route list and detail', async ({app}) => {
  await captureScreen(app, 'routes/empty', ['small']);
  await app.runControl('Add demo routes');
  await captureScreen(app, 'routes/list', DENSE_VARIANTS);
  await app.pressButton(/^Corvo Pass \d/);
  await captureScreen(app, 'routes/detail-consent');
  await app.pressButton('Allow');
  await app.expectText('Turns with street names');
  await captureScreen(app, 'routes/detail', DENSE_VARIANTS);
  for (const [button, name] of [
    [/Climb 1/, 'climbs'],
    [/Cue sheet/, 'cue-sheet'],
    [/Options/, 'menu'],
  ]) {
    await app.pressButton(button);
    await captureScreen(app, `routes/${name}`);
    await app.closeSheet();
  }
  await app.pressButton('Back');
  await app.runControl('Fail storage reads');
  await app.pressButton(/^Lake Miral/);
  await captureScreen(app, 'routes/detail-error');
  await app.runControl('Repair the storage');
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.pressButton(/No route/);
  await captureScreen(app, 'routes/picker');
  await app.selectOption('Corvo Pass');
  await captureScreen(app, 'routes/selected');
  await app.openTab('Routes');
  await stallStorageReads(app);
  await app.pressButton(/^Lake Miral/);
  await captureScreen(app, 'routes/detail-loading');
});

test('route import', async ({app, page}) => {
  await importGpxFile(app, 'waypoints.gpx', '<gpx></gpx>');
  await captureScreen(app, 'routes/import-error');
  await app.closeSheet();
  const gpx = `<gpx>${formatTrack(createPassClimb())}${formatTrack(createLakeLoop())}</gpx>`;
  await importGpxFile(app, 'weekend.gpx', gpx);
  await captureScreen(app, 'routes/import-tracks');
  await app.closeSheet();
  await page.evaluate(() => {
    window.simulation.device.clock.requestTimeSlice = () =>
      new Promise(() => {});
  });
  await importGpxFile(app, 'weekend.gpx', gpx);
  await captureScreen(app, 'routes/import-progress');
  await app.pressButton('Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('route builder', async ({app, page}) => {
  await app.pressButton('Create');
  await page.waitForFunction(
    () =>
      document.images.length > 0 &&
      [...document.images].every(image => image.complete),
  );
  await captureScreen(app, 'routes/builder-empty');
  for (const [x, y] of [
    [90, 330],
    [200, 240],
    [320, 330],
  ]) {
    await page.mouse.click(x, y);
    await page.waitForTimeout(500);
  }
  await app.expectLabel('Elevation profile');
  await captureScreen(app, 'routes/builder', DENSE_VARIANTS);
  await app.pressButton('Point 2');
  await captureScreen(app, 'routes/builder-point');
  await app.pressButton('Done');
  await app.pressButton('Search for a place');
  await app.fillField('Place', 'corvo');
  await app.expectText('Corvo Hospice');
  await captureScreen(app, 'routes/search');
  await app.runControl('Go offline');
  await app.fillField('Place', 'miral');
  await captureScreen(app, 'routes/search-offline');
  await app.closeSheet();
  await page.mouse.click(250, 470);
  await app.expectText('Roads are unavailable');
  await captureScreen(app, 'routes/builder-offline', ['small']);
  await app.pressButton('Save route');
  await app.pressButton('Save');
  await captureScreen(app, 'routes/detail-unsnapped');
});
