import sortedLastIndex from 'lodash/sortedLastIndex';
import type {Lap} from '../activity/activity';
import type {LapEnd} from '../activity/activityData';
import {summarizeIntervals} from '../activity/sampleStream';
import type {Interval} from '../activity/statistics';
import {scaleProgress, type Task} from '../task';

/** Leaves out a lap without moving time. */
export function* listLaps(
  intervals: readonly Interval[],
  lapEnds: readonly LapEnd[],
): Task<Lap[]> {
  const timesS = intervals.map(({sample}) => sample.t);
  const finish: LapEnd = {endT: timesS.at(-1) ?? 0, trigger: 'finish'};
  const laps: Lap[] = [];
  let startIndex = 0;
  for (const {endT, trigger} of [...lapEnds, finish]) {
    const endIndex = sortedLastIndex(timesS, endT);
    const summary = yield* scaleProgress(
      summarizeIntervals(intervals.slice(startIndex, endIndex)),
      startIndex / intervals.length,
      endIndex / intervals.length,
    );
    if (summary.movingS > 0) {
      laps.push({
        ...summary,
        startT: laps.at(-1)?.endT ?? 0,
        endT: Math.min(endT, finish.endT),
        trigger,
      });
      startIndex = endIndex;
    }
  }
  return laps;
}
