import {getLocalDate, getPeriod} from './calendarDate';

it.each([
  [-600, '2026-09-11'],
  [0, '2026-09-12'],
  [840, '2026-09-12'],
])('reads the date at a UTC offset of %d min', (utcOffsetMin, expectedDate) => {
  expect(getLocalDate(Date.parse('2026-09-12T08:00Z'), utcOffsetMin)).toBe(
    expectedDate,
  );
});

it.each([
  ['week', '2027-01-03', 0, '2026-12-28', '2027-01-03'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['year', '2026-09-12', -2, '2024-01-01', '2024-12-31'],
])(
  'finds the %s of %s with the offset %d',
  (unit, date, offset, firstDate, lastDate) => {
    expect(getPeriod(date, unit, offset)).toEqual({firstDate, lastDate});
  },
);
