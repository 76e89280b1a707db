import CheapRuler from 'cheap-ruler';
import type {Cue, Turn} from '../../../contract/geo';
import {wrapAngleDeg} from '../geo/angle';
import {scaleProgress, type Task, visitItems} from '../task';
import {listCurveIndexes} from './listCurveIndexes';
import {interpolatePosition, type RoutePath} from './routePath';

/** Directions are measured over this distance before and after a point. */
const BASELINE_M = 25;
/** A baseline whose ends are closer than this is GPS drift at a stop. */
const MIN_DISPLACEMENT_M = 15;
const MIN_TURN_DEG = 45;
const MIN_SHARP_TURN_DEG = 120;
const MIN_U_TURN_DEG = 165;

type Point = [lon: number, lat: number];

interface Bend {
  index: number;
  angleDeg: number;
}

/** Returns the change of direction at a point: positive to the right, 0 if unknown. */
export function measureTurnAngleDeg(path: RoutePath, index: number): number {
  const {lat, lon} = path.points[index];
  const start = interpolatePosition(path, path.distancesM[index] - BASELINE_M);
  const end = interpolatePosition(path, path.distancesM[index] + BASELINE_M);
  const before: Point = [start.lon, start.lat];
  const point: Point = [lon, lat];
  const after: Point = [end.lon, end.lat];
  const ruler = new CheapRuler(lat, 'meters');
  if (
    ruler.distance(before, point) < MIN_DISPLACEMENT_M ||
    ruler.distance(point, after) < MIN_DISPLACEMENT_M
  ) {
    return 0;
  }
  return wrapAngleDeg(
    ruler.bearing(point, after) - ruler.bearing(before, point),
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
    listCurveIndexes(path, BASELINE_M, MIN_TURN_DEG),
    0,
    0.5,
  );
  const bends: Bend[] = [];
  const findBends = visitItems(indexes, index => {
    const angleDeg = measureTurnAngleDeg(path, index);
    if (Math.abs(angleDeg) >= MIN_TURN_DEG) {
      addBend(bends, {index, angleDeg}, path);
    }
  });
  yield* scaleProgress(findBends, 0.5, 1);
  return bends.map(({index, angleDeg}) => ({
    index,
    turn: classifyTurn(angleDeg),
    text: '',
  }));
}
