import type {Profile} from '../profile';
import {deriveHrZones, derivePowerZones, findZoneIndex} from '../zones';
import {
  type Effort,
  listTargetTypes,
  TARGET_RANGES_PCT,
  type TargetType,
  type WorkoutItem,
} from './workout';

export type Thresholds = Pick<Profile, 'ftpW' | 'maxHr' | 'thresholdSpeedMs'>;

/** In watts, beats per minute or meters per second. */
export interface TargetBand {
  low: number;
  high: number;
}

export type TargetStatus = 'under' | 'on' | 'over';

export const THRESHOLD_FIELDS = {
  power: 'ftpW',
  hr: 'maxHr',
  pace: 'thresholdSpeedMs',
} as const;

/** The half-width of the band around a single target value, as a fraction of it. */
const TOLERANCES = {power: 0.05, hr: 0.02, pace: 0.02};

const ZONE_BOUNDS_PCT = {
  power: derivePowerZones(100),
  hr: deriveHrZones(100),
  pace: [0, 76, 86, 95, 104, 111, 121],
};

export function getThreshold(
  target: TargetType,
  thresholds: Thresholds,
): number | undefined {
  return thresholds[THRESHOLD_FIELDS[target]];
}

export function listMissingThresholds(
  items: readonly WorkoutItem[],
  thresholds: Thresholds,
): TargetType[] {
  return listTargetTypes(items).filter(
    target => getThreshold(target, thresholds) === undefined,
  );
}

export function getMidpoint({low, high}: TargetBand): number {
  return (low + high) / 2;
}

export function isRamp({mode}: Pick<Effort, 'mode'>): boolean {
  return mode === 'rampUp' || mode === 'rampDown';
}

/** Returns the value to aim for when `fraction` of the step is done. */
export function getTargetPct(effort: Effort, fraction: number): number {
  const {low, high, mode} = effort;
  if (!isRamp(effort)) {
    return getMidpoint(effort);
  }
  return low + (high - low) * (mode === 'rampUp' ? fraction : 1 - fraction);
}

export function getEffortZoneIndex(effort: Effort): number {
  return findZoneIndex(ZONE_BOUNDS_PCT[effort.target], getMidpoint(effort));
}

/** Returns the whole range of `effort`. Absent if its threshold is unknown. */
export function resolveRange(
  {target, low, high}: Effort,
  thresholds: Thresholds,
): TargetBand | undefined {
  const threshold = getThreshold(target, thresholds);
  return threshold === undefined
    ? undefined
    : {low: (low * threshold) / 100, high: (high * threshold) / 100};
}

/** Returns what counts as on target when `fraction` of the step is done. */
export function resolveBand(
  effort: Effort,
  fraction: number,
  thresholds: Thresholds,
): TargetBand | undefined {
  if (effort.mode === 'free') {
    return undefined;
  }
  if (effort.mode === 'steady' && effort.low < effort.high) {
    return resolveRange(effort, thresholds);
  }
  const targetPct = getTargetPct(effort, fraction);
  const marginPct = targetPct * TOLERANCES[effort.target];
  return resolveRange(
    {...effort, low: targetPct - marginPct, high: targetPct + marginPct},
    thresholds,
  );
}

export function scaleEffort<T extends Effort>(
  effort: T,
  intensityPct: number,
): T {
  const {max} = TARGET_RANGES_PCT[effort.target];
  return {
    ...effort,
    low: Math.min(max, (effort.low * intensityPct) / 100),
    high: Math.min(max, (effort.high * intensityPct) / 100),
  };
}

export function getTargetStatus(
  target: TargetType,
  value: number,
  band: TargetBand,
): TargetStatus {
  // Watts and beats are compared as they are displayed, in whole numbers.
  const [actual, low, high] = [value, band.low, band.high].map(number =>
    target === 'pace' ? number : Math.round(number),
  );
  if (actual < low) {
    return 'under';
  }
  return actual > high ? 'over' : 'on';
}
