import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

describe('a lap of 2 minutes at 90 rpm, then 30 s of coasting and 1 minute at 60 rpm', () => {
  const readValue = simulateMetrics([
    {durationS: 120, cadence: 90},
    'lap',
    {durationS: 30, cadence: 0},
    {durationS: 60, cadence: 60},
  ]);

  testMetricValues(readValue, {
    cadence: 60,
    avgCadence: 80,
    avgCadenceLap: 60,
    maxCadence: 90,
    pedalStrokeCount: 240,
    coastingTime: 30,
  });
});

describe('a run of 2 minutes at 3 m/s and 150 steps per minute', () => {
  const minute = {durationS: 60, speedMs: 3, cadence: 150};

  testMetricValues(simulateMetrics([minute, 'lap', minute], {sport: 'run'}), {
    stepRate: 150,
    runningStepCount: 300,
    strideLength: 1.2,
    avgStrideLengthLap: 1.2,
  });
});
