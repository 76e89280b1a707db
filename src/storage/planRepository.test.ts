import {
  createPowerStep,
  createWorkout,
  SUBSCRIBER,
} from '../../__tests__/support/workoutFixtures';
import {launchPhone} from '../../dev/simulators/simulatedPhone';

const WORKOUT = createWorkout([createPowerStep(60, 100)]);
const DATES = ['2026-09-10', '2026-09-12', '2026-09-29'];

let phone;
let plans;

function listDays() {
  return plans.listDays({firstDate: '2026-01-01', lastDate: '2026-12-31'});
}

async function listField(field) {
  return (await listDays()).map(day => day[field]);
}

async function recordWorkout(planDayId?) {
  phone.runtime.workouts.selectWorkout({workout: WORKOUT, planDayId});
  phone.runtime.recorder.startRecording('indoorRide');
  await phone.advanceTime(5);
  phone.runtime.recorder.finishRecording();
}

async function completeDay(planDayId?) {
  await recordWorkout(planDayId);
  return phone.saveActivity();
}

beforeEach(async () => {
  phone = await launchPhone({
    ...SUBSCRIBER,
    timeMs: Date.parse('2026-09-12T12:00'),
  });
  plans = phone.runtime.repositories.plans;
  await plans.startPlan(
    'plan',
    DATES.map(date => ({date, workoutId: WORKOUT.id, planId: 'plan'})),
  );
});

it('marks the day that a saved workout was started from', async () => {
  const [missedDay] = await listDays();

  await completeDay(missedDay.id);

  expect(await listField('done')).toEqual([true, false, false]);
});

it('marks today when its workout was started from the library', async () => {
  await completeDay();

  expect(await listField('done')).toEqual([false, true, false]);
});

it('marks no day before the activity is saved', async () => {
  await recordWorkout();

  expect(await listField('done')).toEqual([false, false, false]);
});

it('reopens a day when its activity is deleted', async () => {
  const activity = await completeDay();

  await phone.runtime.activities.deleteActivity(activity.id);

  expect(await listField('done')).toEqual([false, false, false]);
});

it('stores the result of a workout whose day was removed meanwhile', async () => {
  const [day] = await listDays();
  await plans.removeDay(day.id);

  const {id} = await completeDay(day.id);

  expect(
    await phone.runtime.repositories.workouts.listResults(id),
  ).toHaveLength(1);
});

it('moves one day', async () => {
  const [day] = await listDays();

  await plans.moveDay(day, '2026-09-13');

  expect(await listField('date')).toEqual([
    '2026-09-12',
    '2026-09-13',
    '2026-09-29',
  ]);
});

it.each([
  ['2026-09-15', ['2026-09-10', '2026-09-15', '2026-10-02']],
  ['2026-09-11', ['2026-09-10', '2026-09-11', '2026-09-28']],
])('shifts the rest of a plan to %s', async (date, expectedDates) => {
  const [, day] = await listDays();

  await plans.shiftPlan(day, date);

  expect(await listField('date')).toEqual(expectedDates);
});

it('leaves a done day in place when the plan is shifted', async () => {
  const [day] = await listDays();
  await completeDay();

  await plans.shiftPlan(day, '2026-09-17');

  expect(await listField('date')).toEqual([
    '2026-09-12',
    '2026-09-17',
    '2026-10-06',
  ]);
});

it('keeps only the done days of an ended plan', async () => {
  await completeDay();

  await plans.endPlan('plan');

  expect(await listField('date')).toEqual(['2026-09-12']);
});

it('removes a deleted workout from the calendar', async () => {
  await phone.runtime.repositories.workouts.deleteWorkout(WORKOUT.id);

  expect(await listDays()).toEqual([]);
});
