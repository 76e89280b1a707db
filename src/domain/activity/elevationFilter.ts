/**
 * Turns raw altitude into ascent and descent. The filter measures the noise of
 * its input and smooths in proportion, so that barometric altitude keeps small
 * hills and GPS altitude does not invent them.
 */

const NOISE_WINDOW_COUNT = 60;
/** The mean absolute second difference of white noise, in standard deviations. */
const SECOND_DIFFERENCE_PER_SIGMA = Math.sqrt(12 / Math.PI);
/** Bounds the effect of one spike on the noise estimate. */
const MAX_SECOND_DIFFERENCE_M = 10;
/** Altimeters settle after the start, so the first readings add no ascent. */
const WARM_UP_COUNT = 10;
/** The smoothing distance at 1 m of noise; it scales with the square root. */
const SMOOTHING_DISTANCE_M = 60;
const REVERSAL_SIGMA_COUNT = 10;
const MIN_REVERSAL_M = 2;
const MAX_REVERSAL_M = 8;
const MAX_TERRAIN_SLOPE = 0.5;
const JUMP_SIGMA_COUNT = 6;
const JUMP_TOLERANCE_M = 1;

interface ElevationReading {
  eleM: number;
  accuracyM?: number;
  /** Cumulative horizontal distance. */
  distanceM: number;
}

export interface ElevationFilter {
  rawEleM: number;
  /** The change in `rawEleM` at the previous reading. */
  rawStepM?: number;
  distanceM: number;
  readingCount: number;
  /** The estimated standard deviation of the input. */
  noiseM: number;
  smoothedEleM: number;
  /** The elevation up to which ascent or descent has been counted. */
  countedEleM: number;
  /** 1 while climbing, -1 while descending, 0 before either. */
  direction: number;
  /** The sum of all datum shifts. `smoothedEleM - offsetM` follows the terrain. */
  offsetM: number;
  /** What the latest reading added: ascent if positive, descent if negative. */
  changeM: number;
}

function createFilter({eleM, distanceM}: ElevationReading): ElevationFilter {
  return {
    rawEleM: eleM,
    distanceM,
    readingCount: 0,
    noiseM: 0,
    smoothedEleM: eleM,
    countedEleM: eleM,
    direction: 0,
    offsetM: 0,
    changeM: 0,
  };
}

/** Follows a change that is not terrain, such as a recalibration. */
function shiftDatum(
  filter: ElevationFilter,
  reading: ElevationReading,
): ElevationFilter {
  const shiftM = reading.eleM - filter.rawEleM;
  return {
    ...filter,
    rawEleM: reading.eleM,
    rawStepM: undefined,
    distanceM: reading.distanceM,
    smoothedEleM: filter.smoothedEleM + shiftM,
    countedEleM: filter.countedEleM + shiftM,
    offsetM: filter.offsetM + shiftM,
    changeM: 0,
  };
}

/** Terrain is smooth over a second, so second differences are mostly noise. */
function estimateNoiseM(filter: ElevationFilter, stepM: number): number {
  if (filter.rawStepM === undefined) {
    return filter.noiseM;
  }
  const sigmaM =
    Math.min(Math.abs(stepM - filter.rawStepM), MAX_SECOND_DIFFERENCE_M) /
    SECOND_DIFFERENCE_PER_SIGMA;
  const windowCount = Math.min(filter.readingCount, NOISE_WINDOW_COUNT);
  return filter.noiseM + (sigmaM - filter.noiseM) / windowCount;
}

/** Slow GPS drift escapes `noiseM` but shows in the reported accuracy. */
function getReversalThresholdM(noiseM: number, accuracyM = 0): number {
  return Math.min(
    Math.max(REVERSAL_SIGMA_COUNT * noiseM, accuracyM, MIN_REVERSAL_M),
    MAX_REVERSAL_M,
  );
}

function followTerrain(
  filter: ElevationFilter,
  {eleM, accuracyM, distanceM}: ElevationReading,
): ElevationFilter {
  const rawStepM = eleM - filter.rawEleM;
  const readingCount = filter.readingCount + 1;
  const noiseM = estimateNoiseM(filter, rawStepM);

  const runM = distanceM - filter.distanceM;
  const gain = Math.max(
    runM / (runM + SMOOTHING_DISTANCE_M * Math.sqrt(noiseM)),
    1 / readingCount,
  );
  const smoothedEleM =
    filter.smoothedEleM + gain * (eleM - filter.smoothedEleM);

  const pendingM = smoothedEleM - filter.countedEleM;
  const isWarmingUp = readingCount <= WARM_UP_COUNT;
  const isConfirmed =
    Math.sign(pendingM) === filter.direction ||
    Math.abs(pendingM) >= getReversalThresholdM(noiseM, accuracyM);
  const changeM = isConfirmed && !isWarmingUp ? pendingM : 0;

  return {
    rawEleM: eleM,
    rawStepM,
    distanceM,
    readingCount,
    noiseM,
    smoothedEleM,
    countedEleM: isWarmingUp ? smoothedEleM : filter.countedEleM + changeM,
    direction: Math.sign(changeM) || filter.direction,
    offsetM: filter.offsetM,
    changeM,
  };
}

export function updateElevationFilter(
  filter: ElevationFilter | undefined,
  reading: ElevationReading,
): ElevationFilter {
  if (filter === undefined) {
    return createFilter(reading);
  }
  const runM = reading.distanceM - filter.distanceM;
  if (filter.readingCount < WARM_UP_COUNT) {
    return runM > 0
      ? followTerrain(filter, reading)
      : shiftDatum(filter, reading);
  }
  if (runM === 0) {
    return {...filter, rawStepM: undefined, changeM: 0};
  }
  const maxStepM =
    MAX_TERRAIN_SLOPE * runM +
    JUMP_SIGMA_COUNT * filter.noiseM +
    JUMP_TOLERANCE_M;
  return Math.abs(reading.eleM - filter.rawEleM) > maxStepM
    ? shiftDatum(filter, reading)
    : followTerrain(filter, reading);
}
