import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import deburr from 'lodash/deburr';
import sumBy from 'lodash/sumBy';
import seedrandom from 'seedrandom';
import {RealRegionServer} from '../../bench/support/realRegionServer';
import {resolveTestData} from '../../bench/support/testData';
import {
  type Cue,
  GEO_PATHS,
  type Place,
  type RouteResponse,
} from '../../contract/geo';
import {OFFLINE_MANIFEST_PATH, listPartTiles} from '../../contract/offlineMaps';
import {getTilePath} from '../../contract/tiles';
import {
  type GeoPoint,
  measureDistanceM,
  movePoint,
} from '../../src/domain/geo/point';
import {encodePolyline} from '../../src/domain/geo/polyline';

const andorra = new RealRegionServer('andorra');
const leipzig = new RealRegionServer('leipzig');
const ORDINO = {lat: 42.5555, lon: 1.5335};
const COLL_D_ORDINO = {lat: 42.556, lon: 1.572};

beforeAll(() => Promise.all([andorra.setUp(), leipzig.setUp()]), 600_000);
afterAll(() => Promise.all([andorra.tearDown(), leipzig.tearDown()]));

function postRoute(server: RealRegionServer, waypoints: GeoPoint[]) {
  return server.client.post(GEO_PATHS.route).send({profile: 'road', waypoints});
}

function locateTurns(cues: Cue[], points: GeoPoint[]) {
  return cues.slice(0, -1).map(({index, turn}) => ({
    ...points[index],
    side: turn.toLowerCase().match(/left|right/)?.[0] ?? turn,
  }));
}

type Turns = ReturnType<typeof locateTurns>;

function countSharedTurns(turns: Turns, otherTurns: Turns) {
  return turns.filter(turn =>
    otherTurns.some(
      other => other.side === turn.side && measureDistanceM(other, turn) < 30,
    ),
  ).length;
}

/** Compares the cues of planned routes with those matched to their displaced points. */
async function measureCueAccuracy(server: RealRegionServer, noiseM: number) {
  const getRandom = seedrandom('noise');
  const trips = [];
  for (const waypoints of await server.sampleTrips(40)) {
    const response = await postRoute(server, waypoints);
    if (response.ok) {
      const {points, cues}: RouteResponse = response.body;
      const track = points.map(point =>
        movePoint(point, noiseM * getRandom(), 360 * getRandom()),
      );
      const {body} = await server.client
        .post(GEO_PATHS.trackCues)
        .send({profile: 'road', polyline: encodePolyline(track)});
      trips.push({
        planned: locateTurns(cues, points),
        matched: locateTurns(body.cues, track),
      });
    }
  }
  return {
    recall:
      sumBy(trips, trip => countSharedTurns(trip.planned, trip.matched)) /
      sumBy(trips, trip => trip.planned.length),
    precision:
      sumBy(trips, trip => countSharedTurns(trip.matched, trip.planned)) /
      sumBy(trips, trip => trip.matched.length),
  };
}

/** Returns the share of places that are among the first three results, searched from 2 km away. */
async function measureSearchRecall(
  server: RealRegionServer,
  createQuery: (name: string) => string,
) {
  const places = await server.samplePlaces(
    ['street', 'village', 'town', 'peak', 'food'],
    100,
  );
  let foundCount = 0;
  for (const place of places) {
    const {body} = await server.client
      .get(GEO_PATHS.places)
      .query({query: createQuery(place.name), ...movePoint(place, 2000, 0)});
    foundCount += Number(
      body.places.slice(0, 3).some(({name}: Place) => name === place.name),
    );
  }
  return foundCount / places.length;
}

describe.each([
  ['Andorra', andorra],
  ['Leipzig', leipzig],
])('%s', (_name, server) => {
  it.each([0, 5])(
    'recovers the turns of a track with up to %i m of noise',
    async noiseM => {
      const {recall, precision} = await measureCueAccuracy(server, noiseM);

      expect(recall).toBeGreaterThan(0.88);
      expect(precision).toBeGreaterThan(0.93);
    },
  );

  it.each<[string, (name: string) => string]>([
    ['without accents', name => deburr(name).toLowerCase()],
    ['with a letter missing', name => name.slice(0, 3) + name.slice(4)],
    ['with two letters swapped', name => name.replace(/^(..)(.)(.)/, '$1$3$2')],
  ])('finds 90%% of names typed %s', async (_description, createQuery) => {
    expect(
      await measureSearchRecall(server, createQuery),
    ).toBeGreaterThanOrEqual(0.9);
  });
});

describe("the Coll d'Ordino", () => {
  let points: RouteResponse['points'];

  beforeAll(async () => {
    points = (await postRoute(andorra, [ORDINO, COLL_D_ORDINO])).body.points;
  });

  it('has an ascent within 5% of the 682 m between the village and the pass', () => {
    const ascentM = points
      .slice(1)
      .reduce(
        (sumM, {ele}, index) => sumM + Math.max(0, ele! - points[index].ele!),
        0,
      );

    expect(Math.abs(ascentM / (1980 - 1298) - 1)).toBeLessThan(0.05);
  });

  it('has an offline size within 20% of its estimate', async () => {
    const {client} = await andorra.createUser({tier: 'tier1'});
    const {body} = await client
      .post(OFFLINE_MANIFEST_PATH)
      .send({themes: ['light'], polyline: encodePolyline(points)});

    let sizeBytes = 0;
    for (const tile of body.parts.flatMap(listPartTiles)) {
      sizeBytes += (await client.get(getTilePath(tile))).body.length;
    }

    expect(Math.abs(body.estimatedSizeBytes / sizeBytes - 1)).toBeLessThan(0.2);
  });
});

describe('an interrupted download of an extract', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'extract-'));

  afterAll(() => rmSync(directory, {recursive: true}));

  it.each([0.3, 0.9])(
    'is refused as truncated at %f of its size',
    async fraction => {
      const extract = readFileSync(
        resolveTestData('regions/andorra/andorra.osm.pbf'),
      );
      const extractPath = path.join(directory, 'partial.osm.pbf');
      writeFileSync(
        extractPath,
        extract.subarray(0, fraction * extract.length),
      );

      await expect(andorra.runImport(extractPath)).rejects.toThrow(/truncated/);
    },
  );
});
