import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {useUploadState} from '../../hooks/useUploadState';
import type {BackupState} from './useBackupState';

interface Props {
  state: BackupState;
  onBackUp(): void;
}

export function BackupStatusRow({state, onBackUp}: Props): ReactElement {
  const {t} = useTranslation(['backup', 'common', 'sharing']);
  const uploadState = useUploadState();
  const {activityCount, queuedCount, missingIds, errorCode} = state;

  if (state.isError) {
    return (
      <ListRow
        title={t('account.loadFailed')}
        subtitle={t('common:storageReadFailed')}
        leading={<IconBadge icon="alert-circle-outline" color="danger" />}
        trailing={
          <Button
            label={t('common:retry')}
            size="small"
            variant="tinted"
            onPress={state.refetchStatuses}
          />
        }
      />
    );
  }
  if (activityCount === undefined) {
    return <ListSkeleton rowCount={1} />;
  }
  if (activityCount === 0) {
    return (
      <ListRow
        title={t('account.empty')}
        leading={<IconBadge icon="cloud-outline" />}
      />
    );
  }
  if (queuedCount > 0) {
    return (
      <ListRow
        title={t('account.queued', {count: queuedCount})}
        subtitle={t(`sharing:uploadStates.${uploadState}`)}
        leading={<IconBadge icon="cloud-sync-outline" />}
      />
    );
  }
  if (missingIds.length === 0) {
    return (
      <ListRow
        title={t('account.current')}
        subtitle={t('restore.counts.activities', {count: activityCount})}
        leading={<IconBadge icon="cloud-check-outline" color="success" />}
      />
    );
  }
  const errorKey = errorCode === 'quotaExceeded' ? errorCode : 'rejected';
  return (
    <ListRow
      title={t('restore.counts.activities', {count: missingIds.length})}
      subtitle={t(`account.${errorCode ? errorKey : 'missing'}`)}
      leading={
        <IconBadge
          icon="cloud-upload-outline"
          color={errorCode ? 'danger' : 'primary'}
        />
      }
      trailing={
        <Button label={t('account.backUp')} size="small" onPress={onBackUp} />
      }
    />
  );
}
