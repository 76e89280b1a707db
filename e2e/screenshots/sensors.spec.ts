import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {scrollToDevice} from '../support/sensorActions';
import {replaceTile} from '../support/tileActions';

async function captureDetail(app, sensorName: string, screenName: string) {
  await app.pressButton(new RegExp(`^${sensorName} `));
  await app.advanceTime(2);
  await captureScreen(app, `sensors/${screenName}`, ['small']);
}

test('pairing', async ({app}) => {
  await app.openHome('Move all sensors away');
  await app.pressButton('Sensors');
  await captureScreen(app, 'sensors/scanning');
  await app.advanceTime(30);
  await captureScreen(app, 'sensors/nothing-found');
  await app.runControl('Bring sensors back');
  await app.runControl('Refuse connections');
  await app.pressButton('Scan again');
  await app.advanceTime(1);
  await app.pressButton('Pair Smart trainer 3F1');
  await app.advanceTime(20);
  await app.pressButton('Pair Chest strap 5120');
  await captureScreen(app, 'sensors/connecting', DENSE_VARIANTS);
  await app.runControl('Deny Bluetooth');
  await captureScreen(app, 'sensors/denied');
});

test('paired sensors', async ({app}) => {
  await app.openHome('Pair road sensors', 'Pair a trainer', 'Ride');
  await app.runControl('Drain the radar battery');
  await app.advanceTime(3);
  await captureScreen(app, 'sensors/home-chips', DENSE_VARIANTS);
  await app.pressButton('Sensors');
  await captureScreen(app, 'sensors/radar-locked');
  await app.runControl('Plus');
  await app.runControl('Move the strap away');
  await app.selectOption('Fixed power');
  await app.advanceTime(5);
  await captureScreen(app, 'sensors/paired', DENSE_VARIANTS);
  await captureDetail(app, 'RTL515 30417', 'radar');
  await app.pressButton('Back');
  await app.pressButton(/^Power pedals 884 /);
  await app.pressButton('Calibrate');
  await captureScreen(app, 'sensors/power-meter');
  await app.pressButton('Back');
  await app.runControl('Take over the trainer');
  await captureDetail(app, 'Smart trainer 3F1', 'trainer');
  await app.pressButton('Back');
  await app.runControl('Turn Bluetooth off');
  await captureScreen(app, 'sensors/bluetooth-off');
});

test('accessories', async ({app}) => {
  await app.openHome('Pair accessories');
  await app.pressButton('Sensors');
  await app.advanceTime(2);
  await captureScreen(app, 'sensors/accessories');
  await app.pressButton('Pair Speed 40211');
  await captureDetail(app, 'TPMS2_20A4F1', 'tire');
  await app.pressButton('Back');
  await captureDetail(app, 'ENGO 2 090112', 'glasses');
  await app.pressButton(/Line 1/);
  await captureScreen(app, 'sensors/glasses-metric');
  await app.closeSheet();
  await app.pressButton('Back');
  await captureDetail(app, 'RDR8150 Di2', 'shifting');
  await app.pressButton(/^Gear teeth/);
  await app.pressButton('50/34');
  await app.pressButton('12 × 11–34');
  await captureScreen(app, 'sensors/gear-teeth', ['small']);
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.pressButton(/^Speed 40211 /);
  await app.pressButton(/^Wheel size/);
  await captureScreen(app, 'sensors/wheel-size');
});

test('radar strip', async ({app}) => {
  await app.openHome('Plus', 'Pair road sensors', 'Vary the effort');
  await app.recordActivity('Ride', 300);
  await replaceTile(app, /^Distance:/, 'Time to pass');
  await captureScreen(app, 'sensors/strip-clear');
  await app.runControl('Send a car');
  await app.advanceTime(6);
  await app.runControl('Send a car');
  await app.advanceTime(2);
  await captureScreen(app, 'sensors/strip-cars', ['small', 'landscape']);
  await app.advanceTime(3);
  await captureScreen(app, 'sensors/strip-threat');
  await app.runControl('Move the radar away');
  await app.advanceTime(1);
  await captureScreen(app, 'sensors/strip-unavailable');
});

test('indoor ride', async ({app}) => {
  await app.openHome('Pair a trainer', 'Vary the effort');
  await app.selectOption('Indoor ride');
  await app.recordActivity('Ride', 120);
  await app.pressButton(/Free ride/);
  await app.selectOption('Fixed power');
  await captureScreen(app, 'sensors/trainer-sheet');
  await app.closeSheet();
  await app.advanceTime(30);
  await captureScreen(app, 'sensors/trainer-bar', [
    ...DENSE_VARIANTS,
    'landscape',
  ]);
});

test('left and right pedals', async ({app}) => {
  await app.openHome('Pair two pedals');
  await app.pressButton('Sensors');
  await app.pressButton(/^Pedal 2207 L /);
  await app.pressButton('Calibrate');
  await app.advanceTime(3);
  await captureScreen(app, 'sensors/pedal', ['small']);
});

test('end of a scan', async ({app}) => {
  await app.openHome();
  await app.pressButton('Sensors');
  await app.expectText('Scanning…');
  await app.runControl('Fail the scan');
  await captureScreen(app, 'sensors/scan-failed', ['small']);
  await app.pressButton('Scan again');
  await app.advanceTime(30);
  await scrollToDevice(app, 'ENGO 2 090112');
  await app.getButton('Scan again').scrollIntoViewIfNeeded();
  await captureScreen(app, 'sensors/scan-complete');
});
