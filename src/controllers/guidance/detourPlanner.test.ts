import {launchNavigation} from '../../../__tests__/support/guidanceFixtures';
import {createPoints} from '../../../__tests__/support/routeFixtures';
import {setUpRoutingServer} from '../../../__tests__/support/setUpRoutingServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {GEO_PATHS} from '../../../contract/geo';
import {selectNavigation} from '../../core/selectors/guidance';
import {setRoutingConsent} from '../../core/slices/routes.slice';

const server = setUpRoutingServer();

/** The rider heads north, 300 m west and 400 m south of the route's start. */
async function launchAwayFromRoute(consent = 'granted') {
  const phone = await launchNavigation(undefined, {serverUrl: server.url});
  const requests = [];
  phone.device.http.interceptors.request.use(request => {
    if (request.url === GEO_PATHS.route) {
      requests.push(request.data);
    }
    return request;
  });
  phone.runtime.store.dispatch(setRoutingConsent(consent));
  phone.rider.setTrack(
    createPoints([-300, -405], [-300, 200], [0, 200], [0, 900]),
  );
  const getNavigation = () => selectNavigation(phone.runtime.store.getState());
  return {phone, requests, getNavigation};
}

async function launchDetour() {
  const launch = await launchAwayFromRoute();
  const {snapshots} = launch.phone.runtime;
  await launch.phone.moveRider(5, 1);
  await waitUntil(() =>
    expect(snapshots.createSnapshot().navigation.detour).toBeDefined(),
  );
  return launch;
}

it('speaks the turns of the way back', async () => {
  const {phone} = await launchDetour();

  await phone.advanceTime(120);

  expect(phone.device.speech.listTexts().slice(1, 3)).toEqual([
    'In 150 meters, turn right onto Mill Lane.',
    'Turn right onto Mill Lane.',
  ]);
});

it('sends one request while the rider follows the way back', async () => {
  const {phone, requests} = await launchDetour();

  await phone.advanceTime(190);

  expect(requests).toMatchObject([{profile: 'gravel', headingDeg: 0}]);
});

it('drops the way back on the route', async () => {
  const {phone, getNavigation} = await launchDetour();

  await phone.advanceTime(190);

  expect(getNavigation()).toMatchObject({status: 'onRoute', detour: undefined});
});

it.each(['undecided', 'denied'])(
  'sends no position if consent is %s',
  async consent => {
    const {phone, requests} = await launchAwayFromRoute(consent);

    await phone.moveRider(5, 30);

    expect(requests).toEqual([]);
  },
);

it('gives the straight line to the route when offline', async () => {
  const {phone, getNavigation} = await launchAwayFromRoute();
  phone.device.connectivity.setOnline(false);

  await phone.moveRider(5, 1);

  expect(getNavigation().wayBack).toMatchObject({
    distanceM: expect.closeTo(500, 0),
    relativeBearingDeg: expect.closeTo(36.9, 0),
  });
});

it('doubles the interval between failed requests', async () => {
  server.failure = {status: 422, code: 'outsideRegion'};
  const {phone, requests} = await launchAwayFromRoute();

  await phone.moveRider(0, 15 + 30 + 60 + 10);

  expect(requests).toHaveLength(4);
});
