import mapValues from 'lodash/mapValues';
import type {StreamOptions} from '../../activity/sampleStream';
import type {Interval} from '../../activity/statistics';
import {METERS_PER_KILOMETER} from '../../units';
import {DecouplingTracker} from './decouplingTracker';
import {DistanceWindow} from './distanceWindow';
import {
  type EstimatedPowerAnalysis,
  EstimatedPowerAnalyzer,
} from './estimatedPowerAnalyzer';
import {LiveChartSeries} from './liveChartSeries';
import {type PowerAnalysis, PowerAnalyzer} from './powerAnalyzer';
import {type TerrainAnalysis, TerrainAnalyzer} from './terrainAnalyzer';

const CHART_FIELDS = [
  'speedMs',
  'hr',
  'powerW',
  'estPowerW',
  'cadence',
] as const;

export type ChartField = (typeof CHART_FIELDS)[number];

/** The results that need more history than the per-second checkpoint holds. */
export interface LiveAnalysis {
  charts: Record<ChartField, LiveChartSeries['values']>;
  power?: PowerAnalysis;
  estimatedPower?: EstimatedPowerAnalysis;
  terrain?: TerrainAnalysis;
  decouplingPct?: number;
  coastingS: number;
  last1kS?: number;
  best1kS?: number;
  best5kS?: number;
}

/** Mutable, so that an interval costs the same at any point of an activity. */
export class LiveAnalyzer {
  private readonly charts: Record<ChartField, LiveChartSeries> = {
    speedMs: new LiveChartSeries(),
    hr: new LiveChartSeries(),
    powerW: new LiveChartSeries(),
    estPowerW: new LiveChartSeries(),
    cadence: new LiveChartSeries(),
  };
  private readonly power: PowerAnalyzer;
  private readonly estimatedPower: EstimatedPowerAnalyzer;
  private readonly terrain = new TerrainAnalyzer();
  private readonly decoupling = new DecouplingTracker();
  private readonly movingWindow1k = new DistanceWindow(METERS_PER_KILOMETER);
  private readonly window1k = new DistanceWindow(METERS_PER_KILOMETER);
  private readonly window5k = new DistanceWindow(5 * METERS_PER_KILOMETER);
  private readonly isRun: boolean;
  private movingS = 0;
  private coastingS = 0;

  constructor({sport, athlete}: StreamOptions) {
    this.isRun = sport === 'run';
    this.power = new PowerAnalyzer(athlete);
    this.estimatedPower = new EstimatedPowerAnalyzer(athlete.powerZones);
  }

  addInterval(interval: Interval): void {
    const {sample, durationS} = interval;
    this.movingS += durationS;
    this.coastingS += sample.cadence === 0 ? durationS : 0;
    this.power.addInterval(interval);
    this.estimatedPower.addInterval(interval);
    this.terrain.addInterval(interval);
    for (const field of CHART_FIELDS) {
      this.charts[field].appendValue(sample[field], durationS);
    }
    const output = this.isRun ? sample.speedMs : sample.powerW;
    if (output !== undefined && sample.hr) {
      this.decoupling.appendReading(output, sample.hr, durationS);
    }
    if (this.isRun) {
      this.updateDistanceWindows(interval);
    }
  }

  /** The result shares no mutable state with the analyzer. */
  getAnalysis(): LiveAnalysis {
    return {
      charts: mapValues(this.charts, chart => chart.values),
      power: this.power.getAnalysis(),
      estimatedPower: this.estimatedPower.getAnalysis(),
      terrain: this.terrain.getAnalysis(),
      decouplingPct: this.decoupling.decouplingPct,
      coastingS: this.coastingS,
      last1kS: this.movingWindow1k.durationS,
      best1kS: this.window1k.bestDurationS,
      best5kS: this.window5k.bestDurationS,
    };
  }

  /** A best time includes pauses, as in the saved activity. The rolling pace does not. */
  private updateDistanceWindows({
    sample: {t, distanceM},
    durationS,
  }: Interval): void {
    this.movingWindow1k.appendPoint(
      {distanceM, timeS: this.movingS},
      durationS,
    );
    this.window1k.appendPoint({distanceM, timeS: t}, durationS);
    this.window5k.appendPoint({distanceM, timeS: t}, durationS);
  }
}
