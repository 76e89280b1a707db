import {convertToRadians, wrapAngleDeg} from '../geo/angle';
import type {GeoPoint} from '../geo/point';
import {getLongitudeScale} from '../geo/projection';
import type {Task} from '../task';
import {POINT_BATCH_SIZE, type RoutePath} from './routePath';

/** Returns, for each segment, the sum of the changes of direction before it, to either side. */
function* accumulateTurningRad(points: readonly GeoPoint[]): Task<number[]> {
  const totalsRad = [];
  let totalRad = 0;
  let previousHeadingRad = 0;
  let lonScale = 1;
  for (let index = 0; index < points.length - 1; index++) {
    const from = points[index];
    const to = points[index + 1];
    if (index % POINT_BATCH_SIZE === 0) {
      lonScale = getLongitudeScale(from.lat);
      yield index / points.length;
    }
    if (to.lat !== from.lat || to.lon !== from.lon) {
      const headingRad = Math.atan2(
        wrapAngleDeg(to.lon - from.lon) * lonScale,
        to.lat - from.lat,
      );
      const changeRad = Math.abs(headingRad - previousHeadingRad);
      totalRad += changeRad > Math.PI ? 2 * Math.PI - changeRad : changeRad;
      previousHeadingRad = headingRad;
    }
    totalsRad.push(totalRad);
  }
  return totalsRad;
}

/**
 * Returns the inner points within `radiusM` of which the line turns by at least
 * `minAngleDeg` in total. It errs only toward returning too many.
 */
export function* listCurveIndexes(
  {points, distancesM}: RoutePath,
  radiusM: number,
  minAngleDeg: number,
): Task<number[]> {
  const totalsRad = yield* accumulateTurningRad(points);
  const minAngleRad = convertToRadians(minAngleDeg);
  const indexes = [];
  let firstSegment = 0;
  let lastSegment = 0;
  for (let index = 1; index < totalsRad.length; index++) {
    const startM = distancesM[index] - radiusM;
    const endM = distancesM[index] + radiusM;
    while (distancesM[firstSegment + 1] < startM) {
      firstSegment++;
    }
    while (
      lastSegment + 1 < totalsRad.length &&
      distancesM[lastSegment + 1] <= endM
    ) {
      lastSegment++;
    }
    if (totalsRad[lastSegment] - totalsRad[firstSegment] >= minAngleRad) {
      indexes.push(index);
    }
    if (index % POINT_BATCH_SIZE === 0) {
      yield 1;
    }
  }
  return indexes;
}
