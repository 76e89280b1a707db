import {hasEntitlement, type PaidFeature} from '../../contract/entitlements';
import {runIfEntitled} from '../core/runIfEntitled';
import {selectTier} from '../core/slices/subscription.slice';
import {openUpgradeSheet} from '../core/slices/upgrade.slice';
import {useRuntime} from './useRuntime';
import {useAppSelector} from './useStore';

interface Entitlement {
  isEntitled: boolean;
  /** Runs `action` now or, if the feature is locked, once the upgrade sheet has unlocked it. */
  runIfEntitled(action: () => void): void;
  openUpgrade(): void;
}

/** Close your own sheet before opening the upgrade sheet: iOS shows one modal at a time. */
export function useEntitlement(feature: PaidFeature): Entitlement {
  const {store} = useRuntime();
  return {
    isEntitled: useAppSelector(state =>
      hasEntitlement(selectTier(state), feature),
    ),
    runIfEntitled: action => runIfEntitled(store, feature, action),
    openUpgrade: () => store.dispatch(openUpgradeSheet(feature)),
  };
}
