import truncate from 'lodash/truncate';
import {measureDistanceM} from '../../geo/point';
import {
  analyzeRoute,
  measureGeometry,
  type RouteDraft,
  type RouteGeometry,
} from '../../routes/analyzeRoute';
import {MAX_ROUTE_NAME_LENGTH} from '../../routes/route';
import {scaleProgress, type Task} from '../../task';
import {ImportError} from '../importError';
import type {GpxDocument} from './readGpx';
import {removePlaceholderElevations} from './removePlaceholderElevations';

const MAX_TRACK_GAP_M = 1000;
const FOOT_TYPE_PATTERN = /run|hik|walk|jog/i;

/** Whether joining the tracks would draw a straight line of more than 1 km. */
export function hasDistantTracks({tracks}: GpxDocument): boolean {
  return tracks.slice(0, -1).some(({points}, index) => {
    const nextStart = tracks[index + 1].points[0];
    return (
      measureDistanceM(points[points.length - 1], nextStart) > MAX_TRACK_GAP_M
    );
  });
}

export function* measureTracks({tracks}: GpxDocument): Task<RouteGeometry[]> {
  const geometries = [];
  for (const {points} of tracks) {
    geometries.push(yield* measureGeometry(points));
  }
  return geometries;
}

/** Joins the tracks in document order. Throws `ImportError`. */
export function* convertGpxToRoute(
  {name, tracks, instructions}: GpxDocument,
  fallbackName: string,
): Task<RouteDraft> {
  // concat copies memory, whereas flatMap would block while it visits each point.
  const [firstPoints, ...otherPoints] = tracks.map(track => track.points);
  const points = yield* scaleProgress(
    removePlaceholderElevations(firstPoints.concat(...otherPoints)),
    0,
    0.05,
  );
  if (
    points.every(({lat, lon}) => lat === points[0].lat && lon === points[0].lon)
  ) {
    throw new ImportError('singlePosition');
  }
  return {
    ...(yield* scaleProgress(analyzeRoute(points, instructions), 0.05, 1)),
    name: truncate(name ?? fallbackName, {
      length: MAX_ROUTE_NAME_LENGTH,
      omission: '…',
    }),
    source: 'gpx',
    // Of the two bike profiles, gravel may use more ways, so it matches more tracks.
    routingProfile: FOOT_TYPE_PATTERN.test(tracks[0].type ?? '')
      ? 'foot'
      : 'gravel',
  };
}
