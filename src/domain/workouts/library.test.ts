import uniqBy from 'lodash/uniqBy';
import {listBuiltInWorkouts} from './library';
import {createTimeline} from './timeline';
import {listTargetTypes, WORKOUT_GOALS} from './workout';

const workouts = listBuiltInWorkouts();

function listWorkouts(sport, target) {
  return workouts.filter(
    workout =>
      workout.sport === sport &&
      listTargetTypes(workout.steps).includes(target),
  );
}

function listNames(isMatch, candidates = workouts) {
  return candidates
    .filter(workout => isMatch(createTimeline(workout)))
    .map(({name}) => name);
}

/** Integrates Skiba's differential model second by second, for CP 250 W and W′ 20 kJ. */
function findMinWPrimeJ(steps) {
  let balanceJ = 20_000;
  let minBalanceJ = balanceJ;
  for (const {durS, low, high, mode} of steps) {
    for (let second = 0; second < durS; second++) {
      const fraction =
        {rampUp: second / durS, rampDown: 1 - second / durS}[mode] ?? 0.5;
      const excessW = 2.5 * (low + (high - low) * fraction) - 250;
      balanceJ -= excessW > 0 ? excessW : excessW * (1 - balanceJ / 20_000);
      minBalanceJ = balanceJ < minBalanceJ ? balanceJ : minBalanceJ;
    }
  }
  return minBalanceJ;
}

it('has at least 450 workouts', () => {
  expect(workouts.length).toBeGreaterThanOrEqual(450);
});

it('has at least 120 runs', () => {
  const runs = workouts.filter(({sport}) => sport === 'run');

  expect(runs.length).toBeGreaterThanOrEqual(120);
});

it.each([
  ['ride', 'power'],
  ['ride', 'hr'],
  ['run', 'pace'],
  ['run', 'hr'],
])('covers every %s goal by %s', (sport, target) => {
  const goals = listWorkouts(sport, target).map(({goal}) => goal);

  expect(new Set(goals)).toEqual(new Set(WORKOUT_GOALS[sport]));
});

it.each(['id', 'name'])('gives each workout its own %s', field => {
  expect(uniqBy(workouts, field)).toHaveLength(workouts.length);
});

it('gives each workout its own step list', () => {
  const stepLists = workouts.map(workout =>
    createTimeline(workout)
      .map(({durS, distM, target, low, high}) => [
        durS,
        distM,
        target,
        low,
        high,
      ])
      .join(),
  );

  expect(new Set(stepLists).size).toBe(workouts.length);
});

it('starts each workout with a warm-up', () => {
  expect(listNames(steps => steps[0].role !== 'warmup')).toEqual([]);
});

it('ends each workout with a cool-down', () => {
  expect(listNames(steps => steps.at(-1).role !== 'cooldown')).toEqual([]);
});

it('has no step shorter than 10 s', () => {
  expect(listNames(steps => !steps.every(step => step.plannedS >= 10))).toEqual(
    [],
  );
});

it('sets no heart rate target for less than two minutes', () => {
  const isTooShort = step =>
    step.target === 'hr' &&
    step.role === 'work' &&
    step.mode !== 'free' &&
    step.plannedS < 120;

  expect(listNames(steps => steps.some(isTooShort))).toEqual([]);
});

it('keeps W′ balance above 0 in every ride by power', () => {
  expect(
    listNames(
      steps => findMinWPrimeJ(steps) <= 0,
      listWorkouts('ride', 'power'),
    ),
  ).toEqual([]);
});

it('builds no workout before the first call', () => {
  jest.isolateModules(() => {
    const {FTP_TESTS} = jest.requireActual('./families/ftpTests');
    const createMainSet = jest.spyOn(FTP_TESTS.series[0], 'createMainSet');

    jest.requireActual('./library');

    expect(createMainSet).not.toHaveBeenCalled();
  });
});
