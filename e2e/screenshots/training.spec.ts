import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {replaceTile} from '../support/tileActions';

async function openWorkout(app, name) {
  await app.fillField('Search workouts', name);
  await app.getText(name).first().click();
}

async function enterThreshold(app, label, text) {
  await app.fillField(label, text);
  await app.pressButton('Save and continue');
}

test.beforeEach(async ({app}) => {
  await app.openHome('Plus');
  await app.openTab('Training');
});

test('library', async ({app}) => {
  await app.pressButton('Add Threshold 3 × 5 to favorites');
  await captureScreen(app, 'training/library', DENSE_VARIANTS);
  await app.pressButton('Goal: Any');
  await captureScreen(app, 'training/filter');
  await app.selectOption('Sprints');
  await app.fillField('Search workouts', 'marathon');
  await captureScreen(app, 'training/no-match');
  await app.selectOption('My workouts');
  await captureScreen(app, 'training/own-empty');
});

test('locked workout', async ({app}) => {
  await app.runControl('Free');
  await openWorkout(app, 'Threshold 4 × 8');
  await captureScreen(app, 'training/detail-locked');
});

test('editor', async ({app}) => {
  await app.pressButton('Add a workout');
  await captureScreen(app, 'training/add');
  await app.pressButton('New ride workout');
  await app.fillField('Name', 'Tuesday hill session');
  await captureScreen(app, 'training/editor', DENSE_VARIANTS);
  await app.pressButton(/Warm-up/);
  await captureScreen(app, 'training/editor-step', DENSE_VARIANTS);
  await app.pressButton('Ramp up');
  await app.pressButton('Close');
  await captureScreen(app, 'training/editor-step-discard');
  await app.pressButton('Keep editing');
  await app.pressButton('Done');
  await app.pressButton('Save');
  await app.expectText('Start workout');
  await app.pressButton('Back');
  await app.selectOption('My workouts');
  await captureScreen(app, 'training/own');
});

test('plans', async ({app}) => {
  await app.selectOption('Plan');
  await captureScreen(app, 'training/calendar-empty');
  await app.pressButton(/Choose a plan/);
  await captureScreen(app, 'training/plans');
  await app.pressButton(/Build your FTP/);
  await captureScreen(app, 'training/plan');
  await app.pressButton('Start this plan');
  await captureScreen(app, 'training/plan-schedule', DENSE_VARIANTS);
  await app.pressButton('Add to calendar');
  await app.pressButton('Next month');
  await app
    .getButton(/, Planned$/)
    .first()
    .click();
  await captureScreen(app, 'training/calendar', DENSE_VARIANTS);
  await app
    .getButton(/^Options for/)
    .last()
    .click();
  await captureScreen(app, 'training/calendar-menu');
  await app.pressButton(/^Shift the rest/);
  await captureScreen(app, 'training/calendar-shift');
  await app.closeSheet();
  await app.pressButton('Add workout');
  await captureScreen(app, 'training/calendar-picker');
  await app.pressButton('Back');
  await app.openTab('Home');
  await captureScreen(app, 'training/home');
  await app.pressButton(/^Select /);
  await captureScreen(app, 'training/threshold');
  await enterThreshold(app, 'FTP', '250');
  await captureScreen(app, 'training/home-selected', ['largeText']);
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
