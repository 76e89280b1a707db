import type {Database, SqlValue} from '../device/database';
import type {
  Activity,
  ActivityDetails,
  Lap,
  Pause,
  Sample,
} from '../domain/activity/activity';
import type {PeriodTotals} from '../domain/analysis/periods';
import type {Period} from '../domain/calendarDate';
import type {Athlete} from '../domain/profile';
import {listSearchTerms} from '../domain/searchText';
import type {Sport} from '../domain/sport';
import {
  ACTIVITY_COLUMNS,
  createDetailsUpdate,
  parseActivityRow,
  parseLapRow,
  SAMPLE_FIELDS,
} from './activityRows';
import {convertRow} from './sql';

/** Samples are read in pages, so that a long activity does not block the JavaScript thread. */
const SAMPLE_PAGE_SIZE = 2000;

/** The last activity of the previous page. */
export type ActivityCursor = Pick<Activity, 'startedAt' | 'id'>;

/** Sorts after every ISO 8601 time. */
export const FIRST_PAGE_CURSOR: ActivityCursor = {startedAt: '~', id: ''};

export interface ActivityFilter {
  sport?: Sport;
  /** Each word must occur in the name or the notes. */
  query?: string;
}

/** Takes its two parameters from `listFilterParameters`. */
const FILTER_CONDITION = `state = 'saved' AND sport = coalesce(?, sport)
  AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value) = 0)`;

function listFilterParameters({sport, query = ''}: ActivityFilter): SqlValue[] {
  return [sport ?? null, JSON.stringify(listSearchTerms(query))];
}

/** Saved activities. `RecordingRepository` holds the one in progress. */
export class ActivityRepository {
  constructor(private readonly database: Database) {}

  /** Returns the newest activities that are older than `cursor`. */
  async listActivities(
    cursor: ActivityCursor,
    limit: number,
    filter: ActivityFilter = {},
  ): Promise<Activity[]> {
    const rows = await this.database.execute(
      `SELECT ${ACTIVITY_COLUMNS} FROM activities
       WHERE ${FILTER_CONDITION} AND (startedAt, id) < (?, ?)
       ORDER BY startedAt DESC, id DESC LIMIT ?`,
      [...listFilterParameters(filter), cursor.startedAt, cursor.id, limit],
    );
    return rows.map(parseActivityRow);
  }

  async listActivitiesIn({firstDate, lastDate}: Period): Promise<Activity[]> {
    const rows = await this.database.execute(
      `SELECT ${ACTIVITY_COLUMNS} FROM activities
       WHERE state = 'saved' AND localDate BETWEEN ? AND ?`,
      [firstDate, lastDate],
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

  async sumTotals(
    period: Period,
    filter: ActivityFilter,
  ): Promise<PeriodTotals> {
    const [totals] = await this.database.execute<PeriodTotals>(
      `SELECT count(*) AS activityCount,
         total(summary ->> 'distanceM') AS distanceM,
         total(summary ->> 'movingS') AS movingS,
         total(summary ->> 'ascentM') AS ascentM
       FROM activities WHERE ${FILTER_CONDITION} AND localDate BETWEEN ? AND ?`,
      [...listFilterParameters(filter), period.firstDate, period.lastDate],
    );
    return {...totals, ...period};
  }

  async listSamples(activityId: string): Promise<Sample[]> {
    const samples: Sample[] = [];
    let rows;
    do {
      rows = await this.database.execute(
        `SELECT ${SAMPLE_FIELDS.join()} FROM samples
         WHERE activityId = ? AND t > ? ORDER BY t LIMIT ?`,
        [activityId, samples.at(-1)?.t ?? -1, SAMPLE_PAGE_SIZE],
      );
      samples.push(...rows.map(row => convertRow<Sample>(row)));
    } while (rows.length === SAMPLE_PAGE_SIZE);
    return samples;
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

  updateDetails(activityId: string, details: ActivityDetails): Promise<void> {
    return this.database.executeBatch([
      createDetailsUpdate(activityId, details),
    ]);
  }

  /** Gives every saved activity those of `thresholds` that it lacks. */
  fillMissingThresholds(thresholds: Partial<Athlete>): Promise<void> {
    return this.database.executeBatch([
      {
        sql: `UPDATE activities SET athlete = json_patch(?1, athlete) WHERE state = 'saved'
          AND EXISTS (SELECT 1 FROM json_each(?1) WHERE athlete ->> key IS NULL)`,
        parameters: [JSON.stringify(thresholds)],
      },
    ]);
  }

  /** Also deletes every row that refers to the activity. */
  deleteActivity(activityId: string): Promise<void> {
    return this.database.executeBatch([
      {sql: 'DELETE FROM activities WHERE id = ?', parameters: [activityId]},
    ]);
  }
}
