import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import type {PurchaseOutcome} from '../../controllers/subscription/subscriptionController';
import {selectUnconfirmedPurchase} from '../../core/slices/subscription.slice';
import {
  closeUpgradeSheet,
  selectUpgradeSheet,
} from '../../core/slices/upgrade.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

export type PurchaseStatus = PurchaseOutcome | 'idle' | 'inProgress';

interface PurchaseFlow {
  status: PurchaseStatus;
  purchaseProduct(productId: string): void;
  restorePurchases(): void;
}

export function usePurchase(): PurchaseFlow {
  const {t} = useTranslation('upgrade');
  const {subscription, device} = useRuntime();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSheetOpen = useAppSelector(selectUpgradeSheet).isOpen;
  const unconfirmedPurchase = useAppSelector(selectUnconfirmedPurchase);
  const [status, setStatus] = useState<PurchaseStatus>('idle');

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
    } else if (outcome === 'signInRequired') {
      dispatch(closeUpgradeSheet());
      navigation.navigate('SignIn', {isForUpgrade: isSheetOpen});
    }
  }

  const hasWaitEnded =
    (status === 'pending' || status === 'unconfirmed') && !unconfirmedPurchase;
  return {
    status: hasWaitEnded ? 'idle' : status,
    purchaseProduct: productId =>
      trackOutcome(subscription.purchaseProduct(productId)),
    restorePurchases: () => trackOutcome(subscription.restorePurchases()),
  };
}
