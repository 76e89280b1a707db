import {array, type InferType, number, object, string} from 'yup';
import {polylineSchema, type positionSchema} from './geo';

export const SEGMENT_SPORTS = ['ride', 'run'] as const;
export const MAX_SEGMENT_NAME_LENGTH = 100;
export const MIN_SEGMENT_DISTANCE_M = 100;
export const MAX_SEGMENT_DISTANCE_M = 100_000;
export const MAX_SEGMENT_ELEVATION_COUNT = 100;
export const NEARBY_RADIUS_M = 25_000;
const MAX_POLYLINE_LENGTH = 50_000;

const nameSchema = string()
  .trim()
  .max(MAX_SEGMENT_NAME_LENGTH)
  // PostgreSQL cannot store U+0000 in text.
  .matches(/^[^\0]+$/);
const visibilitySchema = string().oneOf(['private', 'public'] as const);

export const segmentDraftSchema = object({
  name: nameSchema.required(),
  sport: string().oneOf(SEGMENT_SPORTS).required(),
  visibility: visibilitySchema.default('private'),
  /** From the start to the finish. */
  polyline: polylineSchema.max(MAX_POLYLINE_LENGTH).required(),
  /** Evenly spaced from the start to the finish; empty if unknown. */
  elevationsM: array(number().min(-1000).max(10_000).required())
    .max(MAX_SEGMENT_ELEVATION_COUNT)
    .default([]),
});

export const segmentChangesSchema = object({
  name: nameSchema,
  visibility: visibilitySchema,
});

export type SegmentDraft = InferType<typeof segmentDraftSchema>;
export type SegmentChanges = InferType<typeof segmentChangesSchema>;
export type NearbyQuery = InferType<typeof positionSchema>;

export interface Segment extends SegmentDraft {
  /** The line and the sport of an id never change. */
  id: string;
  /** Relative to the requesting account. */
  source: 'own' | 'service' | 'community';
  start: {lat: number; lon: number};
  distanceM: number;
  /** The account's times at the connected service. */
  pbS?: number;
  recentS?: number;
  /** When an import last found that `recentS` had changed. */
  recentChangedAt?: string;
}

export interface SegmentListResponse {
  segments: Segment[];
}

export interface NearbySegmentsResponse extends SegmentListResponse {
  /** `segments` has every visible segment that starts within this distance. */
  completeRadiusM: number;
}

export interface SegmentImportResponse {
  /** The segments of these services stay as they were. */
  failedServiceNames: string[];
}
