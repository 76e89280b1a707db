import {hasEntitlement} from '../../../contract/entitlements';
import type {LiveSegments} from '../../domain/segments/liveSegments';
import type {RootState} from '../rootReducer';
import {selectSnapshot} from '../slices/live.slice';
import {selectTier} from '../slices/subscription.slice';

export function selectHasSegmentAccess(state: RootState): boolean {
  return hasEntitlement(selectTier(state), 'liveSegments');
}

export function selectLiveSegments(state: RootState): LiveSegments | undefined {
  return selectSnapshot(state)?.segments;
}
