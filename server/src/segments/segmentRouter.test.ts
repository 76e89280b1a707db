import range from 'lodash/range';
import {createPoints} from '../../../__tests__/support/routeFixtures';
import {
  createSegmentDraft,
  SPRINT,
} from '../../../__tests__/support/segmentFixtures';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {movePoint} from '../../../src/domain/geo/point';
import {connectService} from '../../__tests__/support/connectService';
import {exhaustRateLimits} from '../../__tests__/support/exhaustRateLimits';
import {measureSegment} from './measureSegment';
import {SegmentRepository} from './segmentRepository';

const server = setUpTestServer();
let owner;
let otherUser;

beforeEach(async () => {
  await server.dependencies.database.query('DELETE FROM segments');
  owner = await server.createUser({tier: 'tier1'});
  otherUser = await server.createUser({tier: 'tier1'});
});

function postSegment(values = {}, points = SPRINT) {
  return owner.client
    .post('/segments')
    .send(createSegmentDraft(points, values));
}

async function fetchNearby({client}, position = SPRINT[0]) {
  return (await client.get('/segments/nearby').query(position).expect(200))
    .body;
}

async function listNearbyNames(user, position?) {
  return (await fetchNearby(user, position)).segments.map(({name}) => name);
}

describe('creating', () => {
  it('measures the line', async () => {
    const {body} = await postSegment().expect(201);

    expect(body).toMatchObject({
      distanceM: 1000,
      start: {lat: 0, lon: 10},
      source: 'own',
    });
  });

  it('keeps a segment private by default', async () => {
    await postSegment({visibility: undefined}).expect(201);

    expect(await listNearbyNames(otherUser)).toEqual([]);
  });

  it.each([
    ['a blank name', {name: '  '}],
    ['U+0000 in the name', {name: 'a\0b'}],
    ['an indoor sport', {sport: 'indoorRide'}],
    ['text that is no polyline', {polyline: 'not a polyline'}],
    ['a truncated polyline', {polyline: '~~~~~~~~~~~~'}],
    ['a line of 50 m', createSegmentDraft(createPoints([0, 0], [0, 50]))],
    [
      'a line of 101 km',
      createSegmentDraft(createPoints([0, 0], [0, 101_000])),
    ],
    [
      'a latitude of 95°',
      createSegmentDraft([
        {lat: 95, lon: 0},
        {lat: 95.01, lon: 0},
      ]),
    ],
  ])('refuses %s', async (_name, values) => {
    expect((await postSegment(values)).status).toBe(400);
  });
});

it.each([
  ['get', '/segments/nearby?lat=0&lon=10'],
  ['post', '/segments'],
  ['post', '/segments/imports'],
])('requires Plus for %s %s', async (method, path) => {
  const {client} = await server.createUser();

  expect((await client[method](path)).status).toBe(403);
});

describe('finding nearby segments', () => {
  it.each([0, 69])(
    'lists those within 25 km, nearest first, at latitude %i',
    async lat => {
      const center = {lat, lon: 10};
      for (const [distanceKm, bearingDeg] of [
        [24, 90],
        [26, 0],
        [10, 0],
        [8, 270],
      ]) {
        const start = movePoint(center, distanceKm * 1000, bearingDeg);
        await postSegment({name: `${distanceKm} km`, visibility: 'public'}, [
          start,
          movePoint(start, 500, 0),
        ]);
      }

      expect(await listNearbyNames(otherUser, center)).toEqual([
        '8 km',
        '10 km',
        '24 km',
      ]);
    },
  );

  it('reports a smaller complete radius when it cuts the list', async () => {
    const segments = new SegmentRepository(
      server.dependencies.database,
      owner.account.id,
    );
    for (const eastM of range(10, 2100, 10)) {
      await segments.insertSegment(
        measureSegment(
          createSegmentDraft(createPoints([eastM, 0], [eastM, 500])),
        ),
      );
    }

    const {completeRadiusM} = await fetchNearby(owner);

    expect(completeRadiusM).toBeGreaterThan(1900);
    expect(completeRadiusM).toBeLessThan(2000);
  });

  it.each([90, -90])('answers at latitude %i', async lat => {
    expect(await listNearbyNames(owner, {lat, lon: 180})).toEqual([]);
  });
});

