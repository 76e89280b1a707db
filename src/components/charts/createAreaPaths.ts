import {scaleLinear} from 'd3-scale';
import {area} from 'd3-shape';
import {downsampleEvenly} from '../../domain/downsample';
import type {Size} from '../../domain/geo/projection';

const MAX_POINT_COUNT = 400;
/** Keeps the line's stroke inside the chart. */
const TOP_INSET = 2;
/** The share of the height below the lowest value, so that it still has a fill. */
const BASE_FRACTION = 0.1;

/** Evenly spaced values. `null` is a gap. */
export type ChartValues = readonly (number | null)[];

export interface ValueAxis {
  /** The value at the bottom edge. By default the axis fits the values. */
  baseline?: number;
  /** The smallest range that the axis covers, so that noise does not fill the chart. */
  minSpan?: number;
}

/** Returns SVG path data, which is empty if `values` has only gaps. */
export function createAreaPaths(
  values: ChartValues,
  {width, height}: Size,
  {baseline, minSpan = 0}: ValueAxis = {},
): {linePath: string; areaPath: string} {
  const points = downsampleEvenly(values, MAX_POINT_COUNT);
  const readings = points.filter(value => value !== null);
  const min = baseline ?? Math.min(...readings);
  const max = Math.max(...readings, min + minSpan);
  const bottom = baseline === undefined ? height * (1 - BASE_FRACTION) : height;
  const scaleX = scaleLinear([0, points.length - 1], [0, width]);
  const scaleY = scaleLinear([min, max], [bottom, TOP_INSET]);

  const createArea = area<number | null>()
    .defined(value => value !== null)
    .x((_value, index) => scaleX(index))
    .y0(height)
    .y1(value => scaleY(Number(value)));
  return {
    linePath: createArea.lineY1()(points) ?? '',
    areaPath: createArea(points) ?? '',
  };
}
