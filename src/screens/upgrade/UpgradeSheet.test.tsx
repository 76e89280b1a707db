import {act, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {selectTier} from '../../core/slices/subscription.slice';
import {openUpgradeSheet} from '../../core/slices/upgrade.slice';

const server = setUpTestServer();

async function renderSheet(feature, billing = {}) {
  const phone = await renderApp({serverUrl: server.url});
  Object.assign(phone.device.billing, billing);
  await act(async () => {
    await phone.signIn();
    phone.runtime.store.dispatch(openUpgradeSheet(feature));
  });
  return phone;
}

it('sells the tier that the locked feature needs', async () => {
  const {runtime} = await renderSheet('fitnessTrends');

  await pressButton('Continue with Pro');
  await screen.findByText('Your subscription is active');

  expect(selectTier(runtime.store.getState())).toBe('tier2');
});

it.each([
  ['failed', 'The purchase did not go through'],
  ['pending', 'Waiting for approval'],
])('explains a %s purchase', async (nextStatus, expected) => {
  await renderSheet('radar', {nextStatus});

  await pressButton('Continue with Plus');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('explains a receipt that the server rejects', async () => {
  await renderSheet('radar', {
    restore: async () => [{store: 'appStore', receipt: 'invalid'}],
  });

  await pressButton('Restore purchases');

  expect(
    await screen.findByText('The purchase could not be verified'),
  ).toBeOnTheScreen();
});

it('says that purchases are unavailable when the store has no products', async () => {
  await renderSheet('radar', {products: []});

  expect(
    await screen.findByText('Purchases are unavailable'),
  ).toBeOnTheScreen();
});
