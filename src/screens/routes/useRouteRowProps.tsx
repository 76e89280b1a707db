import type {ListRowProps} from '../../components/ListRow';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import type {RouteSummary} from '../../domain/routes/route';
import {useUnits} from '../../i18n/unitsContext';
import {formatRouteFigures} from './formatRouteFigures';

type RouteRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'>;

/** Returns a function that describes a route for a `ListRow` or an `OptionRow`. */
export function useRouteRowProps(): (route: RouteSummary) => RouteRowProps {
  const units = useUnits();
  return route => ({
    title: route.name,
    subtitle: formatRouteFigures(route, units),
    leading: <TrackThumbnail outline={route.outline} icon="map-marker-path" />,
  });
}
