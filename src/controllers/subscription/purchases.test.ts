import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {
  launchPhone,
  type SimulatedPhone,
} from '../../../dev/simulators/simulatedPhone';
import {selectTier} from '../../core/slices/subscription.slice';

const PLUS_ID = 'com.switchback.app.plus.yearly';

const server = setUpTestServer();
let phone: SimulatedPhone;

beforeEach(async () => {
  phone = await launchPhone({serverUrl: server.url});
  await phone.signIn();
});

function purchasePlus() {
  return phone.runtime.subscription.purchaseProduct({
    id: PLUS_ID,
    tier: 'tier1',
  });
}

function getTier() {
  return selectTier(phone.runtime.store.getState());
}

it.each([
  ['purchased', 'tier1'],
  ['canceled', 'free'],
  ['failed', 'free'],
  ['pending', 'free'],
])('follows a %s purchase with the tier %s', async (status, expected) => {
  phone.device.billing.nextStatus = status;

  await purchasePlus();

  expect(getTier()).toBe(expected);
});

it('charges nothing without an account', async () => {
  await phone.runtime.account.signOut();

  await purchasePlus();

  expect(await phone.device.billing.restore()).toEqual([]);
});

it('charges nothing for a tier that the account has', async () => {
  await phone.signIn({tier: 'tier2'});

  await purchasePlus();

  expect(await phone.device.billing.restore()).toEqual([]);
});

it('grants no tier before the server has verified the receipt', async () => {
  phone.device.connectivity.setOnline(false);

  await purchasePlus();

  expect(getTier()).toBe('free');
});

it('confirms an unverified purchase after a restart', async () => {
  phone.device.connectivity.setOnline(false);
  await purchasePlus();
  await phone.restartApp();

  phone.device.connectivity.setOnline(true);

  await waitUntil(() => expect(getTier()).toBe('tier1'));
});

it("does not send one account's unverified purchase as another", async () => {
  phone.device.connectivity.setOnline(false);
  await purchasePlus();
  await phone.runtime.account.signOut();
  phone.device.connectivity.setOnline(true);

  await phone.signIn();
  await phone.advanceTime(10);

  expect(phone.device.network.requests.map(({url}) => url)).not.toContain(
    '/billing/verify',
  );
});

it('unlocks a pending purchase once it is approved', async () => {
  phone.device.billing.nextStatus = 'pending';
  await purchasePlus();

  phone.device.billing.approvePendingPurchases();
  await phone.restartApp();

  await waitUntil(() => expect(getTier()).toBe('tier1'));
});

it("restores the store account's subscription", async () => {
  await phone.device.billing.purchase(PLUS_ID);

  await phone.runtime.subscription.restorePurchases();

  expect(getTier()).toBe('tier1');
});

it("reports that a restored subscription is another account's", async () => {
  await purchasePlus();
  await phone.signIn();

  expect(await phone.runtime.subscription.restorePurchases()).toBe(
    'receiptInUse',
  );
});
