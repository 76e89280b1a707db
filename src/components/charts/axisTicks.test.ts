import map from 'lodash/map';
import {listBarTicks, listDistanceTicks, listDurationTicks} from './axisTicks';

it.each([
  [36_300, 'metric', ['0', '10 km', '20 km', '36.3 km']],
  [36_300, 'imperial', ['0', '10 mi', '22.6 mi']],
  [700, 'metric', ['0', '0.2 km', '0.4 km', '0.70 km']],
])('labels %i m in %s units with %j', (distanceM, units, expected) => {
  expect(map(listDistanceTicks(distanceM, units), 'label')).toEqual(expected);
});

it('labels 75 minutes at the half hour', () => {
  expect(listDurationTicks(4500)).toEqual([
    {fraction: 0, label: '0'},
    {fraction: 0.4, label: '30:00'},
    {fraction: 1, label: '1:15:00'},
  ]);
});

it.each([
  [1, ['0']],
  [5, ['0', '1', '2', '3', '4']],
  [12, ['2', '5', '8', '11']],
])('labels %i bars at %j', (barCount, expected) => {
  expect(map(listBarTicks(barCount, String), 'label')).toEqual(expected);
});
