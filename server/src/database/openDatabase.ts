import path from 'node:path';
import {runner as runMigrations} from 'node-pg-migrate';
import {Pool} from 'pg';
import type {Logger} from 'pino';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const CONNECTION_TIMEOUT_MS = 5000;

async function migrateDatabase(database: Pool, logger: Logger): Promise<void> {
  const client = await database.connect();
  try {
    // node-pg-migrate's own lock fails instead of waiting when processes start together.
    await client.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      // Branches are not merged in the order of their timestamps.
      checkOrder: false,
      noLock: true,
      log: message => logger.debug(message),
    });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** Returns a pool on the migrated database. It reconnects after PostgreSQL restarts. */
export async function openDatabase(url: string, logger: Logger): Promise<Pool> {
  const database = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logDisconnection = (error: Error): void =>
    logger.warn({err: error}, 'A database connection was lost');
  // An unhandled error event would end the process. The pool handles only idle clients.
  database.on('error', logDisconnection);
  database.on('acquire', client => client.on('error', logDisconnection));
  database.on('release', (_error, client) =>
    client.off('error', logDisconnection),
  );
  await migrateDatabase(database, logger);
  return database;
}
