import {
  simulateMetrics,
  testMetricValues,
} from '../../../../__tests__/support/metricFixtures';
import {
  applyFixes,
  createFixes,
  createNoise,
  repeatValue,
} from '../../../../__tests__/support/recordingFixtures';
import {getMetric} from '../catalog';

/** Returns the displayed pace in s/km after each second. */
function listPaces(speedsMs) {
  let recording;
  return createFixes(speedsMs).map(fix => {
    recording = applyFixes([fix], {sport: 'run'}, recording).recording;
    return 1000 * getMetric('pace').getValue({recording});
  });
}

it('keeps 95% of readings within 15 s/km at 5:00/km with ±15% speed noise', () => {
  const generateNoise = createNoise('pace', 0.15);

  const paces = listPaces(
    repeatValue(0, 1800).map(() => (1000 / 300) * (1 + generateNoise())),
  );

  expect(
    paces.filter(pace => Math.abs(pace - 300) <= 15).length,
  ).toBeGreaterThan(0.95 * 1800);
});

it('shows a change to 4:00/km within 15 s', () => {
  const paces = listPaces([
    ...repeatValue(1000 / 300, 60),
    ...repeatValue(1000 / 240, 15),
  ]);

  expect(paces.at(-1)).toBeCloseTo(240, 0);
});

describe('4 km at 4 m/s, a pause of 50 s, then 1,200 m at 5 m/s', () => {
  const readValue = simulateMetrics(
    [
      {durationS: 1, speedMs: 0},
      {durationS: 1000, speedMs: 4},
      'pause',
      {durationS: 50, speedMs: 0},
      'resume',
      {durationS: 240, speedMs: 5},
    ],
    {sport: 'run', athlete: {thresholdSpeedMs: 4}},
  );

  testMetricValues(readValue, {
    avgPace: [1241 / 5200, 0.0005],
    overallPace: [1291 / 5200, 0.0005],
    paceLast1k: [0.2, 0.0005],
    pacePctThreshold: 125,
    fastest1k: [200, 0.5],
    fastest5k: [950 + 50 + 240, 1],
    projected10k: [(1241 / 5200) * 10_000, 2],
    projectedMarathon: [(1241 / 5200) * 42_195, 8],
  });
});

describe('a lap at 2 m/s up 10%', () => {
  const climb = {durationS: 100, speedMs: 2, gradePct: 10};
  // Minetti's polynomial gives 5.968 J/kg/m at 10%, and 3.6 on level ground.
  const expectedPace = [(0.5 * 3.6) / 5.968, 0.0005];

  testMetricValues(simulateMetrics([climb, 'lap', climb], {sport: 'run'}), {
    gradeAdjustedPace: expectedPace,
    avgGradeAdjustedPaceLap: expectedPace,
  });
});
