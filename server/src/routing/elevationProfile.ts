import mean from 'lodash/mean';

export const ELEVATION_INTERVAL_M = 30;
/** A 300 m window: terrain data is too coarse to see the ledge that a road is built on. */
const SMOOTHING_RADIUS = 5;
/** Valhalla reports -500 m where it has no elevation. */
const MIN_ELEVATION_M = -450;

/**
 * Returns the smoothed elevation at a distance along a route, given samples
 * every `ELEVATION_INTERVAL_M`. It is undefined near a missing sample.
 */
export function createElevationProfile(
  samplesM: number[],
): (distanceM: number) => number | undefined {
  const lastIndex = samplesM.length - 1;
  const smoothedSamplesM = samplesM
    .map(sampleM => (sampleM >= MIN_ELEVATION_M ? sampleM : NaN))
    .map((_, index, validSamplesM) => {
      // The window stays centered, so both ends keep their elevation.
      const radius = Math.min(SMOOTHING_RADIUS, index, lastIndex - index);
      return mean(validSamplesM.slice(index - radius, index + radius + 1));
    });
  return distanceM => {
    const index = Math.min(distanceM / ELEVATION_INTERVAL_M, lastIndex);
    const beforeM = smoothedSamplesM[Math.floor(index)];
    const elevationM =
      beforeM + (smoothedSamplesM[Math.ceil(index)] - beforeM) * (index % 1);
    return Number.isNaN(elevationM)
      ? undefined
      : Math.round(elevationM * 10) / 10;
  };
}
