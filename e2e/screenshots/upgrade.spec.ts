import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('upgrade sheet', async ({app}) => {
  await app.openHome('Purchases fail');
  await app.openTab('Settings');
  await app.pressButton(/Subscription/);
  await captureScreen(app, 'upgrade/offer', DENSE_VARIANTS);
  await app.pressButton('Continue with Plus');
  await captureScreen(app, 'upgrade/failed');
});
