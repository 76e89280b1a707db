import minBy from 'lodash/minBy';
import {wrapAngleDeg} from '../geo/angle';
import {type GeoPoint, measureDistanceM} from '../geo/point';
import {getPathLengthM} from '../routes/routePath';
import {type Course, findExitM, isLoop, type ProgressRange} from './course';
import type {Projection} from './courseIndex';
import type {Guidance} from './guidance';

/** Skipping less of the course than this is cutting a corner, not leaving it. */
const MAX_SHORTCUT_M = 300;
/** The length of a winding course relative to the straight line. */
const MAX_WINDING_FACTOR = 2;
const DRIFT_RADIUS_M = 50;
const LOOP_END_LENGTH_M = 500;
const MAX_ALIGNED_ANGLE_DEG = 60;
const MIN_OPPOSED_ANGLE_DEG = 120;
/** The cost of a segment that points against the heading, in meters of offset. */
const OPPOSED_COST_M = 20;
/** Times the square root of a jump in progress: 100 m costs as much as 15 m of offset. */
const JUMP_COST_FACTOR = 1.5;
/** Passes whose offsets differ by less than this can be the same road. */
const SAME_ROAD_TOLERANCE_M = 15;
/** Projections whose progress differs by less than this belong to the same pass. */
const SAME_PASS_LENGTH_M = 50;

export function measureDisplacementM(
  origin: GeoPoint | undefined,
  position: GeoPoint,
): number {
  return origin ? measureDistanceM(origin, position) : 0;
}

/** An unknown heading agrees with every direction. */
function measureHeadingErrorDeg(
  {bearingDeg}: Projection,
  {headingDeg = bearingDeg}: Guidance,
): number {
  return Math.abs(wrapAngleDeg(headingDeg - bearingDeg));
}

export function isAligned(projection: Projection, guidance: Guidance): boolean {
  return measureHeadingErrorDeg(projection, guidance) <= MAX_ALIGNED_ANGLE_DEG;
}

export function isOpposed(projection: Projection, guidance: Guidance): boolean {
  return measureHeadingErrorDeg(projection, guidance) >= MIN_OPPOSED_ANGLE_DEG;
}

/** Excludes the end of a loop while the rider is still at its start. */
export function getJoinableRange(
  course: Course,
  {progressM}: Guidance,
): ProgressRange {
  const lengthM = getPathLengthM(course);
  const marginM = Math.min(LOOP_END_LENGTH_M, lengthM / 4);
  const isAtLoopStart = progressM < marginM && isLoop(course);
  return {startM: 0, endM: isAtLoopStart ? lengthM - marginM : Infinity};
}

/** Returns the part of the course that the rider can have reached since the last match. */
export function getReachableRange(
  course: Course,
  {progressM, matchedPosition}: Guidance,
  position: GeoPoint,
): ProgressRange {
  const reachM =
    MAX_SHORTCUT_M +
    MAX_WINDING_FACTOR * measureDisplacementM(matchedPosition, position);
  return {
    startM: progressM - reachM,
    endM: findExitM(course, progressM, DRIFT_RADIUS_M) + reachM,
  };
}

function predictProgressM(guidance: Guidance, position: GeoPoint): number {
  return (
    guidance.progressM +
    measureDisplacementM(guidance.matchedPosition, position)
  );
}

/** Continues from the last match, weighing offset, heading and the jump in progress. */
export function findContinuation(
  projections: Projection[],
  guidance: Guidance,
  position: GeoPoint,
): Projection | undefined {
  const expectedM = predictProgressM(guidance, position);
  return minBy(
    projections,
    projection =>
      projection.offsetM +
      OPPOSED_COST_M *
        (measureHeadingErrorDeg(projection, guidance) / 180) ** 2 +
      JUMP_COST_FACTOR * Math.sqrt(Math.abs(projection.progressM - expectedM)),
  );
}

/**
 * Matches without a recent match to continue from: by heading first, then by
 * offset, and among passes of the same road by the last known progress.
 */
export function findEntry(
  projections: Projection[],
  guidance: Guidance,
  position: GeoPoint,
): Projection | undefined {
  const forward = projections.filter(
    projection => !isOpposed(projection, guidance),
  );
  const candidates = forward.length > 0 ? forward : projections;
  const minOffsetM = minBy(candidates, 'offsetM')?.offsetM ?? 0;
  const expectedM = predictProgressM(guidance, position);
  const pass = minBy(
    candidates.filter(
      ({offsetM}) => offsetM <= minOffsetM + SAME_ROAD_TOLERANCE_M,
    ),
    ({progressM}) => Math.abs(progressM - expectedM),
  );
  return (
    pass &&
    minBy(
      candidates.filter(
        ({progressM}) =>
          Math.abs(progressM - pass.progressM) <= SAME_PASS_LENGTH_M,
      ),
      'offsetM',
    )
  );
}
