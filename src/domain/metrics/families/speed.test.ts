import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

describe('a lap of 800 m in 100 s, a pause, then 240 m in 40 s', () => {
  const readValue = simulateMetrics([
    {durationS: 20, speedMs: 0},
    {durationS: 80, speedMs: 10},
    'lap',
    'pause',
    {durationS: 60, speedMs: 5},
    'resume',
    {durationS: 30, speedMs: 5},
    {durationS: 10, speedMs: 9},
  ]);

  testMetricValues(readValue, {
    speed: 9,
    speed5s: 9,
    speed30s: (20 * 5 + 10 * 9) / 30,
    avgSpeed: 1040 / 140,
    avgSpeedLap: 6,
    avgSpeedLastLap: 8,
    maxSpeed: 10,
    maxSpeedLap: 9,
    overallSpeed: 1040 / 200,
    speedAboveAverage: 9 - 1040 / 140,
  });
});
