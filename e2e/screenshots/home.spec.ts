import {createLakeLoop} from '../../dev/region/demoTracks';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {stallStorageReads} from '../support/stallStorageReads';

test('home', async ({app}) => {
  await app.openHome();
  await captureScreen(app, 'home/empty');
  await app.recordActivity('Ride', 1700);
  await app.pressButton('Minimize');
  await captureScreen(app, 'home/recording', ['small']);
  await app.pressButton('Open');
  await app.saveActivity('Morning ride');
  await app.openTab('Home');
  await app.advanceUntilVisible(app.getText('18°'));
  await app.pressButton('Bike: Road bike');
  await captureScreen(app, 'home/bikes');
  await app.closeSheet();
  await captureScreen(app, 'home/ready', DENSE_VARIANTS);
});

test('home with sensors, a route and a week of activities', async ({app}) => {
  await app.openHome('Plus', 'Pair road sensors');
  await app.runControl('Add demo routes');
  await app.runControl('Load a demo week');
  await app.pressButton(/^No route/);
  await app.getText(createLakeLoop().name).last().click();
  await app.advanceUntilVisible(app.getText('18°'), 3);
  await captureScreen(app, 'home/equipped', DENSE_VARIANTS);
  await app.selectOption('Indoor ride');
  await captureScreen(app, 'home/indoor');
});

test('home while it loads', async ({app}) => {
  await app.openApp();
  await app.expectText('About you');
  await stallStorageReads(app);
  await app.submitOnboarding('72.5');
  await captureScreen(app, 'home/loading');
});

test('home after a failed read', async ({app}) => {
  await app.openApp();
  await app.expectText('About you');
  await app.runControl('Fail storage reads');
  await app.submitOnboarding('72.5');
  await captureScreen(app, 'home/error');
});

test('home without location', async ({app}) => {
  await app.openHome();
  await app.runControl('Deny location');
  await app.pressButton('Start');
  await captureScreen(app, 'home/location-denied');
  await app.runControl('Approximate location');
  await captureScreen(app, 'home/location-approximate');
});
