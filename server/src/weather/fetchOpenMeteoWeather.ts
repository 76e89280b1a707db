import mapValues from 'lodash/mapValues';
import {
  type WeatherQuery,
  type WeatherResponse,
  weatherResponseSchema,
} from '../../../contract/weather';

const TIMEOUT_MS = 5000;

const VARIABLE_NAMES: Record<keyof WeatherResponse, string> = {
  temperatureC: 'temperature_2m',
  apparentTemperatureC: 'apparent_temperature',
  humidityPct: 'relative_humidity_2m',
  conditionCode: 'weather_code',
  windSpeedMs: 'wind_speed_10m',
  windGustMs: 'wind_gusts_10m',
  windDirectionDeg: 'wind_direction_10m',
};

export async function fetchOpenMeteoWeather(
  baseUrl: string,
  {lat, lon}: WeatherQuery,
): Promise<WeatherResponse> {
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    current: Object.values(VARIABLE_NAMES).join(),
    wind_speed_unit: 'ms',
  });
  const response = await fetch(`${baseUrl}/v1/forecast?${query}`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`Open-Meteo answered with status ${response.status}`);
  }
  const {current} = (await response.json()) as {
    current: Record<string, unknown>;
  };
  return weatherResponseSchema.validate(
    mapValues(VARIABLE_NAMES, name => current[name]),
  );
}
