import sortBy from 'lodash/sortBy';
import type {Database} from '../../device/database';

/** These describe one phone or one account, or are recalculated. Every other table is archived. */
const EXCLUDED_TABLES = [
  'activityBackups',
  'offlineAreas',
  'offlineAreaTombstones',
  'offlineManifests',
  'outgoingItems',
  'segmentEfforts',
  'segmentSearches',
];

interface ForeignKey {
  column: string;
  parentTable: string;
  onDelete: string;
}

export interface Table {
  name: string;
  /** Without generated columns. */
  columns: string[];
  keyColumns: string[];
  /** Those of a UNIQUE constraint; empty without one. */
  uniqueColumns: string[];
  /** Such a key is unique only on the phone that assigned it. */
  hasSerialKey: boolean;
  foreignKeys: ForeignKey[];
  /** The entity with which the rows are deleted. Absent if they are entities themselves. */
  owner?: ForeignKey;
}

async function readTable(database: Database, name: string): Promise<Table> {
  const columns = await database.execute<{
    name: string;
    type: string;
    pk: number;
  }>('SELECT name, type, pk FROM pragma_table_info(?)', [name]);
  const foreignKeys = await database.execute<ForeignKey>(
    `SELECT "from" AS "column", "table" AS parentTable, on_delete AS onDelete
     FROM pragma_foreign_key_list(?) ORDER BY "table" = 'activities' DESC`,
    [name],
  );
  const uniqueColumns = await database.execute<{name: string}>(
    `SELECT info.name FROM pragma_index_list(?) AS list, pragma_index_info(list.name) AS info
     WHERE list.origin = 'u'`,
    [name],
  );
  const keys = sortBy(columns, 'pk').filter(({pk}) => pk > 0);
  return {
    name,
    columns: columns.map(column => column.name),
    keyColumns: keys.map(column => column.name),
    uniqueColumns: uniqueColumns.map(column => column.name),
    hasSerialKey: keys.length === 1 && keys[0].type === 'INTEGER',
    foreignKeys,
    owner: foreignKeys.find(({onDelete}) => onDelete === 'CASCADE'),
  };
}

/**
 * Reads the schema from SQLite, so that a new table is archived without a change here.
 * Activities come last, and own any row that also refers to another entity.
 */
export async function listArchivedTables(database: Database): Promise<Table[]> {
  const rows = await database.execute<{name: string}>(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'
     ORDER BY name = 'activities', rowid`,
  );
  return Promise.all(
    rows
      .filter(({name}) => !EXCLUDED_TABLES.includes(name))
      .map(({name}) => readTable(database, name)),
  );
}
