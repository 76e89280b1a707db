import {expect} from '@playwright/test';
import {createPassClimb} from '../../dev/region/demoTracks';
import type {AppDriver} from '../support/appDriver';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {openDemoRoute, openMapPage, waitForTiles} from '../support/mapDriver';

const ROUTE_NAME = createPassClimb().name;

async function startNavigation(app: AppDriver) {
  await app.pressButton('Navigate');
  await app.expectText('Waiting for your position');
  await app.runControl('Move to the start of the route');
  await app.runControl('Ride');
  await app.advanceTime(40);
}

test('following a route', async ({app}) => {
  await app.openHome();
  await openDemoRoute(app, ROUTE_NAME);
  await app.pressButton('Allow');
  await app.expectText(/Turns with street names/);
  await startNavigation(app);
  await captureScreen(app, 'navigation/turn', [...DENSE_VARIANTS, 'landscape']);
  await openMapPage(app);
  await waitForTiles(app);
  await captureScreen(app, 'navigation/profile-ahead');
  await app.advanceTime(600);
  await waitForTiles(app);
  await captureScreen(app, 'navigation/climb', ['small', 'landscape']);
  await app.pressButton('Options');
  await captureScreen(app, 'navigation/menu');
  await app.closeSheet();
  await app.advanceTime(800);
  await app.expectText('You have arrived');
  await captureScreen(app, 'navigation/arrived', ['small']);
});

test('before following a route', async ({app, page}) => {
  await app.openHome();
  await openDemoRoute(app, ROUTE_NAME);
  await app.pressButton('Navigate');
  await captureScreen(app, 'navigation/locating');
  await page.evaluate(
    points => window.simulation.rider.setTrack(points),
    createPassClimb().points.slice(0, 50).reverse(),
  );
  await app.runControl('Ride');
  await app.runControl('Move 180 m off the route');
  await app.advanceTime(5);
  await app.expectText('To the route');
  await openMapPage(app);
  await waitForTiles(app);
  await captureScreen(app, 'navigation/approaching', ['small']);
  await app.runControl('Rejoin the route');
  await app.advanceUntilVisible(app.getText('Wrong way'), 10);
  await captureScreen(app, 'navigation/wrong-way', ['small']);
});

test('the way back', async ({app, page}) => {
  await app.openHome();
  await openDemoRoute(app, ROUTE_NAME);
  await startNavigation(app);
  await openMapPage(app);
  // A parallel street runs at this distance.
  await app.runControl('Move 180 m off the route');
  await app.advanceTime(12);
  await app.expectText('Off route');
  await waitForTiles(app);
  await captureScreen(app, 'navigation/off-route', DENSE_VARIANTS);
  await app.pressButton('Show the way by road');
  await captureScreen(app, 'navigation/consent');
  await page.getByRole('dialog').getByRole('button', {name: 'Allow'}).click();
  await app.runControl('Run');
  await expect(async () => {
    await app.advanceTime(1);
    await expect(app.getText(/ onto /)).toBeVisible({timeout: 500});
  }).toPass({timeout: 15_000});
  await captureScreen(app, 'navigation/detour');
});

test('riding a route indoors', async ({app}) => {
  await app.openHome(
    'Pair a trainer',
    'Vary the effort',
    'Pro',
    'Add demo routes',
  );
  await app.selectOption('Indoor ride');
  await app.recordActivity('Ride', 5);
  await app.pressButton(/Free ride/);
  await app.selectOption('Route');
  await captureScreen(app, 'navigation/indoor-picker', DENSE_VARIANTS);
  await app.selectOption(/^Corvo Pass and/);
  await app.closeSheet();
  await app.advanceTime(600);
  await app.pressButton('Next data screen');
  await app.pressButton('Next data screen');
  await captureScreen(app, 'navigation/indoor', ['small']);
});
