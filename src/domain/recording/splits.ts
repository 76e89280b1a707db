import type {Statistics} from '../activity/statistics';
import {interpolateValue} from '../interpolateValue';

/** The point at which the current split started. */
export interface SplitStart {
  distanceM: number;
  movingS: number;
}

export interface Split {
  /** The end of this split, which is the start of the next one. */
  end: SplitStart;
  avgSpeedMs: number;
}

export const FIRST_SPLIT_START: SplitStart = {distanceM: 0, movingS: 0};

type Progress = Pick<Statistics, 'distanceM' | 'movingS'>;

/** Returns the split that ended between `previous` and `current`, if one did. */
export function findCompletedSplit(
  start: SplitStart,
  {previous, current}: {previous: Progress; current: Progress},
  splitDistanceM: number,
): Split | undefined {
  const distanceM =
    Math.floor(current.distanceM / splitDistanceM) * splitDistanceM;
  if (distanceM <= Math.max(previous.distanceM, start.distanceM)) {
    return undefined;
  }
  const fraction =
    (distanceM - previous.distanceM) / (current.distanceM - previous.distanceM);
  const movingS = interpolateValue(previous.movingS, current.movingS, fraction);
  return {
    end: {distanceM, movingS},
    avgSpeedMs: (distanceM - start.distanceM) / (movingS - start.movingS),
  };
}
