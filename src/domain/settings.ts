import type {Sport} from './sport';
import {getDistanceUnitM, type UnitSystem} from './units';

export const APPEARANCES = ['automatic', 'light', 'dark'] as const;

type Appearance = (typeof APPEARANCES)[number];

/** Kilometers or miles, whichever the user's units are. 0 is off. */
export interface DistanceInterval {
  ride: number;
  run: number;
}

export interface Settings {
  isOnboarded: boolean;
  /** The sport selected on Home. */
  sport: Sport;
  appearance: Appearance;
  isAutoPauseEnabled: boolean;
  isScreenKeptAwake: boolean;
  isMapHeadingUp: boolean;
  autoLapInterval: DistanceInterval;
  isVoiceEnabled: boolean;
  isLapAnnounced: boolean;
  splitInterval: DistanceInterval;
}

/** Absent if the interval is off for `sport`. */
export function getIntervalDistanceM(
  interval: DistanceInterval,
  sport: Sport,
  units: UnitSystem,
): number | undefined {
  const unitCount = sport === 'run' ? interval.run : interval.ride;
  return unitCount === 0 ? undefined : unitCount * getDistanceUnitM(units);
}
