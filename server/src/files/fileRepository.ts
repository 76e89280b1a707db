import type {Pool} from 'pg';
import {
  ACCOUNT_QUOTA_BYTES,
  type FileDetails,
  type StoredFile,
} from '../../../contract/files';
import {runTransaction} from '../database/runTransaction';
import {ApiError} from '../http/apiError';

const CHUNK_SIZE_BYTES = 1024 * 1024;
const FILE_COLUMNS = `activity_id AS "activityId", content_type AS "contentType",
  size_bytes AS "sizeBytes", uploaded_at AS "uploadedAt", details, version`;
const DELETE_FILE =
  'DELETE FROM activity_files WHERE account_id = $1 AND activity_id = $2';

export interface FileKey {
  accountId: string;
  activityId: string;
}

interface Upload {
  content: Buffer;
  contentType: string;
  details: FileDetails;
}

interface FileRow extends Omit<StoredFile, 'uploadedAt'> {
  details: FileDetails;
  uploadedAt: Date;
  version: string;
}

function convertRow({
  details,
  uploadedAt,
  version,
  ...file
}: FileRow): StoredFile {
  return {...details, ...file, uploadedAt: uploadedAt.toISOString()};
}

export class FileRepository {
  constructor(private readonly database: Pool) {}

  async listFiles(accountId: string): Promise<StoredFile[]> {
    const {rows} = await this.database.query<FileRow>(
      `SELECT ${FILE_COLUMNS} FROM activity_files WHERE account_id = $1 ORDER BY uploaded_at DESC`,
      [accountId],
    );
    return rows.map(convertRow);
  }

  /** `chunks` holds no database connection between reads, however slow the client is. */
  async openFile({
    accountId,
    activityId,
  }: FileKey): Promise<
    (StoredFile & {chunks: AsyncIterable<Buffer>}) | undefined
  > {
    const {rows} = await this.database.query<FileRow>(
      `SELECT ${FILE_COLUMNS} FROM activity_files WHERE account_id = $1 AND activity_id = $2`,
      [accountId, activityId],
    );
    const row = rows.at(0);
    return row && {...convertRow(row), chunks: this.readChunks(row)};
  }

  /** Replaces the activity's earlier file, which stays if the quota refuses this one. */
  saveFile(
    {accountId, activityId}: FileKey,
    {content, contentType, details}: Upload,
  ): Promise<StoredFile> {
    return runTransaction(this.database, async client => {
      // The lock keeps concurrent uploads within the quota.
      await client.query(
        'SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE',
        [accountId],
      );
      await client.query(DELETE_FILE, [accountId, activityId]);
      const usage = await client.query<{sum: string | null}>(
        'SELECT sum(size_bytes) FROM activity_files WHERE account_id = $1',
        [accountId],
      );
      if (Number(usage.rows[0].sum) + content.length > ACCOUNT_QUOTA_BYTES) {
        const message = `An account's files must total at most ${ACCOUNT_QUOTA_BYTES} bytes`;
        throw new ApiError(413, 'quotaExceeded', message);
      }
      const {rows} = await client.query<FileRow>(
        `INSERT INTO activity_files (account_id, activity_id, content_type, details, size_bytes, content)
         VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${FILE_COLUMNS}`,
        [accountId, activityId, contentType, details, content.length, content],
      );
      return convertRow(rows[0]);
    });
  }

  /** Returns whether the file existed. */
  async deleteFile({accountId, activityId}: FileKey): Promise<boolean> {
    const {rowCount} = await this.database.query(DELETE_FILE, [
      accountId,
      activityId,
    ]);
    return rowCount === 1;
  }

  private async *readChunks({
    sizeBytes,
    version,
  }: FileRow): AsyncIterable<Buffer> {
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
      const {rows} = await this.database.query<{chunk: Buffer}>(
        'SELECT substring(content FROM $2 FOR $3) AS chunk FROM activity_files WHERE version = $1',
        [version, offset + 1, CHUNK_SIZE_BYTES],
      );
      if (rows.length === 0) {
        throw new Error(
          `File version ${version} was removed during a download`,
        );
      }
      yield rows[0].chunk;
    }
  }
}
