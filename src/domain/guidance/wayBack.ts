import minBy from 'lodash/minBy';
import {wrapAngleDeg} from '../geo/angle';
import {type GeoPoint, measureBearingDeg, measureDistanceM} from '../geo/point';
import {interpolatePosition} from '../routes/routePath';
import {type IndexedCourse, listNearestProjections} from './courseIndex';
import type {Guidance} from './guidance';
import {getJoinableRange, getReachableRange} from './matching';

/** A rider is led to the start unless another part of the route is nearer by this much. */
const START_PREFERENCE_M = 500;
const DETOUR_OVERLAP_M = 200;

/** The straight line from the rider to where the route is best joined. */
export interface WayBack {
  origin: GeoPoint;
  target: GeoPoint;
  /** Farther along the route, so that a way by road turns onto it in the right direction. */
  detourTarget: GeoPoint;
  distanceM: number;
  bearingDeg: number;
  /** Relative to the heading, positive to the right. Absent without a heading. */
  relativeBearingDeg?: number;
}

/** Returns the progress of the nearest point that is neither ridden already nor far ahead on the route. */
function findTargetM(
  guidance: Guidance,
  course: IndexedCourse,
  position: GeoPoint,
): number {
  const isApproaching = guidance.status === 'approaching';
  const startM = guidance.progressM;
  const endM = Math.min(
    getJoinableRange(course, guidance).endM,
    isApproaching
      ? Infinity
      : getReachableRange(course, guidance, position).endM,
  );
  const nearest = minBy(
    listNearestProjections(course, position, {startM, endM}),
    'offsetM',
  );
  const maxOffsetM =
    measureDistanceM(position, interpolatePosition(course, startM)) -
    (isApproaching ? START_PREFERENCE_M : 0);
  return nearest && nearest.offsetM < maxOffsetM ? nearest.progressM : startM;
}

export function findWayBack(
  guidance: Guidance,
  course: IndexedCourse,
  origin: GeoPoint,
): WayBack {
  const {headingDeg} = guidance;
  const targetM = findTargetM(guidance, course, origin);
  const target = interpolatePosition(course, targetM);
  const bearingDeg = measureBearingDeg(origin, target);
  return {
    origin,
    target,
    detourTarget: interpolatePosition(course, targetM + DETOUR_OVERLAP_M),
    distanceM: measureDistanceM(origin, target),
    bearingDeg,
    relativeBearingDeg:
      headingDeg === undefined
        ? undefined
        : wrapAngleDeg(bearingDeg - headingDeg),
  };
}
