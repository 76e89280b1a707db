import {unwrapAngleDeg, wrapAngleDeg} from './angle';

it('unwraps an angle across north', () => {
  expect(unwrapAngleDeg(10, 350)).toBe(370);
});

it.each([
  [90, 90],
  [180, -180],
  [270, -90],
  [-630, 90],
])('wraps %d° to %d°', (angleDeg, expected) => {
  expect(wrapAngleDeg(angleDeg)).toBe(expected);
});
