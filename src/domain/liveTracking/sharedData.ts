import without from 'lodash/without';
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

const MAX_ROUTE_POINT_COUNT = 2000;

export function createLivePoint(
  {status, sample, activityStatistics}: Recording,
  timeMs: number,
): LivePoint {
  const {lat, lon, speedMs, hr, powerW, cadence} = sample;
  const {distanceM, movingS, ascentM} = activityStatistics;
  const point = {timeMs, status, lat, lon, distanceM, movingS, ascentM};
  return status === 'finished'
    ? point
    : {...point, speedMs, hr, powerW, cadence};
}

/** Removes every value that must not leave the phone. */
export function redactPoint(
  point: LivePoint,
  fields: readonly LiveField[],
  zones: readonly PrivacyZone[],
): LivePoint {
  const isHidden = hasPosition(point) && isInPrivacyZone(point, zones);
  return pickSharedValues(
    point,
    isHidden ? without(fields, 'position') : fields,
  );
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
