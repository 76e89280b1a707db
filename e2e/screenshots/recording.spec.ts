import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('recording a ride', async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 1700);
  await captureScreen(app, 'recording/ride', [...DENSE_VARIANTS, 'landscape']);
  await app.pressButton('Next data screen');
  await app.pressButton('Lock the screen');
  await captureScreen(app, 'recording/locked');
  await app.holdButton('Unlock');
  await app.pressButton('Next data screen');
  await app.runControl('Stop');
  await app.advanceTime(20);
  await captureScreen(app, 'recording/auto-paused', [
    ...DENSE_VARIANTS,
    'landscape',
  ]);
  await app.pressButton('Options');
  await captureScreen(app, 'recording/menu', ['small', 'landscape']);
});

test('recording a run with faults', async ({app}) => {
  await app.openHome();
  await app.selectOption('Run');
  await app.recordActivity('Run', 900);
  await captureScreen(app, 'recording/run');
  await app.runControl('Lose GPS');
  await app.advanceTime(15);
  await captureScreen(app, 'recording/no-gps');
  await app.runControl('Regain GPS');
  await app.runControl('Fill the storage');
  await app.advanceTime(2);
  await app.pressButton('Pause');
  await captureScreen(app, 'recording/paused-storage-full');
});

test('saving an indoor ride without sensors', async ({app}) => {
  await app.openHome();
  await app.selectOption('Indoor ride');
  await app.recordActivity('Ride', 90);
  await app.holdButton('Finish');
  await captureScreen(app, 'save/indoor');
});

test('saving', async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 1700);
  await app.holdButton('Finish');
  await captureScreen(app, 'save/form', DENSE_VARIANTS);
  await app.pressButton('Discard activity');
  await captureScreen(app, 'save/discard');
  await app.restartApp('Restart a day later');
  await app.expectText('You left this activity unfinished');
  await captureScreen(app, 'save/unfinished');
});
