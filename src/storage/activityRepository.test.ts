import {storeActivity} from '../../__tests__/support/activityFixtures';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {FIRST_PAGE_CURSOR} from './activityRepository';

const SECTIONS = [{durationS: 10, speedMs: 5, powerW: 200}];

async function launchWithActivities(activities) {
  const phone = await launchPhone();
  for (const activity of activities) {
    await storeActivity(phone, SECTIONS, activity);
  }
  return phone.runtime.repositories;
}

it.each([
  ['ignores case', 'ORDINO', ['climb']],
  ['ignores accents', 'cafe', ['social']],
  ['ignores case outside ASCII', 'утро', ['run']],
  ['accepts a curly apostrophe', 'd’Ordino', ['climb']],
  ['combines words from the name with the notes', ' windy  coll ', ['climb']],
  ['takes a percent sign literally', '%', ['social']],
])('has a search that %s', async (_name, query, expectedIds) => {
  const {activities} = await launchWithActivities([
    {id: 'climb', name: "Coll d'Ordino", notes: 'Windy at the top'},
    {id: 'social', name: 'Café ride at 60%'},
    {id: 'run', name: 'Утро'},
  ]);

  const results = await activities.listActivities(FIRST_PAGE_CURSOR, 10, {
    query,
  });

  expect(results.map(({id}) => id)).toEqual(expectedIds);
});

it('totals an activity in the month of its local start', async () => {
  const {activities} = await launchWithActivities([
    {startedAt: '2026-08-31T23:30:00.000Z', utcOffsetMin: 120},
  ]);

  const totals = await activities.sumTotals(
    {firstDate: '2026-09-01', lastDate: '2026-09-30'},
    {},
  );

  expect(totals).toMatchObject({activityCount: 1, distanceM: 50, movingS: 10});
});

it('assigns a tied record to the earlier activity', async () => {
  const {analyses} = await launchWithActivities([
    {id: 'later', startedAt: '2026-09-02T08:00:00.000Z'},
    {id: 'earlier', startedAt: '2026-09-01T08:00:00.000Z'},
  ]);

  const efforts = await analyses.listBestEfforts('later');

  expect(efforts.map(({isRecord}) => isRecord)).toEqual([false, false]);
});
