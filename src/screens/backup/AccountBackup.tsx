import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useActivityChange} from '../../hooks/useActivityChange';
import {useRuntime} from '../../hooks/useRuntime';
import {BackupStatusRow} from './BackupStatusRow';
import {DeleteBackupRow} from './DeleteBackupRow';
import {useBackupState} from './useBackupState';
import {useRestore} from './useRestore';

interface Props {
  accountId: string;
}

export function AccountBackup({accountId}: Props): ReactElement {
  const {t} = useTranslation('backup');
  const {accountBackup} = useRuntime();
  const state = useBackupState(accountId);
  const {runChange} = useActivityChange();
  const {runRestore, restoreSheet} = useRestore();
  const {fileCount, missingIds, refetchFiles} = state;

  function handleBackUp(): void {
    runChange(() => accountBackup.backUpActivities(accountId, missingIds));
  }

  function handleRestore(): void {
    runRestore(t('account.title'), options =>
      accountBackup.restoreActivities(accountId, options),
    );
  }

  return (
    <>
      <RowGroup>
        <BackupStatusRow state={state} onBackUp={handleBackUp} />
        {fileCount !== 0 && (
          <ListRow
            title={t('account.restore')}
            subtitle={fileCount && t('account.fileCount', {count: fileCount})}
            leading={<IconBadge icon="cloud-download-outline" />}
            onPress={handleRestore}
          />
        )}
        {Boolean(fileCount) && <DeleteBackupRow onFinished={refetchFiles} />}
      </RowGroup>
      {restoreSheet}
    </>
  );
}
