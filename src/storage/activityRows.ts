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
import {convertRow, createInsert, createUpsert} from './sql';

export const HEADER_COLUMNS =
  'id, sport, startedAt, utcOffsetMin, athlete, bikeId';
export const ACTIVITY_COLUMNS = `${HEADER_COLUMNS}, name, notes, elapsedS, summary, outline`;
export const SAMPLE_COLUMNS =
  't, distanceM, lat, lon, ele, eleAccuracyM, speedMs, hr, powerW, estPowerW, cadence, radarCars';

/** What Save adds to an activity. */
export interface ActivityResult extends ActivityDetails {
  elapsedS: number;
  summary: Summary;
  outline: string;
}

export function parseHeaderRow(row: SqlRow): ActivityHeader {
  return {
    ...convertRow<ActivityHeader>(row),
    athlete: JSON.parse(String(row.athlete)),
  };
}

export function parseActivityRow({summary, ...row}: SqlRow): Activity {
  const activity = {...parseHeaderRow(row), ...JSON.parse(String(summary))};
  return {...activity, hasEstPower: activity.avgEstPowerW !== undefined};
}

export function parseLapRow({summary, ...row}: SqlRow): Lap {
  return {...row, ...JSON.parse(String(summary))};
}

export function createHeaderInsert(header: ActivityHeader): SqlStatement {
  return createInsert('activities', {
    ...header,
    athlete: JSON.stringify(header.athlete),
    state: 'recording',
  });
}

export function createResultUpdate(
  activityId: string,
  {name, notes, bikeId, elapsedS, summary, outline}: ActivityResult,
): SqlStatement {
  return {
    sql: `UPDATE activities
          SET state = 'saved', name = ?, notes = ?, bikeId = ?, elapsedS = ?, summary = ?, outline = ?
          WHERE id = ?`,
    parameters: [
      name,
      notes,
      bikeId ?? null,
      elapsedS,
      JSON.stringify(summary),
      outline,
      activityId,
    ],
  };
}

export function createSampleInsert(
  activityId: string,
  sample: Sample,
): SqlStatement {
  return createInsert('samples', {activityId, ...sample});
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
