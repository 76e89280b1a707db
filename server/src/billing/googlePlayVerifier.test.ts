import express from 'express';
import uniqueId from 'lodash/uniqueId';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {type LocalServer, startLocalServer} from '../../../dev/server/loopback';
import type {TestUser} from '../../../dev/server/testServer';
import {GooglePlayVerifier} from './googlePlayVerifier';
import {SubscriptionService} from './subscriptionService';

const DAY_S = 86_400;
const PURCHASES_PATH =
  '/androidpublisher/v3/applications/com.switchback.app/purchases';
const PLUS_ID = 'com.switchback.app.plus.yearly';
const PRO_ID = 'com.switchback.app.pro.yearly';

const server = setUpTestServer();
const purchases = new Map();
let playServer: LocalServer;
let failingMethod: string | undefined;
let user: TestUser;

function createPlayApp() {
  const app = express();
  app.use((request, response, next) =>
    request.get('Authorization') === 'Bearer access-token'
      ? next()
      : response.sendStatus(401),
  );
  app.use(({method}, response, next) =>
    method === failingMethod ? response.sendStatus(503) : next(),
  );
  app.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    ({params}, response) => {
      response
        .status(purchases.has(params.token) ? 200 : 400)
        .json(purchases.get(params.token));
    },
  );
  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({params}, response) => {
      purchases.get(params.token).acknowledgementState =
        'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.end();
    },
  );
  return app;
}

beforeAll(async () => {
  playServer = await startLocalServer(createPlayApp());
  server.dependencies.receiptVerifiers.googlePlay = new GooglePlayVerifier({
    apiUrl: playServer.url,
    packageName: 'com.switchback.app',
    getAuthorizationHeaders: async () =>
      new Headers({Authorization: 'Bearer access-token'}),
  });
});

afterAll(() => playServer.stopServer());

beforeEach(async () => {
  failingMethod = undefined;
  user = await server.createUser();
});

function createLineItem(productId: string, durationDays = 30) {
  const expiryMs =
    server.dependencies.clock.getTimeMs() + durationDays * DAY_S * 1000;
  return {productId, expiryTime: new Date(expiryMs).toISOString()};
}

/** Returns the purchase token. */
function addPurchase(changes = {}) {
  const token = uniqueId('purchase.token-');
  purchases.set(token, {
    startTime: '2026-01-01T00:00:00Z',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [createLineItem(PLUS_ID)],
    ...changes,
  });
  return token;
}

function postReceipt(receipt: string, {client} = user) {
  return client.post('/billing/verify').send({store: 'googlePlay', receipt});
}

async function getTier() {
  return (await user.client.get('/me')).body.tier;
}

function refreshAfterDays(dayCount: number) {
  server.advanceTime(dayCount * DAY_S);
  return new SubscriptionService(
    server.dependencies,
    'googlePlay',
  ).refreshDueSubscriptions();
}

it.each([
  ['ACTIVE', 'tier1'],
  ['IN_GRACE_PERIOD', 'tier1'],
  ['CANCELED', 'tier1'],
  ['PENDING', 'free'],
  ['ON_HOLD', 'free'],
  ['PAUSED', 'free'],
  ['EXPIRED', 'free'],
])(
  'gives a subscription in the state %s the tier %s',
  async (state, expected) => {
    await postReceipt(
      addPurchase({subscriptionState: `SUBSCRIPTION_STATE_${state}`}),
    );

    expect(await getTier()).toBe(expected);
  },
);

it('acknowledges a new purchase', async () => {
  const token = addPurchase();

  await postReceipt(token);

  expect(purchases.get(token).acknowledgementState).toMatch(/ACKNOWLEDGED$/);
});

it('repeats an acknowledgement that failed', async () => {
  const token = addPurchase();
  failingMethod = 'POST';
  await postReceipt(token).expect(502);
  failingMethod = undefined;

  await refreshAfterDays(1);

  expect(purchases.get(token).acknowledgementState).toMatch(/ACKNOWLEDGED$/);
});

it('rejects an unknown token', async () => {
  expect((await postReceipt('unknown')).body.error.code).toBe('invalidReceipt');
});

it('treats URL syntax as part of the token', async () => {
  const {body} = await postReceipt(`${addPurchase()}?copy=1`);

  expect(body.error.code).toBe('invalidReceipt');
});

it('reports an outage of the store as such', async () => {
  failingMethod = 'GET';

  const {body} = await postReceipt(addPurchase());

  expect(body.error.code).toBe('storeUnavailable');
});

it("rejects another account's token", async () => {
  const token = addPurchase();
  await postReceipt(token, await server.createUser());

  expect((await postReceipt(token)).body.error.code).toBe('receiptInUse');
});

it('invalidates the token that a change of plan replaced', async () => {
  const proToken = addPurchase({lineItems: [createLineItem(PRO_ID)]});
  await postReceipt(proToken);

  await postReceipt(addPurchase({linkedPurchaseToken: proToken}));
  await postReceipt(proToken);

  expect(await getTier()).toBe('tier1');
});

it('keeps the current plan until a deferred change', async () => {
  await postReceipt(
    addPurchase({lineItems: [{productId: PLUS_ID}, createLineItem(PRO_ID)]}),
  );

  expect(await getTier()).toBe('tier2');
});

it('detects a renewal without the app', async () => {
  const token = addPurchase();
  await postReceipt(token);
  purchases.get(token).lineItems = [createLineItem(PLUS_ID, 60)];

  await refreshAfterDays(30);

  expect(await getTier()).toBe('tier1');
});

it('detects a refund within a day', async () => {
  const token = addPurchase();
  await postReceipt(token).expect(200);
  purchases.get(token).subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

  await refreshAfterDays(1);

  expect(await getTier()).toBe('free');
});

it('keeps the tier when a refresh fails', async () => {
  await postReceipt(addPurchase());
  failingMethod = 'GET';

  await refreshAfterDays(1);

  expect(await getTier()).toBe('tier1');
});
