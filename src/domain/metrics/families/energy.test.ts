import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

describe('a lap of 5 minutes at 200 W, then 1 minute at 300 W, at an FTP of 250 W', () => {
  const readValue = simulateMetrics(
    [{durationS: 300, powerW: 200}, 'lap', {durationS: 60, powerW: 300}],
    {athlete: {ftpW: 250}},
  );

  testMetricValues(readValue, {
    calories: 78,
    caloriesLap: 18,
    caloriesPerHour: 780,
    work: 78_000,
    workLastLap: 60_000,
    workAboveFtp: 3000,
  });
});
