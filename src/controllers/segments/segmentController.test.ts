import {
  createPoint,
  createPoints,
  createRouteDraft,
} from '../../../__tests__/support/routeFixtures';
import {
  createSegmentDraft,
  ROAD,
  SPRINT,
} from '../../../__tests__/support/segmentFixtures';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {connectTestService} from '../../../dev/simulators/connectTestService';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {savePrivacyZone} from '../../core/slices/privacyZones.slice';
import {setSelectedRoute} from '../../core/slices/routes.slice';
import {servicesApi} from '../../services/services.api';
import {PrivacyZoneError} from './segmentController';

const server = setUpTestServer();
let phone;
let author;

beforeEach(async () => {
  await server.dependencies.database.query('DELETE FROM segments');
  author = await server.createUser({tier: 'tier1'});
  phone = await launchPhone({serverUrl: server.url});
  phone.rider.setTrack(ROAD);
  await phone.signIn({tier: 'tier1'});
  await waitForDownloads();
});

function waitForDownloads() {
  return waitUntil(() =>
    expect(phone.runtime.segmentDownloader.getStatus().phase).not.toBe(
      'downloading',
    ),
  );
}

async function publishSegment(points = SPRINT) {
  return (
    await author.client
      .post('/segments')
      .send(createSegmentDraft(points, {visibility: 'public'}))
  ).body;
}

async function listCachedNames() {
  await waitForDownloads();
  return (await phone.runtime.repositories.segments.listSegments()).map(
    ({name}) => name,
  );
}

describe('downloads', () => {
  it('caches nearby segments when a position is acquired before Start', async () => {
    await publishSegment();

    phone.runtime.location.subscribe(() => {});
    await phone.advanceTime(1);

    expect(await listCachedNames()).toEqual(['Sprint']);
  });

  it('caches the segments along the selected route', async () => {
    const {routes, store} = phone.runtime;
    await publishSegment(createPoints([0, 58_000], [0, 59_000]));
    const routeId = await routes.addRoute(
      createRouteDraft('North', createPoints([0, 0], [0, 60_000])),
    );

    store.dispatch(setSelectedRoute(routeId));

    expect(await listCachedNames()).toEqual(['Sprint']);
  });

  it('sends one rounded position for a short ride', async () => {
    phone.runtime.recorder.startRecording('ride');
    await phone.moveRider(10, 3);
    await waitForDownloads();
    await phone.moveRider(10, 100);

    const requests = phone.device.network.requests.filter(
      ({url}) => url === '/segments/nearby',
    );
    expect(requests.map(({params}) => `${params.lat} ${params.lon}`)).toEqual([
      '0 10',
    ]);
  });

  it('times a segment that arrived during the recording after the connection is lost', async () => {
    await publishSegment();
    phone.runtime.recorder.startRecording('ride');
    await phone.moveRider(10, 10);
    await waitForDownloads();

    phone.device.connectivity.setOnline(false);
    await phone.moveRider(10, 90);

    expect(phone.readMetric('segmentTime')).toBe('0:50');
  });

  it('downloads when the connection returns', async () => {
    await publishSegment();
    phone.device.connectivity.setOnline(false);
    await phone.runtime.segmentDownloader.updatePosition(ROAD[0]);

    phone.device.connectivity.setOnline(true);

    expect(await listCachedNames()).toEqual(['Sprint']);
  });

  it('removes a segment that its owner made private', async () => {
    const {id} = await publishSegment();
    await phone.runtime.segmentDownloader.updatePosition(ROAD[0]);

    await author.client.patch(`/segments/${id}`).send({visibility: 'private'});
    await phone.runtime.segmentDownloader.refreshSegments();

    expect(await listCachedNames()).toEqual([]);
  });

  it('imports the segments of a service when it is connected', async () => {
    await connectTestService(phone.runtime);

    expect(await listCachedNames()).toEqual(['Belvedere', 'South shore']);
  });

  it('removes the segments of a service when it is disconnected', async () => {
    await connectTestService(phone.runtime);
    await waitForDownloads();

    await phone.runtime.store.dispatch(
      servicesApi.endpoints.deleteConnection.initiate('trailbook'),
    );

    expect(await listCachedNames()).toEqual([]);
  });

  it('empties the cache at sign-out', async () => {
    await phone.runtime.segments.createSegment(createSegmentDraft());

    await phone.runtime.account.signOut();

    await waitUntil(async () => expect(await listCachedNames()).toEqual([]));
  });
});

function saveZone(center = createPoint(0, 500)) {
  phone.runtime.store.dispatch(
    savePrivacyZone({
      id: 'home',
      name: 'Home',
      center,
      radiusM: 200,
      offset: {distanceM: 0, bearingDeg: 0},
    }),
  );
}

describe('with a published segment', () => {
  beforeEach(async () => {
    saveZone(createPoint(5000, 0));
    await phone.runtime.segments.createSegment(
      createSegmentDraft(SPRINT, {visibility: 'public'}),
    );
    await waitForDownloads();
  });

  async function listPublicNames() {
    await waitForDownloads();
    const {body} = await author.client.get('/segments/nearby').query(SPRINT[0]);
    return body.segments.map(({name}) => name);
  }

  it('unpublishes it when a privacy zone moves onto it', async () => {
    saveZone();

    expect(await listPublicNames()).toEqual([]);
  });

  it('keeps it public when a privacy zone moves elsewhere', async () => {
    saveZone(createPoint(1000, 500));

    expect(await listPublicNames()).toEqual(['Sprint']);
  });

  it('applies a zone that was saved offline before a restart', async () => {
    phone.device.connectivity.setOnline(false);
    saveZone();
    await phone.restartApp();
    await waitForDownloads();

    phone.device.connectivity.setOnline(true);

    expect(await listPublicNames()).toEqual([]);
  });
});

describe('with a privacy zone between the two points of a segment', () => {
  beforeEach(() => saveZone());

  it('refuses to create it as public', async () => {
    const draft = createSegmentDraft(SPRINT, {visibility: 'public'});

    await expect(phone.runtime.segments.createSegment(draft)).rejects.toThrow(
      PrivacyZoneError,
    );
  });

  it('refuses to publish it later', async () => {
    const {segments} = phone.runtime;
    const segment = await segments.createSegment(createSegmentDraft());

    await expect(
      segments.updateSegment(segment, {visibility: 'public'}),
    ).rejects.toThrow(PrivacyZoneError);
  });
});
