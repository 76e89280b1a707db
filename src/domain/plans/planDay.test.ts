import fc from 'fast-check';
import {getPlan} from './planCatalog';
import {schedulePlan} from './planDay';

const PLAN = getPlan('running-base');

it('keeps the weekdays across the end of daylight saving time', () => {
  const days = schedulePlan(PLAN, {
    startDate: '2026-10-19',
    weekdays: [7, 2, 4],
  });

  expect(days.slice(0, 7).map(({date}) => date)).toEqual([
    '2026-10-20',
    '2026-10-22',
    '2026-10-25',
    '2026-10-27',
    '2026-10-29',
    '2026-11-01',
    '2026-11-03',
  ]);
});

it('keeps the long run on Sunday when the plan starts on a Friday', () => {
  const [firstDay] = schedulePlan(PLAN, {
    startDate: '2026-09-11',
    weekdays: [2, 4, 7],
  });

  expect(firstDay).toMatchObject({
    date: '2026-09-13',
    workoutId: 'easy-run-45-min-by-heart-rate',
  });
});

it('puts one session on every chosen weekday of six weeks', () => {
  const dayMs = 86_400_000;
  fc.assert(
    fc.property(
      fc.integer({min: 20_000, max: 22_000}),
      fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], {minLength: 3, maxLength: 3}),
      (epochDay, weekdays) => {
        const dates = Array.from({length: 42}, (_value, index) =>
          new Date((epochDay + index) * dayMs).toISOString().slice(0, 10),
        );

        const days = schedulePlan(PLAN, {startDate: dates[0], weekdays});

        expect(days.map(({date}) => date)).toEqual(
          dates.filter(date =>
            weekdays.includes(new Date(date).getUTCDay() || 7),
          ),
        );
      },
    ),
  );
});
