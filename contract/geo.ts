// Routing, cues and place search. Tiles are in tiles.ts, offline areas in offlineMaps.ts.
import {type InferType, array, number, object, string, tuple} from 'yup';

export const GEO_PATHS = {
  /** GET, returns `RegionResponse`. */
  region: '/region',
  /** POST `RouteRequest`, returns `RouteResponse`. */
  route: '/routing/route',
  /** POST `TrackCuesRequest`, returns `TrackCuesResponse`. */
  trackCues: '/routing/cues',
  /** GET with the query `PlaceSearchRequest`, returns `PlaceSearchResponse`. */
  places: '/places',
} as const;

export const MAX_WAYPOINT_COUNT = 200;
export const MAX_TRACK_POINT_COUNT = 50_000;
export const MAX_ROUTE_DISTANCE_M = 2_000_000;
export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 100;
/** The polyline format spends at most 6 characters on a coordinate. */
const MAX_POLYLINE_LENGTH = MAX_TRACK_POINT_COUNT * 12;

/** The `code` of an error response, with its HTTP status. */
export const GEO_ERROR_STATUSES = {
  /** The position lies outside the imported region. */
  outsideRegion: 422,
  /** A waypoint is too far from any way that the profile may use. */
  noRoadNearby: 422,
  /** No way connects the waypoints. */
  noRoute: 422,
  /** Beyond `MAX_ROUTE_DISTANCE_M` or `MAX_TRACK_POINT_COUNT`. */
  routeTooLong: 422,
  /** Beyond `MAX_OFFLINE_AREA_BYTES`. */
  areaTooLarge: 422,
  /** No region is imported, or an engine is not installed. */
  mapUnavailable: 503,
} as const;

export type GeoErrorCode = keyof typeof GEO_ERROR_STATUSES;

export const ROUTING_PROFILES = ['road', 'gravel', 'foot'] as const;

export type RoutingProfile = (typeof ROUTING_PROFILES)[number];

export const TURNS = [
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'keepLeft',
  'keepRight',
  'uTurn',
  'roundabout',
  'ferry',
  'arrive',
] as const;

export type Turn = (typeof TURNS)[number];

export interface Cue {
  /** The index of the route point at which the turn is made. */
  index: number;
  /** The wording of an imported file. If it is empty, the app formats the other fields. */
  text: string;
  turn: Turn;
  /** The street after the turn. */
  streetName?: string;
  /** Counted from 1. */
  roundaboutExit?: number;
}

/** In degrees. */
export type BoundingBox = [
  west: number,
  south: number,
  east: number,
  north: number,
];

export const latitudeSchema = number().min(-90).max(90);
export const longitudeSchema = number().min(-180).max(180);
const profileSchema = string().oneOf(ROUTING_PROFILES).required();

export const positionSchema = object({
  lat: latitudeSchema.required(),
  lon: longitudeSchema.required(),
});

export const boundingBoxSchema = tuple([
  longitudeSchema.required(),
  latitudeSchema.required(),
  longitudeSchema.required(),
  latitudeSchema.required(),
]).test(
  'order',
  '${path} must be in the order west, south, east, north',
  bbox => !bbox || (bbox[0] <= bbox[2] && bbox[1] <= bbox[3]),
);

/** Google's polyline format with 5 decimals. */
export const polylineSchema = string()
  .max(MAX_POLYLINE_LENGTH)
  .matches(/^[?-~]+$/, '${path} must be an encoded polyline');

export interface RegionResponse {
  name: string;
  bbox: BoundingBox;
  /** The largest settlement, where a map without a position opens. */
  center: {lat: number; lon: number};
  hasElevation: boolean;
}

export const routeRequestSchema = object({
  profile: profileSchema,
  waypoints: array(positionSchema.required())
    .min(2)
    .max(MAX_WAYPOINT_COUNT)
    .required(),
  /** The direction of travel at the first waypoint. */
  headingDeg: number().min(0).max(360),
});

export type RouteRequest = InferType<typeof routeRequestSchema>;

export interface RouteResponse {
  /** `ele` is already smoothed, and absent where the region has no elevation. */
  points: {lat: number; lon: number; ele?: number}[];
  /** Where each waypoint joined the road, as an index into `points`. */
  waypointIndexes: number[];
  /** In ascending order of `index`. The last one is `arrive`. */
  cues: Cue[];
}

export const trackCuesRequestSchema = object({
  profile: profileSchema,
  polyline: polylineSchema.required(),
});

export type TrackCuesRequest = InferType<typeof trackCuesRequestSchema>;

export interface TrackCuesResponse {
  /** Indexes refer to the request's points. The last cue is `arrive`. */
  cues: Cue[];
  /** The sections that follow known ways. The others have no cues. */
  matchedRanges: {startIndex: number; endIndex: number}[];
}

export const placeSearchRequestSchema = object({
  query: string()
    .trim()
    .min(MIN_PLACE_QUERY_LENGTH)
    .max(MAX_PLACE_QUERY_LENGTH)
    .required(),
  /** Places near `lat` and `lon` rank higher. The default is the region's center. */
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export type PlaceSearchRequest = InferType<typeof placeSearchRequestSchema>;

export type PlaceKind =
  | 'city'
  | 'town'
  | 'village'
  | 'locality'
  | 'street'
  | 'peak'
  | 'pass'
  | 'water'
  | 'park'
  | 'station'
  | 'food'
  | 'lodging'
  | 'bikeShop'
  | 'landmark';

export interface Place {
  name: string;
  kind: PlaceKind;
  /** The nearest settlement, which tells equal names apart. */
  settlementName?: string;
  lat: number;
  lon: number;
  /** From the position of the request. */
  distanceM: number;
}

export interface PlaceSearchResponse {
  /** The best match first. */
  places: Place[];
}
