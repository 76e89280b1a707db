import type {Database, SqlStatement} from '../device/database';
import type {WeatherRecord} from '../domain/weather';
import {createUpsert} from './sql';

export function createWeatherUpsert(
  activityId: string,
  {t, ...weather}: WeatherRecord,
): SqlStatement {
  return createUpsert('weatherRecords', {
    activityId,
    t,
    weather: JSON.stringify(weather),
  });
}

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

  saveRecord(activityId: string, record: WeatherRecord): Promise<void> {
    return this.database.executeBatch([
      createWeatherUpsert(activityId, record),
    ]);
  }
}
