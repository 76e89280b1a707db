import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {ListRowProps} from '../../components/ListRow';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import type {RootState} from '../../core/rootReducer';
import {selectOfflineAreas} from '../../core/slices/offlineAreas.slice';
import type {RouteSummary} from '../../domain/routes/route';
import {useAppSelector} from '../../hooks/useStore';
import {formatRouteFigures} from '../../i18n/formatRouteFigures';
import {joinDetails} from '../../i18n/joinDetails';
import {useUnits} from '../../i18n/unitsContext';

type RouteRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'>;

function selectOfflineRouteIds(state: RootState): (string | undefined)[] {
  return selectOfflineAreas(state)
    .filter(area => area.state === 'ready')
    .map(({routeId}) => routeId);
}

/** Returns a function that describes a route for a `ListRow` or an `OptionRow`. */
export function useRouteRowProps(): (route: RouteSummary) => RouteRowProps {
  const {t} = useTranslation('routes');
  const units = useUnits();
  const offlineRouteIds = useAppSelector(selectOfflineRouteIds, shallowEqual);
  return route => ({
    title: route.name,
    subtitle: joinDetails([
      formatRouteFigures(route, units),
      offlineRouteIds.includes(route.id) && t('savedOffline'),
    ]),
    leading: <TrackThumbnail outline={route.outline} icon="map-marker-path" />,
  });
}
