import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('recording with Bluetooth off', async ({app}) => {
  await app.openHome();
  await app.runControl('Pair road sensors');
  await app.recordActivity('Ride', 60);
  await app.runControl('Turn Bluetooth off');
  await app.advanceTime(2);
  await captureScreen(app, 'recording/bluetooth-off', [
    ...DENSE_VARIANTS,
    'landscape',
  ]);
});

test('recording with storage almost full', async ({app}) => {
  await app.openHome();
  await app.page.evaluate(() => {
    window.simulation.device.fileSystem.freeSpaceBytes = 0;
  });
  await app.recordActivity('Ride', 60);
  await app.pressButton('Storage is almost full');
  await captureScreen(app, 'recording/storage-low');
});