describe('changing', () => {
  let path;

  beforeEach(async () => {
    path = `/segments/${(await postSegment({visibility: 'public'})).body.id}`;
  });

  it('renames a segment', async () => {
    await owner.client.patch(path).send({name: " Côte d'Azur "});

    expect(await listNearbyNames(otherUser)).toEqual(["Côte d'Azur"]);
  });

  it('deletes a segment', async () => {
    await owner.client.delete(path);

    expect(await listNearbyNames(owner)).toEqual([]);
  });

  it.each(['patch', 'delete'])(
    'refuses %s past the rate limit',
    async method => {
      await owner.client.patch(path).send({name: 'First'});
      await exhaustRateLimits(server);

      expect(
        (await owner.client[method](path).send({name: 'Second'})).status,
      ).toBe(429);
    },
  );

  it('unpublishes a segment past the rate limit of creations', async () => {
    await exhaustRateLimits(server);

    expect(
      (await owner.client.patch(path).send({visibility: 'private'})).status,
    ).toBe(200);
  });

  it.each(['patch', 'delete'])(
    'refuses %s by another account',
    async method => {
      expect(
        (await otherUser.client[method](path).send({name: 'Mine'})).status,
      ).toBe(404);
    },
  );

  it('deletes the segments of a deleted account', async () => {
    await owner.client.delete('/me');

    expect(await listNearbyNames(otherUser)).toEqual([]);
  });
});

describe('importing', () => {
  const RECORD = {
    id: '7',
    name: 'Imported',
    polyline: createSegmentDraft().polyline,
    pbS: 90,
    recentS: 95,
  };

  async function importRecords(records) {
    server.standIns.fitnessService.segments = records;
    return (await owner.client.post('/segments/imports').expect(200)).body;
  }

  async function listSegments() {
    return (await owner.client.get('/segments')).body.segments;
  }

  beforeEach(async () => {
    await connectService(server, owner);
    await importRecords([RECORD]);
  });

  it('stores the times of the service', async () => {
    expect(await listSegments()).toMatchObject([
      {
        name: 'Imported',
        source: 'service',
        sport: 'ride',
        pbS: 90,
        recentS: 95,
      },
    ]);
  });

  it('hides the segments from other accounts', async () => {
    expect(await listNearbyNames(otherUser)).toEqual([]);
  });

  it('refuses to publish an imported segment', async () => {
    const [{id}] = await listSegments();

    expect(
      (await owner.client.patch(`/segments/${id}`).send({visibility: 'public'}))
        .status,
    ).toBe(404);
  });

  it('changes nothing on a repeated import', async () => {
    const expected = await listSegments();

    await importRecords([RECORD]);

    expect(await listSegments()).toEqual(expected);
  });

  it('dates a changed recent time', async () => {
    await importRecords([{...RECORD, recentS: 99}]);

    expect(await listSegments()).toMatchObject([
      {recentS: 99, recentChangedAt: expect.any(String)},
    ]);
  });

  it('removes a segment that the service no longer lists', async () => {
    await importRecords([]);

    expect(await listSegments()).toEqual([]);
  });

  it('removes the segments on disconnect', async () => {
    await owner.client.delete('/services/trailbook/connection');

    expect(await listSegments()).toEqual([]);
  });

  it.each([{id: 8}, {pbS: null}, {pbS: 0}, {pbS: '90'}])(
    'accepts a record with %j',
    async values => {
      await importRecords([{...RECORD, name: 'Variant', ...values}]);

      expect(await listNearbyNames(owner)).toEqual(['Variant']);
    },
  );

  it('skips invalid or repeated records', async () => {
    await importRecords([null, {id: '9'}, RECORD, RECORD]);

    expect(await listNearbyNames(owner)).toEqual(['Imported']);
  });

  it('keeps the segments if the service sends no list', async () => {
    await importRecords({error: 'maintenance'});

    expect(await listNearbyNames(owner)).toEqual(['Imported']);
  });

  it('names a service that sends no list', async () => {
    expect(await importRecords({error: 'maintenance'})).toEqual({
      failedServiceNames: ['Trailbook'],
    });
  });
});
