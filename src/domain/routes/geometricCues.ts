import type {Cue, Turn} from '../../../contract/geo';
import {wrapAngleDeg} from '../geo/angle';
import {measureBearingDeg, measureDistanceM} from '../geo/point';
import {scaleProgress, type Task} from '../task';
import {listShapeIndexes} from './listShapeIndexes';
import {interpolatePosition, type RoutePath} from './routePath';

const SHAPE_TOLERANCE_M = 8;
/** Directions are measured over this distance before and after a point. */
const BASELINE_M = 25;
/** A baseline whose ends are closer than this is GPS drift at a stop. */
const MIN_DISPLACEMENT_M = 15;
const MIN_TURN_DEG = 45;
const MIN_SHARP_TURN_DEG = 120;
const MIN_U_TURN_DEG = 165;
const VERTEX_BATCH_SIZE = 100;

interface Bend {
  index: number;
  angleDeg: number;
}

/** Returns the change of direction at a point: positive to the right, 0 if unknown. */
export function measureTurnAngleDeg(path: RoutePath, index: number): number {
  const point = path.points[index];
  const before = interpolatePosition(path, path.distancesM[index] - BASELINE_M);
  const after = interpolatePosition(path, path.distancesM[index] + BASELINE_M);
  if (
    measureDistanceM(before, point) < MIN_DISPLACEMENT_M ||
    measureDistanceM(point, after) < MIN_DISPLACEMENT_M
  ) {
    return 0;
  }
  return wrapAngleDeg(
    measureBearingDeg(point, after) - measureBearingDeg(before, point),
  );
}

function classifyTurn(angleDeg: number): Turn {
  if (Math.abs(angleDeg) >= MIN_U_TURN_DEG) {
    return 'uTurn';
  }
  if (Math.abs(angleDeg) >= MIN_SHARP_TURN_DEG) {
    return angleDeg > 0 ? 'sharpRight' : 'sharpLeft';
  }
  return angleDeg > 0 ? 'right' : 'left';
}

/** Nearby bends to the same side are one corner; its sharpest point represents it. */
function addBend(bends: Bend[], bend: Bend, {distancesM}: RoutePath): void {
  const previous = bends.at(-1);
  const isSameCorner =
    previous !== undefined &&
    previous.angleDeg * bend.angleDeg > 0 &&
    distancesM[bend.index] - distancesM[previous.index] < BASELINE_M;
  if (!isSameCorner) {
    bends.push(bend);
  } else if (Math.abs(bend.angleDeg) > Math.abs(previous.angleDeg)) {
    bends[bends.length - 1] = bend;
  }
}

/** Returns a cue without text for each corner. It cannot tell a junction from a tight bend. */
export function* createGeometricCues(path: RoutePath): Task<Cue[]> {
  const indexes = yield* scaleProgress(
    listShapeIndexes(path.points, SHAPE_TOLERANCE_M),
    0,
    0.5,
  );
  const bends: Bend[] = [];
  for (let vertex = 1; vertex < indexes.length - 1; vertex++) {
    const index = indexes[vertex];
    const angleDeg = measureTurnAngleDeg(path, index);
    if (Math.abs(angleDeg) >= MIN_TURN_DEG) {
      addBend(bends, {index, angleDeg}, path);
    }
    if (vertex % VERTEX_BATCH_SIZE === 0) {
      yield 0.5 + vertex / indexes.length / 2;
    }
  }
  return bends.map(({index, angleDeg}) => ({
    index,
    turn: classifyTurn(angleDeg),
    text: '',
  }));
}
