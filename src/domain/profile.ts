import type {Sport} from './sport';
import {getDistanceUnitM, type UnitSystem} from './units';
import {deriveHrZones, derivePowerZones} from './zones';

type Sex = 'female' | 'male';

export interface Profile {
  weightKg: number;
  units: UnitSystem;
  weeklyGoalM: number;
  ftpW?: number;
  /** W′: the work that is available above FTP. */
  wPrimeJ?: number;
  maxHr?: number;
  /** The threshold running pace, as a speed. */
  thresholdSpeedMs?: number;
  /** Edited lower bounds. While absent, they are derived from `maxHr`. */
  hrZones?: number[];
  /** Edited lower bounds. While absent, they are derived from `ftpW`. */
  powerZones?: number[];
  birthYear?: number;
  sex?: Sex;
}

/**
 * The profile values that calculations use. An activity stores its own copy, so
 * that a new FTP or weight does not change past results.
 */
export interface Athlete extends Omit<
  Profile,
  'units' | 'weeklyGoalM' | 'birthYear'
> {
  ageYears?: number;
}

export const WEIGHT_RANGE_KG = {min: 20, max: 250};
export const WEEKLY_GOAL_RANGE_M = {min: 1000, max: 2_000_000};
export const FTP_RANGE_W = {min: 30, max: 700};
export const W_PRIME_RANGE_J = {min: 3000, max: 60_000};
export const MAX_HR_RANGE = {min: 100, max: 230};
export const THRESHOLD_PACE_RANGE_S_PER_M = {min: 0.12, max: 0.9};

const AGE_RANGE_YEARS = {min: 5, max: 110};

/** In kilometers or miles. */
const DEFAULT_WEEKLY_GOALS = {
  metric: {cycling: 100, running: 25},
  imperial: {cycling: 60, running: 15},
};

export function getDefaultWeeklyGoalM(sport: Sport, units: UnitSystem): number {
  const {cycling, running} = DEFAULT_WEEKLY_GOALS[units];
  return (sport === 'run' ? running : cycling) * getDistanceUnitM(units);
}

export function getBirthYearRange(timeMs: number): {min: number; max: number} {
  const year = new Date(timeMs).getFullYear();
  return {min: year - AGE_RANGE_YEARS.max, max: year - AGE_RANGE_YEARS.min};
}

export function getHrZones({hrZones, maxHr}: Profile): number[] | undefined {
  return hrZones ?? (maxHr === undefined ? undefined : deriveHrZones(maxHr));
}

export function getPowerZones({
  powerZones,
  ftpW,
}: Profile): number[] | undefined {
  return (
    powerZones ?? (ftpW === undefined ? undefined : derivePowerZones(ftpW))
  );
}

export function createAthlete(profile: Profile, timeMs: number): Athlete {
  const {weightKg, ftpW, maxHr, thresholdSpeedMs, sex, birthYear} = profile;
  return {
    weightKg,
    ftpW,
    maxHr,
    thresholdSpeedMs,
    sex,
    wPrimeJ: profile.wPrimeJ,
    hrZones: getHrZones(profile),
    powerZones: getPowerZones(profile),
    ageYears: birthYear && new Date(timeMs).getFullYear() - birthYear,
  };
}
