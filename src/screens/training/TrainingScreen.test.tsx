import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {openExternalFile} from '../../../__tests__/support/openExternalFile';
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {
  importZwo,
  openTraining,
  openWorkout,
} from '../../../__tests__/support/trainingSteps';
import {createZwo} from '../../../__tests__/support/workoutFiles';
import {setSubscription} from '../../core/slices/subscription.slice';
import {
  closeUpgradeSheet,
  selectUpgradeSheet,
} from '../../core/slices/upgrade.slice';

async function openPlan() {
  await selectOption('Plan');
  await pressButton(/Choose a plan/);
  await pressButton(/^Fit on three hours/);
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

it('offers the plans again after a failed read is retried', async () => {
  const {device} = await openTraining();
  device.logger.areErrorsExpected = true;
  device.database.hasReadFailure = true;
  await selectOption('Plan');
  await screen.findByText('Your calendar could not be loaded');
  device.database.hasReadFailure = false;

  await pressButton('Retry');

  expect(await screen.findByText('Choose a plan')).toBeOnTheScreen();
});

it('opens an imported workout', async () => {
  const phone = await openTraining();

  await importZwo(phone, '<SteadyState Duration="600" Power="0.9"/>');

  expect(await screen.findByText('180 W')).toBeOnTheScreen();
});

it('imports a file from another app once workouts are unlocked', async () => {
  const phone = await openTraining({tier: 'free', profile: {ftpW: 200}});
  const zwo = createZwo('<SteadyState Duration="600" Power="0.9"/>');
  await openExternalFile(phone, 'Club session.zwo', zwo);
  await screen.findByRole('button', {name: 'Continue with Plus'});

  await act(async () => {
    phone.runtime.store.dispatch(setSubscription({tier: 'tier1'}));
    phone.runtime.store.dispatch(closeUpgradeSheet());
  });

  expect(await screen.findByText('180 W')).toBeOnTheScreen();
});

it('reports a message that an import could not keep', async () => {
  const phone = await openTraining();

  await importZwo(
    phone,
    '<FreeRide Duration="60"><textevent timeoffset="90" message="Go"/></FreeRide>',
  );

  expect(await screen.findByText(/could not be kept/)).toBeOnTheScreen();
});
