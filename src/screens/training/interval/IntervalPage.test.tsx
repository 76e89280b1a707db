import {screen} from '@testing-library/react-native';
import {
  holdButton,
  mountApp,
  moveRider,
  pressButton,
} from '../../../../__tests__/support/renderApp';
import {
  createPowerStep,
  launchWorkout,
} from '../../../../__tests__/support/workoutFixtures';
import {
  saveDataScreen,
  selectIntervalScreen,
} from '../../../core/slices/dataScreens.slice';
import {selectProfile} from '../../../core/slices/profile.slice';

it('shows the tiles of the edited interval screen', async () => {
  const phone = await launchWorkout([createPowerStep(60, 100)]);
  const {store} = phone.runtime;
  const tiles = [{metricKey: 'workoutGraph', size: 'l'}];
  store.dispatch(
    saveDataScreen({...selectIntervalScreen(store.getState()), tiles}),
  );
  await phone.advanceTime(15);

  await mountApp(phone);

  expect(screen.getByLabelText('Workout graph: 0:45 left')).toBeOnTheScreen();
});

it.each([
  [150, 'Under target'],
  [200, 'On target'],
  [250, 'Over target'],
])('shows %d W against a target of 200 W as %s', async (powerW, status) => {
  const phone = await launchWorkout([createPowerStep(60, 100)], {
    sensors: ['powerMeter'],
  });
  phone.sensors.effort.powerW = powerW;
  await mountApp(phone);

  await moveRider(phone, 8, 3);

  expect(
    screen.getByLabelText(`Power 3 s: ${powerW} W, ${status}`),
  ).toBeOnTheScreen();
});

it('shows the cadence target of the step', async () => {
  const cadence = {low: 85, high: 95};
  const phone = await launchWorkout([createPowerStep(60, 100, {cadence})]);
  await phone.advanceTime(1);

  await mountApp(phone);

  expect(screen.getByLabelText('Cadence 85–95')).toBeOnTheScreen();
});

it.each([
  [14, undefined],
  [15, 'Settle in'],
  [45, 'Push'],
  [75, undefined],
])('shows after %d s the message %s', async (elapsedS, expectedText) => {
  const messages = [
    {text: 'Settle in', startFraction: 0.25, repetitionNumber: 1},
    {text: 'Push', startFraction: 0.75, repetitionNumber: 1},
  ];
  const phone = await launchWorkout([
    {repeat: 2, steps: [createPowerStep(60, 100, {messages})]},
  ]);
  await phone.advanceTime(elapsedS);

  await mountApp(phone);

  expect(screen.queryByText(/^(Settle in|Push)$/)?.props.children).toBe(
    expectedText,
  );
});

it('explains a trainer fault during a workout', async () => {
  const phone = await launchWorkout([createPowerStep(60, 100)], {
    sensors: ['trainer'],
  });
  await phone.moveRider(8, 3);
  const {trainer} = phone.sensors.devices;
  trainer.grantsControl = false;
  trainer.revokeControl();
  await phone.advanceTime(3);
  await mountApp(phone);

  await pressButton(/Not responding/);

  expect(await screen.findByText(/Close other apps/)).toBeOnTheScreen();
});

it('updates the profile from an FTP test', async () => {
  const phone = await launchWorkout(
    [createPowerStep(60, 100, {mode: 'free'})],
    {sensors: ['powerMeter'], ftpFactor: 0.9},
  );
  await phone.moveRider(8, 60);
  await mountApp(phone);
  await holdButton('Finish');

  await pressButton('Update FTP');

  expect(selectProfile(phone.runtime.store.getState()).ftpW).toBe(180);
});

it('compares the steps with their targets in the saved activity', async () => {
  const phone = await launchWorkout(
    [createPowerStep(30, 100), createPowerStep(90, 50)],
    {sensors: ['powerMeter']},
  );
  await phone.moveRider(8, 120);
  await phone.saveActivity('Intervals');
  await mountApp(phone);

  await pressButton(/Intervals/);

  expect(await screen.findByText('25% on target')).toBeOnTheScreen();
});
