import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {pickFiles} from '../support/fileActions';
import {test} from '../support/fixtures';
import {replaceTile} from '../support/tileActions';
import {enterThreshold, openWorkout} from '../support/workoutActions';

const COACHED_ZWO = `<workout_file><name>Cadence drills</name><workout>
  <Warmup Duration="600" PowerLow="0.5" PowerHigh="0.75" CadenceLow="90" CadenceHigh="100">
    <textevent timeoffset="10" message="Spin a light gear and relax your shoulders. The first drill starts in ten minutes."/>
    <textevent timeoffset="540" message="One minute to go."/>
  </Warmup>
  <IntervalsT Repeat="12" OnDuration="60" OffDuration="60" OnPower="0.9" OffPower="0.55" Cadence="110" CadenceResting="85"/>
  <Cooldown Duration="300" PowerLow="0.6" PowerHigh="0.4"/>
</workout></workout_file>`;

test.beforeEach(async ({app}) => {
  await app.openHome('Plus');
  await app.openTab('Training');
});

test('workout on a trainer', async ({app}) => {
  await app.runControl('Pair a trainer');
  await app.runControl('Ride');
  await openWorkout(app, 'Threshold 4 × 8');
  await captureScreen(app, 'training/detail', DENSE_VARIANTS);
  await app.pressButton('Start workout');
  await enterThreshold(app, 'FTP', '250');
  await app.pressButton(/^Indoors/);
  for (let stepIndex = 0; stepIndex < 6; stepIndex++) {
    await app.advanceTime(20);
    await app.pressButton('Skip');
  }
  await app.advanceTime(78);
  await captureScreen(app, 'training/interval', [
    ...DENSE_VARIANTS,
    'landscape',
  ]);
  await app.pressButton('Pause');
  await captureScreen(app, 'training/interval-paused', ['small']);
  await app.pressButton('Options');
  await captureScreen(app, 'training/interval-menu');
  await app.pressButton('End workout');
  await app.closeSheet();
  await captureScreen(app, 'training/interval-complete');
  await app.saveActivity('Intervals');
  await app.pressButton(/Intervals/);
  await app.getText('Interval 2 of 4').scrollIntoViewIfNeeded();
  await captureScreen(app, 'training/result', DENSE_VARIANTS);
});

test('track run', async ({app}) => {
  await app.runControl('Run');
  await app.pressButton('Sport: Ride');
  await app.selectOption('Run');
  await openWorkout(app, 'Track 6 × 400 m');
  await app.pressButton('Start workout');
  await enterThreshold(app, 'Threshold pace', '5:20');
  for (let stepIndex = 0; stepIndex < 7; stepIndex++) {
    await app.pressButton('Skip');
  }
  await app.advanceTime(40);
  await captureScreen(app, 'training/interval-run', ['small']);
});

test('outdoor workout', async ({app}) => {
  await app.runControl('Ride');
  await openWorkout(app, 'VO₂ max 30/15, 3 × 13');
  await app.pressButton('Start workout');
  await enterThreshold(app, 'FTP', '250');
  await captureScreen(app, 'training/start');
  await app.pressButton(/^Outdoors/);
  await app.advanceTime(40);
  await captureScreen(app, 'training/interval-estimated', ['small']);
  await app.pressButton('Next data screen');
  await replaceTile(app, /^Speed:/, 'Workout graph');
  await captureScreen(app, 'training/graph-tile', ['small', 'landscape']);
});

test('FTP test', async ({app}) => {
  await app.runControl('Pair a trainer');
  await app.runControl('Ride');
  await openWorkout(app, 'First FTP test 20 min by heart rate');
  await app.pressButton('Start workout');
  await enterThreshold(app, 'Max heart rate', '188');
  await app.pressButton(/^Indoors/);
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    await app.pressButton('Skip');
  }
  await app.advanceTime(1205);
  await app.holdButton('Finish');
  await captureScreen(app, 'training/ftp-offer');
});

test('imported workout', async ({app}) => {
  await app.runControl('Pair road sensors');
  await app.runControl('Ride');
  await app.pressButton('Add a workout');
  await pickFiles(app, 'Import a file ZWO, ERG or MRC', [
    {name: 'drills.zwo', buffer: Buffer.from(COACHED_ZWO)},
  ]);
  await app.expectText('Cadence drills');
  await captureScreen(app, 'training/detail-imported', ['largeText']);
  await app.pressButton('Workout options');
  await app.pressButton('Edit');
  await app.pressButton(/Warm-up/);
  await app.getText('One minute to go.').scrollIntoViewIfNeeded();
  await captureScreen(app, 'training/editor-step-notes');
  await app.pressButton('Done');
  await app.pressButton('Save');
  await app.pressButton('Start workout');
  await enterThreshold(app, 'FTP', '220');
  await app.pressButton(/^Outdoors/);
  await app.advanceTime(20);
  await captureScreen(app, 'training/interval-message', [
    ...DENSE_VARIANTS,
    'landscape',
  ]);
  await app.pressButton('Skip');
  await app.advanceTime(9 * 120 + 15);
  await captureScreen(app, 'training/interval-cadence', ['small', 'landscape']);
});

test('workout without its sensor', async ({app}) => {
  await openWorkout(app, 'Tempo 2 × 8 by heart rate');
  await app.pressButton('Start workout');
  await enterThreshold(app, 'Max heart rate', '188');
  await app.pressButton(/^Indoors/);
  await app.advanceTime(5);
  await captureScreen(app, 'training/interval-no-reading', ['small']);
});
