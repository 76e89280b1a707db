import {createLakeLoop} from '../../dev/region/demoTracks';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {openDemoRoute} from '../support/mapDriver';

const VARIANTS = [...DENSE_VARIANTS, 'landscape'];

test('a route, a radar, a workout, a segment and faults at once', async ({
  app,
}) => {
  test.slow();
  await app.openHome(
    'Sign in with Plus',
    'Pair road sensors',
    'Set up zones',
    'Ride',
  );
  await openDemoRoute(app, createLakeLoop().name);
  await app.pressButton('Navigate');
  await app.pressButton('Options');
  await app.pressButton(/^Workout/);
  await app.getText('Threshold 3 × 5').first().click();
  await app.pressButton('Start workout');
  await app.advanceUntilVisible(app.getText('Starts in'), 20);
  await app.advanceTime(80);
  await app.runControl('Send a car');
  await app.runControl('Fill the storage');
  await app.runControl('Stop');
  await app.advanceTime(5);
  await app.runControl('Approximate location');
  await captureScreen(app, 'recording/all-features-interval', VARIANTS);
  await app.pressButton('Next data screen');
  await captureScreen(app, 'recording/all-features', VARIANTS);
  await app.runControl('Show 24 tiles');
  await captureScreen(app, 'recording/all-features-24-tiles', VARIANTS);
  await app.runControl('Show graphical tiles');
  await captureScreen(app, 'recording/all-features-graphical', [
    'small',
    'landscape',
  ]);
  await app.pressButton(/^Storage is full/);
  await captureScreen(app, 'recording/alerts');
});
