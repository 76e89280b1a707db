import {parseTeeth} from './drivetrain';

it.each(['50 34', '34,50', '50/34T', ' 50 – 34 ', '５０ ３４'])(
  'parses the chainrings "%s"',
  text => {
    expect(parseTeeth(text, 'chainringTeeth')).toEqual([34, 50]);
  },
);

it('orders sprockets from the largest', () => {
  expect(parseTeeth('11-13-15-18-21', 'sprocketTeeth')).toEqual([
    21, 18, 15, 13, 11,
  ]);
});

it.each(['11-34', 'compact', '11 12 13 14 1517'])(
  'rejects the cassette "%s"',
  text => {
    expect(parseTeeth(text, 'sprocketTeeth')).toBeUndefined();
  },
);
