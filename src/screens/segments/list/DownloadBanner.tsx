import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {selectIsOnline} from '../../../core/slices/deviceStatus.slice';
import {useSignIn} from '../../../hooks/useSignIn';
import {useAppSelector} from '../../../hooks/useStore';
import {useDownloadStatus} from './useDownloadStatus';

/** Says why the listed segments may be out of date. */
export function DownloadBanner(): ReactElement | null {
  const {t} = useTranslation('segments');
  const {isSignedIn, openSignIn} = useSignIn();
  const isOnline = useAppSelector(selectIsOnline);
  const {phase, failedServiceNames} = useDownloadStatus();

  if (!isSignedIn) {
    return (
      <Banner
        icon="account-outline"
        title={t('signedOut.banner')}
        action={{label: t('signedOut.action'), onPress: openSignIn}}
      />
    );
  }
  if (!isOnline || phase === 'failed') {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t(isOnline ? 'updateFailed' : 'offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (failedServiceNames.length > 0) {
    return (
      <Banner
        icon="link-variant-off"
        title={t('importFailed', {names: failedServiceNames.join(', ')})}
      />
    );
  }
  return null;
}
