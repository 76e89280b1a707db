import {normalizeSearchText} from './searchText';

it.each([
  ['case', 'Col DU Galibier', 'col du galibier'],
  ['composed accents', 'Café', 'cafe'],
  ['decomposed accents', 'Cafe\u0301', 'cafe'],
  ['letters with a stroke', 'Tromsø', 'tromso'],
  ['subscripts', 'VO₂ max', 'vo2 max'],
  ['full-width characters', '１０ｋ', '10k'],
  ['a curly apostrophe', 'Anna’s', "anna's"],
])('ignores %s', (_name, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
