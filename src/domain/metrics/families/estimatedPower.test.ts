import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

const OPTIONS = {
  athlete: {ftpW: 200, powerZones: [0, 112, 152, 182, 212, 242, 302]},
};

describe('6 minutes at an estimated 160 W, at 80 kg and an FTP of 200 W', () => {
  const readValue = simulateMetrics(
    [{durationS: 360, estPowerW: 160}],
    OPTIONS,
  );

  testMetricValues(readValue, {
    estPowerPerMass: 2,
    estPowerPctFtp: 80,
    estWeightedPower: 160,
    estIntensity: 0.8,
    estLoad: 6.4,
    estWork: 57_600,
    estPowerZone: 3,
    estPowerZoneTime: 360,
  });

  it('does not count as measured power', () => {
    expect(readValue('avgPower')).toBeUndefined();
  });
});

describe('a lap of 15 s at 100 W, then 5 s at 300 W', () => {
  const steps = [
    {durationS: 15, estPowerW: 100},
    'lap',
    {durationS: 5, estPowerW: 300},
  ];

  testMetricValues(simulateMetrics(steps, OPTIONS), {
    estPower3s: 300,
    estPower10s: 200,
    avgEstPower: 150,
    maxEstPowerLastLap: 100,
  });
});
