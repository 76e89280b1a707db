import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {stallStorageReads} from '../support/stallStorageReads';

test('onboarding', async ({app}) => {
  await app.openApp('Approximate location', 'Deny Bluetooth');
  await app.fillField('Weight', '7');
  await app.pressButton('Continue');
  await captureScreen(app, 'onboarding/invalid-weight');
  await app.fillField('Weight', '72.5');
  await captureScreen(app, 'onboarding/profile', DENSE_VARIANTS);
  await app.pressButton('Continue');
  await captureScreen(app, 'onboarding/permissions', DENSE_VARIANTS);
  await app.pressButton('Continue');
  await captureScreen(app, 'onboarding/permissions-denied', ['small']);
});

test('launch', async ({app}) => {
  await app.openApp('Fail storage reads');
  await app.expectText('Your data could not be opened');
  await captureScreen(app, 'launch/error', DENSE_VARIANTS);
  await stallStorageReads(app);
  await app.pressButton('Retry');
  await captureScreen(app, 'launch/loading');
});
