import {createAreaPaths} from './createAreaPaths';

const SIZE = {width: 100, height: 52};

it('scales the values from the baseline to the top', () => {
  const {linePath} = createAreaPaths([0, 5, 10], SIZE, {baseline: 0});

  expect(linePath).toBe('M0,52L50,27L100,2');
});

it('interrupts the line at a gap', () => {
  const {linePath} = createAreaPaths([1, 2, null, 2, 1], SIZE);

  expect(linePath.match(/M/g)).toHaveLength(2);
});

it('draws nothing without readings', () => {
  expect(createAreaPaths([null, null], SIZE).areaPath).toBe('');
});

it('draws at most 400 points', () => {
  const values = Array.from({length: 10_000}, (_, index) => index);

  expect(createAreaPaths(values, SIZE).linePath.split('L')).toHaveLength(400);
});
