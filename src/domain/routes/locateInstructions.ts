import Flatbush from 'flatbush';
import sortBy from 'lodash/sortBy';
import sortedUniqBy from 'lodash/sortedUniqBy';
import type {Cue, Turn} from '../../../contract/geo';
import {type GeoPoint, measureDistanceM, movePoint} from '../geo/point';
import type {Task} from '../task';
import {measureTurnAngleDeg} from './geometricCues';
import {POINT_BATCH_SIZE, type RoutePath} from './routePath';

/** Half the diagonal of the square in which points count as passing an instruction. */
const SEARCH_RADIUS_M = 40;
const MIN_CONFIRMING_ANGLE_DEG = 25;
const TURN_SIGNS: Partial<Record<Turn, number>> = {
  left: -1,
  sharpLeft: -1,
  right: 1,
  sharpRight: 1,
};

/** A cue that has a position but no point index yet. */
export interface Instruction {
  position: GeoPoint;
  cue: Omit<Cue, 'index'>;
}

/** A run of consecutive points near an instruction. */
interface Pass {
  nearestIndex: number;
  distanceM: number;
  lastIndex: number;
}

function indexInstructions(instructions: readonly Instruction[]): Flatbush {
  const spatialIndex = new Flatbush(instructions.length);
  for (const {position} of instructions) {
    const southWest = movePoint(position, SEARCH_RADIUS_M, 225);
    const northEast = movePoint(position, SEARCH_RADIUS_M, 45);
    spatialIndex.add(
      southWest.lon,
      southWest.lat,
      northEast.lon,
      northEast.lat,
    );
  }
  spatialIndex.finish();
  return spatialIndex;
}

function recordPass(passes: Pass[], index: number, distanceM: number): void {
  const pass = passes.at(-1);
  if (pass?.lastIndex !== index - 1) {
    passes.push({nearestIndex: index, distanceM, lastIndex: index});
    return;
  }
  pass.lastIndex = index;
  if (distanceM < pass.distanceM) {
    pass.nearestIndex = index;
    pass.distanceM = distanceM;
  }
}

/** Returns the passes of each instruction. */
function* findPasses(
  points: readonly GeoPoint[],
  instructions: readonly Instruction[],
): Task<Pass[][]> {
  const spatialIndex = indexInstructions(instructions);
  const passLists = instructions.map((): Pass[] => []);
  for (let index = 0; index < points.length; index++) {
    const {lat, lon} = points[index];
    for (const match of spatialIndex.search(lon, lat, lon, lat)) {
      const {position} = instructions[match];
      const distanceM = measureDistanceM(position, points[index]);
      recordPass(passLists[match], index, distanceM);
    }
    if (index % POINT_BATCH_SIZE === 0) {
      yield index / points.length;
    }
  }
  return passLists;
}

/** Prefers the passes at which the line turns to the side that `turn` names. */
function listCandidateIndexes(
  path: RoutePath,
  passes: Pass[],
  turn: Turn,
): number[] {
  const sign = TURN_SIGNS[turn] ?? 0;
  const indexes = passes.map(({nearestIndex}) => nearestIndex);
  const confirmedIndexes = indexes.filter(
    index =>
      sign * measureTurnAngleDeg(path, index) >= MIN_CONFIRMING_ANGLE_DEG,
  );
  return confirmedIndexes.length > 0 ? confirmedIndexes : indexes;
}

/**
 * Attaches each instruction to a point, and drops those away from the path. At a
 * junction that the path passes twice, the pass after the previous cue is taken.
 */
export function* locateInstructions(
  path: RoutePath,
  instructions: readonly Instruction[],
): Task<Cue[]> {
  if (instructions.length === 0) {
    return [];
  }
  const passLists = yield* findPasses(path.points, instructions);
  const cues: Cue[] = [];
  for (const [instructionIndex, {cue}] of instructions.entries()) {
    const passes = passLists[instructionIndex];
    const candidates = listCandidateIndexes(path, passes, cue.turn);
    const previousIndex = cues.at(-1)?.index ?? -1;
    const index =
      candidates.find(candidate => candidate > previousIndex) ??
      candidates.at(0);
    if (index !== undefined) {
      cues.push({...cue, index});
    }
    yield 1;
  }
  const innerCues = cues.filter(
    ({index}) => index > 0 && index < path.points.length - 1,
  );
  return sortedUniqBy(sortBy(innerCues, 'index'), 'index');
}
