import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  advancePageClock,
  openViewerPage,
  revokeLink,
  startSharedRide,
  startSharing,
} from '../support/liveTrackingActions';

test('viewer page', async ({app}) => {
  await app.openHome('Sign in with Plus', 'Add demo routes');
  await app.pressButton(/No route/);
  await app.page.getByRole('dialog').getByText(/Lake/).click();
  const viewer = await openViewerPage(app, await startSharing(app));
  await captureScreen(viewer, 'viewer/waiting');
  await app.pressButton('Back');
  await app.recordActivity('Ride', 180);
  await viewer.expectText('Live');
  await captureScreen(viewer, 'viewer/live', ['small', 'landscape']);
  await app.pressButton('Pause');
  await viewer.expectText('Paused');
  await captureScreen(viewer, 'viewer/paused');
  await viewer.page.route('**/tiles/**', route => route.fulfill({status: 404}));
  await viewer.page.reload();
  await viewer.expectText('Paused');
  await advancePageClock(viewer, 300);
  await viewer.expectText('Signal lost');
  await captureScreen(viewer, 'viewer/signal-lost-without-tiles');
  await viewer.page.unroute('**/tiles/**');
  await viewer.page.reload();
  await app.saveActivity('Shared ride');
  await viewer.expectText('Finished');
  await captureScreen(viewer, 'viewer/finished');
  await app.openTab('Home');
  await app.pressButton(/Live tracking/);
  await revokeLink(app);
  await viewer.expectText('Live tracking has ended');
  await captureScreen(viewer, 'viewer/ended');
});

test('viewer page with every field', async ({app}) => {
  await app.openHome('Sign in with Plus');
  const viewer = await startSharedRide(app, 60);
  const toggleSwitch = (name: string) =>
    app.page.getByRole('switch', {name}).click();
  for (const name of ['Ascent', 'Heart rate', 'Power', 'Cadence']) {
    await toggleSwitch(name);
  }
  await viewer.expectText('Cadence');
  await captureScreen(viewer, 'viewer/all-fields', ['small', 'landscape']);
  await toggleSwitch('Position and track');
  await expect(viewer.page.getByRole('region', {name: 'Map'})).toBeHidden();
  await captureScreen(viewer, 'viewer/without-map', ['small', 'landscape']);
  await toggleSwitch('Share live');
  await viewer.expectText('Sharing is off');
  await captureScreen(viewer, 'viewer/stopped');
  await viewer.page.route('**/events', route => route.abort());
  await viewer.page.reload();
  await viewer.expectText('Reconnecting');
  await captureScreen(viewer, 'viewer/reconnecting');
});
