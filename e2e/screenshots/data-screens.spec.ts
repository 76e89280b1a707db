import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {openDataScreens} from '../support/dataScreenActions';
import {test} from '../support/fixtures';
import {openTilePicker} from '../support/tileActions';

async function openHomeWithSensors(app, ...controls) {
  await app.openHome();
  for (const control of ['Set up zones', 'Vary the effort', ...controls]) {
    await app.runControl(control);
  }
}

async function captureDefaultScreens(app, name, extraVariants = []) {
  for (const screenName of ['overview', 'laps', 'map']) {
    await captureScreen(
      app,
      `data-screens/${name}-${screenName}`,
      extraVariants,
    );
    await app.pressButton('Next data screen');
  }
}

test('data screens on a ride with sensors', async ({app}) => {
  await openHomeWithSensors(
    app,
    'Plus',
    'Pair road sensors',
    'Pair accessories',
  );
  await app.recordActivity('Ride', 5);
  await app.page.waitForLoadState('networkidle');
  await app.advanceTime(1300);
  await captureDefaultScreens(app, 'sensors', ['small', 'landscape']);
  await app.advanceTime(2);
  await app.runControl('Show graphical tiles');
  await captureScreen(app, 'data-screens/graphical', ['small', 'landscape']);
  await app.runControl('Show 24 tiles');
  await captureScreen(app, 'data-screens/24-tiles', ['small', 'landscape']);
  await openTilePicker(app, /^Speed:/);
  await captureScreen(app, 'data-screens/picker-recording', ['landscape']);
});

test('data screens on a run without sensors', async ({app}) => {
  await app.openHome();
  await app.selectOption('Run');
  await app.recordActivity('Run', 700);
  await captureDefaultScreens(app, 'run');
});

test('data screens on a trainer', async ({app}) => {
  await openHomeWithSensors(app, 'Pair a trainer');
  await app.selectOption('Indoor ride');
  await app.recordActivity('Ride', 700);
  await captureDefaultScreens(app, 'trainer');
});

test('data screens before the first fix', async ({app}) => {
  await app.openHome('Lose GPS');
  await app.recordActivity('Ride', 5);
  await captureDefaultScreens(app, 'no-fix');
});

test('data screens indoors without sensors', async ({app}) => {
  await app.openHome();
  await app.selectOption('Indoor ride');
  await app.recordActivity('Ride', 90);
  await captureDefaultScreens(app, 'indoor');
});

test('editing data screens', async ({app}) => {
  await openHomeWithSensors(app, 'Pair road sensors');
  await openDataScreens(app);
  await captureScreen(app, 'data-screens/list', DENSE_VARIANTS);
  await app.pressButton('Options for Laps and totals');
  await captureScreen(app, 'data-screens/menu');
  await app.pressButton('Rename');
  await captureScreen(app, 'data-screens/rename');
  await app.closeSheet();
  await app.pressButton('Options for Laps and totals');
  await app.pressButton('Delete');
  await captureScreen(app, 'data-screens/delete');
  await app.closeSheet();
  await app.pressButton(/^Overview/);
  await captureScreen(app, 'data-screens/editor', DENSE_VARIANTS);
  await app.pressButton(/^Tile 2/);
  await captureScreen(app, 'data-screens/picker', DENSE_VARIANTS);
  await app.fillField('Search metrics', 'power chart');
  await captureScreen(app, 'data-screens/picker-search');
  await app.fillField('Search metrics', 'coffee');
  await captureScreen(app, 'data-screens/picker-no-results');
  await app.closeSheet();
  await app.pressButton('Name and sports');
  await captureScreen(app, 'data-screens/options');
  await app.closeSheet();
  await app.pressButton('Back');
  await app.pressButton(/^Map and charts/);
  await captureScreen(app, 'data-screens/editor-map');
  await app.pressButton('Back');
  await app.pressButton(/^Interval screen/);
  await captureScreen(app, 'data-screens/editor-interval', ['small']);
  await app.pressButton('Back');
  await app.runControl('Show 24 tiles');
  await app.pressButton(/^Overview/);
  await captureScreen(app, 'data-screens/editor-full', ['small']);
  await app.pressButton('Back');
  await app.runControl('Plus');
  await app.pressButton('Add screen');
  await captureScreen(app, 'data-screens/editor-empty', ['small']);
});

test('a data screen locked by a downgrade', async ({app}) => {
  await app.openHome('Plus');
  await openDataScreens(app);
  await app.pressButton('Options for Map and charts');
  await app.pressButton('Duplicate');
  await app.runControl('Free');
  await captureScreen(app, 'data-screens/list-locked', DENSE_VARIANTS);
});
