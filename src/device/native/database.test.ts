import {open} from '@op-engineering/op-sqlite';
import {nativeDatabase} from './database';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const connection = {execute: jest.fn(), executeBatch: jest.fn()};
open.mockReturnValue(connection);

it('returns the rows of a result', async () => {
  connection.execute.mockResolvedValueOnce({rows: [{id: 1}], rowsAffected: 0});

  expect(await nativeDatabase.execute('SELECT 1 AS id')).toEqual([{id: 1}]);
});

it('converts a batch to tuples', async () => {
  await nativeDatabase.executeBatch([
    {sql: 'DELETE FROM laps'},
    {sql: 'INSERT INTO laps VALUES (?, ?)', parameters: [null, 2]},
  ]);

  expect(connection.executeBatch.mock.lastCall[0]).toStrictEqual([
    ['DELETE FROM laps'],
    ['INSERT INTO laps VALUES (?, ?)', [null, 2]],
  ]);
});
