import type {SqlRow, SqlStatement} from '../device/database';
import type {
  Activity,
  ActivityDetails,
  ActivityHeader,
  Lap,
  Pause,
  Sample,
  Summary,
} from '../domain/activity/activity';
import type {ActivityData} from '../domain/activity/activityData';
import {normalizeSearchText} from '../domain/searchText';
import type {Task} from '../domain/task';
import {convertRow, createInsert, createUpsert} from './sql';

export const HEADER_COLUMNS =
  'id, sport, startedAt, utcOffsetMin, athlete, bikeId';
const SHARED_TO_COLUMN = `(SELECT json_group_array(serviceId) FROM activityShares
  WHERE activityId = activities.id AND errorCode IS NULL) AS sharedTo`;
export const ACTIVITY_COLUMNS = `${HEADER_COLUMNS}, name, notes, localDate, estimateSetup, elapsedS, summary, outline, ${SHARED_TO_COLUMN}`;
export const SAMPLE_FIELDS: (keyof Sample)[] = [
  't',
  'distanceM',
  'lat',
  'lon',
  'ele',
  'eleAccuracyM',
  'speedMs',
  'hr',
  'powerW',
  'estPowerW',
  'cadence',
  'radarCars',
  'passedCarCount',
];

/** SQLite allows 32,766 parameters in a statement. */
const SAMPLES_PER_INSERT = 500;

interface Totals {
  elapsedS: number;
  summary: Summary;
  outline: string;
}

/** What Save adds to an activity. */
export type ActivityResult = ActivityDetails & Totals;

export function parseHeaderRow(row: SqlRow): ActivityHeader {
  return {
    ...convertRow<ActivityHeader>(row),
    athlete: JSON.parse(String(row.athlete)),
  };
}

export function parseActivityRow({
  summary,
  estimateSetup,
  ...row
}: SqlRow): Activity {
  const activity = {...parseHeaderRow(row), ...JSON.parse(String(summary))};
  return {
    ...activity,
    hasEstPower: activity.avgEstPowerW !== undefined,
    sharedTo: JSON.parse(String(row.sharedTo)),
    estimateSetup: estimateSetup
      ? JSON.parse(String(estimateSetup))
      : undefined,
  };
}

export function parseLapRow({summary, ...row}: SqlRow): Lap {
  return {...row, ...JSON.parse(String(summary))};
}

function convertHeader(header: ActivityHeader): SqlRow {
  const {id, sport, startedAt, utcOffsetMin, bikeId = null} = header;
  const athlete = JSON.stringify(header.athlete);
  return {id, sport, startedAt, utcOffsetMin, athlete, bikeId};
}

function convertDetails({name, notes, bikeId}: ActivityDetails): SqlRow {
  const searchText = normalizeSearchText(`${name} ${notes}`);
  return {name, notes, searchText, bikeId: bikeId ?? null};
}

function convertTotals({elapsedS, summary, outline}: Totals): SqlRow {
  return {state: 'saved', elapsedS, summary: JSON.stringify(summary), outline};
}

function createActivityUpdate(activityId: string, row: SqlRow): SqlStatement {
  const assignments = Object.keys(row).map(column => `${column} = ?`);
  return {
    sql: `UPDATE activities SET ${assignments.join()} WHERE id = ?`,
    parameters: [...Object.values(row), activityId],
  };
}

export function createHeaderInsert(header: ActivityHeader): SqlStatement {
  return createInsert('activities', {
    ...convertHeader(header),
    state: 'recording',
  });
}

export function createHeaderUpdate(header: ActivityHeader): SqlStatement {
  return createActivityUpdate(header.id, convertHeader(header));
}

export function createResultUpdate(
  activityId: string,
  result: ActivityResult,
): SqlStatement {
  return createActivityUpdate(activityId, {
    ...convertDetails(result),
    ...convertTotals(result),
  });
}

export function createDetailsUpdate(
  activityId: string,
  details: ActivityDetails,
): SqlStatement {
  return createActivityUpdate(activityId, convertDetails(details));
}

export function createActivityUpsert(
  activity: ActivityData['activity'],
  totals: Totals,
): SqlStatement {
  const {estimateSetup} = activity;
  return createUpsert('activities', {
    ...convertHeader(activity),
    ...convertDetails(activity),
    ...convertTotals(totals),
    estimateSetup: estimateSetup && JSON.stringify(estimateSetup),
  });
}

/** Deletes an activity's rows from `table`, which must not be user input. */
export function createRowsDelete(
  table: string,
  activityId: string,
): SqlStatement {
  return {
    sql: `DELETE FROM ${table} WHERE activityId = ?`,
    parameters: [activityId],
  };
}

export function createSampleInsert(
  activityId: string,
  sample: Sample,
): SqlStatement {
  return createInsert('samples', {activityId, ...sample});
}

export function* listSampleInserts(
  activityId: string,
  samples: Sample[],
): Task<SqlStatement[]> {
  const placeholders = `(?1, ${SAMPLE_FIELDS.map(() => '?').join()})`;
  const statements: SqlStatement[] = [];
  for (let start = 0; start < samples.length; start += SAMPLES_PER_INSERT) {
    yield start / samples.length;
    const rows = samples.slice(start, start + SAMPLES_PER_INSERT);
    statements.push({
      sql: `INSERT INTO samples (activityId, ${SAMPLE_FIELDS.join()})
            VALUES ${rows.map(() => placeholders).join()}`,
      parameters: [
        activityId,
        ...rows.flatMap(row => SAMPLE_FIELDS.map(field => row[field] ?? null)),
      ],
    });
  }
  return statements;
}

export function createLapInsert(
  activityId: string,
  {startT, endT, trigger, ...summary}: Lap,
): SqlStatement {
  return createInsert('laps', {
    activityId,
    startT,
    endT,
    trigger,
    summary: JSON.stringify(summary),
  });
}

/** A pause that ends within its first second shares `startT` with the next one. */
export function createPauseUpsert(
  activityId: string,
  pause: Pause,
): SqlStatement {
  return createUpsert('pauses', {activityId, ...pause});
}
