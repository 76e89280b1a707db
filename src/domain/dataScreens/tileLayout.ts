import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type {Size} from '../geo/projection';
import type {DataScreen, DataScreenLayout, TileSize} from './dataScreen';

export interface TileFrame extends Size {
  left: number;
  top: number;
}

const ROW_SPAN = 6;
const LARGE_ROW_WEIGHT = 1.5;

/** The width of a tile in sixths of a portrait row. */
const TILE_SPANS: Record<DataScreenLayout, Record<TileSize, number>> = {
  oneColumn: {s: 6, m: 6, l: 6},
  twoColumns: {s: 3, m: 3, l: 6},
  threeColumns: {s: 2, m: 2, l: 6},
  mixed: {s: 2, m: 3, l: 6},
};

interface Cell {
  span: number;
  isLarge: boolean;
}

function packRows(cells: Cell[], rowSpan: number): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of cells) {
    const row = rows.at(-1);
    if (row && sumBy(row, 'span') + cell.span <= rowSpan) {
      row.push(cell);
    } else {
      rows.push([cell]);
    }
  }
  return rows;
}

/** Divides `totalLength` in proportion to `weights`, with `gap` between parts. */
function divideLength(
  totalLength: number,
  weights: number[],
  gap: number,
): {offset: number; length: number}[] {
  const lengthPerWeight = (totalLength + gap) / sum(weights);
  return weights.map((weight, index) => ({
    offset: sum(weights.slice(0, index)) * lengthPerWeight,
    length: weight * lengthPerWeight - gap,
  }));
}

/** Returns one frame per tile. Rows stretch, so the tiles always fill `size`. */
export function computeTileFrames(
  {layout, tiles}: Pick<DataScreen, 'layout' | 'tiles'>,
  size: Size,
  gap: number,
): TileFrame[] {
  const isLandscape = size.width > size.height;
  const rows = packRows(
    tiles.map(tile => ({
      span: TILE_SPANS[layout][tile.size],
      isLarge: tile.size === 'l',
    })),
    isLandscape ? 2 * ROW_SPAN : ROW_SPAN,
  );
  const rowWeights = rows.map(row =>
    row.some(cell => cell.isLarge) ? LARGE_ROW_WEIGHT : 1,
  );
  return divideLength(size.height, rowWeights, gap).flatMap((row, rowIndex) => {
    const spans = rows[rowIndex].map(cell => cell.span);
    return divideLength(size.width, spans, gap).map(column => ({
      left: column.offset,
      top: row.offset,
      width: column.length,
      height: row.length,
    }));
  });
}
