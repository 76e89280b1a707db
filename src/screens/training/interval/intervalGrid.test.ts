import {countIntervalRows} from './intervalGrid';

it.each([
  [3, 'threeColumns', 1],
  [3, 'twoColumns', 2],
  [2, 'oneColumn', 2],
  [6, 'oneColumn', 2],
])('gives %d tiles in %s a row count of %d', (tileCount, layout, expected) => {
  const tiles = Array(tileCount).fill({metricKey: 'speed', size: 's'});

  expect(countIntervalRows({layout, tiles})).toBe(expected);
});
