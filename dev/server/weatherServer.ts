import express from 'express';
import pick from 'lodash/pick';
import {KMH_PER_MS} from '../../src/domain/units';
import {type LocalServer, startLocalServer} from './loopback';

interface WeatherState {
  temperatureC: number;
  windSpeedMs: number;
  windDirectionDeg: number;
  isFailing: boolean;
  /** The query of each request so far. */
  queries: Record<string, unknown>[];
}

export type WeatherServer = LocalServer & WeatherState;

/** A stand-in for the current conditions of Open-Meteo's forecast API. */
export async function startWeatherServer(): Promise<WeatherServer> {
  const state: WeatherState = {
    temperatureC: 18,
    windSpeedMs: 4,
    windDirectionDeg: 315,
    isFailing: false,
    queries: [],
  };
  const app = express().get('/v1/forecast', ({query}, response) => {
    state.queries.push({...query});
    if (state.isFailing) {
      response.status(500).json({error: true, reason: 'Simulated failure'});
      return;
    }
    const windSpeed =
      state.windSpeedMs * (query.wind_speed_unit === 'ms' ? 1 : KMH_PER_MS);
    const variables = {
      temperature_2m: state.temperatureC,
      apparent_temperature: state.temperatureC - 1.5,
      relative_humidity_2m: 62,
      weather_code: 2,
      wind_speed_10m: windSpeed,
      wind_gusts_10m: windSpeed * 1.5,
      wind_direction_10m: state.windDirectionDeg,
    };
    response.json({current: pick(variables, String(query.current).split(','))});
  });
  return Object.assign(state, await startLocalServer(app));
}
