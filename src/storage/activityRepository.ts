import type {Database} from '../device/database';
import type {Activity, Lap, Pause, Sample} from '../domain/activity/activity';
import {
  ACTIVITY_COLUMNS,
  parseActivityRow,
  parseLapRow,
  SAMPLE_COLUMNS,
} from './activityRows';
import {convertRow} from './sql';

/** The last activity of the previous page. */
export type ActivityCursor = Pick<Activity, 'startedAt' | 'id'>;

/** Sorts after every ISO 8601 time. */
export const FIRST_PAGE_CURSOR: ActivityCursor = {startedAt: '~', id: ''};

/** Saved activities. `RecordingRepository` holds the one in progress. */
export class ActivityRepository {
  constructor(private readonly database: Database) {}

  /** Returns the newest activities that are older than `cursor`. */
  async listActivities(
    cursor: ActivityCursor,
    limit: number,
  ): Promise<Activity[]> {
    const rows = await this.database.execute(
      `SELECT ${ACTIVITY_COLUMNS} FROM activities
       WHERE state = 'saved' AND (startedAt, id) < (?, ?)
       ORDER BY startedAt DESC, id DESC LIMIT ?`,
      [cursor.startedAt, cursor.id, limit],
    );
    return rows.map(parseActivityRow);
  }

  async getActivity(activityId: string): Promise<Activity> {
    const [row] = await this.database.execute(
      `SELECT ${ACTIVITY_COLUMNS} FROM activities WHERE id = ? AND state = 'saved'`,
      [activityId],
    );
    if (row === undefined) {
      throw new RangeError(`No saved activity has activityId ${activityId}`);
    }
    return parseActivityRow(row);
  }

  async sumDistanceSinceM(startedAt: string): Promise<number> {
    const [{distanceM}] = await this.database.execute<{distanceM: number}>(
      `SELECT total(summary ->> 'distanceM') AS distanceM FROM activities
       WHERE state = 'saved' AND startedAt >= ?`,
      [startedAt],
    );
    return distanceM;
  }

  async listSamples(activityId: string): Promise<Sample[]> {
    const rows = await this.database.execute(
      `SELECT ${SAMPLE_COLUMNS} FROM samples WHERE activityId = ? ORDER BY t`,
      [activityId],
    );
    return rows.map(row => convertRow<Sample>(row));
  }

  async listLaps(activityId: string): Promise<Lap[]> {
    const rows = await this.database.execute(
      'SELECT startT, endT, trigger, summary FROM laps WHERE activityId = ? ORDER BY startT',
      [activityId],
    );
    return rows.map(parseLapRow);
  }

  listPauses(activityId: string): Promise<Pause[]> {
    return this.database.execute<Pause>(
      'SELECT startT, endT, trigger FROM pauses WHERE activityId = ? ORDER BY startT',
      [activityId],
    );
  }

  /** Also deletes every row that refers to the activity. */
  deleteActivity(activityId: string): Promise<void> {
    return this.database.executeBatch([
      {sql: 'DELETE FROM activities WHERE id = ?', parameters: [activityId]},
    ]);
  }
}
