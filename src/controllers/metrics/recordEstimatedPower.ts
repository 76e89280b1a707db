import {hasEntitlement} from '../../../contract/entitlements';
import {selectActiveBike, selectBike} from '../../core/slices/bikes.slice';
import {selectTier} from '../../core/slices/subscription.slice';
import {createRiderModel, estimatePowerW} from '../../domain/estimatedPower';
import {getRidingConditions} from '../../domain/metrics/currentValues';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';

/** Adds `estPowerW` to each second of a subscriber's outdoor ride that has no measured power. */
export function recordEstimatedPower(
  {store}: ControllerContext,
  {recorder, snapshots}: BaseControllers,
): void {
  recorder.addReadingSource(({activity}, {powerW}) => {
    const state = store.getState();
    const isEnabled =
      activity.sport === 'ride' &&
      powerW === undefined &&
      hasEntitlement(selectTier(state), 'estimatedPower');
    const snapshot = isEnabled ? snapshots.createSnapshot() : undefined;
    const conditions = snapshot && getRidingConditions(snapshot);
    if (conditions === undefined) {
      return {};
    }
    const bike = selectBike(state, activity.bikeId) ?? selectActiveBike(state);
    const model = createRiderModel(bike, activity.athlete.weightKg);
    return {estPowerW: Math.round(estimatePowerW(model, conditions))};
  });
}
