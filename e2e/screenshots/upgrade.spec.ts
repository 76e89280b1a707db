import type {AppDriver} from '../support/appDriver';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';

async function openSubscription(app: AppDriver, ...controls: string[]) {
  await app.openHome(...controls);
  await app.openTab('Settings');
  await app.pressButton(/Subscription/);
}

test('upgrade sheet', async ({app}) => {
  await openSubscription(app);
  await captureScreen(app, 'upgrade/subscription-free', DENSE_VARIANTS);
  await app.pressButton('See plans');
  await captureScreen(app, 'upgrade/offer', [...DENSE_VARIANTS, 'landscape']);
  await app.selectOption(/^Pro/);
  await captureScreen(app, 'upgrade/offer-pro', DENSE_VARIANTS);
  await app.selectOption(/^Plus/);
  await app.runControl('Sign in with Free');
  await app.pressButton('Continue with Plus');
  await app.expectText('Switchback Plus');
  await captureScreen(app, 'upgrade/subscription-plus', DENSE_VARIANTS);
  await app.runControl('Sign in with Free');
  await app.pressButton('Restore purchases');
  await app.expectText('Used by another account');
  await captureScreen(app, 'upgrade/receipt-in-use');
});

test('a restore without purchases', async ({app}) => {
  await openSubscription(app);
  await app.runControl('Sign in with Free');
  await app.pressButton('Restore purchases');
  await app.expectText('Nothing to restore');
  await captureScreen(app, 'upgrade/nothing-to-restore');
});

for (const [name, control] of [
  ['failed', 'Purchases fail'],
  ['pending', 'Purchases stay pending'],
  ['unconfirmed', 'Go offline'],
]) {
  test(`${name} purchase`, async ({app}) => {
    await openSubscription(app);
    await app.runControl('Sign in with Free');
    await app.runControl(control);
    await app.pressButton('See plans');
    await app.pressButton('Continue with Plus');
    await captureScreen(app, `upgrade/${name}`);
  });
}

test('no store', async ({app}) => {
  await openSubscription(app, 'No store');
  await app.pressButton('See plans');
  await captureScreen(app, 'upgrade/unavailable', ['small']);
});

test('a store that is slow, then fails', async ({app, page}) => {
  await app.openHome();
  await page.evaluate(() => {
    const {billing, clock, logger} = window.simulation.device;
    logger.areErrorsExpected = true;
    billing.getProducts = () =>
      new Promise((_resolve, reject) =>
        clock.setTimeout(
          () => reject(new Error('getProducts timed out')),
          1000,
        ),
      );
  });
  await app.openTab('Training');
  await app.pressButton('Add a workout');
  await captureScreen(app, 'upgrade/loading');
  await app.advanceTime(2);
  await app.expectText('Retry');
  await captureScreen(app, 'upgrade/error', ['small']);
});
