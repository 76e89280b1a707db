import {parseDecimal} from './parseDecimal';

it.each([
  ['72.5', 72.5],
  ['72,5', 72.5],
  [' 72 ', 72],
  ['72.', 72],
  [',5', 0.5],
  ['0,005', 0.005],
  ['７２．５', 72.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', 'abc', '7e2', '-5', '1.2.3', '1,000'])('rejects "%s"', text => {
  expect(parseDecimal(text)).toBeNaN();
});
