import type {Interval} from '../activity/statistics';
import type {Sport} from '../sport';
import {scaleProgress, type Task, visitItems} from '../task';
import {HALF_MARATHON_M, MARATHON_M, METERS_PER_MILE} from '../units';

/** Durations in seconds for power; distances in meters for speed. */
const EFFORT_SPANS = {
  power: [1, 5, 15, 30, 60, 120, 300, 600, 1200, 1800, 3600, 7200],
  rideSpeed: [10_000, 20_000, 40_000, 100_000],
  runSpeed: [
    400,
    1000,
    METERS_PER_MILE,
    3000,
    5000,
    10_000,
    15_000,
    HALF_MARATHON_M,
    MARATHON_M,
  ],
};

const WINDOWS_PER_STEP = 20_000;

/** The other durations serve only the power curve. */
const KEY_POWER_SPANS = [5, 60, 300, 1200, 3600];

export type EffortKind = keyof typeof EFFORT_SPANS;

/** The speed of an indoor ride is simulated, so it sets no record. */
const EFFORT_KINDS: Record<Sport, EffortKind[]> = {
  ride: ['power', 'rideSpeed'],
  run: ['runSpeed'],
  indoorRide: ['power'],
};

export interface BestEffort {
  kind: EffortKind;
  /** An entry of `EFFORT_SPANS[kind]`. */
  span: number;
  /** Average watts or meters per second, so higher is always better. */
  value: number;
}

export interface RankedEffort extends BestEffort {
  /** No other activity has a better value, and no earlier one an equal value. */
  isRecord: boolean;
}

/** The best effort of a calendar year. */
export interface SeasonEffort extends BestEffort {
  year: number;
  activityId: string;
}

/** Parallel arrays of cumulative values. Time includes pauses. */
interface Timeline {
  timesS: number[];
  distancesM: number[];
  workJ: number[];
}

export function isKeyEffort({kind, span}: BestEffort): boolean {
  return kind !== 'power' || KEY_POWER_SPANS.includes(span);
}

function* createTimeline(intervals: readonly Interval[]): Task<Timeline> {
  const timeline: Timeline = {timesS: [0], distancesM: [0], workJ: [0]};
  const {timesS, distancesM, workJ} = timeline;

  function appendPoint(t: number, addedM: number, addedJ: number): void {
    const lastIndex = timesS.length - 1;
    timesS.push(t);
    distancesM.push(distancesM[lastIndex] + addedM);
    workJ.push(workJ[lastIndex] + addedJ);
  }

  yield* visitItems(intervals, ({sample, durationS, distanceM}) => {
    const startT = sample.t - durationS;
    const isAfterPause = startT > timesS[timesS.length - 1];
    if (isAfterPause) {
      appendPoint(startT, 0, 0);
    }
    appendPoint(sample.t, distanceM, (sample.powerW ?? 0) * durationS);
  });
  return timeline;
}

/**
 * Slides a window of `span` along `offsets`, and returns the smallest and the
 * largest increase of `totals` in it. Neither array may decrease.
 */
function* findIncreaseRange(
  offsets: readonly number[],
  totals: readonly number[],
  span: number,
): Task<{min: number; max: number}> {
  let min = Infinity;
  let max = 0;
  let index = 0;
  for (let endIndex = 1; endIndex < offsets.length; endIndex++) {
    if (endIndex % WINDOWS_PER_STEP === 1) {
      yield endIndex / offsets.length;
    }
    const start = offsets[endIndex] - span;
    if (start >= 0) {
      while (offsets[index + 1] <= start) {
        index++;
      }
      const slope =
        (totals[index + 1] - totals[index]) /
        (offsets[index + 1] - offsets[index]);
      const increase =
        totals[endIndex] - totals[index] - slope * (start - offsets[index]);
      min = Math.min(min, increase);
      max = Math.max(max, increase);
    }
  }
  return {min, max};
}

/** Returns 0 if the activity is shorter than `span` or lacks the reading. */
function* measureBestValue(
  {timesS, distancesM, workJ}: Timeline,
  kind: EffortKind,
  span: number,
): Task<number> {
  return kind === 'power'
    ? (yield* findIncreaseRange(timesS, workJ, span)).max / span
    : span / (yield* findIncreaseRange(distancesM, timesS, span)).min;
}

/** A pause counts as standing at 0 W. Estimated power never counts. */
export function* findBestEfforts(
  intervals: readonly Interval[],
  sport: Sport,
): Task<BestEffort[]> {
  const timeline = yield* scaleProgress(createTimeline(intervals), 0, 0.5);
  const efforts: BestEffort[] = [];
  for (const kind of EFFORT_KINDS[sport]) {
    for (const span of EFFORT_SPANS[kind]) {
      const search = measureBestValue(timeline, kind, span);
      efforts.push({kind, span, value: yield* scaleProgress(search, 0.5, 0.5)});
    }
  }
  return efforts.filter(({value}) => value > 0 && Number.isFinite(value));
}
