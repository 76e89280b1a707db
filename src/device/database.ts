export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface Database {
  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs one or more statements in a single transaction. Use it for all writes. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
