import {act, screen} from '@testing-library/react-native';
import {
  moveRider,
  pressButton,
  renderApp,
} from '../../../__tests__/support/renderApp';
import {
  createPowerStep,
  createWorkout,
  SUBSCRIBER,
} from '../../../__tests__/support/workoutFixtures';

async function renderRecording(sport = 'ride') {
  const phone = await renderApp({settings: {sport}});
  await pressButton('Start');
  await moveRider(phone, 4, 26);
  return phone;
}

it('shows pace in place of speed on a run', async () => {
  await renderRecording('run');

  expect(screen.getByLabelText('Pace: 4:10 /km')).toBeOnTheScreen();
});

it('does not finish on a short press', async () => {
  const phone = await renderRecording();

  await pressButton('Finish');

  expect(phone.runtime.recorder.getState().recording.status).toBe('recording');
});

it('confirms a lap with its totals', async () => {
  await renderRecording();

  await pressButton('Lap');

  expect(screen.getByText('Lap 1 · 0:26 · 0.10 km')).toBeOnTheScreen();
});

it('removes the controls while touch is locked', async () => {
  await renderRecording();

  await pressButton('Lock the screen');

  expect(screen.queryByRole('button', {name: 'Pause'})).not.toBeOnTheScreen();
});

it('tells the rider when storage is full', async () => {
  const phone = await renderRecording();
  phone.device.logger.areErrorsExpected = true;
  phone.device.database.isDiskFull = true;

  await moveRider(phone, 4, 1);

  expect(screen.getByText('Storage is full or failing')).toBeOnTheScreen();
});

it('turns to the interval page when a workout starts during a ride', async () => {
  const phone = await renderApp(SUBSCRIBER);
  await pressButton('Start');
  await pressButton('Next data screen');

  const workout = createWorkout([createPowerStep(60, 100)]);
  await act(async () => phone.runtime.workouts.selectWorkout({workout}));
  await moveRider(phone, 4, 1);

  expect(screen.getByLabelText('1 of 4')).toBeOnTheScreen();
});

it('reopens a minimized recording on the same data screen', async () => {
  await renderRecording();
  await pressButton('Next data screen');

  await pressButton('Minimize');
  await pressButton('Open the current activity');

  expect(screen.getByLabelText('2 of 3')).toBeOnTheScreen();
});
