import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';

test.beforeEach(async ({app}) => {
  await app.openHome();
  await app.openTab('Settings');
});

test('settings', async ({app}) => {
  await captureScreen(app, 'settings/overview', DENSE_VARIANTS);
  for (const name of ['Voice', 'Recording']) {
    await app.pressButton(new RegExp(`^${name}`));
    await captureScreen(app, `settings/${name.toLowerCase()}`, DENSE_VARIANTS);
    await app.pressButton('Back');
  }
  await app.pressButton('Profile');
  await captureScreen(app, 'settings/profile', DENSE_VARIANTS);
  await app.fillField('Weight', '70');
  await app.pressButton('Back');
  await captureScreen(app, 'settings/discard-changes');
  await app.pressButton('Discard changes');
  await app.page.getByLabel('Appearance', {exact: true}).click();
  await captureScreen(app, 'settings/dropdown');
});

test('voice without a speech engine', async ({app}) => {
  await app.page.evaluate(() => {
    const {logger, speech} = window.simulation.device;
    logger.areErrorsExpected = true;
    speech.hasEngine = false;
  });
  await app.pressButton('Voice');
  await app.pressButton('Play a sample');
  await captureScreen(app, 'settings/voice-failure');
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
  await captureScreen(app, 'settings/zone-editor', DENSE_VARIANTS);
});

test('bikes', async ({app}) => {
  await app.pressButton('Bikes');
  await app.pressButton('Add a bike');
  await app.fillField('Name', 'Gravel bike');
  await app.selectOption('Gravel');
  await captureScreen(app, 'settings/bike-editor', DENSE_VARIANTS);
  await app.pressButton('700 × 40');
  await app.pressButton('12 × 11–34');
  await captureScreen(app, 'settings/bike-drivetrain', DENSE_VARIANTS);
  await app.fillField('Drag area (CdA)', '9');
  await app.pressButton('Save');
  await captureScreen(app, 'settings/bike-invalid');
  await app.fillField('Drag area (CdA)', '0.35');
  await app.pressButton('Save');
  await captureScreen(app, 'settings/bikes');
  await app.pressButton(/^Gravel bike/);
  await app.pressButton('Delete bike');
  await captureScreen(app, 'settings/bike-delete');
});
