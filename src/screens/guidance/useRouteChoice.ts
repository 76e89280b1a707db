import {useTranslation} from 'react-i18next';
import {setRouteMode} from '../../core/slices/guidance.slice';
import {isOutdoorSport, type Sport} from '../../domain/sport';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppDispatch} from '../../hooks/useStore';

interface RouteChoice {
  /** Says what a route does in this sport. */
  hint: string;
  /** Calls `action`, or opens the upgrade sheet if routes are locked in this sport. */
  chooseRoute(action: () => void): void;
}

export function useRouteChoice(sport: Sport): RouteChoice {
  const {t} = useTranslation('guidance');
  const dispatch = useAppDispatch();
  const {isEntitled, runIfEntitled} = useEntitlement('routeSimulation');

  if (isOutdoorSport(sport)) {
    return {hint: t('hints.outdoors'), chooseRoute: action => action()};
  }
  return {
    hint: t(isEntitled ? 'hints.indoors' : 'hints.indoorsLocked'),
    chooseRoute: action =>
      runIfEntitled(() => {
        dispatch(setRouteMode(true));
        action();
      }),
  };
}
