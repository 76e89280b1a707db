import {hasEntitlement, type PaidFeature} from '../../contract/entitlements';
import {observeStore} from '../core/observeStore';
import type {RootState} from '../core/rootReducer';
import {selectTier} from '../core/slices/subscription.slice';
import {
  openUpgradeSheet,
  selectUpgradeSheet,
} from '../core/slices/upgrade.slice';
import {useRuntime} from './useRuntime';
import {useAppDispatch, useAppSelector} from './useStore';

interface Entitlement {
  isEntitled: boolean;
  /** Runs `action` now or, if the feature is locked, once the upgrade sheet has unlocked it. */
  runIfEntitled(action: () => void): void;
  openUpgrade(): void;
}

function selectIsEntitled(state: RootState, feature: PaidFeature): boolean {
  return hasEntitlement(selectTier(state), feature);
}

/** Returns `runIfEntitled` for a component whose feature is known only in a handler. */
export function useEntitlementGuard(): (
  feature: PaidFeature,
  action: () => void,
) => void {
  const {store} = useRuntime();
  return (feature, action) => {
    if (selectIsEntitled(store.getState(), feature)) {
      action();
      return;
    }
    store.dispatch(openUpgradeSheet(feature));
    // Not an effect, because a caller in a menu unmounts before the sheet closes.
    const unsubscribe = observeStore(store, selectUpgradeSheet, () => {
      unsubscribe();
      if (selectIsEntitled(store.getState(), feature)) {
        action();
      }
    });
  };
}

/** Close your own sheet before opening the upgrade sheet: iOS shows one modal at a time. */
export function useEntitlement(feature: PaidFeature): Entitlement {
  const dispatch = useAppDispatch();
  const runIfEntitled = useEntitlementGuard();
  return {
    isEntitled: useAppSelector(state => selectIsEntitled(state, feature)),
    runIfEntitled: action => runIfEntitled(feature, action),
    openUpgrade: () => dispatch(openUpgradeSheet(feature)),
  };
}
