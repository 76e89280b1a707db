import {i18n} from '../../src/i18n/i18n';

// Hermes has no Intl.PluralRules.
delete Intl.PluralRules;

i18n.addResources('en', 'test', {lap_one: 'lap', lap_other: 'laps'});

it.each([
  [0, 'laps'],
  [1, 'lap'],
  [2, 'laps'],
])('selects the plural of %d without Intl.PluralRules', (count, expected) => {
  expect(i18n.t('test:lap', {count})).toBe(expected);
});
