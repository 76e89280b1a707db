import {parse} from 'csv-parse/sync';

const COLUMNS = [
  't',
  'lat',
  'lon',
  'ele',
  'speedMs',
  'hr',
  'powerW',
  'cadence',
] as const;

/** One record of a head unit. An empty cell is an absent field. */
export type ReplayRow = {t: number} & Partial<
  Record<(typeof COLUMNS)[number], number>
>;

function parseHeader(names: string[]): string[] {
  const columns = names.map(
    name =>
      COLUMNS.find(column => column.toLowerCase() === name.toLowerCase()) ??
      name,
  );
  const missingColumns = COLUMNS.filter(column => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `The first line must be the header; it lacks ${missingColumns.join(', ')}`,
    );
  }
  return columns;
}

function parseRecord(
  record: Record<string, string>,
  lineNumber: number,
): ReplayRow {
  const row: Partial<ReplayRow> = {};
  for (const column of COLUMNS.filter(name => record[name] !== '')) {
    row[column] = Number(record[column]);
    if (!Number.isFinite(row[column])) {
      throw new Error(
        `Line ${lineNumber}: ${column} must be a number, received "${record[column]}"`,
      );
    }
  }
  if (row.t === undefined) {
    throw new Error(`Line ${lineNumber}: t must not be empty`);
  }
  return {...row, t: Math.round(row.t)};
}

export function parseReplayRows(bytes: Buffer): ReplayRow[] {
  const rows = parse<ReplayRow, Record<string, string>>(bytes, {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: parseHeader,
    on_record: (record, {lines}) => parseRecord(record, lines),
  });
  if (rows.length === 0) {
    throw new Error('The file has no data rows');
  }
  const earlyRow = rows.find((row, index) => row.t < rows[index - 1]?.t);
  if (earlyRow) {
    throw new Error(`t must not decrease, but it drops to ${earlyRow.t}`);
  }
  return rows;
}
