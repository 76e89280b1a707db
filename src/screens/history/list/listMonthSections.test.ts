import {listMonthSections} from './listMonthSections';

it('joins a month that continues on the next page', () => {
  const september = {firstDate: '2026-09-01'};
  const august = {firstDate: '2026-08-01'};

  const sections = listMonthSections([
    {activities: [{localDate: '2026-09-20'}], months: [september]},
    {
      activities: [{localDate: '2026-09-02'}, {localDate: '2026-08-30'}],
      months: [september, august],
    },
  ]);

  expect(sections.map(({key, data}) => [key, data.length])).toEqual([
    ['2026-09', 2],
    ['2026-08', 1],
  ]);
});
