import type {ActivityHeader, Lap, Pause, Sample} from '../activity/activity';
import {EMPTY_SAMPLE_STREAM, listIntervals} from '../activity/sampleStream';
import {addInterval, EMPTY_STATISTICS} from '../activity/statistics';
import {type Task, visitItems} from '../task';
import {INITIAL_RECORDING, type Recording} from './recording';

interface RecordedRows {
  samples: Sample[];
  pauses: Pause[];
  laps: Lap[];
}

/** Returns the state of a running recording that has stored the given rows. */
export function* rebuildRecording(
  activity: ActivityHeader,
  {samples, pauses, laps}: RecordedRows,
): Task<Recording> {
  const lapStartT = laps.at(-1)?.endT ?? 0;
  let activityStatistics = EMPTY_STATISTICS;
  let lapStatistics = EMPTY_STATISTICS;
  const intervals = yield* listIntervals(samples, pauses, activity);
  yield* visitItems(intervals, interval => {
    activityStatistics = addInterval(activityStatistics, interval);
    if (interval.sample.t > lapStartT) {
      lapStatistics = addInterval(lapStatistics, interval);
    }
  });
  const {t, distanceM} = samples.at(-1) ?? INITIAL_RECORDING.sample;
  return {
    ...INITIAL_RECORDING,
    sample: {t: Math.max(t, pauses.at(-1)?.endT ?? 0), distanceM},
    stream: {...EMPTY_SAMPLE_STREAM, distanceM},
    lapCount: laps.length,
    lapStartT,
    autoLapOriginM: distanceM - lapStatistics.distanceM,
    activityStatistics,
    lapStatistics,
  };
}
