import {getCrosswindMs, getHeadwindMs} from './weather';

const NORTH_WIND = {windSpeedMs: 5, windDirectionDeg: 0};

it.each([
  [0, 5],
  [90, 0],
  [180, -5],
])(
  'turns a north wind at heading %d° into a headwind of %d m/s',
  (headingDeg, expected) => {
    expect(getHeadwindMs(NORTH_WIND, headingDeg)).toBeCloseTo(expected);
  },
);

it('has a north wind come from the right when heading west', () => {
  expect(getCrosswindMs(NORTH_WIND, 270)).toBeCloseTo(5);
});
