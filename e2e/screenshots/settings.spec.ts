import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';

test.beforeEach(async ({app}) => {
  await app.openHome();
  await app.openTab('Settings');
});

test('settings', async ({app}) => {
  await captureScreen(app, 'settings/overview', DENSE_VARIANTS);
  for (const name of ['Voice', 'Recording']) {
    await app.pressButton(name);
    await captureScreen(app, `settings/${name.toLowerCase()}`);
    await app.pressButton('Back');
  }
  await app.pressButton('Profile');
  await captureScreen(app, 'settings/profile');
  await app.fillField('Weight', '70');
  await app.pressButton('Back');
  await captureScreen(app, 'settings/discard-changes');
});

test('zones', async ({app}) => {
  await app.pressButton('Zones');
  await captureScreen(app, 'settings/zones-empty');
  await app.pressButton('Edit thresholds');
  await app.fillField('FTP', '250');
  await app.fillField('Max heart rate', '188');
  await app.fillField('Threshold pace', '4:30');
  await captureScreen(app, 'settings/thresholds');
  await app.pressButton('Save');
  await captureScreen(app, 'settings/zones', DENSE_VARIANTS);
  await app.pressButton('Edit heart rate zones');
  await app.fillField('Zone 3 · Tempo', '100');
  await app.pressButton('Save');
  await captureScreen(app, 'settings/zone-editor');
});

test('bikes', async ({app}) => {
  await app.pressButton('Bikes');
  await app.pressButton('Add a bike');
  await app.fillField('Name', 'Gravel bike');
  await app.selectOption('Gravel');
  await captureScreen(app, 'settings/bike-editor', DENSE_VARIANTS);
  await app.pressButton('Save');
  await captureScreen(app, 'settings/bikes');
});
