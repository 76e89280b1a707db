import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {openDataScreens} from '../support/dataScreenActions';
import {test} from '../support/fixtures';
import {LONG_NAME} from '../support/screenStates';

async function enterLongName(app) {
  await app.fillField('Name', LONG_NAME);
  await app.pressButton('Save');
}

test('a long route name', async ({app}) => {
  await app.openHome();
  await app.runControl('Add demo routes');
  await app.openTab('Routes');
  await app.pressButton('Options for Corvo Pass');
  await app.pressButton('Rename');
  await enterLongName(app);
  await captureScreen(app, 'long-content/routes');
  await app.pressButton(/^Sunday club ride/);
  await captureScreen(app, 'long-content/route', DENSE_VARIANTS);
  await app.pressButton(/^Options for/);
  await captureScreen(app, 'long-content/route-menu', ['small']);
});

test('a long workout name', async ({app}) => {
  await app.openHome('Plus');
  await app.openTab('Training');
  await app.pressButton('Add a workout');
  await app.pressButton('New ride workout');
  await enterLongName(app);
  await app.expectText('Start workout');
  await captureScreen(app, 'long-content/workout', ['small']);
});

test('long names in Settings', async ({app}) => {
  await app.openHome('Pair road sensors');
  await openDataScreens(app);
  await app.pressButton('Options for Overview');
  await app.pressButton('Rename');
  await enterLongName(app);
  await captureScreen(app, 'long-content/data-screens', ['small']);
  await app.pressButton('Back');
  await app.pressButton('Bikes');
  await app.pressButton(/^Road bike/);
  await enterLongName(app);
  await captureScreen(app, 'long-content/bikes', ['small']);
  await app.pressButton('Back');
  await app.pressButton('Sensors');
  await app.pressButton(/^Chest strap 5120 /);
  await app.pressButton('Rename');
  await enterLongName(app);
  await app.pressButton('Forget this sensor');
  await captureScreen(app, 'long-content/forget-sensor', ['small']);
});
