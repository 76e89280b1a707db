import type {Clock} from '../device/clock';
import type {Database} from '../device/database';
import {runTask} from '../device/runTask';
import type {
  ActivityData,
  SavedActivityData,
} from '../domain/activity/activityData';
import type {DerivedData} from '../domain/analysis/analysis';
import type {WorkoutResult} from '../domain/workouts/result';
import {ActivityRepository} from './activityRepository';
import {
  createActivityUpsert,
  createLapInsert,
  createPauseUpsert,
  createRowsDelete,
  listSampleInserts,
} from './activityRows';
import {listAnalysisStatements} from './analysisRepository';
import {createWeatherUpsert, WeatherRepository} from './weatherRepository';
import {listResultStatements} from './workoutRepository';

const REPLACED_TABLES = ['samples', 'pauses', 'laps', 'weatherRecords'];

interface ActivityChange {
  data: ActivityData;
  derivedData: DerivedData;
  /** If absent, the stored ones stay. */
  workoutResults?: WorkoutResult[];
}

/** Reads and writes a saved activity as a whole. */
export class ActivityDataRepository {
  private readonly activities: ActivityRepository;
  private readonly weather: WeatherRepository;

  constructor(private readonly database: Database) {
    this.activities = new ActivityRepository(database);
    this.weather = new WeatherRepository(database);
  }

  async getActivityData(activityId: string): Promise<SavedActivityData> {
    return {
      activity: await this.activities.getActivity(activityId),
      samples: await this.activities.listSamples(activityId),
      pauses: await this.activities.listPauses(activityId),
      laps: await this.activities.listLaps(activityId),
      weatherRecords: await this.weather.listRecords(activityId),
    };
  }

  /**
   * Adds or replaces the activity in one transaction. Rows of other features
   * that refer to it are kept. Call it through `ActivityController`.
   */
  async saveActivityData(
    {data, derivedData, workoutResults}: ActivityChange,
    clock: Clock,
    signal?: AbortSignal,
  ): Promise<void> {
    const {id} = data.activity;
    const sampleInserts = await runTask(
      listSampleInserts(id, data.samples),
      clock,
      {signal},
    );
    await this.database.executeBatch([
      createActivityUpsert(data.activity, derivedData),
      ...REPLACED_TABLES.map(table => createRowsDelete(table, id)),
      ...sampleInserts,
      ...data.pauses.map(pause => createPauseUpsert(id, pause)),
      ...derivedData.laps.map(lap => createLapInsert(id, lap)),
      ...data.weatherRecords.map(record => createWeatherUpsert(id, record)),
      ...listAnalysisStatements(id, derivedData),
      ...(workoutResults
        ? listResultStatements(data.activity, workoutResults)
        : []),
    ]);
  }
}
