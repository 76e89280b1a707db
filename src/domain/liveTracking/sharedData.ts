import {
  type LiveField,
  type LivePoint,
  pickSharedValues,
} from '../../../contract/live';
import {type GeoPoint, hasPosition} from '../geo/point';
import {encodePolyline} from '../geo/polyline';
import {simplifyPath} from '../map/simplifyPath';
import {
  isInPrivacyZone,
  type PrivacyZone,
  splitAtPrivacyZones,
} from '../privacyZones';
import type {Recording} from '../recording/recording';
import {subtractTotals, type Visibility} from './visibility';

const MAX_ROUTE_POINT_COUNT = 2000;

/**
 * Inside a privacy zone a point has no readings and reports no pause, because both
 * reveal the distance covered. A start inside one yields no point, which hides its time.
 */
export function createLivePoint(
  {status, sample, activityStatistics}: Recording,
  visibility: Visibility,
  timeMs: number,
): LivePoint | undefined {
  const isFinished = status === 'finished';
  if (visibility.status === 'initial') {
    return isFinished ? {timeMs, status} : undefined;
  }
  if (visibility.status === 'hidden') {
    return {
      timeMs,
      status: isFinished ? status : 'recording',
      ...visibility.visibleTotals,
    };
  }
  const {lat, lon, hr, powerW, cadence} = sample;
  // A manual pause keeps the last sample, in which the athlete was moving.
  const speedMs = status === 'paused' ? 0 : sample.speedMs;
  const totals = subtractTotals(activityStatistics, visibility.hiddenTotals);
  const point = {timeMs, status, lat, lon, ...totals};
  return isFinished ? point : {...point, speedMs, hr, powerW, cadence};
}

/** Removes every value that must not leave the phone. */
export function redactPoint(
  point: LivePoint,
  fields: readonly LiveField[],
  zones: readonly PrivacyZone[],
): LivePoint {
  const isHidden = hasPosition(point) && isInPrivacyZone(point, zones);
  return pickSharedValues(point, isHidden ? [] : fields);
}

/** Returns the sections of a route that lie outside `zones`, as encoded polylines. */
export function encodeSharedRoute(
  points: readonly GeoPoint[],
  zones: readonly PrivacyZone[],
): string[] {
  return splitAtPrivacyZones(simplifyPath(points, MAX_ROUTE_POINT_COUNT), zones)
    .filter(section => section.length > 1)
    .map(encodePolyline);
}
