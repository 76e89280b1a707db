import omit from 'lodash/omit';
import {
  launchSharingPhone,
  listLiveRequests,
  listSentPoints,
  recordRide,
  waitForEmptyQueue,
} from '../../../__tests__/support/liveTrackingSteps';
import {openViewer} from '../../../__tests__/support/openViewer';
import {
  createPoint,
  createRouteDraft,
} from '../../../__tests__/support/routeFixtures';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {toggleLiveField} from '../../core/slices/liveTracking.slice';
import {savePrivacyZone} from '../../core/slices/privacyZones.slice';
import {setSelectedRoute} from '../../core/slices/routes.slice';
import {hasPosition, measureDistanceM} from '../../domain/geo/point';
import {decodePolyline} from '../../domain/geo/polyline';

/** 2 km east, with a point every 50 m. */
const ROAD = Array.from({length: 41}, (_, index) => createPoint(index * 50, 0));
/** Halfway along the road. Its hidden circle covers meters 590 to 1,790. */
const ZONE = {
  id: 'home',
  name: 'Home',
  center: createPoint(1000, 0),
  radiusM: 400,
  offset: {distanceM: 190, bearingDeg: 90},
};

const server = setUpTestServer();
let phone;
let share;

beforeEach(async () => {
  ({phone, share} = await launchSharingPhone(server));
  phone.rider.setTrack(ROAD);
});

function measureClearanceM(points) {
  expect(points.length).toBeGreaterThan(0);
  return Math.min(...points.map(point => measureDistanceM(point, ZONE.center)));
}

async function selectRoute() {
  const {routes, store} = phone.runtime;
  store.dispatch(
    setSelectedRoute(await routes.addRoute(createRouteDraft('Road', ROAD))),
  );
  await waitForEmptyQueue(phone);
}

function listSentRoutePoints() {
  return listLiveRequests(phone)
    .flatMap(({data}) => JSON.parse(data).route ?? [])
    .flatMap(decodePolyline);
}

describe('a ride through a 400 m privacy zone', () => {
  beforeEach(() => {
    phone.runtime.store.dispatch(savePrivacyZone(ZONE));
  });

  it('sends no position inside it', async () => {
    await recordRide(phone, 195);
    await waitForEmptyQueue(phone);

    expect(
      measureClearanceM(listSentPoints(phone).filter(hasPosition)),
    ).toBeGreaterThan(400);
  });

  it('sends points inside it that differ only in their time', async () => {
    await recordRide(phone, 65);
    await waitForEmptyQueue(phone);
    const earlierPointCount = listSentPoints(phone).length;

    await phone.moveRider(10, 20);
    await phone.moveRider(0, 20);
    await waitForEmptyQueue(phone);

    const points = listSentPoints(phone).slice(earlierPointCount);
    const values = points.map(point => omit(point, 'timeMs'));
    expect(values).toEqual(Array(8).fill(values[0]));
  });

  it('leaves its length out of the distance across a restart', async () => {
    await recordRide(phone, 100);
    await phone.restartApp();

    await phone.moveRider(10, 95);
    await waitForEmptyQueue(phone);

    const {distanceM} = listSentPoints(phone).at(-1);
    expect(distanceM).toBeCloseTo(1950 - 1200, -2);
  });

  it('sends no route point inside it', async () => {
    await selectRoute();

    expect(measureClearanceM(listSentRoutePoints())).toBeGreaterThan(400);
  });
});

describe('an activity that starts in a privacy zone', () => {
  beforeEach(() => {
    phone.runtime.store.dispatch(savePrivacyZone(ZONE));
    phone.rider.setTrack(ROAD.slice(20));
  });

  it('sends no point before it leaves the zone', async () => {
    await recordRide(phone, 75);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone)).toEqual([]);
  });

  it('counts its totals from the edge', async () => {
    await recordRide(phone, 90);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone).find(hasPosition)).toMatchObject({
      distanceM: 0,
      movingS: 0,
    });
  });

  it('hides the distance to the edge from a link that is made later', async () => {
    await phone.runtime.liveTracking.revokeShare(share);
    await recordRide(phone, 94);

    await phone.runtime.liveTracking.startSharing();
    await phone.moveRider(10, 1);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone)[0].distanceM).toBeCloseTo(950 - 790, -2);
  });

  it('reports a finish inside the zone without totals', async () => {
    await recordRide(phone, 30);

    await phone.saveActivity();
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone)).toEqual([
      {timeMs: expect.any(Number), status: 'finished'},
    ]);
  });

  it('is shared in full indoors', async () => {
    phone.runtime.recorder.startRecording('indoorRide');

    await phone.advanceTime(10);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone).at(-1).movingS).toBe(10);
  });
});

describe('a zone added while sharing', () => {
  it('restarts the totals', async () => {
    await recordRide(phone, 185);

    phone.runtime.store.dispatch(savePrivacyZone(ZONE));
    await phone.moveRider(10, 10);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone).at(-1).distanceM).toBeCloseTo(100, -2);
  });

  it('applies to queued points', async () => {
    phone.device.connectivity.setOnline(false);
    await recordRide(phone, 120);

    phone.runtime.store.dispatch(savePrivacyZone(ZONE));
    phone.device.connectivity.setOnline(true);
    await waitForEmptyQueue(phone);

    expect(
      measureClearanceM(listSentPoints(phone).filter(hasPosition)),
    ).toBeGreaterThan(400);
  });

  it('splits the route that viewers see', async () => {
    await selectRoute();

    phone.runtime.store.dispatch(savePrivacyZone(ZONE));
    await waitForEmptyQueue(phone);

    expect((await openViewer(share.url)).route).toHaveLength(2);
  });

  it('withdraws the positions that were already sent', async () => {
    await recordRide(phone, 100);
    await waitForEmptyQueue(phone);

    phone.runtime.store.dispatch(savePrivacyZone(ZONE));
    await phone.moveRider(10, 95);
    await waitForEmptyQueue(phone);

    const {track} = await openViewer(share.url);
    expect(
      measureClearanceM(track.map(([, lat, lon]) => ({lat, lon}))),
    ).toBeGreaterThan(400);
  });

  it('withdraws the track of a saved activity', async () => {
    await recordRide(phone, 100);
    await phone.saveActivity();
    await waitForEmptyQueue(phone);

    phone.runtime.store.dispatch(savePrivacyZone(ZONE));
    await waitForEmptyQueue(phone);

    expect((await openViewer(share.url)).track).toEqual([]);
  });
});

describe('a field that is switched off', () => {
  it('is removed from points that were queued before', async () => {
    phone.device.connectivity.setOnline(false);
    await recordRide(phone, 10);

    phone.runtime.store.dispatch(toggleLiveField('position'));
    phone.device.connectivity.setOnline(true);
    await waitForEmptyQueue(phone);

    expect(new Set(listSentPoints(phone).flatMap(Object.keys))).toEqual(
      new Set(['timeMs', 'status', 'distanceM', 'movingS', 'speedMs']),
    );
  });

  it('keeps the planned route on the phone', async () => {
    phone.runtime.store.dispatch(toggleLiveField('route'));

    await selectRoute();

    expect(listSentRoutePoints()).toEqual([]);
  });
});
