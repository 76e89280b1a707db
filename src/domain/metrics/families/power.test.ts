import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';

const ATHLETE = {ftpW: 250, powerZones: [0, 140, 190, 228, 265, 303, 378]};

function simulatePower(steps, athlete = {}) {
  return simulateMetrics(steps, {athlete: {...ATHLETE, ...athlete}});
}

describe('a lap of 9 minutes at 200 W, then 20 s at 400 W, at 80 kg and an FTP of 250 W', () => {
  const readValue = simulatePower([
    {durationS: 540, powerW: 200},
    'lap',
    {durationS: 20, powerW: 400},
  ]);

  testMetricValues(readValue, {
    power: 400,
    power10s: 400,
    power30s: (10 * 200 + 20 * 400) / 30,
    power5min: (280 * 200 + 20 * 400) / 300,
    powerPerMass: 5,
    powerPctFtp: 160,
    avgPower: 116_000 / 560,
    maxPowerLastLap: 200,
    avgPowerPerMassLastLap: 2.5,
    avgPowerPctFtpLap: 160,
    weightedPowerLastLap: 200,
    intensityLastLap: 0.8,
    loadLastLap: 100 * 0.8 ** 2 * 0.15,
    peakPower15s: 400,
    peakPower1min: (40 * 200 + 20 * 400) / 60,
    powerZone: 7,
    powerZoneTime: 20,
    powerZone3Time: 540,
    wPrimeBalance: 20_000 - 20 * 150,
    timeToExhaustion: 17_000 / 150,
  });

  it('has no peak over a longer time than the ride', () => {
    expect(readValue('peakPower10min')).toBeUndefined();
  });
});

describe('10 minutes at 100 W, then 10 minutes at 300 W', () => {
  // 1,171 windows: 570.5 at each level, and a ramp of 30 s whose mean is (300⁵ - 100⁵) / 1000.
  const expectedW =
    ((570.5 * (100 ** 4 + 300 ** 4) + 30 * 2.42e9) / 1171) ** 0.25;

  testMetricValues(
    simulatePower([
      {durationS: 600, powerW: 100},
      {durationS: 600, powerW: 300},
    ]),
    {
      weightedPower: [expectedW, 0.1],
      variability: expectedW / 200,
    },
  );
});

describe('a minute each of pedaling, coasting, a dropout and a pause', () => {
  const readValue = simulatePower([
    {durationS: 60, powerW: 200, cadence: 90},
    {durationS: 60, powerW: 0, cadence: 0},
    {durationS: 60},
    'pause',
    {durationS: 60, powerW: 0, cadence: 0},
  ]);

  testMetricValues(readValue, {avgPower: 100, avgCadence: 90, power3s: 0});
});

describe('40 s at 500 W, then a pause of 80 s', () => {
  const steps = [
    {durationS: 20, powerW: 0},
    {durationS: 40, powerW: 500},
    'pause',
    {durationS: 80},
  ];
  // At 0 W the time constant of recovery is 20 kJ / 250 W = 80 s.
  const recoveredJ = 20_000 - 10_000 / Math.E;
  const readAfterResuming = simulatePower([
    ...steps,
    'resume',
    {durationS: 20, powerW: 500},
  ]);

  testMetricValues(simulatePower(steps), {
    wPrimeBalance: recoveredJ,
    minWPrimeBalance: 10_000,
  });

  it('keeps the recovery after resuming', () => {
    expect(readAfterResuming('wPrimeBalance')).toBeCloseTo(recoveredJ - 5000);
  });

  it('joins no peak across the pause', () => {
    expect(readAfterResuming('peakPower1min')).toBeCloseTo((40 * 500) / 60);
  });
});

it("starts from the athlete's own W′", () => {
  expect(
    simulatePower([{durationS: 10, powerW: 350}], {wPrimeJ: 15_000})(
      'wPrimeBalance',
    ),
  ).toBe(14_000);
});

it.each(['power3s', 'power5min', 'powerZone'])(
  'has no %s during a dropout',
  metricKey => {
    expect(
      simulatePower([{durationS: 60, powerW: 200}, {durationS: 1}])(metricKey),
    ).toBeUndefined();
  },
);
