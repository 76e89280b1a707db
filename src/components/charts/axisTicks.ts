import {scaleLinear, scaleUtc} from 'd3-scale';
import range from 'lodash/range';
import rangeRight from 'lodash/rangeRight';
import {downsampleEvenly} from '../../domain/downsample';
import type {UnitSystem} from '../../domain/units';
import {formatDuration} from '../../i18n/formatNumber';
import {
  formatQuantity,
  getUnitLabel,
  getUnitSize,
} from '../../i18n/formatQuantity';
import {getAxisFraction} from './getAxisFraction';

const TICK_COUNT = 4;
/** On a small phone, closer labels would touch. */
const MIN_TICK_GAP = 0.25;
/** The last label ends at its tick instead of being centered on it. */
const MIN_LAST_TICK_GAP = 0.3;

export interface AxisTick {
  /** From 0 at the left edge to 1 at the right. */
  fraction: number;
  label: string;
}

/** Labels some of the evenly spaced points of a line, including the first and the last. */
export function listPointTicks(
  pointCount: number,
  formatLabel: (index: number) => string,
): AxisTick[] {
  // Four labels cannot be evenly spaced on five points.
  const tickCount = pointCount === 5 ? 3 : TICK_COUNT;
  return downsampleEvenly(range(pointCount), tickCount).map(index => ({
    fraction: getAxisFraction(index, pointCount),
    label: formatLabel(index),
  }));
}

/** Labels the centers of evenly spaced bars, counting back from the last. */
export function listBarTicks(
  barCount: number,
  formatLabel: (index: number) => string,
): AxisTick[] {
  const stride = Math.max(1, Math.floor(barCount / TICK_COUNT));
  return rangeRight(barCount - 1, -1, -stride).map(index => ({
    fraction: (index + 0.5) / barCount,
    label: formatLabel(index),
  }));
}

/** `roundTicks` are evenly spaced from 0. Returns those that have room, and one at the end. */
function fitTicks(roundTicks: AxisTick[], endLabel: string): AxisTick[] {
  const stride = Math.ceil(MIN_TICK_GAP / (roundTicks.at(1)?.fraction ?? 1));
  return [
    {fraction: 0, label: '0'},
    ...roundTicks.filter(
      ({fraction}, index) =>
        index > 0 && index % stride === 0 && fraction <= 1 - MIN_LAST_TICK_GAP,
    ),
    {fraction: 1, label: endLabel},
  ];
}

/** Returns round kilometers or miles, and the total. */
export function listDistanceTicks(
  distanceM: number,
  units: UnitSystem,
): AxisTick[] {
  const unitCount = distanceM / getUnitSize('distance', units);
  const scale = scaleLinear([0, unitCount], [0, 1]);
  return fitTicks(
    scale.ticks(TICK_COUNT).map(tick => ({
      fraction: scale(tick),
      label: `${tick} ${getUnitLabel('distance', units)}`,
    })),
    formatQuantity('distance', distanceM, units),
  );
}

/** Returns round minutes or hours, and the total. */
export function listDurationTicks(durationS: number): AxisTick[] {
  const scale = scaleUtc([0, durationS * 1000], [0, 1]);
  return fitTicks(
    scale.ticks(TICK_COUNT).map(tick => ({
      fraction: scale(tick),
      label: formatDuration(tick.getTime() / 1000),
    })),
    formatDuration(durationS),
  );
}
