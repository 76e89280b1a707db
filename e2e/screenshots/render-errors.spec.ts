// React logs each error that a boundary catches, which the `app` fixture would reject.
import {test} from '@playwright/test';
import {AppDriver} from '../support/appDriver';
import {captureScreen} from '../support/captureScreen';

test('a map that fails to render', async ({page}) => {
  const app = new AppDriver(page);
  await app.openHome('Add demo routes');
  await page.evaluate(() => {
    const {device} = window.simulation;
    device.buildConfiguration.hasGoogleMapsKey = true;
    device.GoogleMapView = () => {
      throw new Error('Rendering the map failed');
    };
  });
  await app.openTab('Routes');
  await app.pressButton(/^Corvo Pass \d/);
  await app.expectText('This could not be shown');
  await captureScreen(app, 'launch/render-error');
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.recordActivity('Ride', 30);
  await app.pressButton('Next data screen');
  await app.pressButton('Next data screen');
  await app.expectText('This could not be shown');
  await captureScreen(app, 'recording/render-error', ['small', 'landscape']);
});
