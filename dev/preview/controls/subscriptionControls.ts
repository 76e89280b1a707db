import type {Tier} from '../../../contract/entitlements';
import {setSubscription} from '../../../src/core/slices/subscription.slice';
import type {ControlGroup, PreviewSimulation} from '../previewSimulation';

async function setTier(
  simulation: PreviewSimulation,
  tier: Tier,
): Promise<void> {
  const {store} = await simulation.loadRuntime();
  store.dispatch(setSubscription({tier}));
}

export const SUBSCRIPTION_CONTROLS: ControlGroup = {
  title: 'Subscription',
  actions: {
    Free: simulation => setTier(simulation, 'free'),
    Plus: simulation => setTier(simulation, 'tier1'),
    Pro: simulation => setTier(simulation, 'tier2'),
    'Purchases succeed': ({device}) =>
      (device.billing.nextStatus = 'purchased'),
    'Purchases are cancelled': ({device}) =>
      (device.billing.nextStatus = 'cancelled'),
    'Purchases fail': ({device}) => (device.billing.nextStatus = 'failed'),
    'Purchases stay pending': ({device}) =>
      (device.billing.nextStatus = 'pending'),
    'No store': ({device}) => (device.billing.products = []),
  },
};
