import {hasEntitlement} from '../../../contract/entitlements';
import {selectActiveBike} from '../../core/slices/bikes.slice';
import {selectTier} from '../../core/slices/subscription.slice';
import {ROLLING_WINDOW_S} from '../../domain/activity/rollingWindow';
import {createRiderModel, estimatePowerW} from '../../domain/estimatedPower';
import {getRidingConditions} from '../../domain/metrics/currentValues';
import type {MetricContext} from '../../domain/metrics/metricContext';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';

/** A paired meter gets 30 s to wake up or reconnect, so that a measured ride has no stray estimates. */
function isPowerMeterExpected({sensors, recording}: MetricContext): boolean {
  const isPaired =
    sensors?.devices.some(({roles}) => roles.includes('power')) ?? false;
  const isStarting = recording.activityStatistics.movingS < ROLLING_WINDOW_S;
  const hasRecentPower = recording.stream.powerWindow.some(
    powerW => powerW !== null,
  );
  return isPaired && (isStarting || hasRecentPower);
}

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
    const conditions =
      snapshot && !isPowerMeterExpected(snapshot)
        ? getRidingConditions(snapshot)
        : undefined;
    if (conditions === undefined) {
      return {};
    }
    const bike = selectActiveBike(state);
    const model = createRiderModel(bike, activity.athlete.weightKg);
    return {estPowerW: Math.round(estimatePowerW(model, conditions))};
  });
}
