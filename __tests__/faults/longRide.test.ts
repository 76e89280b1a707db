import {runScript} from './support/runScript';

const SEED = process.env.FAULT_SEED ?? 'long ride';
const DURATION_S = 12 * 3600;

let report;

// Inside Jest's sandbox, the simulation is too slow.
beforeAll(() => {
  [report] = runScript(require.resolve('./longRide/main.ts'), SEED, {
    maxHeapMb: 1024,
  });
});

it('saves an activity of 12 hours', () => {
  expect(report.activity.elapsedS).toBe(DURATION_S);
});

it('injects at least ten kills', () => {
  expect(report.lostDurationsS.length).toBeGreaterThanOrEqual(10);
});

it('loses at most 2 s per kill', () => {
  expect(Math.max(...report.lostDurationsS)).toBeLessThanOrEqual(2);
});

it('stores all other samples', () => {
  expect(report.missingSampleTimes).toEqual([]);
});

it('measures the distance within 0.5%', () => {
  expect(report.activity.distanceM / report.riddenDistanceM).toBeCloseTo(1, 2);
});

it('averages only the readings that arrived', () => {
  expect(report.activity).toMatchObject({avgHr: 140, avgPowerW: 200});
});

it('keeps the progress along the route', () => {
  expect(report.routeProgressM).toBeCloseTo(report.riddenDistanceM, -2);
});

it('completes each of the 60 workout steps once', () => {
  expect(report.workoutStepCount).toBe(60);
});

it('times most of the 10 segments', () => {
  expect(report.effortCount).toBeGreaterThan(5);
});

it('delivers a live point for at least 90% of the 5 s intervals', () => {
  expect(report.pointCount).toBeGreaterThan((0.9 * DURATION_S) / 5);
});

it('uploads no live point twice', () => {
  expect(report.uniquePointCount).toBe(report.pointCount);
});

it('speaks a warning for each fault that the rider must act on', () => {
  expect(report.unannouncedFaults).toEqual([]);
});

it('logs no error but the injected ones', () => {
  expect(
    report.errorMessages.filter(
      message => !/SQLITE_FULL|ENOSPC|No TTS engine/.test(message),
    ),
  ).toEqual([]);
});
