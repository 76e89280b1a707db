import {launchNavigation} from '../../../__tests__/support/guidanceFixtures';
import {createPoints} from '../../../__tests__/support/routeFixtures';
import {getCurrentSample} from '../../../__tests__/support/sensorFixtures';
import {
  createPowerStep,
  createWorkout,
} from '../../../__tests__/support/workoutFixtures';
import {setRouteMode} from '../../core/slices/guidance.slice';

/** 400 m at 6%, then 400 m at -3%. */
const HILL_POINTS = createPoints([0, 0, 100], [0, 400, 124], [0, 800, 112]);

async function launchIndoorRoute(options = {}) {
  const phone = await launchNavigation(HILL_POINTS, {
    sport: 'indoorRide',
    sensors: ['trainer'],
    tier: 'tier2',
    profile: {ftpW: 200, weightKg: 71},
    ...options,
  });
  phone.runtime.store.dispatch(setRouteMode(true));
  await phone.moveRider(10, 20);
  return {phone, trainer: phone.sensors.devices.trainer};
}

it('sends the grades of the route', async () => {
  const {phone, trainer} = await launchIndoorRoute();
  const gradesPct = [];

  for (let section = 0; section < 2; section++) {
    gradesPct.push(trainer.target.gradePct);
    await phone.advanceTime(40);
  }

  expect(gradesPct).toEqual([6, -3]);
});

it('sends a grade of 0 after the end of the route', async () => {
  const {phone, trainer} = await launchIndoorRoute();

  await phone.advanceTime(80);

  expect(trainer.target.gradePct).toBe(0);
});

it('follows no route without Pro', async () => {
  const {phone} = await launchIndoorRoute({tier: 'tier1'});

  expect(phone.readMetric('routeGrade')).toBe('--');
});

it('releases the trainer when Route mode ends', async () => {
  const {phone, trainer} = await launchIndoorRoute();

  phone.runtime.store.dispatch(setRouteMode(false));
  await phone.advanceTime(3);

  expect(trainer.target.gradePct).toBe(0);
});

it('leaves the trainer to a workout', async () => {
  const {phone, trainer} = await launchIndoorRoute();

  phone.runtime.workouts.selectWorkout({
    workout: createWorkout([createPowerStep(60, 50)]),
  });
  await phone.advanceTime(5);

  expect(trainer.target.powerW).toBe(100);
});

it('continues from the same point after a restart', async () => {
  const {phone, trainer} = await launchIndoorRoute();
  await phone.advanceTime(30);

  await phone.restartApp();
  await phone.advanceTime(15);

  expect(trainer.target.gradePct).toBe(-3);
});

it('derives the speed from the grade with only a power meter', async () => {
  const {phone} = await launchIndoorRoute({sensors: ['powerMeter']});

  phone.sensors.effort = {powerW: 200};
  await phone.advanceTime(5);

  // 80 kg at 3.6 m/s: 169 W of climbing, 14 W of rolling and 11 W of drag.
  expect(getCurrentSample(phone).speedMs).toBeCloseTo(3.6, 0);
});
