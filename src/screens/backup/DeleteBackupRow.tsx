import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {ProgressSheet} from '../../components/ProgressSheet';
import {showToast} from '../../components/Toast';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useProgress} from '../../hooks/useProgress';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';

interface Props {
  onFinished(): void;
}

export function DeleteBackupRow({onFinished}: Props): ReactElement {
  const {t} = useTranslation(['backup', 'common']);
  const {accountBackup} = useRuntime();
  const getErrorMessage = useErrorMessage();
  const {openSheet, sheetProps} = useSheet();
  const {runWithProgress, progressProps} = useProgress();

  function handleConfirm(): void {
    runWithProgress(options => accountBackup.deleteBackups(options))
      .catch(error => showToast('error', getErrorMessage(error)))
      .finally(onFinished);
  }

  return (
    <>
      <ListRow
        title={t('delete.action')}
        leading={<IconBadge icon="trash-can-outline" color="danger" />}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={handleConfirm}
      />
      <ProgressSheet {...progressProps} title={t('delete.progress')} />
    </>
  );
}
