import type {Weather} from '../../src/domain/weather';

/** For simulations that run without the server. */
export const WINDY_WEATHER: Weather = {
  temperatureC: 18,
  apparentTemperatureC: 16,
  humidityPct: 60,
  windSpeedMs: 5,
  windGustMs: 9,
  windDirectionDeg: 250,
  conditionCode: 0,
};
