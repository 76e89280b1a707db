import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../../__tests__/support/renderApp';
import {
  importZwo,
  openTraining,
  openWorkout,
} from '../../../../__tests__/support/trainingSteps';

async function openEditor() {
  await pressButton('Add a workout');
  await pressButton('New run workout');
  await fillField('Name', 'Track night');
}

async function saveWorkout({runtime}) {
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Start workout'});
  const [workout] = await runtime.repositories.workouts.listOwnWorkouts();
  return workout;
}

it('stores a typed pace relative to the threshold', async () => {
  const phone = await openTraining();
  await openEditor();
  await pressButton(/Warm-up/);
  await selectOption('Distance');
  await fillField('Length', '1,5');
  await fillField('Slowest', '5:00');
  await fillField('Fastest', '8:20');
  await pressButton('Done');

  const {steps} = await saveWorkout(phone);

  expect(steps[0]).toEqual({
    role: 'warmup',
    mode: 'steady',
    target: 'pace',
    distM: 1500,
    low: 50,
    high: expect.closeTo(83.33),
  });
});

it('takes one limit as a single target value', async () => {
  const phone = await openTraining();
  await openEditor();
  await pressButton(/Warm-up/);
  await fillField('Slowest', '8:20');
  await fillField('Fastest', '');
  await pressButton('Done');

  const {steps} = await saveWorkout(phone);

  expect(steps[0]).toMatchObject({low: 50, high: 50});
});

it('keeps a step open while its duration is invalid', async () => {
  await openTraining();
  await openEditor();
  await pressButton(/Warm-up/);

  await fillField('Duration', '0');
  await pressButton('Done');

  expect(
    await screen.findByText('Enter a value from 0:01 to 12:00:00.'),
  ).toBeOnTheScreen();
});

describe('when an edited step is dismissed', () => {
  let phone;

  beforeEach(async () => {
    phone = await openTraining();
    await openEditor();
    await pressButton(/Warm-up/);
    await fillField('Duration', '7:00');
    await pressButton('Close');
  });

  it('restores the typed text on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('7:00')).toBeOnTheScreen();
  });

  it('keeps the previous duration on Discard', async () => {
    await pressButton(/^Discard/);

    const {steps} = await saveWorkout(phone);

    expect(steps[0].durS).toBe(600);
  });
});

it('saves an edited copy of a built-in workout', async () => {
  const phone = await openTraining();
  await openWorkout();
  await pressButton('Workout options');
  await pressButton(/^Duplicate/);
  await pressButton('Increase repeats');

  const {name, steps} = await saveWorkout(phone);

  expect([name, steps[4].repeat]).toEqual(['Threshold 3 × 5 (copy)', 4]);
});

it('takes a track repeat in meters from a user of miles', async () => {
  const phone = await openTraining({
    tier: 'tier1',
    profile: {units: 'imperial'},
  });
  await openEditor();
  await pressButton(/Warm-up/);
  await selectOption('Distance');
  await fillField('Length', '400');
  await pressButton('Enter meters');
  await pressButton('Done');

  const {steps} = await saveWorkout(phone);

  expect(steps[0].distM).toBe(400);
});

describe('an imported step with notes', () => {
  let phone;

  beforeEach(async () => {
    phone = await openTraining();
    await importZwo(
      phone,
      '<SteadyState Duration="600" Power="1" Cadence="95"><textevent message="Relax"/></SteadyState>',
    );
    await pressButton('Workout options');
    await pressButton('Edit');
    await pressButton(/Cadence 95/);
  });

  it('keeps them through an edit', async () => {
    await fillField('Duration', '8');
    await pressButton('Done');

    const {steps} = await saveWorkout(phone);

    expect(steps).toMatchObject([
      {durS: 480, cadence: {low: 95}, messages: [{text: 'Relax'}]},
    ]);
  });

  it('drops a cadence target that the user removes', async () => {
    await pressButton('Remove “Cadence 95”');
    await pressButton('Done');

    const {steps} = await saveWorkout(phone);

    expect(steps[0].cadence).toBeUndefined();
  });
});
