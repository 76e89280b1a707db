import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import zipObject from 'lodash/zipObject';
import type {
  Database,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../device/database';
import type {Pause} from '../../domain/activity/activity';
import type {TimeSpan} from '../../domain/activity/isSameActivity';
import {ImportError} from '../../domain/formats/importError';
import {ActivityRepository} from '../activityRepository';
import {findSameActivity} from '../findSameActivity';
import {convertRow} from '../sql';
import type {ArchiveLine, RowsLine} from './archiveLine';
import type {Table} from './listArchivedTables';

/** SQLite allows 32,766 parameters in a statement. */
const ROWS_PER_INSERT = 500;

export interface RestoreCounts {
  /** By table name. */
  addedCounts: Partial<Record<string, number>>;
  /** The entities that were on the phone already. */
  existingCount: number;
}

function listRows(lines: RowsLine[], tableName: string): SqlRow[] {
  return lines
    .filter(({table}) => table === tableName)
    .flatMap(({columns, rows}) => rows.map(row => zipObject(columns, row)));
}

function listIdentifyingColumns(table: Table, row: SqlRow): string[] {
  const {hasSerialKey, keyColumns, uniqueColumns} = table;
  if (uniqueColumns.length > 0) {
    return uniqueColumns;
  }
  return hasSerialKey ? difference(Object.keys(row), keyColumns) : keyColumns;
}

function listInserts({table, columns, rows}: RowsLine): SqlStatement[] {
  const placeholders = `(${columns.map(() => '?').join()})`;
  return chunk(rows, ROWS_PER_INSERT).map(batch => ({
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
    // `concat` copies memory, whereas `flat` visits each value.
    parameters: ([] as SqlValue[]).concat(...batch),
  }));
}

/** Adds each entity that the phone lacks, in its own transaction. It never updates or deletes a row. */
export class EntityRestorer {
  readonly counts: RestoreCounts = {addedCounts: {}, existingCount: 0};
  readonly addedActivityIds: string[] = [];
  private readonly pendingLines: RowsLine[] = [];
  /** By table: the key on this phone for each serial key in the archive. */
  private readonly localKeys = new Map<string, Map<SqlValue, SqlValue>>();
  private readonly archivedActivityIds = new Set<SqlValue>();
  private readonly addedPlanIds = new Set<SqlValue>();

  constructor(
    private readonly database: Database,
    private readonly tables: Table[],
  ) {
    for (const {name} of tables.filter(table => table.hasSerialKey)) {
      this.localKeys.set(name, new Map());
    }
  }

  /** An entity that was deleted during the export is a `commit` without rows. */
  async restoreLine(line: ArchiveLine): Promise<void> {
    if (line.type === 'rows') {
      this.pendingLines.push(line);
    } else if (line.type === 'commit' && this.pendingLines.length > 0) {
      await this.restoreEntity(this.pendingLines.splice(0));
    }
  }

  /** Names from an archive reach SQL only after this check. */
  private getTable(line: RowsLine): Table {
    const table = this.tables.find(({name}) => name === line.table);
    if (!table || difference(line.columns, table.columns).length > 0) {
      throw new ImportError('damaged');
    }
    return table;
  }

  private async restoreEntity(lines: RowsLine[]): Promise<void> {
    const table = this.getTable(lines[0]);
    const [row] = listRows(lines, table.name);
    const isActivity = table.name === 'activities';
    if (isActivity) {
      this.archivedActivityIds.add(row.id);
    }
    if (
      (await this.matchRow(table, row)) ||
      (isActivity && (await this.hasSameActivity(row, lines))) ||
      (table.name === 'planDays' && (await this.hasPlan(row.planId)))
    ) {
      this.counts.existingCount++;
      return;
    }
    await this.database.executeBatch(
      lines.flatMap(line => listInserts(this.replaceSerialKeys(line))),
    );
    if (table.hasSerialKey) {
      await this.matchRow(table, row);
    }
    if (isActivity) {
      this.addedActivityIds.push(String(row.id));
    }
    const {addedCounts} = this.counts;
    addedCounts[table.name] = (addedCounts[table.name] ?? 0) + 1;
  }

  /** Returns whether the phone has `row`, and records the serial key that it has here. */
  private async matchRow(table: Table, row: SqlRow): Promise<boolean> {
    const [keyColumn] = table.keyColumns;
    const localKeys = this.localKeys.get(table.name);
    const columns = listIdentifyingColumns(table, row);
    const matches = await this.database.execute(
      `SELECT ${keyColumn} FROM ${table.name} WHERE ${columns.map(column => `${column} IS ?`).join(' AND ')}`,
      columns.map(column => row[column]),
    );
    // Two equal rows in the archive need two rows here.
    const [key] = difference(
      matches.map(match => match[keyColumn]),
      [...(localKeys?.values() ?? [])],
    );
    if (key !== undefined) {
      localKeys?.set(row[keyColumn], key);
    }
    return key !== undefined;
  }

  /** A ride that was imported from a file has another id than its original. */
  private async hasSameActivity(
    row: SqlRow,
    lines: RowsLine[],
  ): Promise<boolean> {
    const pauses = listRows(lines, 'pauses').map(pause =>
      convertRow<Pause>(pause),
    );
    const activityId = await findSameActivity(
      new ActivityRepository(this.database),
      {...convertRow<TimeSpan>(row), pauses},
      this.archivedActivityIds,
    );
    return activityId !== undefined;
  }

  /** A plan that is in progress here may have been rescheduled, and must not get its old days back. */
  private async hasPlan(planId: SqlValue): Promise<boolean> {
    const days = await this.database.execute(
      'SELECT id FROM planDays WHERE planId = ? LIMIT 1',
      [planId],
    );
    if (days.length === 0) {
      this.addedPlanIds.add(planId);
    }
    return !this.addedPlanIds.has(planId);
  }

  /** A reference gets the local key. A row's own serial key becomes NULL, so that SQLite assigns one. */
  private replaceSerialKeys(line: RowsLine): RowsLine {
    const {name, foreignKeys, keyColumns} = this.getTable(line);
    const keyMaps = line.columns.map(column => {
      const ownTable = column === keyColumns[0] ? name : '';
      const foreignKey = foreignKeys.find(key => key.column === column);
      return this.localKeys.get(foreignKey?.parentTable ?? ownTable);
    });
    if (!keyMaps.some(Boolean)) {
      return line;
    }
    const rows = line.rows.map(row =>
      row.map((value, index) =>
        keyMaps[index] ? (keyMaps[index].get(value) ?? null) : value,
      ),
    );
    return {...line, rows};
  }
}
