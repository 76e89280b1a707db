import {hasEntitlement, type PaidFeature} from '../../contract/entitlements';
import type {AppStore} from './createStore';
import {observeStore} from './observeStore';
import {selectTier} from './slices/subscription.slice';
import {openUpgradeSheet, selectUpgradeSheet} from './slices/upgrade.slice';

/** Runs `action` now or, if `feature` is locked, once the upgrade sheet has unlocked it. */
export function runIfEntitled(
  store: AppStore,
  feature: PaidFeature,
  action: () => void,
): void {
  const isEntitled = (): boolean =>
    hasEntitlement(selectTier(store.getState()), feature);
  if (isEntitled()) {
    action();
    return;
  }
  store.dispatch(openUpgradeSheet(feature));
  const unsubscribe = observeStore(store, selectUpgradeSheet, () => {
    unsubscribe();
    if (isEntitled()) {
      action();
    }
  });
}
