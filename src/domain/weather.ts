import {convertToRadians} from './geo/angle';

export interface Wind {
  windSpeedMs: number;
  /** Where the wind comes from, in degrees clockwise from north. */
  windDirectionDeg: number;
}

export interface Weather extends Wind {
  temperatureC: number;
  apparentTemperatureC: number;
  humidityPct: number;
  windGustMs: number;
  /** A WMO weather interpretation code. */
  conditionCode: number;
}

/** The weather from second `t` of an activity until the next record. */
export interface WeatherRecord extends Weather {
  t: number;
}

function getRelativeAngleRad(wind: Wind, headingDeg: number): number {
  return convertToRadians(wind.windDirectionDeg - headingDeg);
}

/** Negative for a tailwind. */
export function getHeadwindMs(wind: Wind, headingDeg: number): number {
  return wind.windSpeedMs * Math.cos(getRelativeAngleRad(wind, headingDeg));
}

/** Positive for wind from the right. */
export function getCrosswindMs(wind: Wind, headingDeg: number): number {
  return wind.windSpeedMs * Math.sin(getRelativeAngleRad(wind, headingDeg));
}
