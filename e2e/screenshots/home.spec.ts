import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('home', async ({app}) => {
  await app.openHome();
  await captureScreen(app, 'home/empty');
  await app.recordActivity('Ride', 4200);
  await app.pressButton('Minimize');
  await captureScreen(app, 'home/recording', ['small']);
  await app.pressButton('Open');
  await app.saveActivity('Morning ride');
  await app.openTab('Home');
  await app.advanceTime(2);
  await app.pressButton('Bike: Road bike');
  await captureScreen(app, 'home/bikes');
  await app.closeSheet();
  await captureScreen(app, 'home/ready', DENSE_VARIANTS);
});

test('home without location', async ({app}) => {
  await app.openHome();
  await app.runControl('Deny location');
  await app.pressButton('Start');
  await captureScreen(app, 'home/location-denied');
  await app.runControl('Approximate location');
  await captureScreen(app, 'home/location-approximate');
});
