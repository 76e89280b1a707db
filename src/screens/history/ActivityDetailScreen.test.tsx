import {screen} from '@testing-library/react-native';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {
  mountApp,
  openTab,
  pressButton,
} from '../../../__tests__/support/renderApp';

it('removes a deleted activity from History', async () => {
  const phone = await launchRecording();
  await phone.moveRider(8, 10);
  await phone.saveActivity('Commute');
  await mountApp(phone);
  await openTab('History');
  await pressButton(/Commute/);

  await pressButton('Delete activity');
  await pressButton('Delete');

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});
