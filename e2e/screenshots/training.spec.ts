import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {stallStorageReads} from '../support/stallStorageReads';
import {enterThreshold, openWorkout} from '../support/workoutActions';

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
  await app.pressButton('Workout options');
  await captureScreen(app, 'training/detail-menu');
  await app.pressButton('Delete');
  await captureScreen(app, 'training/detail-delete');
  await app.pressButton('Cancel');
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

test('workout that cannot be read', async ({app}) => {
  await app.runControl('Fail storage reads');
  await openWorkout(app, 'Threshold 4 × 8');
  await captureScreen(app, 'training/detail-error');
  await stallStorageReads(app);
  await app.pressButton('Retry');
  await captureScreen(app, 'training/detail-loading');
});

test('invalid run step', async ({app}) => {
  await app.pressButton('Add a workout');
  await app.pressButton('New run workout');
  await app.pressButton(/Threshold/);
  await app.selectOption('Distance');
  await app.fillField('Length', '400');
  await app.pressButton('Done');
  await captureScreen(app, 'training/editor-step-invalid', ['small']);
});

test('plan in progress', async ({app}) => {
  await app.selectOption('Plan');
  await app.pressButton(/Choose a plan/);
  await app.selectOption('Run');
  await app.pressButton(/^Marathon/);
  await app.runControl('Free');
  await captureScreen(app, 'training/plan-locked', DENSE_VARIANTS);
  await app.runControl('Plus');
  await app.pressButton('Start this plan');
  const monday = app.page.getByRole('checkbox', {name: 'Monday'});
  await monday.click();
  await captureScreen(app, 'training/plan-schedule-invalid');
  await monday.click();
  await app.pressButton('Add to calendar');
  await app.pressButton('Options for Marathon');
  await captureScreen(app, 'training/plan-menu');
  await app.pressButton('End plan');
  await captureScreen(app, 'training/plan-end');
});
