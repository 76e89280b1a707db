import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {selectAccount} from '../../core/slices/account.slice';
import {useSignIn} from '../../hooks/useSignIn';
import {useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {SPACING} from '../../theme/sizes';
import {SubscriptionRow} from '../upgrade/SubscriptionRow';
import {DeleteAccountRow} from './DeleteAccountRow';
import {SessionExpiredBanner} from './SessionExpiredBanner';
import {SignOutRow} from './SignOutRow';

export function AccountScreen({
  navigation,
}: SettingsScreenProps<'Account'>): ReactElement {
  const {t} = useTranslation('account');
  const account = useAppSelector(selectAccount);
  const {isSignedIn, openSignIn} = useSignIn();

  function returnToSettings(): void {
    navigation.popTo('Settings');
  }

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <SessionExpiredBanner
        action={{label: t('signIn.again'), onPress: openSignIn}}
      />
      <Card style={styles.identity}>
        <IconBadge icon="account" size={72} />
        <Text variant="cardTitle" align="center" style={styles.email}>
          {account?.email}
        </Text>
      </Card>
      <Card>
        <RowGroup>
          <SubscriptionRow
            onPress={() => navigation.navigate('Subscription')}
          />
        </RowGroup>
      </Card>
      <Card>
        <RowGroup>
          <SignOutRow onSignedOut={returnToSettings} />
          {isSignedIn && <DeleteAccountRow onDeleted={returnToSettings} />}
        </RowGroup>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingVertical: SPACING.xxl},
  email: {alignSelf: 'stretch'},
});
