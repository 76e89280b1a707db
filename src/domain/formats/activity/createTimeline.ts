import defaults from 'lodash/defaults';
import sortBy from 'lodash/sortBy';
import type {Pause} from '../../activity/activity';
import {type Task, visitItems} from '../../task';
import {SECONDS_PER_HOUR} from '../../units';
import {
  type FileActivity,
  type FileRecord,
  isSortedByTime,
} from './fileActivity';

/** A longer gap between records is a pause, even if the timer kept running. */
const MAX_GAP_S = SECONDS_PER_HOUR;

export interface TimelineRecord extends FileRecord {
  /** Set on the first record after a pause. */
  pauseTrigger?: Pause['trigger'];
}

interface Timeline {
  /** In Unix seconds. The times of `records` and `pauses` count from it. */
  originT: number;
  records: TimelineRecord[];
  pauses: Pause[];
}

function sortByTime(records: FileRecord[]): FileRecord[] {
  return isSortedByTime(records) ? records : sortBy(records, 't');
}

/** Sorts the records, merges those of one second, and drops those inside a pause. */
export function* createTimeline(activity: FileActivity): Task<Timeline> {
  const sortedRecords = sortByTime(activity.records);
  const originT = Math.min(activity.startT ?? Infinity, sortedRecords[0].t);
  const records: TimelineRecord[] = [];
  const pauses: Pause[] = [];
  let pauseIndex = 0;
  // The time up to which records or pauses have been appended.
  let lastT = originT;
  let pauseTrigger: Pause['trigger'] | undefined;

  function appendPause(pause: Pause, nextRecordT: number): void {
    const startT = Math.max(pause.startT, lastT);
    const endT = Math.min(pause.endT, nextRecordT - 1);
    if (endT > startT) {
      pauses.push({...pause, startT: startT - originT, endT: endT - originT});
      pauseTrigger = pauseTrigger === 'manual' ? 'manual' : pause.trigger;
      lastT = endT;
    }
  }

  yield* visitItems(sortedRecords, record => {
    const {t} = record;
    if (t === lastT && records.length > 0) {
      defaults(records.at(-1), record);
      return;
    }
    while (activity.pauses[pauseIndex]?.endT <= t) {
      appendPause(activity.pauses[pauseIndex++], t);
    }
    if (activity.pauses[pauseIndex]?.startT < t && records.length > 0) {
      return;
    }
    if (t - lastT > MAX_GAP_S) {
      appendPause({startT: lastT, endT: t, trigger: 'manual'}, t);
    }
    records.push({...record, t: t - originT, pauseTrigger});
    pauseTrigger = undefined;
    lastT = t;
  });
  return {originT, records, pauses};
}
