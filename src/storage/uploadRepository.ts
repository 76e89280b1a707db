import uniqBy from 'lodash/uniqBy';
import type {Database} from '../device/database';
import {createRowsDelete} from './activityRows';
import {convertRow, createUpsert} from './sql';

/** The kinds of outgoing items that upload an activity. */
export const SHARE_KIND = 'shares';
export const BACKUP_KIND = 'backups';

export interface ShareTarget {
  serviceId: string;
  serviceName: string;
}

export interface Share extends ShareTarget {
  status: 'queued' | 'sent' | 'failed';
  errorCode?: string;
}

export interface BackupStatus {
  activityId: string;
  /** `outdated`: never uploaded from this phone, or changed since. */
  status: 'outdated' | 'queued' | 'sent' | 'failed';
  errorCode?: string;
}

/** The states of shares and account backups. Only the outgoing queue says what is queued. */
export class UploadRepository {
  constructor(private readonly database: Database) {}

  async hasActivity(activityId: string): Promise<boolean> {
    const rows = await this.database.execute(
      'SELECT id FROM activities WHERE id = ?',
      [activityId],
    );
    return rows.length > 0;
  }

  /** Leaves out what an account other than `accountId` has queued, because it is not being sent. */
  async listShares(activityId: string, accountId?: string): Promise<Share[]> {
    const rows = await this.database.execute(
      `SELECT payload ->> 'serviceId' AS serviceId, payload ->> 'serviceName' AS serviceName,
         'queued' AS status, NULL AS errorCode
       FROM outgoingItems WHERE kind = ? AND activityId = ? AND accountId = coalesce(?, accountId)
       UNION ALL
       SELECT serviceId, serviceName, iif(errorCode IS NULL, 'sent', 'failed'), errorCode
       FROM activityShares WHERE activityId = ?`,
      [SHARE_KIND, activityId, accountId ?? null, activityId],
    );
    return uniqBy(rows, 'serviceId').map(row => convertRow<Share>(row));
  }

  saveShareResult(
    activityId: string,
    {serviceId, serviceName}: ShareTarget,
    errorCode?: string,
  ): Promise<void> {
    return this.database.executeBatch([
      createUpsert('activityShares', {
        activityId,
        serviceId,
        serviceName,
        errorCode,
      }),
    ]);
  }

  /** Returns one entry per saved activity, newest first. */
  async listBackupStatuses(accountId: string): Promise<BackupStatus[]> {
    const rows = await this.database.execute(
      `SELECT id AS activityId, errorCode, CASE
           WHEN id IN (SELECT activityId FROM outgoingItems WHERE kind = ? AND accountId = ?) THEN 'queued'
           WHEN accountId IS NULL THEN 'outdated'
           WHEN errorCode IS NULL THEN 'sent'
           ELSE 'failed'
         END AS status
       FROM activities LEFT JOIN activityBackups AS backups ON backups.activityId = id AND accountId = ?
       WHERE state = 'saved' ORDER BY startedAt DESC`,
      [BACKUP_KIND, accountId, accountId],
    );
    return rows.map(row => convertRow<BackupStatus>(row));
  }

  saveBackupResult(
    activityId: string,
    accountId: string,
    errorCode?: string,
  ): Promise<void> {
    return this.database.executeBatch([
      createUpsert('activityBackups', {activityId, accountId, errorCode}),
    ]);
  }

  deleteBackupResults(activityId: string): Promise<void> {
    return this.database.executeBatch([
      createRowsDelete('activityBackups', activityId),
    ]);
  }
}
