import range from 'lodash/range';
import round from 'lodash/round';
import {
  MAX_SEGMENT_ELEVATION_COUNT,
  type SegmentDraft,
} from '../../../contract/segments';
import type {Sample} from '../activity/activity';
import {listTrackPoints} from '../activity/listTrackPoints';
import {encodePolyline} from '../geo/polyline';
import {isInPrivacyZone, type PrivacyZone} from '../privacyZones';
import {createProfile, interpolateElevationM} from '../routes/elevationProfile';
import {listShapeIndexes} from '../routes/listShapeIndexes';
import {
  getPathLengthM,
  interpolatePosition,
  measurePath,
} from '../routes/routePath';
import type {Task} from '../task';
import {getSegmentPath} from './segmentPath';

const SHAPE_TOLERANCE_M = 1.5;
const PRIVACY_CHECK_SPACING_M = 25;

/** Returns the line and the elevations of a stretch of an activity. */
export function* cutSegment(
  samples: readonly Sample[],
): Task<Pick<SegmentDraft, 'polyline' | 'elevationsM'>> {
  const points = listTrackPoints(samples);
  if (points.length === 0) {
    return {polyline: '', elevationsM: []};
  }
  const path = yield* measurePath(points);
  const profile = yield* createProfile(path);
  const indexes = yield* listShapeIndexes(points, SHAPE_TOLERANCE_M);
  const elevationCount = Math.min(profile.length, MAX_SEGMENT_ELEVATION_COUNT);
  const spacingM = getPathLengthM(path) / (elevationCount - 1);
  return {
    polyline: encodePolyline(indexes.map(index => points[index])),
    elevationsM: range(elevationCount).map(index =>
      round(interpolateElevationM(profile, index * spacingM), 1),
    ),
  };
}

/** Also checks between the points, because a straight road has none. */
export function entersPrivacyZone(
  segment: Pick<SegmentDraft, 'polyline'>,
  zones: readonly PrivacyZone[],
): boolean {
  const path = getSegmentPath(segment);
  return [
    ...range(0, path.lengthM, PRIVACY_CHECK_SPACING_M),
    path.lengthM,
  ].some(distanceM =>
    isInPrivacyZone(interpolatePosition(path, distanceM), zones),
  );
}
