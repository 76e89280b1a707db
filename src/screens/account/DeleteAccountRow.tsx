import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/Toast';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';

interface Props {
  onDeleted(): void;
}

export function DeleteAccountRow({onDeleted}: Props): ReactElement {
  const {t} = useTranslation('account');
  const {account} = useRuntime();
  const getErrorMessage = useErrorMessage();
  const {openSheet, sheetProps} = useSheet();
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsDeleting(true);
    try {
      await account.deleteAccount();
      showToast('success', t('deletion.done'));
      onDeleted();
    } catch (error) {
      showToast('error', t('deletion.failed', {cause: getErrorMessage(error)}));
      setIsDeleting(false);
    }
  }

  return (
    <>
      <ListRow
        title={t('deletion.action')}
        subtitle={t('deletion.subtitle')}
        leading={<IconBadge icon="delete-outline" color="danger" />}
        isLoading={isDeleting}
        onPress={openSheet}
      />
      <ConfirmSheet
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={handleConfirm}
        {...sheetProps}
      />
    </>
  );
}
