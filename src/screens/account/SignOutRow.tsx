import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {useQueuedItemCount} from '../../hooks/useQueuedItemCount';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';

interface Props {
  onSignedOut(): void;
}

export function SignOutRow({onSignedOut}: Props): ReactElement {
  const {t} = useTranslation('account');
  const {account, liveTracking} = useRuntime();
  const hasQueuedItems = useQueuedItemCount() > 0;
  const {openSheet, sheetProps} = useSheet();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsSigningOut(true);
    await liveTracking.revokeAllShares();
    await account.signOut();
    onSignedOut();
  }

  return (
    <>
      <ListRow
        title={t('signOut.action')}
        subtitle={t('signOut.subtitle')}
        leading={<IconBadge icon="logout" color="textSecondary" />}
        isLoading={isSigningOut}
        onPress={openSheet}
      />
      <ConfirmSheet
        title={t('signOut.title')}
        message={t(
          hasQueuedItems ? 'signOut.queuedMessage' : 'signOut.message',
        )}
        confirmLabel={t('signOut.confirm')}
        variant="primary"
        onConfirm={handleConfirm}
        {...sheetProps}
      />
    </>
  );
}
