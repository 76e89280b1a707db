import {estimatePowerW} from './estimatedPower';

const MODEL = {totalMassKg: 85, cda: 0.32, crr: 0.005};

it('needs 244 W for 10 m/s on the flat in still air', () => {
  // (4.17 N rolling + 19.6 N drag) × 10 m/s ÷ 0.976
  expect(
    estimatePowerW(MODEL, {speedMs: 10, gradePct: 0, headwindMs: 0}),
  ).toBeCloseTo(244, 0);
});

it('is pushed by a tailwind that is faster than the rider', () => {
  expect(
    estimatePowerW(MODEL, {speedMs: 4, gradePct: 5, headwindMs: -9}),
  ).toBeCloseTo(168, 0);
});

it('is 0 on a steep descent', () => {
  expect(
    estimatePowerW(MODEL, {speedMs: 10, gradePct: -10, headwindMs: 0}),
  ).toBe(0);
});
