import {
  createPaceStep,
  createPowerStep,
  createWorkout,
  launchWorkout,
} from '../../../__tests__/support/workoutFixtures';
import {listIntervals} from '../../domain/activity/sampleStream';
import {listSplits} from '../../domain/analysis/listSplits';
import {completeTask} from '../../domain/task';

const STEPS = [
  createPowerStep(60, 100),
  createPowerStep(30, 50, {role: 'rest'}),
  createPowerStep(90, 120),
];

async function saveLaps(phone) {
  const {id} = await phone.saveActivity();
  return phone.runtime.repositories.activities.listLaps(id);
}

it('records one lap per step', async () => {
  const phone = await launchWorkout(STEPS);
  await phone.advanceTime(180);

  const laps = await saveLaps(phone);

  expect(laps.map(({movingS}) => movingS)).toEqual([60, 30, 90]);
});

describe('a run of 2, 6 and 2 km with auto-lap on', () => {
  let repositories;
  let activity;

  beforeAll(async () => {
    const phone = await launchWorkout([2000, 6000, 2000].map(createPaceStep), {
      sport: 'run',
      settings: {autoLapInterval: {ride: 1, run: 1}},
    });
    phone.device.appState.setInForeground(false);
    while (
      phone.runtime.recorder.getState().recording.sample.distanceM < 10_000
    ) {
      await phone.moveRider(6, 1);
    }
    repositories = phone.runtime.repositories;
    activity = await phone.saveActivity();
  });

  it('ends a lap within one second of each step', async () => {
    const samples = await repositories.activities.listSamples(activity.id);
    const laps = await repositories.activities.listLaps(activity.id);

    expect(laps.map(({endT}) => endT)).toEqual(
      [2000, 8000, 10_000].map(
        endM => samples.find(({distanceM}) => distanceM >= endM).t,
      ),
    );
  });

  it('still has ten kilometer splits', async () => {
    const samples = await repositories.activities.listSamples(activity.id);

    const intervals = completeTask(listIntervals(samples, [], activity));
    const splits = completeTask(listSplits(intervals, 1000));

    expect(splits).toHaveLength(10);
  });
});

it('resumes auto-lap after the workout', async () => {
  const phone = await launchWorkout([createPowerStep(10, 100)], {
    sport: 'ride',
    settings: {autoLapInterval: {ride: 1, run: 1}},
  });
  await phone.moveRider(10, 120);

  const laps = await saveLaps(phone);

  expect(laps.map(({trigger}) => trigger)).toEqual([
    'workoutStep',
    'distance',
    'finish',
  ]);
});

describe('the step clock', () => {
  it('stops in a rest during a manual pause', async () => {
    const phone = await launchWorkout(STEPS);
    await phone.advanceTime(70);

    phone.runtime.recorder.pauseRecording();
    await phone.advanceTime(60);

    expect(phone.readMetric('stepTimeLeft')).toBe('0:20');
  });

  it('stops in an effort during an auto-pause', async () => {
    const phone = await launchWorkout(STEPS, {sport: 'ride'});
    await phone.moveRider(8, 20);

    await phone.moveRider(0, 60);

    // Auto-pause begins after 3 s.
    expect(phone.readMetric('stepTimeLeft')).toBe('0:37');
  });

  it('runs in a rest during an auto-pause', async () => {
    const phone = await launchWorkout(STEPS, {sport: 'ride'});
    await phone.moveRider(8, 60);

    await phone.moveRider(0, 20);

    expect(phone.readMetric('stepTimeLeft')).toBe('0:10');
  });

  it('waits for movement after a standing rest', async () => {
    const phone = await launchWorkout(STEPS, {sport: 'ride'});
    await phone.moveRider(8, 60);

    await phone.moveRider(0, 50);

    expect(phone.readMetric('stepTimeLeft')).toBe('1:30');
  });

  it('includes a short downtime of the app', async () => {
    const phone = await launchWorkout(STEPS);
    await phone.advanceTime(50);

    await phone.restartApp(50);

    expect(phone.readMetric('stepTimeLeft')).toBe('1:20');
  });

  it('excludes a downtime that paused the recording', async () => {
    const phone = await launchWorkout(STEPS);
    await phone.advanceTime(50);

    await phone.restartApp(600);

    expect(phone.readMetric('stepTimeLeft')).toBe('0:10');
  });
});

it.each([
  ['ends an open', undefined, '100'],
  ['does not end a timed', 60, '200'],
])('Lap %s step', async (_description, durS, expectedTarget) => {
  const phone = await launchWorkout([createPowerStep(durS, 100), STEPS[1]]);
  await phone.advanceTime(20);

  phone.runtime.recorder.completeLap('manual');

  expect(phone.readMetric('stepTargetPower')).toBe(expectedTarget);
});

it('skips to the start of the next step', async () => {
  const phone = await launchWorkout(STEPS);
  await phone.advanceTime(20);

  phone.runtime.workouts.skipStep();

  expect(phone.readMetric('workoutTimeLeft')).toBe('2:00');
});

it.each([
  ['the previous step just after a change', 62, '1:00'],
  ['the start of the step later on', 80, '0:30'],
])('goes back to %s', async (_description, elapsedS, expectedTimeLeft) => {
  const phone = await launchWorkout(STEPS);
  await phone.advanceTime(elapsedS);

  phone.runtime.workouts.rewindStep();

  expect(phone.readMetric('stepTimeLeft')).toBe(expectedTimeLeft);
});

it('keeps the intensity across a restart', async () => {
  const phone = await launchWorkout(STEPS);
  phone.runtime.workouts.setIntensity(95);

  await phone.restartApp();

  expect(phone.readMetric('stepTargetPower')).toBe('190');
});

it('caps a heart rate target at the maximum', async () => {
  const phone = await launchWorkout([createPowerStep(60, 95, {target: 'hr'})]);

  phone.runtime.workouts.setIntensity(120);

  expect(phone.readMetric('stepTargetHr')).toBe('200');
});

it.each([
  ['without a subscription', {tier: 'free'}],
  ['without an FTP', {profile: {}}],
])('starts no workout %s', async (_description, options) => {
  const phone = await launchWorkout(STEPS, options);

  expect(phone.runtime.snapshots.createSnapshot().workout).toBeUndefined();
});

it('starts the next activity without the workout', async () => {
  const phone = await launchWorkout(STEPS);
  await phone.advanceTime(10);
  await phone.saveActivity();

  phone.runtime.recorder.startRecording('indoorRide');

  expect(phone.readMetric('stepTimeLeft')).toBe('--');
});

it('keeps a run workout out of a ride', async () => {
  const phone = await launchWorkout(STEPS);
  const workout = createWorkout([createPaceStep(400)], {sport: 'run'});

  phone.runtime.workouts.selectWorkout({workout});
  await phone.advanceTime(1);

  expect(phone.readMetric('stepTimeLeft')).toBe('0:59');
});
