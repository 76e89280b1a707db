import {screen} from '@testing-library/react-native';
import {moveRider, pressButton, renderApp} from '../support/renderApp';

async function renderMovingRide() {
  const phone = await renderApp();
  await pressButton('Start');
  await moveRider(phone, 8, 10);
  return phone;
}

it('keeps recording after 2 s at speed 0', async () => {
  const phone = await renderMovingRide();

  await moveRider(phone, 0, 2);

  expect(screen.queryByText('Auto-paused')).not.toBeOnTheScreen();
});

it('pauses after 3 s at speed 0', async () => {
  const phone = await renderMovingRide();

  await moveRider(phone, 0, 3);

  expect(screen.getByText('Auto-paused')).toBeOnTheScreen();
});

it('resumes when the rider moves again', async () => {
  const phone = await renderMovingRide();
  await moveRider(phone, 0, 60);

  await moveRider(phone, 8, 5);

  // 10 s riding, 3 s until the pause, 5 s riding.
  expect(screen.getByLabelText('Time: 0:18')).toBeOnTheScreen();
});
