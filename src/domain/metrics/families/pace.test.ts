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
