import type {
  GeoErrorCode,
  RouteRequest,
  RouteResponse,
  RoutingProfile,
} from '../../../contract/geo';
import {createGeoError} from '../region/geoError';
import {
  type Position,
  accumulateDistancesM,
  createRuler,
  decodeLine,
  divideSegment,
} from '../region/geometry';
import {convertManeuvers, createCue} from './cues';
import {ELEVATION_INTERVAL_M, createElevationProfile} from './elevationProfile';
import {type Leg, SHAPE_PRECISION, getActor} from './valhalla';

const COSTING: Record<RoutingProfile, object> = {
  road: {
    costing: 'bicycle',
    costing_options: {
      bicycle: {
        bicycle_type: 'road',
        use_roads: 0.8,
        use_hills: 0.5,
        avoid_bad_surfaces: 1,
        maneuver_penalty: 30,
        service_penalty: 60,
      },
    },
  },
  gravel: {
    costing: 'bicycle',
    costing_options: {
      bicycle: {
        bicycle_type: 'mountain',
        use_roads: 0.1,
        use_hills: 0.5,
        avoid_bad_surfaces: 0.1,
        maneuver_penalty: 15,
      },
    },
  },
  foot: {
    costing: 'pedestrian',
    costing_options: {pedestrian: {max_hiking_difficulty: 3, use_hills: 1}},
  },
};

const VALHALLA_ERRORS: {
  pattern: RegExp;
  code: GeoErrorCode;
  message: string;
}[] = [
  {
    pattern: /No suitable edges/,
    code: 'noRoadNearby',
    message:
      'A waypoint is more than 1000 m from a way that the profile may use',
  },
  {
    pattern: /No path could be found|unconnected regions/,
    code: 'noRoute',
    message: 'No way that the profile may use connects the waypoints',
  },
];

/** A long straight gets extra points, so that the profile shows the hills along it. */
const MAX_POINT_SPACING_M = 100;
const SNAP_TOLERANCE_M = 1;

export function createRouteQuery({
  profile,
  waypoints,
  headingDeg,
}: RouteRequest): object {
  return {
    ...COSTING[profile],
    // `via` keeps the route in one leg, so a turn or U-turn at a waypoint has a maneuver.
    locations: waypoints.map((waypoint, index) => ({
      ...waypoint,
      type: 'via',
      heading: index === 0 ? headingDeg : undefined,
    })),
    directions_type: 'maneuvers',
    elevation_interval: ELEVATION_INTERVAL_M,
  };
}

/** A route can pass a waypoint again later, so the first of the nearest positions counts. */
function findWaypointIndexes(
  line: Position[],
  {waypoints}: RouteRequest,
): number[] {
  let index = 0;
  const innerIndexes = waypoints.slice(1, -1).map(({lat, lon}) => {
    const ruler = createRuler([lon, lat]);
    const distancesM = line
      .slice(index)
      .map(position => ruler.distance(position, [lon, lat]));
    const minDistanceM = distancesM.reduce((first, second) =>
      Math.min(first, second),
    );
    index += distancesM.findIndex(
      distanceM => distanceM <= minDistanceM + SNAP_TOLERANCE_M,
    );
    return index;
  });
  return [0, ...innerIndexes, line.length - 1];
}

function convertLeg(leg: Leg, request: RouteRequest): RouteResponse {
  const shape = decodeLine(leg.shape, SHAPE_PRECISION);
  const line: Position[] = [];
  const lineIndexes: number[] = [];
  shape.forEach((position, index) => {
    lineIndexes.push(line.length);
    line.push(
      ...divideSegment(
        position,
        shape[index + 1] ?? position,
        MAX_POINT_SPACING_M,
      ),
    );
  });
  const distancesM = accumulateDistancesM(line);
  const getElevationM = createElevationProfile(leg.elevation ?? []);
  return {
    points: line.map(([lon, lat], index) => ({
      lat,
      lon,
      ele: getElevationM(distancesM[index]),
    })),
    waypointIndexes: findWaypointIndexes(line, request),
    cues: [
      ...convertManeuvers(leg.maneuvers).map(cue => ({
        ...cue,
        index: lineIndexes[cue.index],
      })),
      createCue({index: line.length - 1, turn: 'arrive'}),
    ],
  };
}

export async function planRoute(
  regionDirectory: string,
  request: RouteRequest,
): Promise<RouteResponse> {
  const {trip} = await getActor(regionDirectory)
    .route(createRouteQuery(request))
    .catch(error => {
      const knownError = VALHALLA_ERRORS.find(({pattern}) =>
        pattern.test(error.message),
      );
      throw knownError
        ? createGeoError(knownError.code, knownError.message)
        : error;
    });
  return convertLeg(trip.legs[0], request);
}
