import type {WeatherQuery, WeatherResponse} from '../../../contract/weather';
import type {ServerDependencies} from '../dependencies';
import {SingleFlight} from '../singleFlight';

/** A cell spans 0.05°, which is 5.6 km from north to south. */
const CELLS_PER_DEGREE = 20;
const CACHE_LIFETIME_MS = 10 * 60 * 1000;

function snapToGrid(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
}

/** Caches the weather of each grid cell in PostgreSQL. Concurrent misses share one fetch. */
export class WeatherCache {
  private readonly loads = new SingleFlight<WeatherResponse>();

  constructor(
    private readonly dependencies: ServerDependencies,
    private readonly fetchWeather: (
      center: WeatherQuery,
    ) => Promise<WeatherResponse>,
  ) {}

  getWeather({lat, lon}: WeatherQuery): Promise<WeatherResponse> {
    const center = {lat: snapToGrid(lat), lon: snapToGrid(lon)};
    const cell = `${center.lat},${center.lon}`;
    return this.loads.runOperation(cell, () => this.loadWeather(cell, center));
  }

  private async loadWeather(
    cell: string,
    center: WeatherQuery,
  ): Promise<WeatherResponse> {
    const {clock, database} = this.dependencies;
    const {rows} = await database.query<{weather: WeatherResponse}>(
      'SELECT weather FROM weather_cells WHERE cell = $1 AND expires_at > $2',
      [cell, new Date(clock.getTimeMs())],
    );
    if (rows.length > 0) {
      return rows[0].weather;
    }
    const weather = await this.fetchWeather(center);
    await database.query(
      `INSERT INTO weather_cells (cell, weather, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (cell) DO UPDATE SET weather = $2, expires_at = $3`,
      [cell, weather, new Date(clock.getTimeMs() + CACHE_LIFETIME_MS)],
    );
    return weather;
  }
}
