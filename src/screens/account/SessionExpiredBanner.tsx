import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import type {Action} from '../../components/Button';
import {selectIsSessionExpired} from '../../core/slices/account.slice';
import {useAppSelector} from '../../hooks/useStore';

interface Props {
  action?: Action;
}

export function SessionExpiredBanner({action}: Props): ReactElement | null {
  const {t} = useTranslation('account');
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  if (!isSessionExpired) {
    return null;
  }
  return (
    <Banner
      icon="account-alert-outline"
      title={t('signIn.expiredTitle')}
      message={t('signIn.expiredMessage')}
      action={action}
    />
  );
}
