import {act, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';
import {selectTier} from '../../core/slices/subscription.slice';
import {openUpgradeSheet} from '../../core/slices/upgrade.slice';

async function renderSheet(feature, billing = {}) {
  const phone = await renderApp();
  Object.assign(phone.device.billing, billing);
  await act(async () =>
    phone.runtime.store.dispatch(openUpgradeSheet(feature)),
  );
  return phone;
}

it('sells the tier that the locked feature needs', async () => {
  const {runtime} = await renderSheet('fitnessTrends');

  await pressButton('Continue with Pro');

  expect(selectTier(runtime.store.getState())).toBe('tier2');
});

it('says that purchases are unavailable when the store has no products', async () => {
  await renderSheet('radar', {products: []});

  expect(
    await screen.findByText('Purchases are unavailable'),
  ).toBeOnTheScreen();
});
