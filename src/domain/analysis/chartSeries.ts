import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';
import {summarizeIntervals} from '../activity/sampleStream';
import type {Interval} from '../activity/statistics';
import {type GeoPoint, hasPosition} from '../geo/point';
import {isOutdoorSport, type Sport} from '../sport';
import {scaleProgress, type Task} from '../task';

const MAX_POINT_COUNT = 240;

/** The averages over one step of the horizontal axis, and the elevation at its end. */
export interface ChartReadings {
  eleM?: number;
  speedMs?: number;
  hr?: number;
  powerW?: number;
  estPowerW?: number;
  cadence?: number;
}

/** The position, `distanceM` and `movingS` are those at the end of the step. */
export interface ChartPoint extends ChartReadings, Partial<GeoPoint> {
  distanceM: number;
  movingS: number;
}

export interface ChartSeries {
  /** The field in which `points` are evenly spaced. */
  axis: 'distanceM' | 'movingS';
  points: ChartPoint[];
}

function listMovingTimesS(intervals: readonly Interval[]): number[] {
  let movingS = 0;
  return intervals.map(({durationS}) => (movingS += durationS));
}

function* createPoint(
  intervals: readonly Interval[],
  movingS: number,
): Task<ChartPoint> {
  const summary = yield* summarizeIntervals(intervals);
  const position = intervals.findLast(({sample}) => hasPosition(sample));
  const elevation = intervals.findLast(({sample}) => sample.ele !== undefined);
  return {
    distanceM: intervals[intervals.length - 1].sample.distanceM,
    movingS,
    lat: position?.sample.lat,
    lon: position?.sample.lon,
    eleM: elevation?.smoothedEleM,
    speedMs: summary.avgSpeedMs,
    hr: summary.avgHr,
    powerW: summary.avgPowerW,
    estPowerW: summary.avgEstPowerW,
    cadence: summary.avgCadence,
  };
}

/** Runs over distance outdoors, and over moving time indoors or without distance. */
export function* createChartSeries(
  intervals: readonly Interval[],
  sport: Sport,
): Task<ChartSeries> {
  const movingTimesS = listMovingTimesS(intervals);
  const isByDistance =
    isOutdoorSport(sport) && intervals.some(({distanceM}) => distanceM > 0);
  const offsets = isByDistance
    ? intervals.map(({sample}) => sample.distanceM)
    : movingTimesS;
  const length = offsets.at(-1) ?? 0;
  const pointCount = length > 0 ? Math.min(offsets.length, MAX_POINT_COUNT) : 0;

  const points: ChartPoint[] = [];
  for (let index = 0; index < pointCount; index++) {
    const [from, to] = [index / pointCount, (index + 1) / pointCount];
    const firstIndex = sortedLastIndex(offsets, from * length);
    const lastIndex = sortedIndex(offsets, to * length);
    const step = intervals.slice(firstIndex, lastIndex + 1);
    const task = createPoint(step, movingTimesS[lastIndex]);
    points.push(yield* scaleProgress(task, from, to));
  }
  return {axis: isByDistance ? 'distanceM' : 'movingS', points};
}
