import type {Pool, PoolClient} from 'pg';

/** The pool, or the client of a transaction. */
export type Queryable = Pick<Pool, 'query'>;

/** Commits if `operation` resolves, and rolls back if it rejects. */
export async function runTransaction<Result>(
  database: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
