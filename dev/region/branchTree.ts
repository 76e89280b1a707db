import FlatQueue from 'flatqueue';
import {CELL_COUNT, getCell, getCellCenter, listNeighbors} from './grid';
import {type Position, measureSpanM, roundCorners, warpPosition} from './plane';

const NO_CELL = -1;

type StepCost = (fromCell: number, toCell: number, lengthM: number) => number;

/** The cheapest path from every grid cell to a set of lines, found with Dijkstra's algorithm. */
export class BranchTree {
  private readonly parents = new Int32Array(CELL_COUNT).fill(NO_CELL);
  private readonly rootPositions: Map<number, Position>;

  constructor(rootVertices: Position[], getStepCost: StepCost) {
    this.rootPositions = new Map(
      rootVertices.map(position => [getCell(position), position]),
    );
    const costs = new Float64Array(CELL_COUNT).fill(Infinity);
    const queue = new FlatQueue<number>();
    for (const cell of this.rootPositions.keys()) {
      costs[cell] = 0;
      queue.push(cell, 0);
    }
    for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
      for (const neighbor of listNeighbors(cell)) {
        const lengthM = measureSpanM(
          getCellCenter(cell),
          getCellCenter(neighbor),
        );
        const cost = costs[cell] + getStepCost(cell, neighbor, lengthM);
        if (cost < costs[neighbor]) {
          costs[neighbor] = cost;
          this.parents[neighbor] = cell;
          queue.push(neighbor, cost);
        }
      }
    }
  }

  /** Returns the cells from `startCell` to its root. */
  tracePath(startCell: number): number[] {
    const cells = [];
    for (let cell = startCell; cell !== NO_CELL; cell = this.parents[cell]) {
      cells.push(cell);
    }
    return cells;
  }

  /** Returns smooth lines from `startCells` to their roots, split where they merge. */
  traceBranches(startCells: number[]): Position[][] {
    const visitedCells = new Set<number>();
    const junctions = new Set(startCells);
    for (const path of startCells.map(cell => this.tracePath(cell))) {
      junctions.add(
        path.find(cell => visitedCells.has(cell)) ?? path[path.length - 1],
      );
      path.forEach(cell => visitedCells.add(cell));
    }
    return [...junctions]
      .map(junction => this.tracePath(junction))
      .filter(path => path.length > 1)
      .map(path => {
        const endIndex = path.findIndex(
          (cell, index) => index > 0 && junctions.has(cell),
        );
        return this.createLine(path.slice(0, endIndex + 1));
      });
  }

  createLine(cells: number[]): Position[] {
    const line = cells.map(
      cell => this.rootPositions.get(cell) ?? warpPosition(getCellCenter(cell)),
    );
    return roundCorners(roundCorners(line));
  }
}
