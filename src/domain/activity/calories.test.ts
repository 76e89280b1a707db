import {estimateCalorieRate} from './calories';

it.each([
  ['200 W as 720 kJ', {powerW: 200, hr: 150}, 'ride', {}, 720],
  // (-55.0969 + 94.635 + 13.916 + 6.051) kJ/min × 60 ÷ 4.184
  ["a man's heart rate", {hr: 150}, 'ride', {sex: 'male', ageYears: 30}, 853],
  // (-20.4022 + 67.08 - 8.841 + 2.22) kJ/min × 60 ÷ 4.184
  [
    "a woman's heart rate",
    {hr: 150},
    'ride',
    {sex: 'female', ageYears: 30},
    574,
  ],
  ['running 10.8 km', {speedMs: 3}, 'run', {}, 756],
  ['cycling at 10 METs', {speedMs: 7}, 'ride', {}, 700],
  ['standing', {speedMs: 0}, 'ride', {}, 0],
])(
  'estimates an hour at 70 kg from %s',
  (_source, sample, sport, athlete, expected) => {
    expect(
      3600 * estimateCalorieRate(sample, sport, {weightKg: 70, ...athlete}),
    ).toBeCloseTo(expected, 0);
  },
);
