import {captureVariants} from '../support/captureScreen';
import {test} from '../support/fixtures';

// `scaleSize` reads the window once, so resizing a loaded page does not apply it.
test.use({viewport: {width: 320, height: 568}});

test('scaled sizes', async ({app}) => {
  const captureSmallScreen = (name: string) =>
    captureVariants(app, `small-phone/${name}`, ['small']);

  await app.openApp();
  await app.expectText('About you');
  await captureSmallScreen('onboarding');
  await app.openHome('Plus');
  await captureSmallScreen('home');
  for (const tab of ['Routes', 'Training', 'History', 'Settings']) {
    await app.openTab(tab);
    await captureSmallScreen(tab.toLowerCase());
  }
  await app.openTab('Home');
  await app.recordActivity('Ride', 600);
  await app.holdButton('Finish');
  await captureSmallScreen('save');
});
