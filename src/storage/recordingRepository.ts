import type {Database, SqlStatement} from '../device/database';
import type {ActivityHeader, Sample} from '../domain/activity/activity';
import {createOutline, OUTLINE_POINT_COUNT} from '../domain/activity/outline';
import type {Gap, RecordingEvent} from '../domain/recording/recording';
import {
  type ActivityResult,
  createHeaderInsert,
  createHeaderUpdate,
  createLapInsert,
  createPauseUpsert,
  createResultUpdate,
  createSampleInsert,
  HEADER_COLUMNS,
  parseHeaderRow,
} from './activityRows';
import {createUpsert} from './sql';

/** JSON values that let each feature continue after a restart, by feature key. */
export type Progress = Record<string, unknown>;

export interface RecordingChanges {
  /** Present until the activity's row has been written. */
  header?: ActivityHeader;
  updatedHeader?: ActivityHeader;
  events: RecordingEvent[];
  progress: Progress;
}

export interface UnfinishedActivity {
  header: ActivityHeader;
  isPaused: boolean;
  /** Without the values that cannot be parsed; their features start afresh. */
  progress: Progress;
}

function createStateUpdate(
  activityId: string,
  state: 'recording' | 'paused',
): SqlStatement {
  return {
    sql: 'UPDATE activities SET state = ? WHERE id = ?',
    parameters: [state, activityId],
  };
}

/** Spreads the distance of a gap over its samples, so that no second has a spike. */
function createGapUpdate(activityId: string, gap: Gap): SqlStatement {
  return {
    sql: `UPDATE samples
          SET distanceM = ?4 + (t - ?2) * ?5, speedMs = coalesce(speedMs, ?5)
          WHERE activityId = ?1 AND t > ?2 AND t < ?3`,
    parameters: [
      activityId,
      gap.startT,
      gap.endT,
      gap.startDistanceM,
      gap.speedMs,
    ],
  };
}

function convertEvent(
  activityId: string,
  event: RecordingEvent,
): SqlStatement[] {
  switch (event.type) {
    case 'sampleAdded':
      return [createSampleInsert(activityId, event.interval.sample)];
    case 'gapBridged':
      return [createGapUpdate(activityId, event.gap)];
    case 'lapCompleted':
      return [createLapInsert(activityId, event.lap)];
    case 'paused':
    case 'finished':
      return [createStateUpdate(activityId, 'paused')];
    case 'resumed':
      return [
        createPauseUpsert(activityId, event.pause),
        createStateUpdate(activityId, 'recording'),
      ];
  }
}

/** The activity in progress. */
export class RecordingRepository {
  constructor(private readonly database: Database) {}

  async findUnfinishedActivity(): Promise<UnfinishedActivity | undefined> {
    const [row] = await this.database.execute(
      `SELECT ${HEADER_COLUMNS}, state FROM activities
       WHERE state IN ('recording', 'paused') ORDER BY startedAt DESC LIMIT 1`,
    );
    if (row === undefined) {
      return undefined;
    }
    const {state, ...headerRow} = row;
    const entries = await this.database.execute<{key: string; value: string}>(
      'SELECT key, value FROM progress WHERE activityId = ? AND json_valid(value)',
      [row.id],
    );
    return {
      header: parseHeaderRow(headerRow),
      isPaused: state === 'paused',
      progress: Object.fromEntries(
        entries.map(({key, value}) => [key, JSON.parse(value)]),
      ),
    };
  }

  /** Writes in one transaction, so that progress always matches the samples. */
  writeChanges(
    activityId: string,
    {header, updatedHeader, events, progress}: RecordingChanges,
  ): Promise<void> {
    return this.database.executeBatch([
      ...(header ? [createHeaderInsert(header)] : []),
      ...(updatedHeader ? [createHeaderUpdate(updatedHeader)] : []),
      ...events.flatMap(event => convertEvent(activityId, event)),
      ...Object.entries(progress).map(([key, value]) =>
        createUpsert('progress', {
          activityId,
          key,
          value: JSON.stringify(value),
        }),
      ),
    ]);
  }

  /** Returns about `maxCount` evenly spaced samples that have a position. */
  listTrackSamples(activityId: string, maxCount: number): Promise<Sample[]> {
    // Skipping rows with OFFSET is several times faster than numbering them with a window.
    return this.database.execute<Sample>(
      `WITH RECURSIVE
         track AS NOT MATERIALIZED (
           SELECT t, distanceM, lat, lon FROM samples WHERE activityId = ?1 AND lat IS NOT NULL
         ),
         picks (pickedT) AS (
           SELECT min(t) FROM track
           UNION ALL
           SELECT (
             SELECT t FROM track WHERE t > pickedT ORDER BY t
             LIMIT 1 OFFSET (SELECT count(*) / CAST(?2 AS INTEGER) FROM track)
           ) FROM picks WHERE pickedT IS NOT NULL
         )
       SELECT * FROM track
       WHERE t IN (SELECT pickedT FROM picks UNION SELECT max(t) FROM track) ORDER BY t`,
      [activityId, maxCount],
    );
  }

  async getOutline(activityId: string): Promise<string> {
    return createOutline(
      await this.listTrackSamples(activityId, OUTLINE_POINT_COUNT),
    );
  }

  /** Writes the last `events` and moves the activity into the history. */
  completeActivity(
    activityId: string,
    events: RecordingEvent[],
    result: ActivityResult,
  ): Promise<void> {
    return this.database.executeBatch([
      ...events.flatMap(event => convertEvent(activityId, event)),
      createResultUpdate(activityId, result),
      {
        sql: 'DELETE FROM progress WHERE activityId = ?',
        parameters: [activityId],
      },
    ]);
  }
}
