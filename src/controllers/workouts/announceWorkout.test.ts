import {
  createPaceStep,
  createPowerStep,
  launchWorkout,
} from '../../../__tests__/support/workoutFixtures';

const GROUP = {
  repeat: 2,
  steps: [createPowerStep(20, 100), createPowerStep(60, 50, {role: 'rest'})],
};

it('speaks the cues of a workout in order', async () => {
  const phone = await launchWorkout([GROUP]);

  await phone.advanceTime(165);

  expect(phone.device.speech.listTexts()).toEqual([
    'Interval 1 of 2. 20 seconds at 200 watts.',
    'Rest 1 of 2. 1 minute at 100 watts.',
    '10 seconds. Get ready.',
    'Interval 2 of 2. 20 seconds at 200 watts.',
    'Rest 2 of 2. 1 minute at 100 watts.',
    'Workout complete.',
  ]);
});

it('counts down the last three seconds of a step', async () => {
  const phone = await launchWorkout([GROUP]);

  await phone.advanceTime(21);

  expect(phone.device.soundPlayer.playedSounds).toEqual([
    'stepStart',
    'countdown',
    'countdown',
    'countdown',
    'stepStart',
  ]);
});

it('does not repeat a countdown sound during a pause', async () => {
  const phone = await launchWorkout([GROUP]);
  await phone.advanceTime(17);

  phone.runtime.recorder.pauseRecording();
  await phone.advanceTime(10);

  expect(phone.device.soundPlayer.playedSounds).toEqual([
    'stepStart',
    'countdown',
    'pause',
  ]);
});

it('speaks a track repeat in meters at a pace per mile', async () => {
  const phone = await launchWorkout([createPaceStep(400)], {
    sport: 'run',
    profile: {units: 'imperial', thresholdSpeedMs: 1609.344 / 420},
  });

  await phone.advanceTime(1);

  expect(phone.device.speech.listTexts()).toEqual([
    'Effort. 400 meters at 7 minutes per mile.',
  ]);
});

it('speaks one correction for a sustained deviation from the target', async () => {
  const phone = await launchWorkout([createPowerStep(300, 120)], {
    sensors: ['powerMeter'],
  });

  await phone.moveRider(8, 120);

  expect(phone.device.speech.listTexts().slice(1)).toEqual([
    'Under target. Pick it up.',
  ]);
});
