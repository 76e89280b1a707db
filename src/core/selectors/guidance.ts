import {hasEntitlement} from '../../../contract/entitlements';
import type {Navigation} from '../../domain/guidance/navigation';
import type {Route} from '../../domain/routes/route';
import type {RootState} from '../rootReducer';
import {selectIsRouteModeRequested} from '../slices/guidance.slice';
import {selectSnapshot} from '../slices/live.slice';
import {selectTier} from '../slices/subscription.slice';

export function selectNavigation(state: RootState): Navigation | undefined {
  return selectSnapshot(state)?.navigation;
}

export function selectFollowedRoute(state: RootState): Route | undefined {
  return selectNavigation(state)?.route;
}

/** Whether an indoor ride follows the selected route. */
export function selectIsRouteMode(state: RootState): boolean {
  return (
    selectIsRouteModeRequested(state) &&
    hasEntitlement(selectTier(state), 'routeSimulation')
  );
}
