import {deriveHrZones, derivePowerZones, findZoneIndex} from './zones';

it('derives five heart rate zones from the maximum', () => {
  expect(deriveHrZones(200)).toEqual([100, 120, 140, 160, 180]);
});

it('derives seven power zones from FTP', () => {
  expect(derivePowerZones(200)).toEqual([0, 112, 152, 182, 212, 242, 302]);
});

it.each([
  [60, 0],
  [119, 0],
  [120, 1],
  [250, 4],
])('puts %d bpm in the zone with index %d', (hr, expected) => {
  expect(findZoneIndex([100, 120, 140, 160, 180], hr)).toBe(expected);
});
