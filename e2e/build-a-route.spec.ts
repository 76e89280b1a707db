import {readFile} from 'node:fs/promises';
import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/fixtures';
import {addPlace, importGpxFile} from './support/routeActions';

const PASS_DISTANCE_PATTERN = /^Distance: 12\.\d km/;

async function drawPassRoute(app: AppDriver) {
  await app.pressButton('Create');
  await addPlace(app, 'cafe velo', /Café Vélo/);
  await addPlace(app, 'corvo pas', /Corvo Pass Pass/);
  await app.expectLabel(PASS_DISTANCE_PATTERN);
}

test.beforeEach(async ({app}) => {
  await app.openHome();
  await app.openTab('Routes');
});

test('a built route keeps its street names through export to import', async ({
  app,
  page,
}) => {
  await drawPassRoute(app);
  await app.pressButton('Save route');
  await app.pressButton('Save');
  await app.pressButton('Options for My route');
  const download = page.waitForEvent('download');
  await app.pressButton('Export GPX');
  const content = await readFile(await (await download).path());
  await app.pressButton('Back');

  await importGpxFile(app, 'route.gpx', content);

  await app.pressButton(/Turns from the GPX file/);
  await app.expectText(/roundabout.* onto /);
});

test('dragging a point changes the route', async ({app, page}) => {
  await drawPassRoute(app);
  const distance = page.getByLabel(/^Distance: /).filter({visible: true});
  const initialLabel = await distance.getAttribute('aria-label');

  await app.getButton('Point 2').hover();
  await page.mouse.down();
  await page.mouse.move(130, 420, {steps: 8});
  await page.mouse.up();

  await expect(distance).not.toHaveAttribute('aria-label', initialLabel);
});

test('deleting a point removes its leg', async ({app}) => {
  await drawPassRoute(app);

  await app.pressButton('Point 2');
  await app.pressButton('Delete point');

  await app.expectLabel('Distance: 0.00 km');
});

test('an opened file gets street names after consent', async ({app}) => {
  await app.runControl('Open a GPX file from another app');

  await app.pressButton('Allow');

  await app.pressButton(/Turns with street names/);
  await app.expectText(/ onto /);
});
