import type {ParsedFit} from 'fit-file-parser';
import type {Pause} from '../../activity/activity';
import type {LapEnd} from '../../activity/activityData';
import type {Sport} from '../../sport';
import {scaleProgress, type Task} from '../../task';
import {
  convertToUnixS,
  type FileActivity,
  type FileRecord,
} from '../activity/fileActivity';
import {findStops} from '../activity/findStops';
import {ImportError} from '../importError';
import {decodeFit} from './decodeFit';
import {DEVELOPER_FIELDS} from './fitFormat';
import {unpackSpeedAndDistance} from './unpackSpeedAndDistance';

const INDOOR_SUB_SPORTS = ['indoor_cycling', 'spin', 'virtual_activity'];
const AUTO_TIMER_TRIGGER = 1;
const MAX_LATITUDE_DEG = 90;
const MAX_UTC_OFFSET_MIN = 14 * 60;

/** `generic` is supported, but names no sport. */
const SPORTS_BY_FIT_NAME: Record<string, Sport | undefined> = {
  cycling: 'ride',
  e_biking: 'ride',
  running: 'run',
  generic: undefined,
};

type FitSession = NonNullable<ParsedFit['sessions']>[number] & {
  [DEVELOPER_FIELDS.name.name]?: string;
};
type FitRecord = NonNullable<ParsedFit['records']>[number] & {
  [DEVELOPER_FIELDS.eleAccuracyM.name]?: number;
};

function convertRecord(
  record: FitRecord,
  timestamp: Date,
  previousDistanceM: number,
): FileRecord {
  const {cadence, fractional_cadence: cadenceFraction = 0} = record;
  const packedBytes = record.compressed_speed_distance;
  // FIT stores a latitude with the range of a longitude.
  const isLatitudeValid =
    Math.abs(record.position_lat ?? 0) <= MAX_LATITUDE_DEG;
  return {
    t: convertToUnixS(timestamp),
    distanceM: record.distance,
    lat: isLatitudeValid ? record.position_lat : undefined,
    lon: record.position_long,
    ele: record.enhanced_altitude ?? record.altitude,
    eleAccuracyM: record[DEVELOPER_FIELDS.eleAccuracyM.name],
    speedMs: record.enhanced_speed ?? record.speed,
    hr: record.heart_rate,
    powerW: record.power,
    cadence: cadence && cadence + cadenceFraction,
    ...(Array.isArray(packedBytes) &&
      unpackSpeedAndDistance(packedBytes, previousDistanceM)),
  };
}

function* listRecords(batches: ParsedFit[]): Task<FileRecord[]> {
  const records: FileRecord[] = [];
  let distanceM = 0;
  for (const [index, batch] of batches.entries()) {
    yield index / batches.length;
    for (const record of batch.records ?? []) {
      if (record.timestamp) {
        const fileRecord = convertRecord(record, record.timestamp, distanceM);
        records.push(fileRecord);
        distanceM = fileRecord.distanceM ?? distanceM;
      }
    }
  }
  return records;
}

/** Absent if the file has no timer events. */
function listPauses(batches: ParsedFit[]): Pause[] | undefined {
  const timerEvents = batches
    .flatMap(({events = []}) => events)
    .filter(({event}) => event === 'timer');
  const pauses: Pause[] = [];
  let stop: Omit<Pause, 'endT'> | undefined;
  for (const {event_type: type, timestamp, data} of timerEvents) {
    if (timestamp && String(type).startsWith('stop')) {
      const trigger = data === AUTO_TIMER_TRIGGER ? 'auto' : 'manual';
      stop ??= {startT: convertToUnixS(timestamp), trigger};
    } else if (timestamp && type === 'start' && stop) {
      pauses.push({...stop, endT: convertToUnixS(timestamp)});
      stop = undefined;
    }
  }
  return timerEvents.length > 0 ? pauses : undefined;
}

/** A lap ends where the next starts; recent devices set a lap's `timestamp` to the activity's start. */
function listLapEnds(batches: ParsedFit[]): LapEnd[] {
  const laps = batches.flatMap(batch => batch.laps ?? []);
  return laps.flatMap(({lap_trigger: trigger}, index) => {
    const endTime = laps.at(index + 1)?.start_time;
    return endTime
      ? {
          endT: convertToUnixS(endTime),
          trigger: trigger === 'distance' ? 'distance' : 'manual',
        }
      : [];
  });
}

function getUtcOffsetMin(batches: ParsedFit[]): number | undefined {
  const activity = batches.findLast(batch => batch.activity)?.activity;
  const offsetMs =
    Number(activity?.local_timestamp) - Number(activity?.timestamp);
  const offsetMin = Math.round(offsetMs / 60_000);
  return Math.abs(offsetMin) <= MAX_UTC_OFFSET_MIN ? offsetMin : undefined;
}

/** A device that loses power writes no session, but may have named the sport at the start. */
function listSessions(batches: ParsedFit[]): FitSession[] {
  const sessions = batches.flatMap(batch => batch.sessions ?? []);
  const {sport, sub_sport} = batches[0].sports?.[0] ?? {};
  return sessions.length > 0 ? sessions : [{sport, sub_sport}];
}

function getSport({
  sport = 'generic',
  sub_sport,
}: FitSession): Sport | undefined {
  const isIndoor = INDOOR_SUB_SPORTS.includes(String(sub_sport));
  const baseSport = SPORTS_BY_FIT_NAME[sport];
  return baseSport === 'ride' && isIndoor ? 'indoorRide' : baseSport;
}

function selectSessionRecords(
  records: FileRecord[],
  {start_time, total_elapsed_time = Infinity}: FitSession,
): FileRecord[] {
  const startT = start_time ? convertToUnixS(start_time) : 0;
  return records.filter(
    ({t}) => t >= startT && t <= startT + total_elapsed_time,
  );
}

/** Returns each session that is a ride or a run. Throws `ImportError`. */
export function* readFit(bytes: Uint8Array): Task<FileActivity[]> {
  const batches = yield* scaleProgress(decodeFit(bytes), 0, 0.9);
  // Some trainer apps leave out the file type.
  const fileType = batches[0].file_ids?.[0]?.type ?? 'activity';
  if (fileType !== 'activity') {
    throw new ImportError('noActivity');
  }
  const sessions = listSessions(batches);
  const supportedSessions = sessions.filter(
    ({sport = 'generic'}) => sport in SPORTS_BY_FIT_NAME,
  );
  if (supportedSessions.length === 0) {
    const sport = String(sessions[0].sport).replaceAll('_', ' ');
    throw new ImportError('unsupportedSport', {sport});
  }
  const records = yield* scaleProgress(listRecords(batches), 0.9, 0.95);
  const pauses =
    listPauses(batches) ?? (yield* scaleProgress(findStops(records), 0.95, 1));
  return supportedSessions
    .map(session => ({
      sport: getSport(session),
      name: session[DEVELOPER_FIELDS.name.name],
      utcOffsetMin: getUtcOffsetMin(batches),
      startT: session.start_time && convertToUnixS(session.start_time),
      totalDistanceM: session.total_distance || undefined,
      records:
        sessions.length > 1 ? selectSessionRecords(records, session) : records,
      pauses,
      laps: listLapEnds(batches),
    }))
    .filter(activity => activity.records.length > 0);
}
