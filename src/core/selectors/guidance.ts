import {hasEntitlement} from '../../../contract/entitlements';
import type {Navigation} from '../../domain/guidance/navigation';
import type {Route} from '../../domain/routes/route';
import {isOutdoorSport, type Sport} from '../../domain/sport';
import type {RootState} from '../rootReducer';
import {selectIsRouteModeRequested} from '../slices/guidance.slice';
import {selectSnapshot} from '../slices/live.slice';
import {selectSelectedRouteId} from '../slices/routes.slice';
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

/** Returns the selected route if a recording of `sport` follows it. */
export function selectRouteIdForSport(
  state: RootState,
  sport: Sport,
): string | undefined {
  return isOutdoorSport(sport) || selectIsRouteMode(state)
    ? selectSelectedRouteId(state)
    : undefined;
}
