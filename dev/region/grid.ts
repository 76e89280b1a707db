import clamp from 'lodash/clamp';
import {interpolateValue} from '../../src/domain/interpolateValue';
import type {Position} from './plane';

/** The terrain extends this far from the center in each direction. */
export const REGION_RADIUS_M = 16_000;
const CELL_SIZE_M = 100;

const COLUMN_COUNT = (2 * REGION_RADIUS_M) / CELL_SIZE_M + 1;

export const CELL_COUNT = COLUMN_COUNT ** 2;

const NEIGHBOR_OFFSETS = [
  1,
  COLUMN_COUNT - 1,
  COLUMN_COUNT,
  COLUMN_COUNT + 1,
].flatMap(offset => [offset, -offset]);

function convertToGridCoordinate(valueM: number): number {
  return clamp((valueM + REGION_RADIUS_M) / CELL_SIZE_M, 0, COLUMN_COUNT - 2);
}

export function getCell([x, y]: Position): number {
  return (
    Math.round(convertToGridCoordinate(y)) * COLUMN_COUNT +
    Math.round(convertToGridCoordinate(x))
  );
}

export function getCellCenter(cell: number): Position {
  return [
    (cell % COLUMN_COUNT) * CELL_SIZE_M - REGION_RADIUS_M,
    Math.floor(cell / COLUMN_COUNT) * CELL_SIZE_M - REGION_RADIUS_M,
  ];
}

/** A cell on the border has none. */
export function listNeighbors(cell: number): number[] {
  const isOnBorder = getCellCenter(cell).some(
    valueM => Math.abs(valueM) === REGION_RADIUS_M,
  );
  return isOnBorder ? [] : NEIGHBOR_OFFSETS.map(offset => cell + offset);
}

/** Interpolates bilinearly between the `values` of the surrounding cells. */
export function sampleGrid(values: Float32Array, [x, y]: Position): number {
  const [column, row] = [
    convertToGridCoordinate(x),
    convertToGridCoordinate(y),
  ];
  const cell = Math.floor(row) * COLUMN_COUNT + Math.floor(column);
  const northCell = cell + COLUMN_COUNT;
  return interpolateValue(
    interpolateValue(values[cell], values[cell + 1], column % 1),
    interpolateValue(values[northCell], values[northCell + 1], column % 1),
    row % 1,
  );
}
