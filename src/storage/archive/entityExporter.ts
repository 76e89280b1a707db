import type {Database, SqlValue} from '../../device/database';
import type {Table} from './listArchivedTables';
import type {LineWriter} from './writeArchive';

export const ROWS_PER_LINE = 1000;

interface EntityKey {
  tableName: string;
  /** The values of the table's key columns. */
  values: SqlValue[];
}

export class EntityExporter {
  constructor(
    private readonly database: Database,
    private readonly tables: Table[],
  ) {}

  /** Leaves out the activity that is being recorded. */
  async listEntityKeys(): Promise<EntityKey[]> {
    const entityTables = this.tables.filter(({owner}) => !owner);
    const keysByTable = await Promise.all(
      entityTables.map(async ({name, keyColumns}) => {
        const condition = name === 'activities' ? "state = 'saved'" : 'TRUE';
        // Without an index, rows keep their order of insertion, which some lists show.
        const rows = await this.database.execute(
          `SELECT ${keyColumns.join()} FROM ${name} NOT INDEXED WHERE ${condition}`,
        );
        return rows.map(row => ({
          tableName: name,
          values: keyColumns.map(column => row[column]),
        }));
      }),
    );
    return keysByTable.flat();
  }

  async exportEntity(
    {tableName, values}: EntityKey,
    writeLine: LineWriter,
  ): Promise<void> {
    const [entityTable] = this.tables.filter(({name}) => name === tableName);
    await this.exportRows(
      entityTable,
      {columns: entityTable.keyColumns, values},
      writeLine,
    );
    for (const table of this.tables) {
      if (table.owner?.parentTable === tableName) {
        await this.exportRows(
          table,
          {columns: [table.owner.column], values},
          writeLine,
        );
      }
    }
    await writeLine({type: 'commit'});
  }

  private async exportRows(
    {name, columns, keyColumns}: Table,
    filter: {columns: string[]; values: SqlValue[]},
    writeLine: LineWriter,
  ): Promise<void> {
    const condition = filter.columns
      .map(column => `${column} = ?`)
      .join(' AND ');
    const sql = `SELECT ${columns.join()} FROM ${name} WHERE ${condition}
      ORDER BY ${keyColumns.join() || 'rowid'} LIMIT ${ROWS_PER_LINE} OFFSET ?`;
    let offset = 0;
    let page;
    do {
      page = await this.database.execute(sql, [...filter.values, offset]);
      offset += page.length;
      if (page.length > 0) {
        const rows = page.map(row => columns.map(column => row[column]));
        await writeLine({type: 'rows', table: name, columns, rows});
      }
    } while (page.length === ROWS_PER_LINE);
  }
}
