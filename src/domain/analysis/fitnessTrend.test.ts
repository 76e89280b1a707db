import {listTrendDays, roundTrendDay} from './fitnessTrend';

const TODAY = '2026-09-12';

/** Returns a ride with a load of 84. */
function createRide(localDate) {
  return {
    sport: 'ride',
    localDate,
    weightedPowerW: 200,
    powerS: 0.84 * 3600,
    athlete: {ftpW: 200},
  };
}

function getToday(dates) {
  return listTrendDays(dates.map(createRide), {}, TODAY).at(-1);
}

it('raises fatigue six times as fast as fitness', () => {
  expect(getToday([TODAY])).toEqual({
    date: TODAY,
    fitness: expect.closeTo(2),
    fatigue: expect.closeTo(12),
    form: expect.closeTo(-10),
  });
});

it('adds up the activities of one day', () => {
  expect(getToday([TODAY, TODAY]).fatigue).toBeCloseTo(24);
});

it('loses a seventh of the fatigue on each day of rest', () => {
  expect(getToday(['2026-09-09']).fatigue).toBeCloseTo(12 * (6 / 7) ** 3);
});

it('rounds the form to the difference of the rounded values', () => {
  expect(roundTrendDay({fitness: 38.6, fatigue: 45.4, form: -6.8})).toEqual({
    fitness: 39,
    fatigue: 45,
    form: -6,
  });
});

it('starts the year with the fitness from before it', () => {
  const [firstDay] = listTrendDays([createRide('2025-09-12')], {}, TODAY);

  expect(firstDay.fitness).toBeCloseTo((2 * 41) / 42);
});
