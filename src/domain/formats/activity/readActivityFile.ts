import sumBy from 'lodash/sumBy';
import type {LapEnd} from '../../activity/activityData';
import type {TimeSpan} from '../../activity/isSameActivity';
import {scaleProgress, type Task} from '../../task';
import {FIT_FORMAT} from '../fit/fitFormat';
import {readFit} from '../fit/readFit';
import {GPX_FORMAT} from '../gpx/gpxFormat';
import {readActivityGpx} from '../gpx/readActivityGpx';
import {ImportError} from '../importError';
import {type ImportFile, selectImporter} from '../importFile';
import {listDistancesM} from './convertToSamples';
import {createTimeline, type TimelineRecord} from './createTimeline';
import {type FileActivity, formatUnixTime} from './fileActivity';

/** Faster than the marathon record. */
const MAX_RUNNING_SPEED_MS = 6;
/** The signatures of ZIP and gzip, in which services deliver their exports. */
const COMPRESSED_SIGNATURES = ['PK', '\x1f\x8b'];

const READERS = [
  {format: FIT_FORMAT, readFile: readFit},
  {format: GPX_FORMAT, readFile: readActivityGpx},
];

/** Ready for `convertToSamples` once the sport is known. Times count from `startedAt`. */
export interface ActivityDraft
  extends
    TimeSpan,
    Pick<FileActivity, 'sport' | 'name' | 'notes' | 'utcOffsetMin'> {
  records: TimelineRecord[];
  distancesM: number[];
  laps: LapEnd[];
}

function* createDraft(activity: FileActivity): Task<ActivityDraft> {
  const {name, notes, utcOffsetMin, totalDistanceM} = activity;
  const {originT, records, pauses} = yield* scaleProgress(
    createTimeline(activity),
    0,
    0.5,
  );
  const distancesM = yield* scaleProgress(
    listDistancesM(records, totalDistanceM),
    0.5,
    1,
  );
  const elapsedS = records[records.length - 1].t;
  const movingS = elapsedS - sumBy(pauses, ({startT, endT}) => endT - startT);
  const avgSpeedMs = distancesM[distancesM.length - 1] / movingS;
  return {
    sport:
      activity.sport ??
      (avgSpeedMs > MAX_RUNNING_SPEED_MS ? 'ride' : undefined),
    name,
    notes,
    utcOffsetMin,
    startedAt: formatUnixTime(originT),
    elapsedS,
    records,
    distancesM,
    pauses,
    laps: activity.laps
      .map(lap => ({...lap, endT: lap.endT - originT}))
      .filter(({endT}) => endT > 0 && endT < elapsedS),
  };
}

/** Returns one draft per FIT session or GPX track. Throws `ImportError`. */
export function* readActivityFile(file: ImportFile): Task<ActivityDraft[]> {
  const signature = String.fromCharCode(...file.bytes.subarray(0, 2));
  if (COMPRESSED_SIGNATURES.includes(signature)) {
    throw new ImportError('compressed');
  }
  const {readFile} = selectImporter(READERS, file);
  const activities = yield* scaleProgress(readFile(file.bytes), 0, 0.8);
  const drafts: ActivityDraft[] = [];
  for (const activity of activities) {
    const draft = yield* scaleProgress(createDraft(activity), 0.8, 1);
    if (draft.elapsedS > 0) {
      drafts.push(draft);
    }
  }
  if (drafts.length === 0) {
    throw new ImportError('noActivity');
  }
  return drafts;
}
