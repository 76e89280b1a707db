import {type GeoPoint, measureBearingDeg, measureDistanceM} from '../geo/point';
import {MAX_FIX_AGE_S} from '../recording/gpsOdometer';
import type {Recording} from '../recording/recording';
import type {Guidance} from './guidance';

/** A slower receiver reports a random heading. */
const MIN_HEADING_SPEED_MS = 1.5;
/** Long enough that 5 m of position noise does not reverse a heading. */
const HEADING_BASELINE_M = 20;

export interface GuidanceFix {
  t: number;
  position: GeoPoint;
  speedMs: number;
  /** As reported by the receiver. */
  headingDeg?: number;
  /** The recording rejected it as a jump. It counts as time off route, but never as progress. */
  isOutlier?: boolean;
}

/** Absent without a signal. */
export function getGuidanceFix({
  odometer,
  sample,
}: Recording): GuidanceFix | undefined {
  const fix = odometer.outliers.at(-1) ?? odometer.recentFixes.at(-1);
  if (fix === undefined || sample.t - fix.timeS >= MAX_FIX_AGE_S) {
    return undefined;
  }
  return {
    t: sample.t,
    position: {lat: fix.lat, lon: fix.lon},
    speedMs: sample.speedMs ?? fix.speedMs ?? 0,
    headingDeg: fix.headingDeg,
    isOutlier: odometer.outliers.length > 0,
  };
}

/** Takes the receiver's heading while moving, and otherwise measures it from the positions. */
export function updateHeading(guidance: Guidance, fix: GuidanceFix): Guidance {
  const {position, headingDeg, speedMs} = fix;
  if (headingDeg !== undefined && speedMs >= MIN_HEADING_SPEED_MS) {
    return {...guidance, headingDeg, headingOrigin: position};
  }
  if (fix.isOutlier) {
    return {...guidance, headingOrigin: undefined};
  }
  const {headingOrigin = position} = guidance;
  if (measureDistanceM(headingOrigin, position) < HEADING_BASELINE_M) {
    return {...guidance, headingOrigin};
  }
  return {
    ...guidance,
    headingDeg: measureBearingDeg(headingOrigin, position),
    headingOrigin: position,
  };
}
