import {
  createPowerStep,
  launchWorkout,
} from '../../../__tests__/support/workoutFixtures';

const STEPS = [
  createPowerStep(60, 50, {role: 'warmup'}),
  {
    repeat: 2,
    steps: [
      createPowerStep(60, 0, {low: 110, high: 120}),
      createPowerStep(60, 55, {role: 'rest'}),
    ],
  },
  createPowerStep(60, 40, {role: 'cooldown'}),
];

async function launchTrainer(steps = STEPS, sport = 'indoorRide') {
  const phone = await launchWorkout(steps, {sport, sensors: ['trainer']});
  await phone.moveRider(8, 30);
  return {phone, trainer: phone.sensors.devices.trainer};
}

it('sends the target of each step', async () => {
  const {phone, trainer} = await launchTrainer();
  const targetsW = [];

  for (let minute = 0; minute < 6; minute++) {
    targetsW.push(trainer.target.powerW);
    await phone.advanceTime(60);
  }

  expect(targetsW).toEqual([100, 230, 110, 230, 110, 80]);
});

it('releases the trainer after the last step', async () => {
  const {phone, trainer} = await launchTrainer();

  await phone.advanceTime(6 * 60);

  expect(trainer.target.powerW).toBeUndefined();
});

it('changes the target within a second of the step', async () => {
  const {phone, trainer} = await launchTrainer();

  await phone.advanceTime(31);

  expect(trainer.target.powerW).toBe(230);
});

it('sends the target of a step that began during a dropout', async () => {
  const {phone, trainer} = await launchTrainer();
  trainer.setInRange(false);
  await phone.advanceTime(40);

  trainer.setInRange(true);
  await phone.advanceTime(10);

  expect(trainer.target.powerW).toBe(230);
});

it('sends the target of a step that began during a restart', async () => {
  const {phone, trainer} = await launchTrainer();

  await phone.restartApp(40);
  await phone.advanceTime(10);

  expect(trainer.target.powerW).toBe(230);
});

it('follows a ramp', async () => {
  const {trainer} = await launchTrainer([
    createPowerStep(120, 0, {mode: 'rampDown', low: 40, high: 80}),
  ]);

  // A quarter of the way from 160 W to 80 W.
  expect(trainer.target.powerW).toBeCloseTo(140, -0.5);
});

it('releases the trainer for a step by feel', async () => {
  const {trainer} = await launchTrainer([
    createPowerStep(20, 100),
    createPowerStep(60, 200, {mode: 'free'}),
  ]);

  expect(trainer.target).toEqual({mode: 'grade', gradePct: 0});
});

it.each([
  ['during a pause', ({recorder}) => recorder.pauseRecording()],
  [
    'when the rider turns fixed power off',
    ({workouts}) => workouts.setTrainerControlled(false),
  ],
  ['when the rider ends the workout', ({workouts}) => workouts.endWorkout()],
])('releases the trainer %s', async (_description, runCommand) => {
  const {phone, trainer} = await launchTrainer();

  runCommand(phone.runtime);
  await phone.advanceTime(2);

  expect(trainer.target).toEqual({mode: 'grade', gradePct: 0});
});

it('sends no target on an outdoor ride', async () => {
  const {trainer} = await launchTrainer(STEPS, 'ride');

  expect(trainer.target).toBeUndefined();
});
