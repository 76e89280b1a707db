import type {Athlete} from '../profile';
import type {Sport} from '../sport';
import {METERS_PER_KILOMETER, SECONDS_PER_HOUR} from '../units';
import type {Sample} from './activity';

const KILOJOULES_PER_KILOCALORIE = 4.184;
const DEFAULT_AGE_YEARS = 35;
const RUNNING_KCAL_PER_KG_KM = 1;

/** Metabolic equivalents of cycling (Compendium of Physical Activities, 2011). */
const CYCLING_METS = [
  {minSpeedMs: 8.9, met: 15.8},
  {minSpeedMs: 7.2, met: 12},
  {minSpeedMs: 6.3, met: 10},
  {minSpeedMs: 5.4, met: 8},
  {minSpeedMs: 4.5, met: 6.8},
  {minSpeedMs: 0.8, met: 4},
];

/** Keytel et al. (2005). Without a sex, the mean of both equations applies. */
function estimateRateFromHr(hr: number, athlete: Athlete): number {
  const {weightKg, sex, ageYears = DEFAULT_AGE_YEARS} = athlete;
  const kilojoulesPerMinute = {
    male: -55.0969 + 0.6309 * hr + 0.1988 * weightKg + 0.2017 * ageYears,
    female: -20.4022 + 0.4472 * hr - 0.1263 * weightKg + 0.074 * ageYears,
  };
  const rate = sex
    ? kilojoulesPerMinute[sex]
    : (kilojoulesPerMinute.male + kilojoulesPerMinute.female) / 2;
  return Math.max(0, rate) / KILOJOULES_PER_KILOCALORIE / 60;
}

function estimateRateFromSpeed(
  speedMs: number,
  sport: Sport,
  weightKg: number,
): number {
  if (sport === 'run') {
    return (RUNNING_KCAL_PER_KG_KM * weightKg * speedMs) / METERS_PER_KILOMETER;
  }
  const met = CYCLING_METS.find(row => speedMs >= row.minSpeedMs)?.met ?? 0;
  return (met * weightKg) / SECONDS_PER_HOUR;
}

/** Returns kcal per second from power, else heart rate, else speed. */
export function estimateCalorieRate(
  {powerW, hr, speedMs = 0}: Sample,
  sport: Sport,
  athlete: Athlete,
): number {
  if (powerW !== undefined) {
    // At about 24% efficiency, 1 kJ of work costs 1 kcal.
    return powerW / 1000;
  }
  if (hr !== undefined) {
    return estimateRateFromHr(hr, athlete);
  }
  return estimateRateFromSpeed(speedMs, sport, athlete.weightKg);
}
