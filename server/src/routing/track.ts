import sortedIndex from 'lodash/sortedIndex';
import {
  type Position,
  accumulateDistancesM,
  createRuler,
} from '../region/geometry';

/** A matched position that is further than this from every point is not on the track. */
const MAX_OFFSET_M = 50;
/** How many meters of offset weigh as much as one meter along the track. */
const PROGRESS_WEIGHT = 0.05;
const BEARING_BASELINE_M = 25;

/** A line that may pass the same position more than once. */
export class Track {
  readonly distancesM: number[];

  constructor(readonly line: Position[]) {
    this.distancesM = accumulateDistancesM(line);
  }

  /** Finds `position` from `startIndex` on, at the pass that is closest to `expectedDistanceM`. */
  locatePosition(
    position: Position,
    startIndex: number,
    expectedDistanceM: number,
  ): number | undefined {
    const ruler = createRuler(position);
    let bestIndex: number | undefined;
    let minCost = Infinity;
    for (let index = startIndex; index < this.line.length; index++) {
      const offsetM = ruler.distance(position, this.line[index]);
      const cost =
        offsetM +
        PROGRESS_WEIGHT * Math.abs(this.distancesM[index] - expectedDistanceM);
      if (offsetM <= MAX_OFFSET_M && cost < minCost) {
        bestIndex = index;
        minCost = cost;
      }
    }
    return bestIndex;
  }

  /** Returns the change of direction at `index`, from 0 to 180 degrees. */
  measureTurnDeg(index: number): number {
    const {line, distancesM} = this;
    const before =
      line[
        sortedIndex(distancesM, distancesM[index] - BEARING_BASELINE_M) - 1
      ] ?? line[0];
    const after =
      line[sortedIndex(distancesM, distancesM[index] + BEARING_BASELINE_M)] ??
      line[line.length - 1];
    const ruler = createRuler(line[index]);
    const changeDeg = Math.abs(
      ruler.bearing(line[index], after) - ruler.bearing(before, line[index]),
    );
    return Math.min(changeDeg, 360 - changeDeg);
  }

  /** Returns the indexes of both ends, and of points between them at least `spacingM` apart. */
  listSpacedIndexes(spacingM: number): number[] {
    const indexes = [0];
    for (let index = 1; index < this.line.length - 1; index++) {
      const previous = this.line[indexes[indexes.length - 1]];
      if (
        createRuler(previous).distance(previous, this.line[index]) >= spacingM
      ) {
        indexes.push(index);
      }
    }
    return [...indexes, this.line.length - 1];
  }
}
