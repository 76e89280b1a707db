import {createSelector} from '@reduxjs/toolkit';
import type {LiveShare, ShareSetup} from '../../domain/liveTracking/liveShare';
import type {RootState} from '../rootReducer';
import {selectAccount} from '../slices/account.slice';
import {
  selectAllShares,
  selectLiveFields,
  selectReservedActivityId,
} from '../slices/liveTracking.slice';
import {selectUnits} from '../slices/profile.slice';
import {selectActiveRecording} from '../slices/recording.slice';
import {selectSelectedRouteId} from '../slices/routes.slice';
import {selectCurrentSport} from './recording';

/** The open activity's id, or the one reserved for the next. */
export function selectCurrentActivityId(state: RootState): string | undefined {
  return (
    selectActiveRecording(state)?.activityId ?? selectReservedActivityId(state)
  );
}

export const selectAccountShares = createSelector(
  [selectAllShares, selectAccount],
  (shares, account) => shares.filter(share => share.accountId === account?.id),
);

export function selectShare(
  state: RootState,
  activityId?: string,
): LiveShare | undefined {
  return selectAccountShares(state).find(
    share => share.activityId === activityId,
  );
}

export function selectCurrentShare(state: RootState): LiveShare | undefined {
  return selectShare(state, selectCurrentActivityId(state));
}

export const selectEarlierShares = createSelector(
  [selectAccountShares, selectCurrentActivityId],
  (shares, activityId) =>
    shares.filter(share => share.activityId !== activityId),
);

export const selectShareSetup = createSelector(
  [selectLiveFields, selectCurrentSport, selectUnits, selectSelectedRouteId],
  (fields, sport, units, routeId): ShareSetup => ({
    fields,
    sport,
    units,
    routeId,
  }),
);
