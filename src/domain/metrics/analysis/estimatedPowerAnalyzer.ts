import {addToAggregate, type Aggregate} from '../../activity/aggregate';
import {ROLLING_WINDOW_S} from '../../activity/rollingWindow';
import {
  addZoneTime,
  getWeightedPowerW,
  type Interval,
  type ZoneDurations,
} from '../../activity/statistics';
import {findZoneIndex} from '../../zones';
import {listWindowAverages, type PowerByWindow} from './powerAnalyzer';
import {RollingSeries} from './rollingSeries';

export const ESTIMATED_POWER_WINDOWS_S = [3, 10, 30];

export interface EstimatedPowerAnalysis {
  averagesW: PowerByWindow;
  weightedPowerW?: number;
  zoneS: ZoneDurations;
}

export class EstimatedPowerAnalyzer {
  private readonly series = new RollingSeries(ROLLING_WINDOW_S);
  private quarticPower?: Aggregate;
  private zoneS: ZoneDurations = {};
  private hasReadings = false;

  constructor(private readonly powerZones: number[] | undefined) {}

  addInterval({sample: {estPowerW}, durationS}: Interval): void {
    this.series.appendValue(estPowerW, durationS);
    if (estPowerW === undefined) {
      return;
    }
    const rollingPowerW = this.series.getSustainedAverage(ROLLING_WINDOW_S);
    this.hasReadings = true;
    this.quarticPower = addToAggregate(
      this.quarticPower,
      rollingPowerW && rollingPowerW ** 4,
      durationS,
    );
    this.zoneS = addZoneTime(
      this.zoneS,
      this.powerZones && findZoneIndex(this.powerZones, estPowerW),
      durationS,
    );
  }

  /** Absent until there has been an estimate. */
  getAnalysis(): EstimatedPowerAnalysis | undefined {
    if (!this.hasReadings) {
      return undefined;
    }
    return {
      averagesW: listWindowAverages(this.series, ESTIMATED_POWER_WINDOWS_S),
      weightedPowerW: getWeightedPowerW({quarticPower: this.quarticPower}),
      zoneS: this.zoneS,
    };
  }
}
