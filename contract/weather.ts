import {type InferType, number, object} from 'yup';
import type {positionSchema} from './geo';

export const weatherResponseSchema = object({
  temperatureC: number().required(),
  apparentTemperatureC: number().required(),
  humidityPct: number().required(),
  conditionCode: number().required(),
  windSpeedMs: number().required(),
  windGustMs: number().required(),
  windDirectionDeg: number().required(),
});

export type WeatherQuery = InferType<typeof positionSchema>;
export type WeatherResponse = InferType<typeof weatherResponseSchema>;
