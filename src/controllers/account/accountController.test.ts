import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {
  launchPhone,
  type SimulatedPhone,
} from '../../../dev/simulators/simulatedPhone';
import {selectIsSignedIn} from '../../core/slices/account.slice';
import {selectTier} from '../../core/slices/subscription.slice';

const server = setUpTestServer();

async function launchSignedInPhone() {
  const phone = await launchPhone({serverUrl: server.url});
  return {phone, ...(await phone.signIn({tier: 'tier1'}))};
}

function getTier({runtime}: SimulatedPhone) {
  return selectTier(runtime.store.getState());
}

function isSignedIn({runtime}: SimulatedPhone) {
  return selectIsSignedIn(runtime.store.getState());
}

async function revokeSession(phone: SimulatedPhone, token: string) {
  await server.client.delete('/auth/session').auth(token, {type: 'bearer'});
  await phone.runtime.account.refreshAccount();
}

it('keeps the session across a restart', async () => {
  const {phone, account} = await launchSignedInPhone();

  await phone.restartApp();

  expect(await phone.runtime.backend.sendRequest({url: '/me'})).toEqual(
    account,
  );
});

it('keeps the token out of the persisted state', async () => {
  const {phone, token} = await launchSignedInPhone();

  await phone.runtime.persistor.flush();

  expect([...phone.device.keyValueStorage.values].join()).not.toContain(token);
});

it('keeps the cached tier after an offline restart', async () => {
  const {phone} = await launchSignedInPhone();
  phone.device.connectivity.setOnline(false);

  await phone.restartApp();

  expect(getTier(phone)).toBe('tier1');
});

it('takes a changed tier from the server on reconnection', async () => {
  const {phone, account} = await launchSignedInPhone();
  phone.device.connectivity.setOnline(false);
  await server.createUser({email: account.email, tier: 'tier2'});

  phone.device.connectivity.setOnline(true);

  await waitUntil(() => expect(getTier(phone)).toBe('tier2'));
});

it('retries a refresh that found the server down', async () => {
  const {phone, account} = await launchSignedInPhone();
  await server.createUser({email: account.email, tier: 'tier2'});
  await server.stopServer();
  await phone.runtime.account.refreshAccount();
  await server.startServer();

  await phone.advanceTime(2);

  await waitUntil(() => expect(getTier(phone)).toBe('tier2'));
});

it('signs out while offline', async () => {
  const {phone} = await launchSignedInPhone();
  phone.device.connectivity.setOnline(false);

  await phone.runtime.account.signOut();

  expect(phone.device.secureStorage.secrets.size).toBe(0);
});

it("drops the account's tier at sign-out", async () => {
  const {phone} = await launchSignedInPhone();

  await phone.runtime.account.signOut();

  expect(getTier(phone)).toBe('free');
});

it('ignores a refresh that completes after sign-out', async () => {
  const {phone} = await launchSignedInPhone();
  const refresh = phone.runtime.account.refreshAccount();

  await phone.runtime.account.signOut();
  await refresh;

  expect(isSignedIn(phone)).toBe(false);
});

it('ends the session on a 401', async () => {
  const {phone, token} = await launchSignedInPhone();

  await revokeSession(phone, token);

  expect(isSignedIn(phone)).toBe(false);
});

it('keeps the cached tier after a 401', async () => {
  const {phone, token} = await launchSignedInPhone();

  await revokeSession(phone, token);

  expect(getTier(phone)).toBe('tier1');
});

it('drops a tier without an expiry 8 days after a 401', async () => {
  const {phone, token} = await launchSignedInPhone();
  await revokeSession(phone, token);

  phone.device.clock.shiftWallClock(8 * 24 * 3600 * 1000);
  await phone.restartApp();

  expect(getTier(phone)).toBe('free');
});

it('removes a token that survived a reinstall', async () => {
  const {phone} = await launchSignedInPhone();
  await phone.runtime.persistor.flush();
  phone.device.keyValueStorage.values.clear();

  await phone.restartApp();

  expect(phone.device.secureStorage.secrets.size).toBe(0);
});

it('recovers the session after a keychain read error', async () => {
  const {phone, token} = await launchSignedInPhone();
  phone.device.logger.areErrorsExpected = true;
  phone.device.secureStorage.hasReadFailure = true;
  await phone.restartApp();
  phone.device.secureStorage.hasReadFailure = false;

  await phone.runtime.account.refreshAccount();

  expect(phone.runtime.backend.session.token).toBe(token);
});
