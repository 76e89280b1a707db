import {setTimeout as sleep} from 'node:timers/promises';
import {createRouteDraft} from '../../../__tests__/support/routeFixtures';
import {setUpRoutingServer} from '../../../__tests__/support/setUpRoutingServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {
  launchPhone,
  type SimulatedPhone,
} from '../../../dev/simulators/simulatedPhone';
import {setRoutingConsent} from '../../core/slices/routes.slice';

/** Long enough for an update to reach its request. */
const SETTLE_DURATION_MS = 50;

const server = setUpRoutingServer();
let phone: SimulatedPhone;

function setConsent(consent) {
  phone.runtime.store.dispatch(setRoutingConsent(consent));
}

async function addRoute(draft = createRouteDraft()) {
  await phone.runtime.routes.addRoute(draft);
  await sleep(SETTLE_DURATION_MS);
}

/** Runs `action` and returns the next route that changes. */
async function waitForChangedRoute(action: () => void) {
  const {routes, repositories} = phone.runtime;
  const change = new Promise<string>(resolve => routes.subscribe(resolve));
  action();
  return repositories.routes.findRoute(await change);
}

beforeEach(async () => {
  phone = await launchPhone({serverUrl: server.url});
});

it.each(['undecided', 'denied'])(
  'sends no track while consent is %s',
  async consent => {
    setConsent(consent);

    await addRoute();

    expect(phone.device.network.requests).toEqual([]);
  },
);

it('sends no track that has embedded cues', async () => {
  setConsent('granted');

  await addRoute({...createRouteDraft(), cueSource: 'file'});

  expect(phone.device.network.requests).toEqual([]);
});

it('names the turns once consent is granted', async () => {
  await addRoute();

  const route = await waitForChangedRoute(() => setConsent('granted'));

  expect(route.cues.map(({text}) => text)).toEqual([
    'Turn right onto Mill Lane',
    'Arrive',
  ]);
});

it('replaces geometric cues when the connection returns', async () => {
  setConsent('granted');
  phone.device.connectivity.setOnline(false);
  await addRoute();

  const route = await waitForChangedRoute(() =>
    phone.device.connectivity.setOnline(true),
  );

  expect(route.cueSource).toBe('roads');
});

it('retries by itself after a server error', async () => {
  const {routes, repositories} = phone.runtime;
  server.failure = {status: 503, code: 'mapUnavailable'};
  setConsent('granted');
  await routes.addRoute(createRouteDraft());
  await waitUntil(() => expect(server.requestCount).toBe(1));

  server.failure = undefined;

  await waitUntil(async () => {
    phone.device.clock.advanceTime(60_000);
    expect(await repositories.routes.listRouteIdsAwaitingCues()).toEqual([]);
  });
});

it('keeps the geometric cues of a route outside the region', async () => {
  server.failure = {status: 422, code: 'outsideRegion'};
  await addRoute();

  const route = await waitForChangedRoute(() => setConsent('granted'));

  expect(route).toMatchObject({
    cueSource: 'unmatched',
    cues: [{turn: 'right'}, {turn: 'arrive'}],
  });
});
