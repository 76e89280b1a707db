import sortBy from 'lodash/sortBy';
import {hasPosition} from '../../geo/point';
import {getPathLengthM, measurePath} from '../../routes/routePath';
import type {Task} from '../../task';
import {type FileRecord, isSortedByTime} from '../activity/fileActivity';

/** Covers rounding, because a track that lists the newest point first has one length in both orders. */
const LENGTH_TOLERANCE_M = 1;

function* measureLengthM(records: FileRecord[]): Task<number> {
  return getPathLengthM(yield* measurePath(records.filter(hasPosition)));
}

/**
 * Sports Tracker writes positions in order, but with times that jump back and
 * forth. If sorting the points would lengthen the track, only their times are sorted.
 */
export function* repairTimes(records: FileRecord[]): Task<FileRecord[]> {
  if (isSortedByTime(records)) {
    return records;
  }
  const sortedRecords = sortBy(records, 't');
  const sortedLengthM = yield* measureLengthM(sortedRecords);
  const listedLengthM = yield* measureLengthM(records);
  return sortedLengthM > listedLengthM + LENGTH_TOLERANCE_M
    ? records.map((record, index) => ({...record, t: sortedRecords[index].t}))
    : sortedRecords;
}
