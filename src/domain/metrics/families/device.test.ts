import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

describe('100 m north of 48° N, 11° E, after the battery fell from 80% to 75% in 30 minutes', () => {
  const phoneBattery = {
    dischargeStart: {t: 0, levelPct: 80},
    latest: {t: 1800, levelPct: 75},
  };

  testMetricValues(
    simulateMetrics([{durationS: 20, speedMs: 5}], {phoneBattery}),
    {
      phoneBattery: 75,
      phoneBatteryDrain: 10,
      phoneBatteryTimeLeft: 7.5 * 3600,
      gpsAccuracy: 5,
      heading: 0,
      latitude: [48.0009, 0.00001],
      longitude: [11, 0.00001],
    },
  );
});
