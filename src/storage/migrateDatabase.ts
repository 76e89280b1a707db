import type {Database} from '../device/database';

export async function migrateDatabase(
  database: Database,
  migrations: readonly string[][],
): Promise<void> {
  await database.execute('PRAGMA journal_mode = WAL');
  // A commit must survive an empty battery, not only a terminated process.
  await database.execute('PRAGMA synchronous = FULL');
  await database.execute('PRAGMA foreign_keys = ON');
  // Android 12 and earlier give SQLite no temporary directory, so a statement
  // whose journal exceeds 64 KiB, such as deleting an activity, would fail.
  await database.execute('PRAGMA temp_store = MEMORY');

  const [{user_version: version}] = await database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${version}`,
    );
  }
  if (version < migrations.length) {
    const statements = [
      ...migrations.slice(version).flat(),
      `PRAGMA user_version = ${migrations.length}`,
    ];
    await database.executeBatch(statements.map(sql => ({sql})));
  }
}
