import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

describe('laps of 100 s and 60 s, then 20 s and a pause of 20 s', () => {
  const readValue = simulateMetrics([
    {durationS: 100},
    'lap',
    {durationS: 60},
    'lap',
    {durationS: 20},
    'pause',
    {durationS: 20},
  ]);

  testMetricValues(readValue, {
    movingTime: 180,
    movingTimeLap: 20,
    movingTimeLastLap: 60,
    elapsedTime: 200,
    elapsedTimeLap: 40,
    pausedTime: 20,
    movingShare: 90,
    avgLapTime: 80,
    lapNumber: 3,
  });
});
