import {expect, test} from './support/fixtures';
import {
  openViewerPage,
  revokeLink,
  startSharing,
} from './support/liveTrackingActions';

test.beforeEach(({app}) => app.openHome('Sign in with Plus'));

test('the link shows the position until it is revoked', async ({app}) => {
  const viewer = await openViewerPage(app, await startSharing(app));
  const position = viewer.page.getByTitle('Last position');
  await viewer.expectText('Waiting for the start');

  await app.pressButton('Back');
  await app.recordActivity('Ride', 30);
  await expect(position).toBeInViewport();
  // 9 m/s.
  await viewer.expectText('32.4 km/h');

  await app.pressButton('Live tracking, on');
  await revokeLink(app);
  await viewer.expectText('Live tracking has ended');
  await expect(position).toHaveCount(0);

  await viewer.page.reload();
  await viewer.expectText('Live tracking has ended');
});
