import {type Task, visitItems} from '../task';
import {findZoneIndex} from '../zones';
import type {ActivityHeader, Pause, Sample, Summary} from './activity';
import {estimateCalorieRate} from './calories';
import {type ElevationFilter, updateElevationFilter} from './elevationFilter';
import {appendToGradeWindow, getGradePct, type GradeWindow} from './grade';
import {getRunningCostFactor} from './gradeAdjustment';
import {
  appendToWindow,
  getWindowAverage,
  ROLLING_WINDOW_S,
  type RollingWindow,
} from './rollingWindow';
import {
  addInterval,
  EMPTY_STATISTICS,
  type Interval,
  summarizeStatistics,
} from './statistics';

export type StreamOptions = Pick<ActivityHeader, 'sport' | 'athlete'>;

/** The bounded history that turns the next sample into an `Interval`. */
export interface SampleStream {
  distanceM: number;
  elevation?: ElevationFilter;
  gradeWindow: GradeWindow;
  speedWindow: RollingWindow;
  powerWindow: RollingWindow;
}

export const EMPTY_SAMPLE_STREAM: SampleStream = {
  distanceM: 0,
  gradeWindow: [],
  speedWindow: [],
  powerWindow: [],
};

interface TimedSample {
  sample: Sample;
  /** The moving time since the previous sample. */
  durationS: number;
}

function appendSample(
  stream: SampleStream,
  {sample, durationS}: TimedSample,
): SampleStream {
  const {distanceM, ele, eleAccuracyM} = sample;
  let {elevation, gradeWindow} = stream;
  if (ele !== undefined) {
    elevation = updateElevationFilter(elevation, {
      eleM: ele,
      accuracyM: eleAccuracyM,
      distanceM,
    });
    gradeWindow = appendToGradeWindow(gradeWindow, {
      distanceM,
      eleM: elevation.smoothedEleM - elevation.offsetM,
    });
  }
  return {
    distanceM,
    elevation,
    gradeWindow,
    speedWindow: appendToWindow(stream.speedWindow, sample.speedMs, durationS),
    powerWindow: appendToWindow(stream.powerWindow, sample.powerW, durationS),
  };
}

function findOptionalZoneIndex(
  lowerBounds: number[] | undefined,
  value: number | undefined,
): number | undefined {
  return lowerBounds === undefined || value === undefined
    ? undefined
    : findZoneIndex(lowerBounds, value);
}

export function advanceSampleStream(
  previousStream: SampleStream,
  timedSample: TimedSample,
  {sport, athlete}: StreamOptions,
): {stream: SampleStream; interval: Interval} {
  const {sample, durationS} = timedSample;
  const stream = appendSample(previousStream, timedSample);
  const elevation = sample.ele === undefined ? undefined : stream.elevation;
  const isPowerWindowFull = stream.powerWindow.length === ROLLING_WINDOW_S;
  const distanceM = sample.distanceM - previousStream.distanceM;
  const gradePct = elevation && getGradePct(stream.gradeWindow);
  const interval: Interval = {
    sample,
    durationS,
    distanceM,
    levelDistanceM:
      sport === 'run'
        ? distanceM * getRunningCostFactor(gradePct ?? 0)
        : undefined,
    eleChangeM: elevation?.changeM ?? 0,
    calories: estimateCalorieRate(sample, sport, athlete) * durationS,
    smoothedEleM: elevation?.smoothedEleM,
    gradePct,
    rollingPowerW: isPowerWindowFull
      ? getWindowAverage(stream.powerWindow, ROLLING_WINDOW_S)
      : undefined,
    hrZoneIndex: findOptionalZoneIndex(athlete.hrZones, sample.hr),
    powerZoneIndex: findOptionalZoneIndex(athlete.powerZones, sample.powerW),
  };
  return {stream, interval};
}

/** Replays stored samples through the same steps as a live recording. */
export function* iterateIntervals(
  samples: readonly Sample[],
  pauses: readonly Pause[],
  options: StreamOptions,
): Generator<Interval> {
  let stream = EMPTY_SAMPLE_STREAM;
  let previousT = 0;
  let pauseIndex = 0;
  for (const sample of samples) {
    let durationS = sample.t - previousT;
    while (pauseIndex < pauses.length && pauses[pauseIndex].endT < sample.t) {
      durationS -= pauses[pauseIndex].endT - pauses[pauseIndex].startT;
      pauseIndex++;
    }
    const result = advanceSampleStream(stream, {sample, durationS}, options);
    stream = result.stream;
    previousT = sample.t;
    yield result.interval;
  }
}

export function* listIntervals(
  samples: readonly Sample[],
  pauses: readonly Pause[],
  options: StreamOptions,
): Task<Interval[]> {
  const iterator = iterateIntervals(samples, pauses, options);
  const intervals: Interval[] = [];
  yield* visitItems(samples, () => intervals.push(iterator.next().value));
  return intervals;
}

export function* summarizeIntervals(
  intervals: readonly Interval[],
): Task<Summary> {
  let statistics = EMPTY_STATISTICS;
  yield* visitItems(intervals, interval => {
    statistics = addInterval(statistics, interval);
  });
  return summarizeStatistics(statistics);
}
