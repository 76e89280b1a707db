import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

describe('from 500 m, a lap of 2 km at 5%, then 1 km at -4%, all at 5 m/s', () => {
  const readValue = simulateMetrics([
    {durationS: 30, speedMs: 5},
    'lap',
    {durationS: 400, speedMs: 5, gradePct: 5},
    'lap',
    {durationS: 200, speedMs: 5, gradePct: -4},
  ]);

  testMetricValues(readValue, {
    elevation: [560, 0.5],
    grade: [-4, 0.05],
    ascent: [100, 0.5],
    descentLap: [40, 0.5],
    verticalSpeed: -0.2,
    avgAscentRateLastLap: 0.25,
    avgGradeLastLap: [5, 0.05],
    maxGrade: [5, 0.1],
    minGrade: [-4, 0.1],
    maxElevation: [600, 0.5],
    minElevationLap: [560, 0.5],
    // The grade follows a change of slope within 30 m, which takes 6 s.
    uphillTime: [400, 6],
    downhillTime: [200, 6],
  });
});
