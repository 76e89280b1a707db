import type {Tier} from '../../../contract/entitlements';
import {selectAccount} from '../../../src/core/slices/account.slice';
import {setSubscription} from '../../../src/core/slices/subscription.slice';
import {signInTestAccount} from '../../simulators/signInTestAccount';
import type {ControlGroup, PreviewSimulation} from '../previewSimulation';

async function setTier(
  simulation: PreviewSimulation,
  tier: Tier,
): Promise<void> {
  const runtime = await simulation.loadRuntime();
  const email = selectAccount(runtime.store.getState())?.email;
  runtime.store.dispatch(setSubscription({tier}));
  // The server would otherwise restore the account's own tier.
  if (email && simulation.device.connectivity.isOnline()) {
    await signInTestAccount(runtime, {email, tier});
  }
}

/** An approval happens outside the app, which learns of it on its return to the foreground. */
function approvePurchases({device}: PreviewSimulation): void {
  device.billing.approvePendingPurchases();
  device.appState.setInForeground(true);
}

export const SUBSCRIPTION_CONTROLS: ControlGroup = {
  title: 'Subscription',
  actions: {
    Free: simulation => setTier(simulation, 'free'),
    Plus: simulation => setTier(simulation, 'tier1'),
    Pro: simulation => setTier(simulation, 'tier2'),
    'Purchases succeed': ({device}) =>
      (device.billing.nextStatus = 'purchased'),
    'Purchases are canceled': ({device}) =>
      (device.billing.nextStatus = 'canceled'),
    'Purchases fail': ({device}) => (device.billing.nextStatus = 'failed'),
    'Purchases stay pending': ({device}) =>
      (device.billing.nextStatus = 'pending'),
    'Approve pending purchases': approvePurchases,
    'No store': ({device}) => (device.billing.products = []),
  },
};
