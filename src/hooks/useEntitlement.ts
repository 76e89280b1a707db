import {hasEntitlement, type PaidFeature} from '../../contract/entitlements';
import {selectTier} from '../core/slices/subscription.slice';
import {openUpgradeSheet} from '../core/slices/upgrade.slice';
import {useAppDispatch, useAppSelector} from './useStore';

interface Entitlement {
  isEntitled: boolean;
  /** Runs `action`, or opens the upgrade sheet if the feature is locked. */
  runIfEntitled(action: () => void): void;
  openUpgrade(): void;
}

/** Close your own sheet before opening the upgrade sheet: iOS shows one modal at a time. */
export function useEntitlement(feature: PaidFeature): Entitlement {
  const dispatch = useAppDispatch();
  const isEntitled = useAppSelector(state =>
    hasEntitlement(selectTier(state), feature),
  );

  function openUpgrade(): void {
    dispatch(openUpgradeSheet(feature));
  }

  return {
    isEntitled,
    openUpgrade,
    runIfEntitled: action => (isEntitled ? action() : openUpgrade()),
  };
}
