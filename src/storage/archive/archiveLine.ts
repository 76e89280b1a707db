import type {SqlValue} from '../../device/database';

export const ARCHIVE_FORMAT = 'switchback-backup';

export interface RowsLine {
  type: 'rows';
  table: string;
  columns: string[];
  rows: SqlValue[][];
}

/**
 * An archive is gzip-compressed JSON Lines between a `header` and an `end`. An entity,
 * such as an activity, is its own row, the rows that depend on it, and a `commit`.
 */
export type ArchiveLine =
  | {type: 'header'; format: typeof ARCHIVE_FORMAT; schemaVersion: number}
  | {type: 'state'; state: object}
  | RowsLine
  | {type: 'commit'}
  | {type: 'end'};
