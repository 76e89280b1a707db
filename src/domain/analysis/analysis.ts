import type {Lap, Summary} from '../activity/activity';
import type {ActivityData} from '../activity/activityData';
import {createOutline} from '../activity/outline';
import {listIntervals, summarizeIntervals} from '../activity/sampleStream';
import {scaleProgress, type Task} from '../task';
import {METERS_PER_KILOMETER, METERS_PER_MILE, type UnitSystem} from '../units';
import {type BestEffort, findBestEfforts} from './bestEfforts';
import {type ChartSeries, createChartSeries} from './chartSeries';
import {createHistograms, type Histograms} from './histogram';
import {listLaps} from './listLaps';
import {type DistanceSplit, listSplits} from './listSplits';
import {listRadarPasses, type RadarPass} from './radarPasses';

const MAP_POINT_COUNT = 2000;
/** The number of tasks that `analyzeActivity` runs. Each has an equal share of the progress. */
const STEP_COUNT = 8;

/** What the review shows beyond the totals. It is stored, so that opening it reads no samples. */
export interface Analysis {
  /** An encoded polyline; empty without positions. */
  track: string;
  series: ChartSeries;
  splits: Record<UnitSystem, DistanceSplit[]>;
  histograms: Histograms;
  /** Absent if no radar was connected. */
  radarPasses?: RadarPass[];
}

/** Everything that is calculated from `ActivityData`. */
export interface DerivedData {
  elapsedS: number;
  summary: Summary;
  outline: string;
  laps: Lap[];
  analysis: Analysis;
  bestEfforts: BestEffort[];
}

export function* analyzeActivity(data: ActivityData): Task<DerivedData> {
  const {activity, samples, pauses} = data;
  let stepIndex = 0;

  function runStep<Result>(task: Task<Result>): Task<Result> {
    const from = stepIndex / STEP_COUNT;
    stepIndex++;
    return scaleProgress(task, from, stepIndex / STEP_COUNT);
  }

  const intervals = yield* runStep(listIntervals(samples, pauses, activity));
  return {
    elapsedS: samples.at(-1)?.t ?? 0,
    outline: createOutline(samples),
    summary: yield* runStep(summarizeIntervals(intervals)),
    laps: yield* runStep(listLaps(intervals, data.laps)),
    bestEfforts: yield* runStep(findBestEfforts(intervals, activity.sport)),
    analysis: {
      track: createOutline(samples, MAP_POINT_COUNT),
      series: yield* runStep(createChartSeries(intervals, activity.sport)),
      splits: {
        metric: yield* runStep(listSplits(intervals, METERS_PER_KILOMETER)),
        imperial: yield* runStep(listSplits(intervals, METERS_PER_MILE)),
      },
      histograms: yield* runStep(createHistograms(intervals)),
      radarPasses: listRadarPasses(samples),
    },
  };
}
