import type {Interval} from '../../activity/statistics';
import {ProfileSeries} from './profileSeries';
import {RollingSeries} from './rollingSeries';

/** A gentler slope counts as flat. */
const MIN_SLOPE_PCT = 2;
const VERTICAL_SPEED_WINDOW_S = 30;

interface SlopeTotals {
  distanceM: number;
  durationS: number;
}

export interface TerrainAnalysis {
  /** Elevations at equal distances from the start. */
  profileM: readonly number[];
  verticalSpeedMs?: number;
  uphill: SlopeTotals;
  downhill: SlopeTotals;
}

function addToSlope(totals: SlopeTotals, interval: Interval): SlopeTotals {
  return {
    distanceM: totals.distanceM + interval.distanceM,
    durationS: totals.durationS + interval.durationS,
  };
}

export class TerrainAnalyzer {
  private readonly profile = new ProfileSeries();
  private readonly verticalSpeeds = new RollingSeries(VERTICAL_SPEED_WINDOW_S);
  private uphill: SlopeTotals = {distanceM: 0, durationS: 0};
  private downhill: SlopeTotals = {distanceM: 0, durationS: 0};

  addInterval(interval: Interval): void {
    const {sample, smoothedEleM, gradePct, durationS} = interval;
    if (smoothedEleM !== undefined) {
      this.profile.appendPoint(sample.distanceM, smoothedEleM);
    }
    if (gradePct === undefined || sample.speedMs === undefined) {
      this.verticalSpeeds.appendValue(undefined, durationS);
      return;
    }
    this.verticalSpeeds.appendValue(
      (sample.speedMs * gradePct) / 100,
      durationS,
    );
    if (gradePct >= MIN_SLOPE_PCT) {
      this.uphill = addToSlope(this.uphill, interval);
    } else if (gradePct <= -MIN_SLOPE_PCT) {
      this.downhill = addToSlope(this.downhill, interval);
    }
  }

  /** Absent until there has been an altitude. */
  getAnalysis(): TerrainAnalysis | undefined {
    if (this.profile.values.length === 0) {
      return undefined;
    }
    return {
      profileM: this.profile.values,
      verticalSpeedMs: this.verticalSpeeds.getAverage(VERTICAL_SPEED_WINDOW_S),
      uphill: this.uphill,
      downhill: this.downhill,
    };
  }
}
