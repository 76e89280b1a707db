import {expect, test} from './support/fixtures';
import {advancePageClock, startSharedRide} from './support/liveTrackingActions';

test.beforeEach(({app}) => app.openHome('Sign in with Plus'));

test('the viewer distinguishes a pause from a lost signal', async ({app}) => {
  const viewer = await startSharedRide(app, 10);
  await app.pressButton('Back');

  await app.pressButton('Pause');
  await viewer.expectText('Paused');

  await advancePageClock(viewer, 30);
  await viewer.expectText('Signal lost');
  await viewer.expectText(/^Updated [34]\d s ago$/);
});

test('a field that is switched off mid-ride leaves the open page', async ({
  app,
}) => {
  const viewer = await startSharedRide(app, 10);
  await viewer.expectText('Speed');

  await app.page.getByRole('switch', {name: 'Speed or pace'}).click();

  await expect(viewer.getText('Speed')).toHaveCount(0);
});

test('a finished ride shows totals without a current speed', async ({app}) => {
  const viewer = await startSharedRide(app, 10);
  await app.pressButton('Back');

  await app.holdButton('Finish');

  await expect(viewer.page.getByRole('term')).toHaveText([
    'Distance',
    'Moving time',
  ]);
});

test('the viewer page loads everything, tiles included, from its own origin', async ({
  app,
}) => {
  const {page} = await startSharedRide(app, 10);
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.reload();
  await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();

  expect([...origins]).toEqual([new URL(page.url()).origin]);
});
