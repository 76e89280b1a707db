import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {includesTier} from '../../../contract/entitlements';
import {showToast} from '../../components/Toast';
import type {PurchaseOutcome} from '../../controllers/subscription/subscriptionController';
import {
  selectTier,
  selectUnconfirmedPurchase,
} from '../../core/slices/subscription.slice';
import {closeUpgradeSheet} from '../../core/slices/upgrade.slice';
import type {Product} from '../../device/billing';
import {useRuntime} from '../../hooks/useRuntime';
import {useSignIn} from '../../hooks/useSignIn';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

export type PurchaseStatus = PurchaseOutcome | 'idle' | 'inProgress';

export interface PurchaseFlow {
  /** `signInRequired` while the sign-in screens are open. The request continues after them. */
  status: PurchaseStatus;
  purchaseProduct(product: Product): void;
  restorePurchases(): void;
}

export function isAwaitingConfirmation(status: PurchaseStatus): boolean {
  return status === 'pending' || status === 'unconfirmed';
}

/** Accounts for a tier that arrives with a later confirmation, or with the sign-in before a restore. */
function useConfirmedStatus(status: PurchaseStatus): PurchaseStatus {
  const tier = useAppSelector(selectTier);
  const unconfirmedPurchase = useAppSelector(selectUnconfirmedPurchase);
  const [initialTier] = useState(tier);
  const isUpgraded = !includesTier(initialTier, tier);
  if (isAwaitingConfirmation(status) && !unconfirmedPurchase) {
    return isUpgraded ? 'purchased' : 'idle';
  }
  return status === 'nothingToRestore' && isUpgraded ? 'purchased' : status;
}

export function usePurchase(): PurchaseFlow {
  const {t} = useTranslation('upgrade');
  const {subscription, device} = useRuntime();
  const dispatch = useAppDispatch();
  const {runIfSignedIn} = useSignIn();
  const [requestStatus, setRequestStatus] = useState<PurchaseStatus>('idle');
  const status = useConfirmedStatus(requestStatus);

  useEffect(() => {
    if (status === 'purchased') {
      showToast('success', t('purchased'));
      dispatch(closeUpgradeSheet());
    }
  }, [dispatch, status, t]);

  async function runRequest(
    sendRequest: () => Promise<PurchaseOutcome>,
  ): Promise<void> {
    setRequestStatus('inProgress');
    const outcome = await sendRequest().catch((error): PurchaseOutcome => {
      device.logger.logError('The billing request failed', error);
      return 'failed';
    });
    setRequestStatus(outcome);
    if (outcome === 'signInRequired') {
      runIfSignedIn(
        () => runRequest(sendRequest),
        () => setRequestStatus('idle'),
      );
    }
  }

  return {
    status,
    purchaseProduct: product =>
      runRequest(() => subscription.purchaseProduct(product)),
    restorePurchases: () => runRequest(() => subscription.restorePurchases()),
  };
}
