import {act, screen} from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  selectOption,
  toggleSwitch,
} from '../../../__tests__/support/renderApp';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {completeSignIn} from '../../../__tests__/support/signInSteps';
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

it("unlocks an account's tier through sign-in when the store has no products", async () => {
  const {account} = await server.createUser({tier: 'tier1'});
  const phone = await renderApp({serverUrl: server.url});
  phone.device.billing.products = [];
  await toggleSwitch('Live tracking');

  await pressButton('Sign in');
  await completeSignIn(server, account.email);

  expect(await screen.findByText('Your link')).toBeOnTheScreen();
});

it('lists the benefits of the selected plan', async () => {
  await renderSheet('radar');

  await selectOption(/Pro/);

  expect(screen.getByText('W′ balance')).toBeOnTheScreen();
});

describe('while signed out', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({serverUrl: server.url});
    await act(async () => phone.runtime.store.dispatch(openUpgradeSheet()));
    await selectOption(/Pro/);
    await pressButton('Continue with Pro');
  });

  it('continues the purchase after sign-in', async () => {
    await completeSignIn(server, 'buyer@example.com');
    await screen.findByText('Your subscription is active');

    expect(selectTier(phone.runtime.store.getState())).toBe('tier2');
  });

  it('returns to the chosen plan if sign-in is dismissed', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Continue with Pro')).toBeOnTheScreen();
  });
});

describe('the locked action', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({serverUrl: server.url});
    await act(() => phone.signIn());
    await toggleSwitch('Live tracking');
  });

  it('runs after the purchase', async () => {
    await pressButton('Continue with Plus');

    expect(await screen.findByText('Your link')).toBeOnTheScreen();
  });

  it('runs once a pending purchase is approved', async () => {
    phone.device.billing.nextStatus = 'pending';
    await pressButton('Continue with Plus');

    phone.device.billing.approvePendingPurchases();
    await act(async () => phone.device.appState.setInForeground(true));

    expect(await screen.findByText('Your link')).toBeOnTheScreen();
  });

  it('does not run after a later purchase if its sheet was dismissed', async () => {
    await pressButton('Close');

    await act(async () => phone.runtime.store.dispatch(openUpgradeSheet()));
    await pressButton('Continue with Plus');
    await screen.findByText('Your subscription is active');

    expect(
      screen.getByRole('button', {name: /Live tracking/}),
    ).toHaveTextContent(/Off$/);
  });
});
