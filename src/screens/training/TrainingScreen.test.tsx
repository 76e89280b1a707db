import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {SUBSCRIBER} from '../../../__tests__/support/workoutFixtures';
import {selectUpgradeSheet} from '../../core/slices/upgrade.slice';

/** A Tuesday, in any time zone. */
const TIME_MS = Date.parse('2026-09-15T12:00');

async function openTraining(options = SUBSCRIBER) {
  const phone = await renderApp({timeMs: TIME_MS, ...options});
  await openTab('Training');
  return phone;
}

async function openWorkout() {
  await pressButton(/^Threshold 3 × 5/);
}

async function openPlan() {
  await selectOption('Plan');
  await pressButton(/Choose a plan/);
  await pressButton(/^Fit on three hours/);
}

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

it.each([
  ['starting a workout', openWorkout, 'Start workout'],
  ['scheduling a workout', openWorkout, 'Add to calendar'],
  ['starting a plan', openPlan, 'Start this plan'],
  ['creating a workout', async () => {}, 'Add a workout'],
])(
  'opens the upgrade sheet for a free user %s',
  async (_description, navigate, buttonName) => {
    const {runtime} = await openTraining({tier: 'free'});
    await navigate();

    await pressButton(buttonName);

    expect(selectUpgradeSheet(runtime.store.getState())).toEqual({
      isOpen: true,
      feature: 'workouts',
    });
  },
);

it('filters the library by favorites', async () => {
  await openTraining();
  await pressButton('Add VO₂ max 5 × 2 to favorites');

  await pressButton('Favorites only');

  expect(screen.getAllByText(/· Load \d+/)).toHaveLength(1);
});

it('asks for a missing FTP before the start', async () => {
  const phone = await openTraining({tier: 'tier1'});
  await openWorkout();
  await pressButton('Start workout');

  await fillField('FTP', '240');
  await pressButton('Save and continue');
  await pressButton(/^Indoors/);

  expect(phone.readMetric('stepTargetPower')).toBe('120');
});

it('starts the first workout of a plan from Home', async () => {
  await openTraining();
  await openPlan();
  await pressButton('Start this plan');
  await pressButton('Tuesday 15 September');
  await pressButton('Add to calendar');
  await openTab('Home');
  await screen.findByText('Today · Fit on three hours a week, week 1');

  await pressButton('Select VO₂ max 30/30, 2 × 8');
  await pressButton('Start');

  expect(
    await screen.findByLabelText('Warm-up: 5:00, Recovery'),
  ).toBeOnTheScreen();
});

it('moves a workout that was added to the calendar', async () => {
  await openTraining();
  await selectOption('Plan');
  await pressButton('Add workout');
  await openWorkout();
  await pressButton('Options for Threshold 3 × 5');

  await pressButton('Move to another day');
  fireEvent.press(
    await within(await screen.findByTestId('Modal')).findByLabelText(
      'Friday 18 September',
    ),
  );

  expect(
    await screen.findByLabelText('Friday 18 September, Planned'),
  ).toBeOnTheScreen();
});

describe('the editor', () => {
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
});

it('opens an imported workout', async () => {
  const {device} = await openTraining();
  device.documentPicker.selectFile(
    'Club session.zwo',
    '<workout_file><workout><SteadyState Duration="600" Power="0.9"/></workout></workout_file>',
  );

  await pressButton('Add a workout');
  await pressButton(/^Import a file/);

  expect(await screen.findByText('180 W')).toBeOnTheScreen();
});
