import type {Sample} from '../activity/activity';
import {divideValues} from '../metrics/arithmetic';

const SECTION_COUNT = 20;

export interface RadarPass {
  distanceM: number;
  carCount: number;
}

/** Absent if no sample has a radar reading. */
export function listRadarPasses(
  samples: readonly Sample[],
): RadarPass[] | undefined {
  if (samples.every(({passedCarCount}) => passedCarCount === undefined)) {
    return undefined;
  }
  return samples.flatMap(({distanceM, passedCarCount}) =>
    passedCarCount ? {distanceM, carCount: passedCarCount} : [],
  );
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
