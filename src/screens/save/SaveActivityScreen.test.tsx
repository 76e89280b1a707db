import {screen} from '@testing-library/react-native';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {
  fillField,
  holdButton,
  mountApp,
  moveRider,
  openTab,
  pressButton,
  renderApp,
} from '../../../__tests__/support/renderApp';

async function renderFinishedRide() {
  const phone = await renderApp();
  await pressButton('Start');
  await moveRider(phone, 8, 30);
  await holdButton('Finish');
  return phone;
}

it('lists the activity in History under the typed name', async () => {
  await renderFinishedRide();

  await fillField('Name', "Tom & Jerry's <3");
  await pressButton('Save activity');

  expect(
    await screen.findByRole('button', {name: /Tom & Jerry's <3/}),
  ).toBeOnTheScreen();
});

it('keeps the activity until Discard is confirmed', async () => {
  const phone = await renderFinishedRide();

  await pressButton('Discard activity');
  await pressButton('Cancel');

  expect(phone.runtime.recorder.getState()).toBeDefined();
});

it('leaves History empty after Discard', async () => {
  await renderFinishedRide();

  await pressButton('Discard activity');
  await pressButton('Yes, discard it');
  await openTab('History');

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

it('continues the same activity after Resume', async () => {
  const phone = await renderFinishedRide();

  await pressButton('Resume');
  await moveRider(phone, 8, 10);

  expect(screen.getByLabelText('Time: 0:40')).toBeOnTheScreen();
});

it('asks before Resume drops typed notes', async () => {
  await renderFinishedRide();
  await fillField('Notes', 'Flat tire at the lake');

  await pressButton('Resume');

  expect(
    await screen.findByText('Resume and clear this form?'),
  ).toBeOnTheScreen();
});

it('opens on an activity that was left unfinished for more than 12 hours', async () => {
  const phone = await launchRecording();
  await phone.moveRider(8, 10);
  phone.device.clock.shiftWallClock(13 * 3_600_000);
  await phone.restartApp();

  await mountApp(phone);

  expect(
    screen.getByText('You left this activity unfinished'),
  ).toBeOnTheScreen();
});
