import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';

const TEMP_STORE_MEMORY = 2;

it('applies only the migrations that are new', async () => {
  const {database} = (await launchPhone()).device;

  await migrateDatabase(database, [
    ...MIGRATIONS,
    ['CREATE TABLE added (id TEXT)'],
  ]);

  expect(await database.execute('SELECT * FROM added')).toEqual([]);
});

it('keeps the version when a migration fails', async () => {
  const {database} = (await launchPhone()).device;

  await expect(
    migrateDatabase(database, [...MIGRATIONS, ['NOT SQL']]),
  ).rejects.toThrow('syntax error');

  expect(await database.execute('PRAGMA user_version')).toEqual([
    {user_version: MIGRATIONS.length},
  ]);
});

it('refuses a database from a newer version of the app', async () => {
  const {database} = (await launchPhone()).device;

  await expect(migrateDatabase(database, [])).rejects.toThrow(
    'user_version must be at most 0',
  );
});

it('keeps temporary data in memory', async () => {
  const {database} = (await launchPhone()).device;

  expect(await database.execute('PRAGMA temp_store')).toEqual([
    {temp_store: TEMP_STORE_MEMORY},
  ]);
});
