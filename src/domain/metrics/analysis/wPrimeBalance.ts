import type {Athlete} from '../../profile';

/** Typical of a trained cyclist. */
const DEFAULT_W_PRIME_J = 20_000;

export interface CriticalPowerModel {
  criticalPowerW: number;
  /** The work that is available above `criticalPowerW`. */
  wPrimeJ: number;
}

/** FTP stands for critical power, so there is no model without it. */
export function createCriticalPowerModel({
  ftpW,
  wPrimeJ = DEFAULT_W_PRIME_J,
}: Athlete): CriticalPowerModel | undefined {
  return ftpW === undefined ? undefined : {criticalPowerW: ftpW, wPrimeJ};
}

/** The differential model of Skiba et al. (2015), solved for a constant `powerW`. */
export function updateWPrimeBalanceJ(
  balanceJ: number,
  {powerW, durationS}: {powerW: number; durationS: number},
  {criticalPowerW, wPrimeJ}: CriticalPowerModel,
): number {
  const excessJ = (powerW - criticalPowerW) * durationS;
  return excessJ >= 0
    ? balanceJ - excessJ
    : wPrimeJ - (wPrimeJ - balanceJ) * Math.exp(excessJ / wPrimeJ);
}
