import {buffer} from 'node:stream/consumers';
import {extract} from 'tar-stream';
import {setUpDemoRegionServer} from '../../../__tests__/support/setUpDemoRegionServer';
import {
  OFFLINE_MANIFEST_PATH,
  type OfflineManifestRequest,
  type OfflinePart,
  getOfflinePartPath,
  listPartTiles,
} from '../../../contract/offlineMaps';
import {createTownRun} from '../../../dev/region/demoTracks';
import type {TestUser} from '../../../dev/server/testServer';
import {encodePolyline} from '../../../src/domain/geo/polyline';
import {PARIS} from '../../__tests__/support/demoPositions';
import {exhaustRateLimits} from '../../__tests__/support/exhaustRateLimits';

const server = setUpDemoRegionServer();
const TOWN_PART: OfflinePart = {
  theme: 'dark',
  zoom: 14,
  minX: 8669,
  minY: 5795,
  maxX: 8670,
  maxY: 5796,
};
const TOWN_RUN = createTownRun().points;
let subscriber: TestUser;

beforeAll(async () => {
  subscriber = await server.createUser({tier: 'tier1'});
});

function postArea(
  area: Partial<OfflineManifestRequest>,
  client = subscriber.client,
) {
  return client.post(OFFLINE_MANIFEST_PATH).send({themes: ['light'], ...area});
}

async function downloadPart(part: OfflinePart) {
  const {body} = await subscriber.client
    .get(getOfflinePartPath(part))
    .responseType('blob')
    .expect(200);
  const archive = extract();
  archive.end(body);
  const files = new Map<string, Buffer>();
  for await (const entry of archive) {
    files.set(entry.header.name, await buffer(entry));
  }
  return files;
}

describe('manifest', () => {
  it('counts the tiles of its parts', async () => {
    const {body} = await postArea({
      polyline: encodePolyline(TOWN_RUN),
      themes: ['light', 'dark'],
    });

    expect(body.parts.flatMap(listPartTiles)).toHaveLength(body.tileCount);
  });

  it.each([
    [true, TOWN_RUN],
    [false, [...TOWN_RUN, PARIS]],
  ])(
    'reports isComplete %s by whether the route stays in the region',
    async (isComplete, points) => {
      const {body} = await postArea({polyline: encodePolyline(points)});

      expect(body.isComplete).toBe(isComplete);
    },
  );

  it.each<Partial<OfflineManifestRequest>>([
    {bbox: [11, 46, 11.1, 46.1]},
    {polyline: encodePolyline([PARIS])},
  ])('refuses the area %j outside the region', async area => {
    const {body} = await postArea(area).expect(422);

    expect(body.error.code).toBe('outsideRegion');
  });

  it('refuses a request without an area', async () => {
    const {body} = await postArea({}).expect(400);

    expect(body.error.message).toBe(
      'exactly one of polyline and bbox is required',
    );
  });

  it('requires Plus', async () => {
    const {client} = await server.createUser();

    const {status} = await postArea(
      {polyline: encodePolyline(TOWN_RUN)},
      client,
    );

    expect(status).toBe(403);
  });
});

describe('part', () => {
  it('holds one file per tile', async () => {
    const files = await downloadPart(TOWN_PART);

    expect([...files.keys()]).toEqual([
      'dark/14/8669/5795.png',
      'dark/14/8669/5796.png',
      'dark/14/8670/5795.png',
      'dark/14/8670/5796.png',
    ]);
  });

  it('holds the image that the online map shows', async () => {
    const files = await downloadPart(TOWN_PART);

    const {body} = await server.client.get('/tiles/dark/14/8670/5796.png');
    expect(files.get('dark/14/8670/5796.png')?.equals(body)).toBe(true);
  });

  it('refuses more than 8 tiles per side', async () => {
    const {status} = await subscriber.client.get(
      getOfflinePartPath({...TOWN_PART, maxX: 8677}),
    );

    expect(status).toBe(400);
  });

  it('requires Plus', async () => {
    const {client} = await server.createUser();

    const {status} = await client.get(getOfflinePartPath(TOWN_PART));

    expect(status).toBe(403);
  });
});

describe('in a region as large as the Alps', () => {
  const ALPS = [5, 44, 16, 48];

  beforeAll(() =>
    server.dependencies.database.query(
      'UPDATE region SET description = description || $1',
      [{bbox: ALPS}],
    ),
  );

  it('refuses an area beyond 500 MB', async () => {
    const {body} = await postArea({bbox: [6, 45, 15, 47]}).expect(422);

    expect(body.error.code).toBe('areaTooLarge');
  });
});

it('refuses a manifest past the rate limit', async () => {
  await postArea({});
  await exhaustRateLimits(server);

  expect((await postArea({})).status).toBe(429);
});

it('refuses a part past the rate limit', async () => {
  const {client} = await server.createUser({tier: 'tier1'});
  const partPath = getOfflinePartPath(TOWN_PART);
  await client.get(partPath).expect(200);
  await exhaustRateLimits(server);

  expect((await client.get(partPath)).status).toBe(429);
});
