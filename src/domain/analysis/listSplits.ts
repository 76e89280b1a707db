import {getAverage} from '../activity/aggregate';
import {
  addInterval,
  EMPTY_STATISTICS,
  type Interval,
  type Statistics,
} from '../activity/statistics';
import {
  findCompletedSplit,
  FIRST_SPLIT_START,
  type SplitStart,
} from '../recording/splits';
import {type Task, visitItems} from '../task';

/** A shorter remainder at the finish has no meaningful pace. */
const MIN_FINAL_SPLIT_M = 20;

/** One kilometer or mile, or the remainder at the finish. */
export interface DistanceSplit {
  endDistanceM: number;
  movingS: number;
  avgSpeedMs: number;
  /** Ascent minus descent. */
  eleChangeM?: number;
  avgHr?: number;
  avgPowerW?: number;
}

function createSplit(
  start: SplitStart,
  end: SplitStart,
  {eleM, ascentM, descentM, hr, powerW}: Statistics,
): DistanceSplit {
  const movingS = end.movingS - start.movingS;
  return {
    endDistanceM: end.distanceM,
    movingS,
    avgSpeedMs: (end.distanceM - start.distanceM) / movingS,
    eleChangeM: eleM && ascentM - descentM,
    avgHr: getAverage(hr),
    avgPowerW: getAverage(powerW),
  };
}

export function* listSplits(
  intervals: readonly Interval[],
  splitDistanceM: number,
): Task<DistanceSplit[]> {
  const splits: DistanceSplit[] = [];
  let start = FIRST_SPLIT_START;
  let current = FIRST_SPLIT_START;
  let statistics = EMPTY_STATISTICS;
  yield* visitItems(intervals, interval => {
    const previous = current;
    current = {
      distanceM: interval.sample.distanceM,
      movingS: previous.movingS + interval.durationS,
    };
    statistics = addInterval(statistics, interval);
    const split = findCompletedSplit(
      start,
      {previous, current},
      splitDistanceM,
    );
    if (split) {
      splits.push(createSplit(start, split.end, statistics));
      start = split.end;
      statistics = EMPTY_STATISTICS;
    }
  });
  if (current.distanceM - start.distanceM >= MIN_FINAL_SPLIT_M) {
    splits.push(createSplit(start, current, statistics));
  }
  return splits;
}
