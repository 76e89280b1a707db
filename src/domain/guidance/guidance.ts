import type {GeoPoint} from '../geo/point';

/** `locating`: no fix yet. `approaching`: the rider has not reached the course yet. */
export type GuidanceStatus =
  'locating' | 'approaching' | 'onRoute' | 'wrongWay' | 'offRoute' | 'arrived';

/** The rider's state on a course. It has a constant size and is stored as JSON every second. */
export interface Guidance {
  status: GuidanceStatus;
  /** The distance along the course of the last match. */
  progressM: number;
  /** The `progressM` of the first match, or of one that skipped over half of the course. */
  joinedAtM?: number;
  /** The rider's position at the last match. */
  matchedPosition?: GeoPoint;
  lastFixT?: number;
  headingDeg?: number;
  /** The position from which the next heading is measured. */
  headingOrigin?: GeoPoint;
  /** Present while fixes have no match. */
  deviationStartT?: number;
  /** Where the rider began to move against the course. */
  reversalOrigin?: GeoPoint;
  /** Where the rider began to follow a distant part of the course. */
  rejoinOrigin?: GeoPoint;
  /** No cue up to this progress is announced in advance again. */
  preparedUntilM?: number;
  /** No cue up to this progress is announced again. */
  announcedUntilM?: number;
}

export const INITIAL_GUIDANCE: Guidance = {status: 'locating', progressM: 0};

export function needsWayBack(status: GuidanceStatus): boolean {
  return status === 'approaching' || status === 'offRoute';
}
