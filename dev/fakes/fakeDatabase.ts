import type {Database as SqlJsDatabase} from 'sql.js';
import type {Clock} from '../../src/device/clock';
import type {Database, SqlStatement, SqlValue} from '../../src/device/database';

/** Real SQLite through sql.js, with the faults of a phone's storage. */
export class FakeDatabase implements Database {
  isDiskFull = false;
  hasReadFailure = false;
  /** A write that is still waiting when the process ends is never committed. */
  writeLatencyMs = 0;

  constructor(
    private readonly connection: SqlJsDatabase,
    private readonly clock: Clock,
  ) {}

  async execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    if (this.hasReadFailure) {
      throw new Error('SQLITE_IOERR: disk I/O error');
    }
    const statement = this.connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    if (statements.length === 0) {
      throw new RangeError('statements must not be empty, as in op-sqlite');
    }
    if (this.writeLatencyMs > 0) {
      await new Promise<void>(resolve =>
        this.clock.setTimeout(resolve, this.writeLatencyMs),
      );
    }
    if (this.isDiskFull) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    this.connection.run('BEGIN');
    try {
      statements.forEach(({sql, parameters = []}) =>
        this.connection.run(sql, parameters),
      );
      this.connection.run('COMMIT');
    } catch (error) {
      this.connection.run('ROLLBACK');
      throw error;
    }
  }

  exportBytes(): Uint8Array {
    const bytes = this.connection.export();
    // Exporting reopens the connection, which resets its pragmas.
    this.connection.run('PRAGMA foreign_keys = ON');
    return bytes;
  }
}
