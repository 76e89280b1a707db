import type {Database} from '../device/database';
import type {WeatherRecord} from '../domain/weather';
import {createUpsert} from './sql';

export class WeatherRepository {
  constructor(private readonly database: Database) {}

  /** In ascending order of `t`. */
  async listRecords(activityId: string): Promise<WeatherRecord[]> {
    const rows = await this.database.execute<{t: number; weather: string}>(
      'SELECT t, weather FROM weatherRecords WHERE activityId = ? ORDER BY t',
      [activityId],
    );
    return rows.map(({t, weather}) => ({...JSON.parse(weather), t}));
  }

  saveRecord(
    activityId: string,
    {t, ...weather}: WeatherRecord,
  ): Promise<void> {
    return this.database.executeBatch([
      createUpsert('weatherRecords', {
        activityId,
        t,
        weather: JSON.stringify(weather),
      }),
    ]);
  }
}
