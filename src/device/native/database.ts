import {type DB, open, type SQLBatchTuple} from '@op-engineering/op-sqlite';
import type {Database, SqlStatement, SqlValue} from '../database';

let connection: DB | undefined;

/** Opens on first use, so that a failure reaches the start-up error screen. */
function getConnection(): DB {
  connection ??= open({name: 'switchback.sqlite'});
  return connection;
}

function convertStatement({sql, parameters}: SqlStatement): SQLBatchTuple {
  return parameters?.length ? [sql, parameters] : [sql];
}

export const nativeDatabase: Database = {
  async execute<Row>(sql: string, parameters?: SqlValue[]) {
    const {rows} = await getConnection().execute(sql, parameters);
    return rows as Row[];
  },
  async executeBatch(statements) {
    await getConnection().executeBatch(statements.map(convertStatement));
  },
};
