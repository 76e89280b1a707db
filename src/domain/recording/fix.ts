import type {GeoPoint} from '../geo/point';

/** Wi-Fi and cell positions are worse than this; satellite positions are not. */
const MAX_ACCURACY_M = 50;

/** A position from the receiver. A value that it did not measure is absent. */
export interface Fix extends GeoPoint {
  accuracyM: number;
  /** Meters above sea level. */
  ele?: number;
  eleAccuracyM?: number;
  speedMs?: number;
  headingDeg?: number;
}

export interface TimedFix extends Fix {
  /** Seconds since the start of the activity, with a fraction. */
  timeS: number;
}

export function isUsableFix({lat, lon, accuracyM}: Fix): boolean {
  // Some receivers report (0, 0) when they have no position.
  return accuracyM <= MAX_ACCURACY_M && (lat !== 0 || lon !== 0);
}
