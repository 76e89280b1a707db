import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {requestSignInCode} from '../support/signIn';

test('sign-in', async ({app}) => {
  await app.openHome();
  await app.openTab('Settings');
  await captureScreen(app, 'account/settings-signed-out');
  await app.pressButton(/Sign in/);
  await captureScreen(app, 'account/email', DENSE_VARIANTS);
  await app.runControl('Go offline');
  await app.fillField('Email', 'rider@example.com');
  await app.pressButton('Send code');
  await app.expectText(/Check your connection/);
  await captureScreen(app, 'account/email-offline');
  await app.runControl('Go online');
  const {code} = await requestSignInCode(app);
  await app.fillField('Six-digit code', code.slice(0, 3));
  await captureScreen(app, 'account/code', DENSE_VARIANTS);
  await app.advanceTime(30);
  await app.fillField(
    'Six-digit code',
    code === '000000' ? '000001' : '000000',
  );
  await app.expectText(/That code is wrong/);
  await captureScreen(app, 'account/code-wrong');
});

test('account', async ({app}) => {
  await app.openHome('Sign in with Plus');
  await app.openTab('Settings');
  await captureScreen(app, 'account/settings-signed-in');
  await app.pressButton(/@example.com/);
  await captureScreen(app, 'account/account', DENSE_VARIANTS);
  await app.pressButton(/Sign out/);
  await captureScreen(app, 'account/sign-out');
  await app.closeSheet();
  await app.pressButton(/Delete account/);
  await captureScreen(app, 'account/delete');
  await app.closeSheet();
  await app.runControl('Revoke the session');
  await app.expectText('No password needed');
  await captureScreen(app, 'account/session-expired', DENSE_VARIANTS);
  await app.pressButton('Back');
  await captureScreen(app, 'account/account-expired');
});

test('weather', async ({app}) => {
  await app.openHome();
  await app.pressButton('Weather unavailable');
  await captureScreen(app, 'weather/unavailable');
  await app.closeSheet();
  await app.advanceTime(2);
  await app.expectText('18°');
  await captureScreen(app, 'weather/home', DENSE_VARIANTS);
  await app.pressButton(/^Weather: /);
  await captureScreen(app, 'weather/details', DENSE_VARIANTS);
});
