import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {openDemoRoute} from '../support/mapDriver';
import {selectImperialUnits} from '../support/screenStates';

test.beforeEach(async ({app}) => {
  await app.openHome('Plus');
  await selectImperialUnits(app);
});

test('settings in imperial units', async ({app}) => {
  for (const name of ['Profile', 'Voice', 'Bikes']) {
    await app.pressButton(name);
    await captureScreen(app, `imperial/${name.toLowerCase()}`);
    await app.pressButton('Back');
  }
  await app.pressButton('Data screens');
  await app.pressButton(/^Laps and totals/);
  await captureScreen(app, 'imperial/data-screen-editor');
});

test('a route in imperial units', async ({app}) => {
  await openDemoRoute(app, 'Corvo Pass');
  await app.pressButton('No thanks');
  await captureScreen(app, 'imperial/route', ['small']);
  await app.pressButton(/Climb 1/);
  await captureScreen(app, 'imperial/climbs', ['small']);
});

test('a run workout in imperial units', async ({app}) => {
  await app.openTab('Training');
  await app.pressButton('Sport: Ride');
  await app.selectOption('Run');
  await app.fillField('Search workouts', 'Track 6 × 400 m');
  await app.getText('Track 6 × 400 m').first().click();
  await app.pressButton('Start workout');
  await app.fillField('Threshold pace', '8:30');
  await app.runControl('Run');
  await app.pressButton('Save and continue');
  await app.advanceTime(200);
  await captureScreen(app, 'imperial/interval', ['small']);
  await app.holdButton('Finish');
  await captureScreen(app, 'imperial/save');
});
