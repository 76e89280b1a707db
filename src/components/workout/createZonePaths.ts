import clamp from 'lodash/clamp';
import type {Size} from '../../domain/geo/projection';
import {getEffortZoneIndex, getTargetPct} from '../../domain/workouts/targets';
import {
  getTimelineDurationS,
  type TimelineStep,
} from '../../domain/workouts/timeline';

/** A stroke of twice this width, with round joins, gives the bars their corners. */
export const CORNER_RADIUS = 1.5;

const BAR_GAP = 1.5;
const MIN_LEVEL = 0.15;
/** The level at the top edge. Sprints are cut off, so that they do not flatten the rest. */
const TOP_LEVEL_RANGE = {min: 1.15, max: 1.6};

/** The percentages that are drawn at level 0 and at level 1. */
const LEVEL_SCALES_PCT = {
  power: {base: 0, threshold: 100},
  hr: {base: 35, threshold: 90},
  pace: {base: 40, threshold: 100},
};

function getLevel(step: TimelineStep, fraction: number): number {
  const {base, threshold} = LEVEL_SCALES_PCT[step.target];
  const level = (getTargetPct(step, fraction) - base) / (threshold - base);
  return clamp(level, MIN_LEVEL, TOP_LEVEL_RANGE.max);
}

/** Returns one SVG path per zone index, so that the view count does not grow with the steps. */
export function createZonePaths(
  steps: readonly TimelineStep[],
  {width, height}: Size,
): Map<number, string> {
  const widthPerSecond = width / getTimelineDurationS(steps);
  const topLevel = Math.max(
    TOP_LEVEL_RANGE.min,
    ...steps.flatMap(step => [getLevel(step, 0), getLevel(step, 1)]),
  );
  const bottom = height - CORNER_RADIUS;
  const paths = new Map<number, string>();
  for (const step of steps) {
    const barWidth = step.plannedS * widthPerSecond;
    const inset = Math.min(CORNER_RADIUS + BAR_GAP / 2, barWidth / 2);
    const left = step.startS * widthPerSecond + inset;
    const right = left + barWidth - 2 * inset;
    const [leftTop, rightTop] = [0, 1].map(
      fraction =>
        bottom -
        (getLevel(step, fraction) / topLevel) * (bottom - CORNER_RADIUS),
    );
    const zoneIndex = getEffortZoneIndex(step);
    const bar = `M${left} ${bottom}V${leftTop}L${right} ${rightTop}V${bottom}Z`;
    paths.set(zoneIndex, (paths.get(zoneIndex) ?? '') + bar);
  }
  return paths;
}
