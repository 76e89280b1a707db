import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('history', async ({app}) => {
  await app.openHome();
  await app.runControl('Fail storage reads');
  await app.openTab('History');
  await captureScreen(app, 'history/error');
  await app.runControl('Repair the storage');
  await app.pressButton('Retry');
  await captureScreen(app, 'history/empty');
  await app.openTab('Home');
  await app.recordActivity('Ride', 1700);
  await app.saveActivity('Morning ride');
  await app.pressButton(/Morning ride/);
  await captureScreen(app, 'history/detail', DENSE_VARIANTS);
  await app.pressButton('Back');
  await captureScreen(app, 'history/list', DENSE_VARIANTS);
});
