import range from 'lodash/range';
import {measurePathLengthM} from '../../src/domain/geo/point';
import {decodePolyline, encodePolyline} from '../../src/domain/geo/polyline';
import {
  getPathLengthM,
  interpolatePosition,
  measurePath,
} from '../../src/domain/routes/routePath';
import {completeTask} from '../../src/domain/task';
import {createActivityData} from './activityFixtures';
import {createPoints} from './routeFixtures';

/** A road heading north, with `SPRINT` from 500 m to 1,500 m. */
export const ROAD = createPoints([0, -500], [0, 3000]);
export const SPRINT = createPoints([0, 0], [0, 1000]);

export function createSegmentDraft(points = SPRINT, values = {}) {
  return {
    name: 'Sprint',
    sport: 'ride',
    visibility: 'private',
    polyline: encodePolyline(points),
    elevationsM: [],
    ...values,
  };
}

/** The id is the name. */
export function createSegment(points = SPRINT, values = {}) {
  const draft = createSegmentDraft(points, values);
  return {
    id: draft.name,
    source: 'community',
    start: decodePolyline(draft.polyline)[0],
    distanceM: measurePathLengthM(points),
    ...draft,
  };
}

/** Returns the samples of following `points` at a constant speed. */
export function createTrackSamples(points, speedMs = 10, intervalS = 1) {
  const path = completeTask(measurePath(points));
  const durationS = Math.round(getPathLengthM(path) / speedMs);
  return range(0, durationS + 1, intervalS).map(t => ({
    t: t + 1,
    distanceM: t * speedMs,
    speedMs,
    ...interpolatePosition(path, t * speedMs),
  }));
}

export async function cacheSegments({runtime}, segments) {
  await runtime.repositories.segments.updateCache({
    segments,
    removedIds: [],
    starredIds: [],
    timeMs: 0,
  });
  await runtime.effortFinder.updateEfforts();
}

/** Imports an activity and waits until it has been searched. */
export async function importTrack({runtime}, samples, activity = {}) {
  await runtime.activities.importActivity({
    ...createActivityData([], activity),
    samples,
  });
  await runtime.effortFinder.updateEfforts();
}
