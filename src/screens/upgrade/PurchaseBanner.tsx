import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import type {PurchaseStatus} from './usePurchase';

const BANNERS = [
  {status: 'pending', icon: 'clock-outline', variant: 'info'},
  {status: 'nothingToRestore', icon: 'information', variant: 'info'},
  {status: 'unconfirmed', icon: 'cloud-off-outline', variant: 'warning'},
  {status: 'receiptInUse', icon: 'account-alert-outline', variant: 'warning'},
  {status: 'failed', icon: 'alert-circle', variant: 'danger'},
  {status: 'rejected', icon: 'alert-circle', variant: 'danger'},
] as const;

interface Props {
  status: PurchaseStatus;
}

/** Explains a purchase or a restore that did not unlock a tier. A cancellation needs no explanation. */
export function PurchaseBanner({status}: Props): ReactElement | null {
  const {t} = useTranslation('upgrade');
  const banner = BANNERS.find(candidate => candidate.status === status);
  if (banner === undefined) {
    return null;
  }
  return (
    <Banner
      icon={banner.icon}
      variant={banner.variant}
      title={t(`${banner.status}.title`)}
      message={t(`${banner.status}.message`)}
    />
  );
}
