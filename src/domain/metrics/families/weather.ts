import {OUTDOOR_SPORTS} from '../../sport';
import {getCrosswindMs, getHeadwindMs, type Weather} from '../../weather';
import {getWindComponent} from '../currentValues';
import {defineFamily, type MetricDefinition} from '../metric';
import type {MetricContext} from '../metricContext';
import {getSunTimeMs} from '../sunTimes';

// The Magnus formula's coefficients over water (Sonntag, 1990).
const MAGNUS_FACTOR = 17.62;
const MAGNUS_TEMPERATURE_C = 243.12;

const SUN_EVENTS = ['sunrise', 'sunset', 'dusk'] as const;

function getDewPointC({
  temperatureC,
  humidityPct,
}: Weather): number | undefined {
  if (humidityPct === 0) {
    return undefined;
  }
  const gamma =
    Math.log(humidityPct / 100) +
    (MAGNUS_FACTOR * temperatureC) / (MAGNUS_TEMPERATURE_C + temperatureC);
  return (MAGNUS_TEMPERATURE_C * gamma) / (MAGNUS_FACTOR - gamma);
}

/** Returns where the wind comes from, in degrees clockwise from straight ahead. */
export function getRelativeWindDeg(context: MetricContext): number | undefined {
  return getWindComponent(
    context,
    ({windDirectionDeg}, headingDeg) =>
      (windDirectionDeg - headingDeg + 360) % 360,
  );
}

function getAirSpeedMs(context: MetricContext): number | undefined {
  const {speedMs} = context.recording.sample;
  const headwindMs = getWindComponent(context, getHeadwindMs);
  return speedMs === undefined || headwindMs === undefined
    ? undefined
    : speedMs + headwindMs;
}

function getTimeToSunsetS(context: MetricContext): number | undefined {
  const sunsetMs = getSunTimeMs(context, 'sunset');
  return sunsetMs && Math.max(0, sunsetMs - context.timeMs) / 1000;
}

export const WEATHER_METRICS = defineFamily(
  {family: 'weather', sports: OUTDOOR_SPORTS},
  [
    {
      key: 'temperature',
      quantity: 'temperature',
      getValue: ({weather}) => weather?.temperatureC,
    },
    {
      key: 'apparentTemperature',
      quantity: 'temperature',
      getValue: ({weather}) => weather?.apparentTemperatureC,
    },
    {
      key: 'humidity',
      quantity: 'percent',
      getValue: ({weather}) => weather?.humidityPct,
    },
    {
      key: 'dewPoint',
      quantity: 'temperature',
      getValue: ({weather}) => weather && getDewPointC(weather),
    },
    {
      key: 'windDial',
      quantity: 'windSpeed',
      graphic: 'dial',
      getValue: ({weather}) => weather?.windSpeedMs,
    },
    {
      key: 'windSpeed',
      quantity: 'windSpeed',
      getValue: ({weather}) => weather?.windSpeedMs,
    },
    {
      key: 'windGust',
      quantity: 'windSpeed',
      getValue: ({weather}) => weather?.windGustMs,
    },
    {
      key: 'windDirection',
      quantity: 'compassPoint',
      getValue: ({weather}) => weather?.windDirectionDeg,
    },
    {
      key: 'headwind',
      quantity: 'windSpeed',
      getValue: context => getWindComponent(context, getHeadwindMs),
    },
    {
      key: 'crosswind',
      quantity: 'windSpeed',
      getValue: context => getWindComponent(context, getCrosswindMs),
    },
    {key: 'airSpeed', quantity: 'speed', getValue: getAirSpeedMs},
    ...SUN_EVENTS.map((event): MetricDefinition => ({
      key: event,
      quantity: 'timeOfDay',
      getValue: context => getSunTimeMs(context, event),
    })),
    {key: 'timeToSunset', quantity: 'duration', getValue: getTimeToSunsetS},
  ],
);
