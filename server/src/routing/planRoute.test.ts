import fc from 'fast-check';
import times from 'lodash/times';
import {setUpDemoRegionServer} from '../../../__tests__/support/setUpDemoRegionServer';
import {
  GEO_PATHS,
  type RouteRequest,
  type RouteResponse,
} from '../../../contract/geo';
import {createPassClimb, createPassLoop} from '../../../dev/region/demoTracks';
import {JUNCTIONS} from '../../../dev/region/junctions';
import {ROADS} from '../../../dev/region/roads';
import {
  type GeoPoint,
  measureDistanceM,
  measurePathLengthM,
  movePoint,
} from '../../../src/domain/geo/point';
import {
  PARIS,
  getJunction,
  listRoadPoints,
} from '../../__tests__/support/demoPositions';

const server = setUpDemoRegionServer();
const PASS_WAYPOINTS = [getJunction('westGate'), getJunction('summit')];
const GRAVEL_WAYPOINTS = [getJunction('alp'), getJunction('arvenSouth')];
const VALLEY_ROAD = listRoadPoints(ROADS.upperValley);

function postRoute(waypoints: GeoPoint[], options?: Partial<RouteRequest>) {
  return server.client
    .post(GEO_PATHS.route)
    .send({profile: 'road', waypoints, ...options});
}

async function planRoute(
  waypoints: GeoPoint[],
  options?: Partial<RouteRequest>,
): Promise<RouteResponse> {
  return (await postRoute(waypoints, options).expect(200)).body;
}

describe('geometry', () => {
  it('follows the road through its hairpins', async () => {
    const {points} = await planRoute(PASS_WAYPOINTS);

    expect(measurePathLengthM(points)).toBeCloseTo(
      measurePathLengthM(createPassClimb().points),
      -1,
    );
  });

  it('snaps a tap beside a road onto it', async () => {
    const tap = movePoint(VALLEY_ROAD[60], 30, 0);

    const {points} = await planRoute([VALLEY_ROAD[0], tap]);

    expect(measureDistanceM(points.at(-1)!, VALLEY_ROAD[60])).toBeLessThan(15);
  });

  it('gives the index at which the route passes each waypoint', async () => {
    const waypointArbitrary = fc.constantFrom(...createPassLoop().points);

    await fc.assert(
      fc.asyncProperty(
        fc.array(waypointArbitrary, {minLength: 2, maxLength: 6}),
        async waypoints => {
          const {points, waypointIndexes} = await planRoute(waypoints);

          const offsetsM = waypoints.map((waypoint, index) =>
            measureDistanceM(waypoint, points[waypointIndexes[index]]),
          );
          expect(Math.max(...offsetsM)).toBeLessThan(6);
        },
      ),
      {numRuns: 20},
    );
  });

  it('accepts 200 waypoints', async () => {
    const {points} = createPassLoop();

    const route = await planRoute(times(200, index => points[7 * index]));

    expect(route.waypointIndexes).toHaveLength(200);
  });

  it('starts in the direction of headingDeg', async () => {
    const [start, westernEnd] = [VALLEY_ROAD[60], VALLEY_ROAD[0]];

    const {points} = await planRoute([start, westernEnd], {headingDeg: 90});

    expect(points[1].lon).toBeGreaterThan(points[0].lon);
  });
});

describe('profiles', () => {
  const trackLengthM = measurePathLengthM(listRoadPoints(ROADS.alpTrack));

  it.each(['gravel', 'foot'] as const)(
    'takes the forest track with the %s profile',
    async profile => {
      const {points} = await planRoute(GRAVEL_WAYPOINTS, {profile});

      expect(measurePathLengthM(points)).toBeCloseTo(trackLengthM, -2);
    },
  );

  it('keeps a road bike on asphalt', async () => {
    const {points} = await planRoute(GRAVEL_WAYPOINTS);

    expect(
      points.some(point => measureDistanceM(point, getJunction('lido')) < 5),
    ).toBe(true);
  });
});

describe('elevation', () => {
  it('measures the ascent of the pass within 3%', async () => {
    const {points} = await planRoute(PASS_WAYPOINTS);

    const ascentM = points
      .slice(1)
      .reduce(
        (sumM, point, index) =>
          sumM + Math.max(0, point.ele! - points[index].ele!),
        0,
      );
    expect(
      Math.abs(ascentM / (JUNCTIONS.summit[2] - JUNCTIONS.westGate[2]) - 1),
    ).toBeLessThan(0.03);
  });
});

describe('cues', () => {
  it('describes a roundabout by its exit', async () => {
    const {cues} = await planRoute(PASS_WAYPOINTS);

    expect(cues).toMatchObject([
      {
        turn: 'roundabout',
        roundaboutExit: 2,
        streetName: 'Corvo Pass Road',
      },
      {turn: 'arrive'},
    ]);
  });

  it('places a turn at its junction', async () => {
    const {cues, points} = await planRoute([
      getJunction('summit'),
      getJunction('muraunSouth'),
    ]);

    expect(
      measureDistanceM(points[cues[0].index], getJunction('northFork')),
    ).toBeLessThan(1);
  });

  it('has a U-turn where the route reverses at a waypoint', async () => {
    const {cues} = await planRoute([
      VALLEY_ROAD[5],
      VALLEY_ROAD[60],
      VALLEY_ROAD[5],
    ]);

    expect(cues.map(cue => cue.turn)).toEqual(['uTurn', 'arrive']);
  });
});

describe('refusals', () => {
  it('names the waypoint that lies outside the region', async () => {
    const {body} = await postRoute([PASS_WAYPOINTS[0], PARIS]).expect(422);

    expect(body.error).toEqual({
      code: 'outsideRegion',
      message: expect.stringContaining(
        'waypoints[1] is outside the region Runa Valley',
      ),
    });
  });

  it('refuses a waypoint that is kilometers from any road', async () => {
    const glacier = {lat: 46.6, lon: 10.47};

    const {body} = await postRoute([PASS_WAYPOINTS[0], glacier]).expect(422);

    expect(body.error.code).toBe('noRoadNearby');
  });

  it.each([1, 201])('refuses %i waypoints', async count => {
    const {body} = await postRoute(
      times(count, () => PASS_WAYPOINTS[0]),
    ).expect(400);

    expect(body.error.message).toContain('waypoints');
  });
});
