import {listBuiltInWorkouts} from './library';
import {createWorkoutEntry, searchWorkouts} from './search';

const entries = listBuiltInWorkouts().map(workout =>
  createWorkoutEntry(workout),
);

function searchNames(filter) {
  return searchWorkouts(entries, filter).map(({workout}) => workout.name);
}

it.each([
  ['vo2 5x3', 'VO₂ max 5 × 3'],
  ['VO2max 5 x 3', 'VO₂ max 5 × 3'],
  [' sweetspot  3×15 ', 'Sweet spot 3 × 15'],
  ['over under 3x9', 'Over-unders 3 × 9 (2/1)'],
  ['12x400m', 'Track 12 × 400 m'],
])('finds "%s" among the first results', (query, expectedName) => {
  expect(searchNames({query}).slice(0, 3)).toContain(expectedName);
});

it('lists a match by title before a match by description', () => {
  expect(searchNames({query: 'marathon'})[0]).toMatch(/^Marathon pace/);
});

it('treats the characters of a regular expression as text', () => {
  expect(searchNames({query: '.*['})).toEqual([]);
});

it('combines filters', () => {
  const filter = {
    sport: 'ride',
    goal: 'recovery',
    target: 'hr',
    length: 'short',
  };

  expect(searchNames(filter)).toEqual([
    'Recovery spin 25 min by heart rate',
    'Recovery spin 35 min by heart rate',
  ]);
});

it.each([
  ["anna's", 'Anna’s hills'],
  ['tromso', 'Tromsø hills'],
])('finds "%s" in an own workout named "%s"', (query, name) => {
  const entry = createWorkoutEntry({...entries[0].workout, name});

  expect(searchWorkouts([entry], {query})).toHaveLength(1);
});
