import fc from 'fast-check';
import {mergeSettings} from './mergeSettings';

const ITEM_LISTS = fc.uniqueArray(
  fc.record({id: fc.nat(5), name: fc.string()}),
  {selector: ({id}) => id},
);

it('keeps every item of this phone', () => {
  fc.assert(
    fc.property(ITEM_LISTS, ITEM_LISTS, (current, archived) => {
      expect(
        mergeSettings({current, archived, initial: []}).slice(
          0,
          current.length,
        ),
      ).toEqual(current);
    }),
  );
});

it('replaces a default item that was not edited here', () => {
  const initial = [{id: 'default', name: 'Bike'}];

  const items = mergeSettings({
    current: [...initial, {id: 'new'}],
    archived: [{id: 'default', name: 'Racer'}],
    initial,
  });

  expect(items).toEqual([{id: 'default', name: 'Racer'}, {id: 'new'}]);
});

it('renumbers ordered items', () => {
  const items = mergeSettings({
    current: [{id: 'a', order: 0}],
    archived: [{id: 'b', order: 0}],
    initial: [],
  });

  expect(items).toEqual([
    {id: 'a', order: 0},
    {id: 'b', order: 1},
  ]);
});

it.each([
  ['favoriteIds', ['a', 'b']],
  ['fields', ['a']],
])('merges the changed list %s to %j', (key, expected) => {
  const settings = mergeSettings({
    current: {[key]: ['a']},
    archived: {[key]: ['b']},
    initial: {[key]: []},
  });

  expect(settings[key]).toEqual(expected);
});
