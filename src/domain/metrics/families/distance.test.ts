import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

describe('laps of 1,000 m uphill and 600 m downhill, then 200 m on the flat', () => {
  const readValue = simulateMetrics([
    {durationS: 1, speedMs: 0},
    {durationS: 200, speedMs: 5, gradePct: 6},
    'lap',
    {durationS: 100, speedMs: 6, gradePct: -6},
    'lap',
    {durationS: 40, speedMs: 5},
  ]);

  testMetricValues(readValue, {
    distance: [1800, 0.5],
    distanceLap: [200, 0.5],
    distanceLastLap: [600, 0.5],
    avgLapDistance: [800, 0.5],
    // The grade follows a change of slope within 30 m.
    uphillDistance: [1000, 30],
    downhillDistance: [600, 30],
  });
});
