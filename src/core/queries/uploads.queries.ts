import type {BackupStatus, Share} from '../../storage/uploadRepository';
import {createLocalQuery, localApi} from './localApi';

export const {useListBackupStatusesQuery, useListSharesQuery} = localApi
  .enhanceEndpoints({addTagTypes: ['ActivityList', 'OutgoingItems']})
  .injectEndpoints({
    endpoints: build => ({
      listShares: build.query<
        Share[],
        {activityId: string; accountId?: string}
      >({
        queryFn: createLocalQuery(({activityId, accountId}, {repositories}) =>
          repositories.uploads.listShares(activityId, accountId),
        ),
        providesTags: ['OutgoingItems'],
      }),
      listBackupStatuses: build.query<BackupStatus[], string>({
        queryFn: createLocalQuery((accountId, {repositories}) =>
          repositories.uploads.listBackupStatuses(accountId),
        ),
        providesTags: ['ActivityList', 'OutgoingItems'],
      }),
    }),
  });
