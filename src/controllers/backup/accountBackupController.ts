import countBy from 'lodash/countBy';
import type {FileListResponse, StoredFile} from '../../../contract/files';
import {localApi} from '../../core/queries/localApi';
import {createItemOptions} from '../../device/createStepOptions';
import {CancellationError, type TaskOptions} from '../../device/runTask';
import {ImportError} from '../../domain/formats/importError';
import type {RestoreCounts} from '../../storage/archive/entityRestorer';
import {BACKUP_KIND} from '../../storage/uploadRepository';
import type {OutgoingChannel} from '../outgoing/outgoingChannel';
import type {OutgoingBatch} from '../outgoing/outgoingHandler';
import {
  createFitUpload,
  openUploadChannel,
  TRANSFER_TIMEOUT_MS,
  type UploadContext,
} from '../sharing/uploadChannel';
import {createBackupFile, restoreBackupFile} from './activityBackupFile';

interface BackupItem {
  accountId: string;
}

type RestoreOutcome = 'added' | 'existing' | 'failed';

export interface RestoreResult extends RestoreCounts {
  /** The names of the activities whose files could not be read. */
  failedNames?: string[];
}

function getFileUrl(activityId: string): string {
  return `/activities/${activityId}/file`;
}

/** Keeps copies of activities in the user's account, on request only. Each `accountId` is the current one. */
export class AccountBackupController {
  private readonly channel: OutgoingChannel<BackupItem>;

  constructor(private readonly context: UploadContext) {
    const {activities, device, repositories} = context;
    this.channel = openUploadChannel<BackupItem>(context, {
      kind: BACKUP_KIND,
      sendBatch: batch => this.uploadActivity(batch),
      onRejected: ({activityId, payloads: [{accountId}]}, {code}) =>
        repositories.uploads.saveBackupResult(activityId, accountId, code),
    });
    activities.subscribe(({type, activityId}) => {
      if (type === 'edited' || type === 'trimmed') {
        repositories.uploads
          .deleteBackupResults(activityId)
          .catch(error =>
            device.logger.logError('Invalidating a backup failed', error),
          );
      }
    });
  }

  /** Resolves once the uploads are queued. */
  async backUpActivities(
    accountId: string,
    activityIds: string[],
  ): Promise<void> {
    for (const activityId of activityIds) {
      await this.channel.enqueueItem(activityId, {accountId});
    }
  }

  /** Downloads the activities that the phone lacks. Those restored before a failure stay. */
  async restoreActivities(
    accountId: string,
    options: TaskOptions = {},
  ): Promise<RestoreResult> {
    const files = await this.listFiles();
    const outcomes: RestoreOutcome[] = [];
    try {
      for (const [index, {activityId}] of files.entries()) {
        const itemOptions = createItemOptions(options, index, files.length);
        outcomes.push(
          await this.restoreActivity(activityId, accountId, itemOptions),
        );
      }
    } finally {
      this.context.store.dispatch(localApi.util.resetApiState());
    }
    const {added, existing = 0} = countBy(outcomes);
    return {
      addedCounts: {activities: added},
      existingCount: existing,
      failedNames: files
        .filter((_file, index) => outcomes[index] === 'failed')
        .map(({activityId, name}) => name ?? activityId),
    };
  }

  /** Deletes every file in the account. The activities on the phone stay. */
  async deleteBackups({signal, onProgress}: TaskOptions = {}): Promise<void> {
    const {backend} = this.context;
    const files = await this.listFiles();
    for (const [index, {activityId}] of files.entries()) {
      if (signal?.aborted) {
        throw new CancellationError('Deleting was canceled through signal');
      }
      onProgress?.(index / files.length);
      await backend.sendRequest({
        method: 'DELETE',
        url: getFileUrl(activityId),
      });
    }
  }

  private async listFiles(): Promise<StoredFile[]> {
    const {backend} = this.context;
    const {files} = await backend.sendRequest<FileListResponse>({
      url: '/activities',
    });
    return files;
  }

  private async uploadActivity({
    activityId,
    payloads: [{accountId}],
    sendRequest,
  }: OutgoingBatch<BackupItem>): Promise<void> {
    const {activityData, uploads} = this.context.repositories;
    // Saved before the activity is read, so that an edit during the upload invalidates it.
    await uploads.saveBackupResult(activityId, accountId);
    const data = await activityData.getActivityData(activityId);
    const bytes = await createBackupFile(this.context, data);
    await sendRequest(
      createFitUpload(getFileUrl(activityId), bytes, data.activity),
    );
  }

  private async restoreActivity(
    activityId: string,
    accountId: string,
    options: TaskOptions,
  ): Promise<RestoreOutcome> {
    const {backend, repositories} = this.context;
    if (await repositories.uploads.hasActivity(activityId)) {
      return 'existing';
    }
    try {
      const content = await backend.sendRequest<ArrayBuffer>({
        url: getFileUrl(activityId),
        responseType: 'arraybuffer',
        signal: options.signal,
        timeout: TRANSFER_TIMEOUT_MS,
      });
      const bytes = new Uint8Array(content);
      if (!(await restoreBackupFile(this.context, bytes, options))) {
        return 'existing';
      }
      await repositories.uploads.saveBackupResult(activityId, accountId);
      return 'added';
    } catch (error) {
      if (error instanceof ImportError) {
        return 'failed';
      }
      throw options.signal?.aborted
        ? new CancellationError('Restoring was canceled through signal')
        : error;
    }
  }
}
