import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import type {TestUser} from '../../../dev/server/testServer';
import {
  createAppStoreSigner,
  createTransaction,
} from '../../__tests__/support/appStoreSigner';
import {AppStoreVerifier} from './appStoreVerifier';

const YEAR_S = 365 * 86_400;
const APP = {
  bundleId: 'com.switchback.app',
  environment: 'Production',
  appAppleId: 1234,
};

const server = setUpTestServer();
let signer;
let transaction;
let user: TestUser;

function createVerifier({rootCertificate}) {
  return new AppStoreVerifier({...APP, rootCertificate});
}

beforeAll(async () => {
  signer = await createAppStoreSigner();
  server.dependencies.receiptVerifiers.appStore = createVerifier(signer);
});

beforeEach(async () => {
  user = await server.createUser();
  transaction = createTransaction(server.dependencies.clock.getTimeMs());
});

async function verifyWithChain(overrides: object) {
  const chainSigner = await createAppStoreSigner(overrides);
  return createVerifier(chainSigner).verifyReceipt(
    chainSigner.signPayload(transaction),
  );
}

function signTransaction(changes = {}) {
  return signer.signPayload({...transaction, ...changes});
}

function postReceipt(receipt = signTransaction(), {client} = user) {
  return client.post('/billing/verify').send({store: 'appStore', receipt});
}

function postNotification(changes: object, {signPayload} = signer) {
  const signedDate = transaction.signedDate + 1000;
  const signedTransactionInfo = signTransaction({signedDate, ...changes});
  return server.client.post('/billing/app-store/notifications').send({
    signedPayload: signPayload({
      signedDate,
      data: {...APP, signedTransactionInfo},
    }),
  });
}

function postRenewal() {
  return postNotification({
    purchaseDate: transaction.expiresDate,
    expiresDate: transaction.expiresDate + YEAR_S * 1000,
  });
}

function postRefund() {
  return postNotification({revocationDate: transaction.purchaseDate});
}

/** Signs in again, because a year ends the session too. */
async function getTier() {
  return (await server.createUser({email: user.account.email})).account.tier;
}

it.each([
  ['com.switchback.app.plus.yearly', 'tier1'],
  ['com.switchback.app.pro.yearly', 'tier2'],
])('grants %s as %s until its expiry', async (productId, tier) => {
  const {body} = await postReceipt(signTransaction({productId}));

  expect(body).toMatchObject({
    tier,
    tierExpiresAt: new Date(transaction.expiresDate).toISOString(),
  });
});

it.each([
  {bundleId: 'com.example.other'},
  {environment: 'Sandbox'},
  {environment: 'Xcode'},
  {productId: 'com.switchback.app.sticker'},
  {expiresDate: undefined},
])('rejects a transaction with %p', async changes => {
  const {body} = await postReceipt(signTransaction(changes));

  expect(body.error.code).toBe('invalidReceipt');
});

it('rejects a transaction that was changed after signing', async () => {
  const [header, , signature] = signTransaction().split('.');
  const [, payload] = signTransaction({
    productId: 'com.switchback.app.pro.yearly',
  }).split('.');

  const {body} = await postReceipt([header, payload, signature].join('.'));

  expect(body.error.code).toBe('invalidReceipt');
});

it('rejects a chain with another root', async () => {
  const {signPayload} = await createAppStoreSigner();

  const {body} = await postReceipt(signPayload(transaction));

  expect(body.error.code).toBe('invalidReceipt');
});

it.each([
  ['an unmarked leaf', {leaf: {markerOid: undefined}}],
  ['an unmarked intermediate', {intermediate: {markerOid: undefined}}],
  [
    'an intermediate that is no authority',
    {intermediate: {isAuthority: false}},
  ],
  ['an expired leaf', {leaf: {notAfter: new Date('2021-01-01')}}],
  ['a revoked leaf', {leaf: {status: 'revoked'}}],
  ['a revoked intermediate', {intermediate: {status: 'revoked'}}],
])('rejects a chain with %s', async (_name, overrides) => {
  await expect(verifyWithChain(overrides)).rejects.toMatchObject({
    code: 'invalidReceipt',
  });
});

it('reports an unavailable OCSP responder as an outage of the store', async () => {
  await expect(verifyWithChain({leaf: {status: null}})).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

it('gives a receipt to one of two accounts that present it at once', async () => {
  const users = [user, await server.createUser()];

  const responses = await Promise.all(
    users.map(sender => postReceipt(signTransaction(), sender)),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

it('frees the receipt of a deleted account', async () => {
  await postReceipt();
  await user.client.delete('/me');

  const {body} = await postReceipt(
    signTransaction(),
    await server.createUser(),
  );

  expect(body.tier).toBe('tier1');
});

it('keeps the higher of two tiers', async () => {
  const {body} = await postReceipt(
    signTransaction(),
    await server.createUser({tier: 'tier2'}),
  );

  expect(body.tier).toBe('tier2');
});

it('ends the tier at its expiry', async () => {
  await postReceipt().expect(200);

  server.advanceTime(YEAR_S);

  expect(await getTier()).toBe('free');
});

it('extends the tier on a renewal', async () => {
  await postReceipt();

  await postRenewal();
  server.advanceTime(YEAR_S);

  expect(await getTier()).toBe('tier1');
});

it('keeps a renewal when the earlier period is signed again', async () => {
  await postRenewal();

  await postReceipt(
    signTransaction({signedDate: transaction.signedDate + 5000}),
  );
  server.advanceTime(YEAR_S);

  expect(await getTier()).toBe('tier1');
});

it('ends the tier on a refund', async () => {
  await postReceipt().expect(200);

  await postRefund();

  expect(await getTier()).toBe('free');
});

it('rejects a receipt from before a refund', async () => {
  await postRefund();

  expect((await postReceipt()).body.error.code).toBe('receiptExpired');
});

it('rejects a refunded receipt after its account was deleted', async () => {
  await postReceipt();
  await postRefund();
  await user.client.delete('/me').expect(204);

  const {body} = await postReceipt(
    signTransaction(),
    await server.createUser(),
  );

  expect(body.error.code).toBe('receiptExpired');
});

it('rejects a notification from another signer', async () => {
  const response = await postNotification({}, await createAppStoreSigner());

  expect(response.status).toBe(400);
});
