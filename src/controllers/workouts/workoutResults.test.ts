import {
  createPowerStep,
  createWorkout,
  launchWorkout,
  saveWorkoutResults,
} from '../../../__tests__/support/workoutFixtures';

const STEPS = [createPowerStep(60, 100), createPowerStep(60, 50)];
const TEST_STEPS = [
  createPowerStep(10, 50),
  createPowerStep(120, 105, {mode: 'free'}),
];

async function recordPower(phone, powerW, durationS) {
  phone.sensors.effort.powerW = powerW;
  await phone.moveRider(8, durationS);
}

it('compares the target of each step with what was done', async () => {
  const phone = await launchWorkout(STEPS, {sensors: ['powerMeter']});
  await recordPower(phone, 205, 60);
  await recordPower(phone, 140, 30);

  const [result] = await saveWorkoutResults(phone);

  expect(result.steps).toMatchObject([
    {band: {low: 190, high: 210}, average: 205, elapsedS: 60, onTargetS: 60},
    {band: {low: 95, high: 105}, average: 140, elapsedS: 30, onTargetS: 0},
  ]);
});

it('keeps the steps from before a restart', async () => {
  const phone = await launchWorkout(STEPS);
  await phone.advanceTime(70);
  await phone.restartApp();
  await phone.advanceTime(50);

  const [result] = await saveWorkoutResults(phone);

  expect(result.steps.map(({elapsedS}) => elapsedS)).toEqual([60, 60]);
});

it('stores the result of a recording that is saved a day later', async () => {
  const phone = await launchWorkout(STEPS);
  await phone.advanceTime(70);
  phone.device.clock.shiftWallClock(24 * 3600 * 1000);
  await phone.restartApp();

  expect(await saveWorkoutResults(phone)).toHaveLength(1);
});

it('keeps the result of a workout that another one replaced', async () => {
  const phone = await launchWorkout(STEPS);
  await phone.advanceTime(10);
  phone.runtime.workouts.selectWorkout({
    workout: createWorkout(STEPS, {name: 'Second'}),
  });
  await phone.advanceTime(10);

  const results = await saveWorkoutResults(phone);

  expect(results.map(({name}) => name)).toEqual(['Own workout', 'Second']);
});

it('keeps the result when the activity is trimmed', async () => {
  const phone = await launchWorkout(STEPS, {sport: 'ride'});
  await phone.moveRider(8, 130);
  const {id} = await phone.saveActivity();

  await phone.runtime.activities.trimActivity(id, {
    startIndex: 0,
    endIndex: 100,
  });

  expect(
    await phone.runtime.repositories.workouts.listResults(id),
  ).toHaveLength(1);
});

it('uses estimated power outdoors without a power meter', async () => {
  const phone = await launchWorkout(STEPS, {sport: 'ride'});
  await phone.moveRider(8, 120);

  const [result] = await saveWorkoutResults(phone);

  expect(result.steps[1]).toMatchObject({
    hasEstimatedPower: true,
    comparedS: 60,
  });
});

describe('an FTP test', () => {
  async function runTest(options, testS) {
    const phone = await launchWorkout(TEST_STEPS, {
      ftpFactor: 0.95,
      ...options,
    });
    await recordPower(phone, 100, 10);
    await recordPower(phone, 300, testS);
    const [result] = await saveWorkoutResults(phone);
    return result.testedFtpW;
  }

  it('gives 95% of the average power of the test step', async () => {
    expect(await runTest({sensors: ['powerMeter']}, 120)).toBe(285);
  });

  it('tolerates a short dropout of the power meter outdoors', async () => {
    const phone = await launchWorkout(
      [createPowerStep(400, 105, {mode: 'free'})],
      {sport: 'ride', sensors: ['powerMeter'], ftpFactor: 0.95},
    );
    const {powerMeter} = phone.sensors.devices;
    await recordPower(phone, 300, 100);
    powerMeter.setInRange(false);
    await phone.advanceTime(8);
    powerMeter.setInRange(true);
    await phone.advanceTime(292);

    const [result] = await saveWorkoutResults(phone);

    expect(result.testedFtpW).toBe(285);
  });

  it('gives no FTP if the test step was cut short', async () => {
    expect(await runTest({sensors: ['powerMeter']}, 90)).toBeUndefined();
  });

  it('gives no FTP from estimated power', async () => {
    expect(await runTest({sport: 'ride'}, 120)).toBeUndefined();
  });
});
