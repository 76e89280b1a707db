import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type {Size} from '../geo/projection';
import {interpolateValue} from '../interpolateValue';
import {getMetric} from '../metrics/catalog';
import type {GraphicKind} from '../metrics/metric';
import type {
  DataScreenLayout,
  MetricTile,
  TileArrangement,
  TileSize,
} from './dataScreen';

export interface TileFrame extends Size {
  left: number;
  top: number;
}

interface TileRow {
  /** The relative widths of the row's tiles. */
  spans: number[];
  /** The relative height of the row. */
  weight: number;
}

const ROW_SPAN = 6;
/** From this width, as in landscape, a row holds twice as many tiles. */
const DOUBLE_ROW_WIDTH = 500;
/** A lower row has no room for a label and a figure that is readable at arm's length. */
const MIN_ROW_HEIGHT = 52;
/** Below this height, a figure gains more from a fourth column than it loses. */
const MIN_DENSE_ROW_HEIGHT = 44;

/** The width of a tile in sixths of a portrait row. */
const TILE_SPANS: Record<DataScreenLayout, Record<TileSize, number>> = {
  oneColumn: {s: 6, m: 6, l: 6},
  twoColumns: {s: 3, m: 3, l: 6},
  threeColumns: {s: 2, m: 2, l: 6},
  mixed: {s: 2, m: 3, l: 6},
};

const ROW_WEIGHTS: Record<TileSize, number> = {s: 0.85, m: 1, l: 1.5};
const LARGE_GRAPHIC_WEIGHTS: Record<GraphicKind, number> = {
  map: 3.4,
  profile: 1.75,
  chart: 1,
  bars: 1.25,
  dial: 1.5,
  gears: 1,
};

function getRowWeight({metricKey, size}: MetricTile): number {
  const {graphic} = getMetric(metricKey);
  return graphic && size === 'l'
    ? LARGE_GRAPHIC_WEIGHTS[graphic]
    : ROW_WEIGHTS[size];
}

function packRows(
  {layout, tiles}: TileArrangement,
  rowSpan: number,
): TileRow[] {
  const rows: TileRow[] = [];
  for (const tile of tiles) {
    const span = TILE_SPANS[layout][tile.size];
    const weight = getRowWeight(tile);
    const row = rows.at(-1);
    if (row && sum(row.spans) + span <= rowSpan) {
      row.spans.push(span);
      row.weight = Math.max(row.weight, weight);
    } else {
      rows.push({spans: [span], weight});
    }
  }
  return rows;
}

/** Packs small tiles into three columns, or four where banners and panels leave little `height`. */
function packDenseRows(
  tiles: MetricTile[],
  rowSpan: number,
  height: number,
): TileRow[] {
  const arrangement: TileArrangement = {layout: 'threeColumns', tiles};
  const rows = packRows(arrangement, rowSpan);
  const fourColumnRows = packRows(arrangement, (rowSpan * 4) / 3);
  const isTooLow = rows.length * MIN_DENSE_ROW_HEIGHT > height;
  return isTooLow && fourColumnRows.length < rows.length
    ? fourColumnRows
    : rows;
}

/** Narrow tiles cannot use more height than width, so a full-width tile gets the rest. */
function lowerHighRows(rows: TileRow[], {width, height}: Size): TileRow[] {
  if (rows.every(({spans}) => spans.length > 1)) {
    return rows;
  }
  const weightPerPoint = sumBy(rows, 'weight') / height;
  return rows.map(({spans, weight}) => {
    const tileWidth = (width * Math.max(...spans)) / sum(spans);
    const maxWeight = spans.length > 2 ? tileWidth * weightPerPoint : Infinity;
    return {spans, weight: Math.min(weight, maxWeight)};
  });
}

/** Moves the weights toward their mean, just far enough for the lowest row to be readable. */
function raiseLowRows(rows: TileRow[], height: number): TileRow[] {
  const totalWeight = sumBy(rows, 'weight');
  const meanWeight = totalWeight / rows.length;
  const minWeight = Math.min(...rows.map(({weight}) => weight));
  const deficit = (totalWeight * MIN_ROW_HEIGHT) / height - minWeight;
  const fraction =
    deficit > 0 ? deficit / Math.max(deficit, meanWeight - minWeight) : 0;
  return rows.map(({spans, weight}) => ({
    spans,
    weight: interpolateValue(weight, meanWeight, fraction),
  }));
}

/** Packs the tiles into rows in order. Where rows would be too low, it uses more columns. */
export function arrangeRows(
  {layout, tiles}: TileArrangement,
  {width, height}: Size,
): TileRow[] {
  const rowSpan = width >= DOUBLE_ROW_WIDTH ? 2 * ROW_SPAN : ROW_SPAN;
  const smallTiles = tiles.map((tile): MetricTile => ({...tile, size: 's'}));
  const arrangements: TileArrangement[] = [
    {layout, tiles},
    {layout: 'twoColumns', tiles},
    {layout: 'threeColumns', tiles},
    {layout: 'twoColumns', tiles: smallTiles},
  ];
  const rows =
    arrangements
      .map(arrangement => packRows(arrangement, rowSpan))
      .find(({length}) => length * MIN_ROW_HEIGHT <= height) ??
    packDenseRows(smallTiles, rowSpan, height);
  return raiseLowRows(lowerHighRows(rows, {width, height}), height);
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
  rows: TileRow[],
  size: Size,
  gap: number,
): TileFrame[] {
  const rowWeights = rows.map(row => row.weight);
  return divideLength(size.height, rowWeights, gap).flatMap((row, rowIndex) =>
    divideLength(size.width, rows[rowIndex].spans, gap).map(column => ({
      left: column.offset,
      top: row.offset,
      width: column.length,
      height: row.length,
    })),
  );
}

/** Returns the index of the frame that contains the point, or else of the nearest one. */
export function findNearestFrameIndex(
  frames: TileFrame[],
  {x, y}: {x: number; y: number},
): number {
  const distances = frames.map(({left, top, width, height}) =>
    Math.hypot(
      Math.max(left - x, 0, x - left - width),
      Math.max(top - y, 0, y - top - height),
    ),
  );
  return distances.indexOf(Math.min(...distances));
}
