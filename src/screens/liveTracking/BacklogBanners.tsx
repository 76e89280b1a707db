import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useSignIn} from '../../hooks/useSignIn';
import {SessionExpiredBanner} from '../account/SessionExpiredBanner';
import {useBacklog} from './useBacklog';

export function BacklogBanners(): ReactElement {
  const {t} = useTranslation(['liveTracking', 'account']);
  const {openSignIn} = useSignIn();
  const {pointCount, hasSettings, hasRevocation} = useBacklog();
  return (
    <>
      <SessionExpiredBanner
        action={{label: t('account:signIn.again'), onPress: openSignIn}}
      />
      {hasRevocation && (
        <Banner
          icon="link-variant-off"
          title={t('queue.revocationTitle')}
          message={t('queue.revocationMessage')}
        />
      )}
      {hasSettings && (
        <Banner
          icon="cloud-sync-outline"
          title={t('queue.settingsTitle')}
          message={t('queue.settingsMessage')}
        />
      )}
      {pointCount > 0 && (
        <Banner
          icon="cloud-off-outline"
          title={t('queue.pointsTitle', {count: pointCount})}
          message={t('queue.pointsMessage')}
        />
      )}
    </>
  );
}
