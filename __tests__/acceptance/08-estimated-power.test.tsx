import {screen} from '@testing-library/react-native';
import {setSubscription} from '../../src/core/slices/subscription.slice';
import {openActivity} from '../support/openActivity';
import {launchRecording} from '../support/recordingFixtures';
import {
  mountApp,
  openTab,
  pressButton,
  selectOption,
} from '../support/renderApp';

async function addEstimatedPower() {
  const phone = await launchRecording('ride');
  await phone.moveRider(8, 120);
  const {id} = await phone.saveActivity('Commute');
  // A subscriber's ride would have an estimate already.
  phone.runtime.store.dispatch(setSubscription({tier: 'tier1'}));
  await mountApp(phone);
  await openTab('History');
  await openActivity('Commute');

  await pressButton('Add estimated power');
  await pressButton('Estimate power');
  await screen.findByRole('button', {name: 'Recalculate'});
  return phone.runtime.repositories.activities.getActivity(id);
}

it('shows a power chart after adding estimated power', async () => {
  await addEstimatedPower();

  expect(screen.getByLabelText('Estimated power chart')).toBeOnTheScreen();
});

it('shows power zones after adding estimated power', async () => {
  await addEstimatedPower();

  await selectOption('Zones');

  expect(screen.getByText('Estimated power zones')).toBeOnTheScreen();
});

it('sets hasEstPower after adding estimated power', async () => {
  const activity = await addEstimatedPower();

  expect(activity.hasEstPower).toBe(true);
});
