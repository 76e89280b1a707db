import {type InferType, number, object} from 'yup';

export const weatherQuerySchema = object({
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
});

export const weatherResponseSchema = object({
  temperatureC: number().required(),
  apparentTemperatureC: number().required(),
  humidityPct: number().required(),
  conditionCode: number().required(),
  windSpeedMs: number().required(),
  windGustMs: number().required(),
  windDirectionDeg: number().required(),
});

export type WeatherQuery = InferType<typeof weatherQuerySchema>;
export type WeatherResponse = InferType<typeof weatherResponseSchema>;
