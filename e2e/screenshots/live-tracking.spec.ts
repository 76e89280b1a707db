import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {startSharing} from '../support/liveTrackingActions';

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
  await app.page.getByRole('switch', {name: 'Share live'}).click();
  await app.expectText('Change pending');
  await captureScreen(app, 'live/stop-pending');
  await app.pressButton('Revoke');
  await captureScreen(app, 'live/revoke');
  await app.pressButton('Revoke link');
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

test('the link of a saved ride', async ({app}) => {
  await app.openHome('Sign in with Plus');
  await startSharing(app);
  await app.pressButton('Back');
  await app.recordActivity('Ride', 30);
  await app.saveActivity('Shared ride');
  await app.openTab('Home');
  await app.pressButton(/Live tracking/);
  await captureScreen(app, 'live/earlier-link');
});
