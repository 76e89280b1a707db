import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {selectAccount} from '../../core/slices/account.slice';
import {useSignIn} from '../../hooks/useSignIn';
import {useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {AccountBackup} from './AccountBackup';
import {ArchiveCard} from './ArchiveCard';

export function BackupScreen({
  navigation,
}: SettingsScreenProps<'Backup'>): ReactElement {
  const {t} = useTranslation(['backup', 'sharing']);
  const account = useAppSelector(selectAccount);
  const {isSignedIn, openSignIn} = useSignIn();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <ArchiveCard />
      <Card title={t('account.title')}>
        <Text color="textSecondary">{t('account.message')}</Text>
        {account && isSignedIn ? (
          <AccountBackup accountId={account.id} />
        ) : (
          <Button
            label={t('sharing:signIn')}
            variant="tinted"
            onPress={openSignIn}
          />
        )}
      </Card>
    </Screen>
  );
}
