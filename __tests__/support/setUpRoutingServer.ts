import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {GEO_PATHS} from '../../contract/geo';
import {decodePolyline} from '../../src/domain/geo/polyline';
import {createPoint} from './routeFixtures';

function listCues(pointCount: number) {
  return [
    {index: 1, turn: 'right', text: 'Turn right onto Mill Lane'},
    {index: pointCount - 1, turn: 'arrive', text: 'Arrive'},
  ];
}

const RESPONDERS = {
  [GEO_PATHS.region]: () => ({center: createPoint(0, 0)}),
  [GEO_PATHS.places]: () => ({
    places: [
      {
        name: 'Old Mill',
        kind: 'landmark',
        distanceM: 5000,
        ...createPoint(4000, 3000),
      },
    ],
  }),
  [GEO_PATHS.route]({waypoints}) {
    const points = waypoints.flatMap((waypoint, index) =>
      index === 0
        ? waypoint
        : [{lat: waypoint.lat, lon: waypoints[index - 1].lon}, waypoint],
    );
    const waypointIndexes = waypoints.map((_waypoint, index) => 2 * index);
    return {points, waypointIndexes, cues: listCues(points.length)};
  },
  [GEO_PATHS.trackCues]({polyline}) {
    const pointCount = decodePolyline(polyline).length;
    return {
      cues: listCues(pointCount),
      matchedRanges: [{startIndex: 0, endIndex: pointCount - 1}],
    };
  },
};

/** Starts a stand-in for the routing backend, whose roads run along meridians and parallels. */
export function setUpRoutingServer() {
  const state = {url: '', requestCount: 0, failure: undefined};
  const server = createServer(async (request, response) => {
    const body = JSON.parse((await readText(request)) || '{}');
    const createResponse = RESPONDERS[request.url.split('?')[0]];
    const error = createResponse
      ? state.failure
      : {status: 404, code: 'notFound'};
    state.requestCount++;
    response.writeHead(error?.status ?? 200, {
      'content-type': 'application/json',
      connection: 'close',
    });
    response.end(JSON.stringify(error ? {error} : createResponse(body)));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    state.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    state.failure = undefined;
    state.requestCount = 0;
  });
  afterAll(() => {
    server.close();
  });
  return state;
}
