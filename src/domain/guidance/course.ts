import sortedIndex from 'lodash/sortedIndex';
import sortedIndexBy from 'lodash/sortedIndexBy';
import type {Cue} from '../../../contract/geo';
import {type GeoPoint, measureDistanceM} from '../geo/point';
import {
  getPathLengthM,
  interpolatePosition,
  type RoutePath,
} from '../routes/routePath';

/** A rider who misses a turn is matched to the corner itself, and has not passed its cue. */
const CUE_PASSED_M = 5;
const MAX_LOOP_GAP_M = 200;
const EXIT_SEARCH_STEP_M = 20;
const MAX_EXIT_SEARCH_M = 3000;

/** A line with its cues: a route, or the way back to one. */
export interface Course extends RoutePath {
  cues: Cue[];
}

/** In meters from the start of a course. */
export interface ProgressRange {
  startM: number;
  endM: number;
}

export interface UpcomingCue {
  cue: Cue;
  /** The index in `Course.cues`. */
  cueIndex: number;
  /** From the rider, along the course. */
  distanceM: number;
}

export function findNextCue(
  {cues, distancesM}: Course,
  progressM: number,
): UpcomingCue | undefined {
  const index = sortedIndex(distancesM, progressM - CUE_PASSED_M);
  const cueIndex = sortedIndexBy<{index: number}>(cues, {index}, 'index');
  const cue = cues.at(cueIndex);
  return (
    cue && {
      cue,
      cueIndex,
      distanceM: Math.max(0, distancesM[cue.index] - progressM),
    }
  );
}

export function isLoop({points}: RoutePath): boolean {
  return (
    measureDistanceM(points[0], points[points.length - 1]) <= MAX_LOOP_GAP_M
  );
}

/**
 * Returns the progress up to which `path` stays within `radiusM` of its point at
 * `startM`. A recorded track can wind for hundreds of meters where its author stood still.
 */
export function findExitM(
  path: RoutePath,
  startM: number,
  radiusM: number,
): number {
  const center = interpolatePosition(path, startM);
  const endM = Math.min(startM + MAX_EXIT_SEARCH_M, getPathLengthM(path));
  for (let exitM = startM; exitM < endM; exitM += EXIT_SEARCH_STEP_M) {
    const point = interpolatePosition(path, exitM + EXIT_SEARCH_STEP_M);
    if (measureDistanceM(center, point) > radiusM) {
      return exitM;
    }
  }
  return endM;
}

export function slicePath(
  path: RoutePath,
  {startM, endM}: ProgressRange,
): GeoPoint[] {
  return [
    interpolatePosition(path, startM),
    ...path.points.slice(
      sortedIndex(path.distancesM, startM),
      sortedIndex(path.distancesM, endM),
    ),
    interpolatePosition(path, endM),
  ];
}
