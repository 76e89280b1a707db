import {hasEntitlement} from '../../../contract/entitlements';
import type {RootState} from '../../core/rootReducer';
import {selectActiveBike, selectBike} from '../../core/slices/bikes.slice';
import {selectTier} from '../../core/slices/subscription.slice';
import {createRiderModel, estimatePowerW} from '../../domain/estimatedPower';
import {
  getCurrentGradePct,
  getCurrentHeadingDeg,
} from '../../domain/metrics/currentValues';
import {getHeadwindMs, type Wind} from '../../domain/weather';
import type {RecorderState} from '../recording/recorderEvent';

/** Returns whole watts on an outdoor ride of a subscriber. An unknown grade or wind counts as 0. */
export function estimateLivePowerW(
  state: RootState,
  {activity, recording}: RecorderState,
  wind: Wind | undefined,
): number | undefined {
  const {speedMs} = recording.sample;
  if (
    activity.sport !== 'ride' ||
    speedMs === undefined ||
    !hasEntitlement(selectTier(state), 'estimatedPower')
  ) {
    return undefined;
  }
  const bike = selectBike(state, activity.bikeId) ?? selectActiveBike(state);
  const headingDeg = getCurrentHeadingDeg(recording);
  return Math.round(
    estimatePowerW(createRiderModel(bike, activity.athlete.weightKg), {
      speedMs,
      gradePct: getCurrentGradePct(recording) ?? 0,
      headwindMs:
        wind && headingDeg !== undefined ? getHeadwindMs(wind, headingDeg) : 0,
    }),
  );
}
