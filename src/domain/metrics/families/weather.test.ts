import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

const NORTHBOUND = [{durationS: 5, speedMs: 8}];

describe('northbound at 8 m/s, at 20 °C and 50% humidity, in a wind of 6 m/s from 60°', () => {
  const weather = {
    temperatureC: 20,
    humidityPct: 50,
    windSpeedMs: 6,
    windDirectionDeg: 60,
  };

  testMetricValues(simulateMetrics(NORTHBOUND, {weather}), {
    headwind: 3,
    crosswind: 3 * Math.sqrt(3),
    airSpeed: 11,
    dewPoint: [9.3, 0.1],
  });
});

describe('at 48° N, 11° E at 12:00 UTC on the March equinox', () => {
  // Solar noon is 12:00 - 44 min for the longitude + 8 min for the equation of time.
  // Refraction and the sun's radius lengthen each half of the day to 6 h 5 min.
  const readValue = simulateMetrics(NORTHBOUND, {
    timeMs: Date.parse('2026-03-20T12:00Z'),
  });

  testMetricValues(readValue, {
    sunrise: [Date.parse('2026-03-20T05:19Z'), 120_000],
    sunset: [Date.parse('2026-03-20T17:29Z'), 120_000],
    timeToSunset: [5 * 3600 + 29 * 60, 120],
  });
});

it('has no daylight left after sunset', () => {
  expect(
    simulateMetrics(NORTHBOUND, {timeMs: Date.parse('2026-03-20T19:00Z')})(
      'timeToSunset',
    ),
  ).toBe(0);
});
