import {formatQuantity, formatValue} from './formatQuantity';

it.each([
  ['distance', 3040, 'metric', '3.04 km'],
  ['distance', 9996, 'metric', '10.0 km'],
  ['distance', 42_195, 'imperial', '26.2 mi'],
  ['duration', 59.6, 'metric', '1:00'],
  ['duration', 5048, 'metric', '1:24:08'],
  ['elevation', 1512, 'metric', '1,512 m'],
  ['elevation', -100, 'imperial', '-328 ft'],
  ['grade', -0.01, 'metric', '0.0 %'],
  ['mass', 72.5, 'imperial', '159.8 lb'],
  ['pace', 0.3, 'metric', '5:00 /km'],
  ['pace', 0.3, 'imperial', '8:03 /mi'],
  ['temperature', 20, 'imperial', '68 °F'],
  ['timeGap', -75, 'metric', '-1:15'],
  ['speed', 9, 'metric', '32.4 km/h'],
  ['speed', 9, 'imperial', '20.1 mph'],
])('formats %s %d in %s units as "%s"', (quantity, value, units, expected) => {
  expect(formatQuantity(quantity, value, units)).toBe(expected);
});

it.each([undefined, NaN, Infinity])('formats %s as "--"', value => {
  expect(formatValue('speed', value, 'metric')).toBe('--');
});
