import {expect, test} from './support/fixtures';
import {requestSignInCode} from './support/signIn';

test('a locked action runs after a purchase that needs a sign-in', async ({
  app,
}) => {
  await app.openHome();
  await app.page.getByRole('switch', {name: 'Live tracking'}).click();
  await app.pressButton('Continue with Plus');

  const {code} = await requestSignInCode(app);
  await app.page.keyboard.type(code);

  await app.expectText('Your link');
});

test('the session survives a restart', async ({app}) => {
  await app.openHome();
  await app.runControl('Sign in with Plus');
  // redux-persist writes on a timer, and flushes when the app leaves the foreground.
  await app.page.evaluate(() =>
    window.simulation.device.appState.setInForeground(false),
  );

  await app.restartApp();
  await app.openTab('Settings');

  await expect(app.getButton(/@example.com.*Plus/)).toBeVisible();
});

for (const [action, confirmation] of [
  ['Sign out', 'Sign out of this phone'],
  ['Delete account', 'Delete for good'],
]) {
  test(`"${action}" keeps the activities on the phone`, async ({app}) => {
    await app.openHome('Sign in with Plus');
    await app.recordActivity('Ride', 30);
    await app.saveActivity('Lake loop');
    await app.openTab('Settings');
    await app.pressButton(/@example.com/);

    await app.pressButton(new RegExp(action));
    await app.pressButton(confirmation);
    await app.expectText('Sign in');
    await app.openTab('History');

    await app.expectText('Lake loop');
  });
}

test('Home shows the weather without an account', async ({app}) => {
  await app.openHome();

  await app.advanceTime(2);

  await app.expectLabel('Weather: 18 °C, wind 14 km/h from NW');
});
