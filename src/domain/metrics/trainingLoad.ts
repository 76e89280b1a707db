import {SECONDS_PER_HOUR} from '../units';
import {divideValues} from './arithmetic';

/** One hour at FTP is a load of 100. */
export function getPowerLoad(
  weightedPowerW: number | undefined,
  durationS: number | undefined = 0,
  ftpW: number | undefined,
): number | undefined {
  const intensity = divideValues(weightedPowerW, ftpW);
  return intensity && (100 * intensity ** 2 * durationS) / SECONDS_PER_HOUR;
}
