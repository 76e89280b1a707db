import {createLakeLoop, createPassClimb} from '../../dev/region/demoTracks';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {formatTrack} from '../support/gpxFiles';
import {importGpxFile} from '../support/routeActions';
import {stallStorageReads} from '../support/stallStorageReads';

async function addPoint(app, pointNumber: number, [x, y]) {
  // Unlike the mouse, a locator waits until no `DoubleTapBlocker` covers the screen.
  await app.getButton('Back').hover();
  await app.page.mouse.click(x, y);
  await app.getButton(`Point ${pointNumber}`).waitFor();
}

/** The routes were already read at start-up. */
async function clearQueryCache({page}) {
  await page.evaluate(async () => {
    const {store} = await window.simulation.loadRuntime();
    store.dispatch({type: 'localApi/resetApiState'});
  });
}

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
  await app.pressButton(/Options/);
  await app.pressButton('Delete');
  await captureScreen(app, 'routes/delete');
  await app.closeSheet();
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

test('route picker without routes', async ({app}) => {
  await app.openTab('Home');
  await app.recordActivity('Ride', 5);
  await app.pressButton('Options');
  await app.pressButton(/^Route/);
  await app.expectText(/^Import or create one/);
  await captureScreen(app, 'routes/picker-empty', ['small', 'landscape']);
  await app.runControl('Fail storage reads');
  await clearQueryCache(app);
  await app.getButton('Retry').waitFor();
  await captureScreen(app, 'routes/picker-error', ['small']);
  await stallStorageReads(app);
  await app.pressButton('Retry');
  await captureScreen(app, 'routes/picker-loading');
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
  await addPoint(app, 1, [90, 330]);
  await addPoint(app, 2, [200, 240]);
  await addPoint(app, 3, [320, 330]);
  await app.expectLabel('Elevation profile');
  await captureScreen(app, 'routes/builder', DENSE_VARIANTS);
  await app.pressButton('Point 2');
  await captureScreen(app, 'routes/builder-point');
  await app.pressButton('Done');
  await app.pressButton('Search for a place');
  await captureScreen(app, 'routes/search-hint');
  await app.fillField('Place', 'Timbuktu');
  await app.expectText('No places found');
  await captureScreen(app, 'routes/search-empty');
  await app.fillField('Place', 'corvo');
  await app.expectText('Corvo Hospice');
  await captureScreen(app, 'routes/search');
  await app.runControl('Go offline');
  await app.fillField('Place', 'miral');
  await captureScreen(app, 'routes/search-offline');
  await app.closeSheet();
  await addPoint(app, 4, [250, 470]);
  await app.expectText('Roads are unavailable');
  await captureScreen(app, 'routes/builder-offline', ['small']);
  await app.pressButton('Save route');
  await captureScreen(app, 'routes/builder-name');
  await app.pressButton('Save');
  await captureScreen(app, 'routes/detail-unsnapped');
  await app.pressButton(/Cue sheet/);
  await captureScreen(app, 'routes/cue-sheet-long', ['small']);
});

test('the builder outside the region', async ({app, page}) => {
  await page.evaluate(() =>
    window.simulation.rider.setTrack([
      {lat: 10, lon: 10},
      {lat: 11, lon: 10},
    ]),
  );
  await app.pressButton('Create');
  await app.advanceUntilVisible(app.getButton(/my position/i));
  await addPoint(app, 1, [90, 330]);
  await addPoint(app, 2, [300, 240]);
  await app.expectText('A point is outside our map');
  await captureScreen(app, 'routes/builder-outside-region', ['small']);
});

test('a route that is deleted while it is open', async ({app, page}) => {
  await app.runControl('Add demo routes');
  await app.pressButton(/^Corvo Pass \d/);
  await page.evaluate(async () => {
    const {repositories, routes} = await window.simulation.loadRuntime();
    for (const {id} of await repositories.routes.listRoutes()) {
      await routes.deleteRoute(id);
    }
  });
  await captureScreen(app, 'routes/detail-deleted');
});
