import type {SqlRow, SqlStatement, SqlValue} from '../device/database';

type ColumnValues = Record<string, SqlValue | undefined>;

/** `table` and the keys of `values` are identifiers and must not be user input. */
export function createInsert(
  table: string,
  values: ColumnValues,
): SqlStatement {
  const columns = Object.keys(values);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    parameters: columns.map(column => values[column] ?? null),
  };
}

/** Inserts a row, or updates the given columns if its key exists. */
export function createUpsert(
  table: string,
  values: ColumnValues,
): SqlStatement {
  const {sql, parameters} = createInsert(table, values);
  const assignments = Object.keys(values).map(
    column => `${column} = excluded.${column}`,
  );
  return {
    sql: `${sql} ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    parameters,
  };
}

/** Columns are named after their fields; NULL becomes an absent field. */
export function convertRow<Entity>(row: SqlRow): Entity {
  const entity: SqlRow = {};
  for (const column in row) {
    if (row[column] !== null) {
      entity[column] = row[column];
    }
  }
  return entity as Entity;
}
