import uniqBy from 'lodash/uniqBy';
import {PLAN_CATALOG} from '../domain/plans/planCatalog';
import {listWorkoutDefinitions} from '../domain/workouts/library';
import {en} from './en';
import {getBuiltInWorkout, listBuiltInWorkouts} from './libraryText';

it('has a text for each series', () => {
  const keys = listWorkoutDefinitions().map(({seriesKey}) => seriesKey);

  expect(new Set(Object.keys(en.library.series))).toEqual(new Set(keys));
});

it('has a text for each plan', () => {
  expect(Object.keys(en.library.plans)).toEqual(PLAN_CATALOG.map(({id}) => id));
});

it('gives each workout its own name', () => {
  const workouts = listBuiltInWorkouts();

  expect(uniqBy(workouts, 'name')).toHaveLength(workouts.length);
});

it('puts the figures of a row into the name of its series', () => {
  expect(getBuiltInWorkout('threshold-4-x-8-by-heart-rate').name).toBe(
    'Threshold 4 × 8 by heart rate',
  );
});
