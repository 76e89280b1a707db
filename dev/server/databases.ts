import {randomBytes} from 'node:crypto';
import {Client, escapeIdentifier, type QueryResult} from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/switchback';

const UNKNOWN_DATABASE_CODE = '3D000';

export class DatabaseUnreachableError extends Error {
  constructor({code, message}: NodeJS.ErrnoException) {
    super(
      `PostgreSQL is unreachable (${message || code}). Start it and set DATABASE_URL, for example:\n` +
        '  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/switchback',
    );
  }
}

function replaceDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), {pathname: `/${name}`}).href;
}

function getDatabaseIdentifier(url: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

export async function runSql(url: string, sql: string): Promise<QueryResult> {
  const client = new Client(url);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

/** A database cannot be created or dropped through a connection to itself. */
function runMaintenanceSql(sql: string): Promise<QueryResult> {
  return runSql(replaceDatabaseName(DEV_DATABASE_URL, 'postgres'), sql);
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runSql(url, 'SELECT 1').catch(error => {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw new DatabaseUnreachableError(error);
    }
    return runMaintenanceSql(
      `CREATE DATABASE ${getDatabaseIdentifier(url)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}

/** Returns the URL of a new database on the server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `switchback_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  return url;
}

export async function dropDatabase(url: string): Promise<void> {
  await runMaintenanceSql(
    `DROP DATABASE ${getDatabaseIdentifier(url)} WITH (FORCE)`,
  );
}
