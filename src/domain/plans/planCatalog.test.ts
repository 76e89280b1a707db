import {listPlanWeeks} from './plan';
import {PLAN_CATALOG} from './planCatalog';

/** Returns each week after the first with its load relative to the previous peak. */
function listRelativeLoads(weeks) {
  return weeks.slice(1).map(({phase, load}, index) => ({
    phase,
    ratio: load / Math.max(...weeks.slice(0, index + 1).map(week => week.load)),
  }));
}

it('has at least 10 plans', () => {
  expect(PLAN_CATALOG.length).toBeGreaterThanOrEqual(10);
});

describe.each(PLAN_CATALOG)('$name', plan => {
  const weeks = listPlanWeeks(plan);

  it('lasts 4 to 16 weeks', () => {
    expect(Math.abs(weeks.length - 10)).toBeLessThanOrEqual(6);
  });

  it('has the same number of sessions every week', () => {
    expect(new Set(weeks.map(({workouts}) => workouts.length)).size).toBe(1);
  });

  it.each([210, 300, 420])(
    'exceeds no previous peak load by more than 15%% at %d s/km',
    paceS => {
      const loads = listRelativeLoads(listPlanWeeks(plan, 1000 / paceS));

      expect(loads.filter(({ratio}) => ratio > 1.15)).toEqual([]);
    },
  );

  it('sets a new peak in each build week', () => {
    expect(
      listRelativeLoads(weeks).filter(
        ({phase, ratio}) => phase === 'build' && ratio <= 1,
      ),
    ).toEqual([]);
  });

  it('cuts the load by a fifth in each recovery or taper week', () => {
    expect(
      listRelativeLoads(weeks).filter(
        ({phase, ratio}) => phase !== 'build' && ratio > 0.8,
      ),
    ).toEqual([]);
  });

  it('has a recovery week', () => {
    expect(weeks.map(({phase}) => phase)).toContain('recovery');
  });

  it('ends with a taper', () => {
    expect(weeks.at(-1).phase).toBe('taper');
  });
});
