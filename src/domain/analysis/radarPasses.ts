import type {Sample} from '../activity/activity';

export interface RadarPass extends Pick<Sample, 'distanceM' | 'lat' | 'lon'> {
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
  for (const {radarCars, distanceM, lat, lon} of samples) {
    if (radarCars !== undefined && radarCars < previousCount) {
      passes.push({distanceM, lat, lon, carCount: previousCount - radarCars});
    }
    previousCount = radarCars ?? 0;
  }
  return passes;
}
