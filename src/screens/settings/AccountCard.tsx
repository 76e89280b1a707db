import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {selectAccount} from '../../core/slices/account.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useSignIn} from '../../hooks/useSignIn';
import {useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {SubscriptionRow} from '../upgrade/SubscriptionRow';
import {useSubscriptionText} from '../upgrade/useSubscriptionText';

export function AccountCard(): ReactElement {
  const {t} = useTranslation('account');
  const navigation =
    useNavigation<SettingsScreenProps<'Settings'>['navigation']>();
  const runtime = useRuntime();
  const account = useAppSelector(selectAccount);
  const {isSignedIn, openSignIn} = useSignIn();
  const {summary} = useSubscriptionText();
  useFocusEffect(
    useCallback(() => {
      runtime.account.refreshAccount();
    }, [runtime]),
  );

  if (account === undefined) {
    return (
      <Card>
        <RowGroup>
          <ListRow
            title={t('signIn.title')}
            subtitle={t('signIn.subtitle')}
            leading={<IconBadge icon="account" />}
            onPress={openSignIn}
          />
          <SubscriptionRow
            onPress={() => navigation.navigate('Subscription')}
          />
        </RowGroup>
      </Card>
    );
  }
  return (
    <Card>
      <RowGroup>
        <ListRow
          title={account.email}
          subtitle={isSignedIn ? summary : t('signIn.expiredTitle')}
          leading={
            <IconBadge
              icon={isSignedIn ? 'account' : 'account-alert'}
              color={isSignedIn ? 'primary' : 'danger'}
            />
          }
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
    </Card>
  );
}
