import {
  createPowerStep,
  launchWorkout,
} from '../../../__tests__/support/workoutFixtures';

const STEPS = [
  createPowerStep(20, 50),
  createPowerStep(20, 105, {mode: 'free'}),
  createPowerStep(undefined, 50),
];

/** Rides an FTP test whose open last step has 20 s at 100 W, then 20 s at 0 W. */
async function trimWorkout(...ranges) {
  const phone = await launchWorkout(STEPS, {
    sensors: ['powerMeter'],
    ftpFactor: 0.95,
    settings: {isAutoPauseEnabled: false},
  });
  for (const powerW of [100, 300, 100, 0]) {
    phone.sensors.effort.powerW = powerW;
    await phone.advanceTime(20);
  }
  const {id} = await phone.saveActivity();
  for (const [startIndex, endIndex] of ranges) {
    await phone.runtime.activities.trimActivity(id, {startIndex, endIndex});
  }
  const [result] = await phone.runtime.repositories.workouts.listResults(id);
  return result;
}

it('drops the steps outside the range', async () => {
  const {steps} = await trimWorkout([20, 39]);

  expect(steps.map(({stepIndex}) => stepIndex)).toEqual([1]);
});

it('keeps the outcome of a step inside the range', async () => {
  const {steps} = await trimWorkout([0, 59]);

  expect(steps[0]).toMatchObject({elapsedS: 20, onTargetS: 20});
});

it('measures a shortened step from its remaining samples', async () => {
  const {steps} = await trimWorkout([0, 59]);

  expect(steps[2]).toMatchObject({elapsedS: 20, average: 100});
});

it('counts a second trim from the new start', async () => {
  const {steps} = await trimWorkout([10, 79], [15, 49]);

  expect(steps.map(({elapsedS}) => elapsedS)).toEqual([15, 20]);
});

it('keeps the FTP of a test step inside the range', async () => {
  expect((await trimWorkout([20, 39])).testedFtpW).toBe(285);
});

it('drops the FTP of a shortened test step', async () => {
  expect((await trimWorkout([0, 29])).testedFtpW).toBeUndefined();
});
