import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

const ATHLETE = {maxHr: 200, hrZones: [100, 120, 140, 160, 180]};

describe('10 minutes at 130 bpm, then a lap of 10 minutes at 170 bpm, all at 210 W', () => {
  const readValue = simulateMetrics(
    [
      {durationS: 600, hr: 130, powerW: 210},
      'lap',
      {durationS: 600, hr: 170, powerW: 210},
    ],
    {athlete: ATHLETE},
  );

  testMetricValues(readValue, {
    heartRate: 170,
    avgHeartRate: 150,
    avgHeartRateLap: 170,
    maxHeartRateLastLap: 130,
    minHeartRate: 130,
    heartRatePctMax: 85,
    avgHeartRatePctMax: 75,
    heartRateZone: 4,
    heartRateZoneTime: 600,
    heartRateZone2Time: 600,
    heartRateZone3Time: 0,
    efficiency: 1.4,
    decoupling: 100 * (1 - 130 / 170),
  });
});

it('has no zone without a maximum heart rate', () => {
  expect(
    simulateMetrics([{durationS: 5, hr: 130}])('heartRateZone'),
  ).toBeUndefined();
});
