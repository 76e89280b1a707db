import {array, boolean, type InferType, number, object, string} from 'yup';
import {activityIdSchema} from './files';
import {latitudeSchema, longitudeSchema, polylineSchema} from './geo';

export const POINT_INTERVAL_MS = 5000;
export const MAX_BATCH_POINT_COUNT = 600;
/** Counted from the newest point. */
export const SHARE_LIFETIME_MS = 24 * 60 * 60 * 1000;
const MAX_ROUTE_SECTION_COUNT = 1000;
const MAX_ENCODED_ROUTE_LENGTH = 100_000;

export const LIVE_FIELDS = [
  'position',
  'route',
  'distance',
  'movingTime',
  'speed',
  'ascent',
  'heartRate',
  'power',
  'cadence',
] as const;

export type LiveField = (typeof LIVE_FIELDS)[number];

const fieldsSchema = array(string().oneOf(LIVE_FIELDS).required()).max(
  LIVE_FIELDS.length,
);
const timeSchema = number().integer().min(0).max(Number.MAX_SAFE_INTEGER);

const pointSchema = object({
  /** Identifies and orders the points of a share. It is never compared with the server's clock. */
  timeMs: timeSchema.required(),
  status: string().oneOf(['recording', 'paused', 'finished']).required(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  distanceM: number(),
  movingS: number(),
  speedMs: number(),
  ascentM: number(),
  hr: number(),
  powerW: number(),
  cadence: number(),
});

export const shareRequestSchema = object({
  activityId: activityIdSchema,
  fields: fieldsSchema.required(),
});

/** An absent property keeps its value. */
export const shareSettingsSchema = object({
  fields: fieldsSchema,
  /** While false, viewers receive no data. */
  isActive: boolean(),
  sport: string().oneOf(['ride', 'run', 'indoorRide'] as const),
  units: string().oneOf(['metric', 'imperial'] as const),
  /** Viewers receive no value of a point whose `timeMs` is lower. */
  trackStartMs: timeSchema,
  /** The sections of the planned route, as encoded polylines with 5 decimals. */
  route: array(polylineSchema.required())
    .max(MAX_ROUTE_SECTION_COUNT)
    .test(
      'encodedLength',
      `route must total at most ${MAX_ENCODED_ROUTE_LENGTH} characters`,
      (sections = []) => sections.join('').length <= MAX_ENCODED_ROUTE_LENGTH,
    ),
});

export const pointBatchSchema = object({
  points: array(pointSchema.required())
    .min(1)
    .max(MAX_BATCH_POINT_COUNT)
    .required(),
  /** How long the newest point has waited on the phone. */
  ageMs: number().min(0).max(SHARE_LIFETIME_MS).default(0),
});

export type LivePoint = InferType<typeof pointSchema>;
export type PointBatch = InferType<typeof pointBatchSchema>;
export type ShareRequest = InferType<typeof shareRequestSchema>;
export type ShareSettings = InferType<typeof shareSettingsSchema>;

export interface ShareResponse {
  token: string;
  url: string;
}

export type TrackPosition = [timeMs: number, lat: number, lon: number];

/** The data of a viewer's `update` event. */
export interface ViewerUpdate extends Pick<ShareSettings, 'sport' | 'units'> {
  /** A snapshot replaces the viewer's track and route; any other update extends the track. */
  isSnapshot: boolean;
  isActive: boolean;
  fields: LiveField[];
  track: TrackPosition[];
  route: [lat: number, lon: number][][];
  latestPoint?: LivePoint & {ageMs: number};
}

const POINT_KEYS_BY_FIELD: Record<LiveField, (keyof LivePoint)[]> = {
  position: ['lat', 'lon'],
  route: [],
  distance: ['distanceM'],
  movingTime: ['movingS'],
  speed: ['speedMs'],
  ascent: ['ascentM'],
  heartRate: ['hr'],
  power: ['powerW'],
  cadence: ['cadence'],
};

/** The phone applies this before sending, and the server again before answering. */
export function pickSharedValues(
  point: LivePoint,
  fields: readonly LiveField[],
): LivePoint {
  const keys = fields.flatMap(field => POINT_KEYS_BY_FIELD[field]);
  return {
    timeMs: point.timeMs,
    status: point.status,
    ...Object.fromEntries(keys.map(key => [key, point[key]])),
  };
}
