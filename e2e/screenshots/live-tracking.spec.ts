import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  advancePageClock,
  openViewerPage,
  revokeLink,
  startSharing,
} from '../support/liveTrackingActions';

test('live tracking', async ({app}) => {
  await app.openHome('Sign in with Plus');
  await captureScreen(app, 'live/home');
  await app.pressButton(/Live tracking/);
  await captureScreen(app, 'live/off', DENSE_VARIANTS);
  await app.pressButton('Start sharing');
  await app.expectText('Your link');
  await captureScreen(app, 'live/waiting', DENSE_VARIANTS);
  await app.pressButton('Back');
  await app.runControl('Go offline');
  await app.recordActivity('Ride', 60);
  await captureScreen(app, 'live/toolbar', ['small', 'landscape']);
  await app.pressButton('Live tracking, on');
  await app.expectText(/points queued/);
  await captureScreen(app, 'live/queued');
  await revokeLink(app);
  await app.expectText(/Revocation pending/);
  await captureScreen(app, 'live/revocation-pending');
});

test('live tracking that is not available', async ({app}) => {
  await app.openHome();
  await app.pressButton(/Live tracking/);
  await captureScreen(app, 'live/locked');
  await app.runControl('Plus');
  await captureScreen(app, 'live/signed-out');
});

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
  await app.saveActivity('Shared ride');
  await viewer.expectText('Finished');
  await captureScreen(viewer, 'viewer/finished');
  await app.openTab('Home');
  await app.pressButton(/Live tracking/);
  await captureScreen(app, 'live/earlier-link');
  await revokeLink(app);
  await viewer.expectText('Live tracking has ended');
  await captureScreen(viewer, 'viewer/ended');
});

test('privacy', async ({app}) => {
  await app.openHome();
  await app.advanceTime(2);
  await app.openTab('Settings');
  await app.pressButton('Privacy');
  await captureScreen(app, 'privacy/empty');
  await app.pressButton('Add a zone');
  await captureScreen(app, 'privacy/editor', DENSE_VARIANTS);
  await app.pressButton('Save zone');
  await app.pressButton('Save');
  await app.expectText('400 m radius');
  await captureScreen(app, 'privacy/zones', DENSE_VARIANTS);
});

test('a zone on a published segment while offline', async ({app}) => {
  await app.openHome('Sign in with Plus');
  await app.runControl('Load a demo week');
  await app.advanceTime(2);
  await app.openTab('History');
  await app.pressButton(/^Lunch ride/);
  await app.pressButton('Activity options');
  await app.pressButton('Create segment');
  await app.pressButton('Continue');
  await app.fillField('Name', 'From my door');
  await app.page.getByRole('switch', {name: 'Publish'}).click();
  await app.pressButton('Save segment');
  await app.expectText('Ride · Published by you');
  await app.runControl('Go offline');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton('Privacy');
  await app.pressButton('Add a zone');
  await app.selectOption('1.6 km');
  await app.pressButton('Save zone');
  await app.pressButton('Save');
  await app.expectText('1 segment is still public');
  await captureScreen(app, 'privacy/exposed-segment', ['small']);
  await app.runControl('Go online');
  await expect(app.getText('1 segment is still public')).toBeHidden();
});
