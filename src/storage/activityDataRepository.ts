import type {Database} from '../device/database';
import type {
  ActivityData,
  SavedActivityData,
} from '../domain/activity/activityData';
import type {DerivedData} from '../domain/analysis/analysis';
import {ActivityRepository} from './activityRepository';
import {
  createActivityUpsert,
  createLapInsert,
  createPauseUpsert,
  createRowsDelete,
  listSampleInserts,
} from './activityRows';
import {listAnalysisStatements} from './analysisRepository';

const REPLACED_TABLES = ['samples', 'pauses', 'laps'];

/** Reads and writes a saved activity as a whole. */
export class ActivityDataRepository {
  private readonly activities: ActivityRepository;

  constructor(private readonly database: Database) {
    this.activities = new ActivityRepository(database);
  }

  async getActivityData(activityId: string): Promise<SavedActivityData> {
    return {
      activity: await this.activities.getActivity(activityId),
      samples: await this.activities.listSamples(activityId),
      pauses: await this.activities.listPauses(activityId),
      laps: await this.activities.listLaps(activityId),
      weatherRecords: [],
    };
  }

  /**
   * Adds or replaces the activity in one transaction. Rows of other features
   * that refer to it are kept. Call it through `ActivityController`.
   */
  saveActivityData(
    data: ActivityData,
    derivedData: DerivedData,
  ): Promise<void> {
    const {id} = data.activity;
    return this.database.executeBatch([
      createActivityUpsert(data.activity, derivedData),
      ...REPLACED_TABLES.map(table => createRowsDelete(table, id)),
      ...listSampleInserts(id, data.samples),
      ...data.pauses.map(pause => createPauseUpsert(id, pause)),
      ...derivedData.laps.map(lap => createLapInsert(id, lap)),
      ...listAnalysisStatements(id, derivedData),
    ]);
  }
}
