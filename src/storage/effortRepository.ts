import type {Database, SqlStatement} from '../device/database';
import type {Activity} from '../domain/activity/activity';
import type {Effort} from '../domain/segments/effort';

export interface PendingSearch extends Pick<
  Activity,
  'sport' | 'startedAt' | 'elapsedS' | 'outline'
> {
  activityId: string;
  /** The activity has been searched for the segments up to this `sequence`. */
  lastSequence: number;
}

export interface EffortSummary
  extends
    Omit<Effort, 'splitsS'>,
    Pick<Activity, 'startedAt' | 'utcOffsetMin'> {
  activityId: string;
  activityName: string;
}

const EFFORT_QUERY = `SELECT segmentId, activityId, startT, effort.elapsedS,
    name AS activityName, startedAt, utcOffsetMin
  FROM segmentEfforts AS effort JOIN activities ON id = activityId`;

/** Inserts nothing if the segment or the activity was deleted during the search. */
function createEffortInsert(
  {activityId, startedAt}: PendingSearch,
  {segmentId, startT, elapsedS, splitsS}: Effort,
): SqlStatement {
  const startMs = Date.parse(startedAt) + startT * 1000;
  return {
    sql: `INSERT OR REPLACE INTO segmentEfforts
      SELECT segments.id, activities.id, ?, ?, ?, ? FROM segments, activities
      WHERE segments.id = ? AND activities.id = ?`,
    parameters: [
      startT,
      startMs,
      elapsedS,
      JSON.stringify(splitsS),
      segmentId,
      activityId,
    ],
  };
}

/** The segment efforts found in saved activities, and how far each activity has been searched. */
export class EffortRepository {
  constructor(private readonly database: Database) {}

  /** Returns the newest effort first. */
  listSegmentEfforts(segmentId: string): Promise<EffortSummary[]> {
    return this.database.execute<EffortSummary>(
      `${EFFORT_QUERY} WHERE segmentId = ? ORDER BY startMs DESC`,
      [segmentId],
    );
  }

  listActivityEfforts(activityId: string): Promise<EffortSummary[]> {
    return this.database.execute<EffortSummary>(
      `${EFFORT_QUERY} WHERE activityId = ? ORDER BY startT`,
      [activityId],
    );
  }

  /** Returns the activities that have not been searched for every segment, newest first. */
  listPendingSearches(): Promise<PendingSearch[]> {
    return this.database.execute<PendingSearch>(
      `SELECT id AS activityId, sport, activities.startedAt, activities.elapsedS,
         outline, coalesce(search.lastSequence, 0) AS lastSequence
       FROM activities LEFT JOIN segmentSearches AS search
         ON search.activityId = id AND search.startedAt = activities.startedAt
           AND search.elapsedS = activities.elapsedS
       WHERE state = 'saved'
         AND coalesce(search.lastSequence, 0) < (SELECT max(sequence) FROM segments)
       ORDER BY activities.startedAt DESC`,
    );
  }

  /** Stores `efforts` as the result of `search` for the segments up to `lastSequence`. */
  completeSearch(
    search: PendingSearch,
    lastSequence: number,
    efforts: Effort[],
  ): Promise<void> {
    const {activityId, startedAt, elapsedS} = search;
    return this.database.executeBatch([
      {
        sql: `DELETE FROM segmentEfforts WHERE activityId = ?
          AND (SELECT sequence FROM segments WHERE id = segmentId) > ?`,
        parameters: [activityId, search.lastSequence],
      },
      ...efforts.map(effort => createEffortInsert(search, effort)),
      {
        sql: 'INSERT OR REPLACE INTO segmentSearches SELECT id, ?, ?, ? FROM activities WHERE id = ?',
        parameters: [startedAt, elapsedS, lastSequence, activityId],
      },
    ]);
  }
}
