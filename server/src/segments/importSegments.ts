import isNull from 'lodash/isNull';
import omitBy from 'lodash/omitBy';
import uniqBy from 'lodash/uniqBy';
import {type InferType, number, string} from 'yup';
import {
  SEGMENT_SPORTS,
  segmentDraftSchema,
  type SegmentImportResponse,
} from '../../../contract/segments';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {parseInput} from '../http/parseInput';
import {ServiceUnavailableError} from '../services/fetchFromService';
import {
  listConnectedServices,
  ServiceConnection,
} from '../services/serviceConnection';
import {type MeasuredDraft, measureSegment} from './measureSegment';

const MAX_IMPORTED_COUNT = 1000;

const recordSchema = segmentDraftSchema.omit(['visibility']).shape({
  id: string()
    .matches(/^[^\0]+$/)
    .required(),
  sport: string().oneOf(SEGMENT_SPORTS).default('ride'),
  pbS: number().min(0),
  recentS: number().min(0),
});

type ImportedSegment = InferType<typeof recordSchema> & MeasuredDraft;

async function fetchRecords(
  connection: ServiceConnection,
  segmentsUrl: string,
): Promise<object[]> {
  const response = await connection.sendRequest(segmentsUrl);
  const body = await response.json().catch(() => undefined);
  if (!response.ok || !Array.isArray(body)) {
    const reason = `sent no JSON array of segments with status ${response.status}`;
    throw new ServiceUnavailableError(connection.service, reason);
  }
  return body.slice(0, MAX_IMPORTED_COUNT);
}

/** One invalid record must not cost the user the others. */
function parseRecords(
  {logger}: ServerDependencies,
  records: object[],
): ImportedSegment[] {
  const segments = records.flatMap((record, recordIndex) => {
    try {
      const fields = parseInput(recordSchema, omitBy(record, isNull));
      return [measureSegment({...fields, visibility: 'private' as const})];
    } catch {
      // The validation message can quote coordinates.
      logger.warn({recordIndex}, 'Skipped an invalid segment record');
      return [];
    }
  });
  return uniqBy(segments, 'id');
}

/** The id is a hash that includes the line and the sport, so a redrawn segment is a new one. */
async function replaceSegments(
  {clock, database}: ServerDependencies,
  {accountId, service}: ServiceConnection,
  segments: ImportedSegment[],
): Promise<void> {
  await database.query(
    `WITH connection AS (
       SELECT account_id, service_id FROM service_connections
       WHERE account_id = $1 AND service_id = $2 FOR UPDATE
     ), imported AS (
       INSERT INTO segments (id, account_id, service_id, visibility, name, sport,
         polyline, elevations_m, distance_m, start_lat, start_lon, pb_s, recent_s)
       SELECT md5(concat_ws(' ', account_id, service_id, id, sport, polyline))::uuid,
         account_id, service_id, 'private', name, sport, polyline, "elevationsM",
         "distanceM", (start ->> 'lat')::float8, (start ->> 'lon')::float8,
         nullif("pbS", 0), nullif("recentS", 0)
       FROM connection, json_to_recordset($3) AS record(id text, name text,
         sport text, polyline text, "elevationsM" json, "distanceM" float8,
         start json, "pbS" float8, "recentS" float8)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name,
         elevations_m = excluded.elevations_m,
         pb_s = excluded.pb_s, recent_s = excluded.recent_s,
         recent_changed_at = CASE
           WHEN segments.recent_s IS DISTINCT FROM excluded.recent_s THEN $4
           ELSE segments.recent_changed_at END
       RETURNING id
     )
     DELETE FROM segments WHERE account_id = $1 AND service_id = $2
       AND id NOT IN (SELECT id FROM imported)`,
    [
      accountId,
      service.id,
      JSON.stringify(segments),
      new Date(clock.getTimeMs()),
    ],
  );
}

/** Reads the `segmentsUrl` of each service that the account is connected to. */
export async function importSegments(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<SegmentImportResponse> {
  const services = await listConnectedServices(dependencies, accountId);
  const failedServiceNames: string[] = [];
  const imports = services.map(async service => {
    if (service.segmentsUrl === undefined) {
      return;
    }
    const connection = new ServiceConnection(dependencies, accountId, service);
    try {
      const records = await fetchRecords(connection, service.segmentsUrl);
      const segments = parseRecords(dependencies, records);
      await replaceSegments(dependencies, connection, segments);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      dependencies.logger.warn({err: error}, 'Importing segments failed');
      failedServiceNames.push(service.name);
    }
  });
  await Promise.all(imports);
  return {failedServiceNames};
}
