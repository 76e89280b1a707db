import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import type {PurchaseOutcome} from '../../controllers/subscription/subscriptionController';
import {closeUpgradeSheet} from '../../core/slices/upgrade.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppDispatch} from '../../hooks/useStore';

interface PurchaseFlow {
  status: PurchaseOutcome | 'idle' | 'inProgress';
  purchaseProduct(productId: string): void;
  restorePurchases(): void;
}

export function usePurchase(): PurchaseFlow {
  const {t} = useTranslation('upgrade');
  const {subscription, device} = useRuntime();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<PurchaseFlow['status']>('idle');

  async function trackOutcome(
    pendingOutcome: Promise<PurchaseOutcome>,
  ): Promise<void> {
    setStatus('inProgress');
    const outcome = await pendingOutcome.catch((error): PurchaseOutcome => {
      device.logger.logError('The billing request failed', error);
      return 'failed';
    });
    setStatus(outcome);
    if (outcome === 'purchased') {
      dispatch(closeUpgradeSheet());
      showToast('success', t('purchased'));
    }
  }

  return {
    status,
    purchaseProduct: productId =>
      trackOutcome(subscription.purchaseProduct(productId)),
    restorePurchases: () => trackOutcome(subscription.restorePurchases()),
  };
}
