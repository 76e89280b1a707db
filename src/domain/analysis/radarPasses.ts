import type {Sample} from '../activity/activity';
import {divideValues} from '../metrics/arithmetic';

const SECTION_COUNT = 20;

export interface RadarPass {
  distanceM: number;
  carCount: number;
}

/**
 * A car has passed when the number of cars behind drops. A radar that falls
 * silent reports no pass. Absent if no sample has a radar reading.
 */
export function listRadarPasses(
  samples: readonly Sample[],
): RadarPass[] | undefined {
  if (samples.every(({radarCars}) => radarCars === undefined)) {
    return undefined;
  }
  const passes: RadarPass[] = [];
  let previousCount = 0;
  for (const {radarCars, distanceM} of samples) {
    if (radarCars !== undefined && radarCars < previousCount) {
      passes.push({distanceM, carCount: previousCount - radarCars});
    }
    previousCount = radarCars ?? 0;
  }
  return passes;
}

/** Divides `totalDistanceM` into equal sections and counts the cars that passed in each. */
export function countCarsBySection(
  passes: readonly RadarPass[],
  totalDistanceM: number,
): number[] {
  const counts = new Array<number>(SECTION_COUNT).fill(0);
  for (const {distanceM, carCount} of passes) {
    const fraction = divideValues(distanceM, totalDistanceM) ?? 0;
    counts[Math.min(Math.floor(fraction * SECTION_COUNT), SECTION_COUNT - 1)] +=
      carCount;
  }
  return counts;
}
