import {useListBackupStatusesQuery} from '../../core/queries/uploads.queries';
import {useListFilesQuery} from '../../services/files.api';

export interface BackupState {
  /** The activities on this phone; absent while loading. */
  activityCount?: number;
  queuedCount: number;
  /** The activities that are neither current in the account nor queued. */
  missingIds: string[];
  errorCode?: string;
  /** The files in the account; absent while the server has not answered. */
  fileCount?: number;
  /** The phone's storage could not be read. */
  isError: boolean;
  refetchStatuses(): void;
  refetchFiles(): void;
}

export function useBackupState(accountId: string): BackupState {
  const {
    data: statuses,
    isError,
    refetch: refetchStatuses,
  } = useListBackupStatusesQuery(accountId, {
    refetchOnMountOrArgChange: true,
  });
  const queuedCount =
    statuses?.filter(({status}) => status === 'queued').length ?? 0;
  const {data, isSuccess, isFetching, refetch} = useListFilesQuery(undefined, {
    refetchOnMountOrArgChange: true,
    skip: queuedCount > 0,
  });
  const isListCurrent = isSuccess && !isFetching && queuedCount === 0;
  // Another phone can have deleted a file that this one uploaded.
  const storedIds = isListCurrent
    ? new Set(data.files.map(file => file.activityId))
    : undefined;
  const missingStatuses = (statuses ?? []).filter(({activityId, status}) =>
    status === 'sent'
      ? storedIds?.has(activityId) === false
      : status !== 'queued',
  );
  return {
    activityCount: statuses?.length,
    queuedCount,
    missingIds: missingStatuses.map(({activityId}) => activityId),
    errorCode: missingStatuses.find(({errorCode}) => errorCode)?.errorCode,
    fileCount: storedIds?.size,
    isError,
    refetchStatuses,
    refetchFiles: refetch,
  };
}
