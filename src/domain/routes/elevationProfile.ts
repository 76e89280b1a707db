import clamp from 'lodash/clamp';
import sortedIndexBy from 'lodash/sortedIndexBy';
import type {ProfilePoint} from '../activity/grade';
import type {Task} from '../task';
import {getPathLengthM, POINT_BATCH_SIZE, type RoutePath} from './routePath';

const SAMPLE_SPACING_M = 40;
/** Bounds the cost of a profile: beyond 200 km the spacing grows instead. */
const MAX_INTERVAL_COUNT = 5000;
/** A smaller change of direction is noise. */
const MIN_REVERSAL_M = 2;

export interface RouteProfilePoint extends ProfilePoint {
  /** From the start of the route. */
  ascentM: number;
}

function interpolateBetweenPoints(
  from: ProfilePoint,
  to: ProfilePoint,
  distanceM: number,
): number {
  const runM = to.distanceM - from.distanceM;
  return runM > 0
    ? from.eleM + ((to.eleM - from.eleM) * (distanceM - from.distanceM)) / runM
    : to.eleM;
}

/** Points without elevation are bridged. Returns no sample if fewer than two have one. */
function* sampleElevations(
  {points, distancesM}: RoutePath,
  spacingM: number,
  sampleCount: number,
): Task<number[]> {
  const elevationsM: number[] = [];
  let previous: ProfilePoint | undefined;
  let knownCount = 0;
  for (let index = 0; index < points.length; index++) {
    const eleM = points[index].ele;
    if (eleM !== undefined) {
      const current = {distanceM: distancesM[index], eleM};
      previous ??= current;
      while (elevationsM.length * spacingM <= current.distanceM) {
        const distanceM = elevationsM.length * spacingM;
        elevationsM.push(
          interpolateBetweenPoints(previous, current, distanceM),
        );
      }
      previous = current;
      knownCount++;
    }
    if (index % POINT_BATCH_SIZE === 0) {
      yield index / points.length;
    }
  }
  while (previous && elevationsM.length < sampleCount) {
    elevationsM.push(previous.eleM);
  }
  return knownCount < 2 ? [] : elevationsM;
}

/** A triangular filter over three samples. It keeps both ends and a constant grade. */
function smoothElevations(elevationsM: number[]): number[] {
  return elevationsM.map((eleM, index) =>
    index === 0 || index === elevationsM.length - 1
      ? eleM
      : (elevationsM[index - 1] + 2 * eleM + elevationsM[index + 1]) / 4,
  );
}

function accumulateAscent(
  elevationsM: number[],
  spacingM: number,
): RouteProfilePoint[] {
  let countedEleM = elevationsM[0];
  let direction = 0;
  let ascentM = 0;
  return elevationsM.map((eleM, index) => {
    const changeM = eleM - countedEleM;
    if (changeM * direction > 0 || Math.abs(changeM) >= MIN_REVERSAL_M) {
      direction = Math.sign(changeM);
      ascentM += Math.max(changeM, 0);
      countedEleM = eleM;
    }
    return {distanceM: index * spacingM, eleM, ascentM};
  });
}

/** Returns evenly spaced, smoothed points, or none for a path without elevation or length. */
export function* createProfile(path: RoutePath): Task<RouteProfilePoint[]> {
  const lengthM = getPathLengthM(path);
  if (lengthM === 0) {
    return [];
  }
  const intervalCount = Math.min(
    Math.ceil(lengthM / SAMPLE_SPACING_M),
    MAX_INTERVAL_COUNT,
  );
  const spacingM = lengthM / intervalCount;
  const samples = yield* sampleElevations(path, spacingM, intervalCount + 1);
  return accumulateAscent(smoothElevations(samples), spacingM);
}

/** `profile` has at least two points. Beyond its ends, the elevation is constant. */
export function interpolateElevationM(
  profile: readonly ProfilePoint[],
  distanceM: number,
): number {
  const index = clamp(
    sortedIndexBy(profile, {distanceM, eleM: 0}, point => point.distanceM),
    1,
    profile.length - 1,
  );
  const from = profile[index - 1];
  const to = profile[index];
  return interpolateBetweenPoints(
    from,
    to,
    clamp(distanceM, from.distanceM, to.distanceM),
  );
}
