import type {Interval} from '../../activity/statistics';
import type {Athlete} from '../../profile';
import {RollingSeries} from './rollingSeries';
import {
  createCriticalPowerModel,
  type CriticalPowerModel,
  updateWPrimeBalanceJ,
} from './wPrimeBalance';

export const LONG_POWER_WINDOWS_S = [60, 300, 1200, 3600];
export const PEAK_POWER_WINDOWS_S = [5, 15, 30, 60, 300, 600, 1200, 3600];

/** Watts by the length of the window in seconds. */
export type PowerByWindow = Partial<Record<number, number>>;

export interface PowerAnalysis {
  averagesW: PowerByWindow;
  peaksW: PowerByWindow;
  /** Absent without an FTP. */
  reserve?: PowerReserve;
}

interface PowerReserve {
  balanceJ: number;
  minBalanceJ: number;
  workAboveFtpJ: number;
}

export function listWindowAverages(
  series: RollingSeries,
  windowsS: number[],
): PowerByWindow {
  return Object.fromEntries(
    windowsS.map(windowS => [windowS, series.getAverage(windowS)]),
  );
}

/** Follows measured power in elapsed time: a pause interrupts a peak and restores W′. */
export class PowerAnalyzer {
  private readonly series = new RollingSeries(
    Math.max(...PEAK_POWER_WINDOWS_S),
  );
  private readonly model?: CriticalPowerModel;
  private peaksW: PowerByWindow = {};
  private reserve?: PowerReserve;
  /** The `t` of the last sample with power. */
  private lastT?: number;

  constructor(athlete: Athlete) {
    this.model = createCriticalPowerModel(athlete);
  }

  addInterval({sample: {t, powerW}, durationS}: Interval): void {
    if (powerW === undefined) {
      return;
    }
    const gapS = t - durationS - (this.lastT ?? 0);
    this.lastT = t;
    this.series.appendValue(undefined, gapS);
    this.series.appendValue(powerW, durationS);
    this.updatePeaks();
    this.updateReserve(0, gapS);
    this.updateReserve(powerW, durationS);
  }

  /** Absent until a power meter has reported. */
  getAnalysis(): PowerAnalysis | undefined {
    if (this.lastT === undefined) {
      return undefined;
    }
    return {
      averagesW: listWindowAverages(this.series, LONG_POWER_WINDOWS_S),
      peaksW: this.peaksW,
      reserve: this.reserve,
    };
  }

  private updatePeaks(): void {
    for (const windowS of PEAK_POWER_WINDOWS_S) {
      const averageW = this.series.getSustainedAverage(windowS);
      if (
        averageW !== undefined &&
        averageW > (this.peaksW[windowS] ?? -Infinity)
      ) {
        this.peaksW = {...this.peaksW, [windowS]: averageW};
      }
    }
  }

  private updateReserve(powerW: number, durationS: number): void {
    const {model, reserve} = this;
    if (model === undefined || durationS === 0) {
      return;
    }
    const previousJ = reserve?.balanceJ ?? model.wPrimeJ;
    const balanceJ = updateWPrimeBalanceJ(
      previousJ,
      {powerW, durationS},
      model,
    );
    this.reserve = {
      balanceJ,
      minBalanceJ: Math.min(reserve?.minBalanceJ ?? Infinity, balanceJ),
      workAboveFtpJ:
        (reserve?.workAboveFtpJ ?? 0) + Math.max(0, previousJ - balanceJ),
    };
  }
}
