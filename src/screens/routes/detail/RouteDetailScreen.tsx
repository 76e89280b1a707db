import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {RowGroup} from '../../../components/RowGroup';
import {listEndpointMarkers} from '../../../components/map/mapContent';
import {useGetRouteQuery} from '../../../core/queries/routes.queries';
import type {RootScreenProps} from '../../../navigation/types';
import {OfflineAreaRow} from '../../offlineMaps/OfflineAreaRow';
import {DetailFallback} from '../../shared/DetailFallback';
import {TrackScreen} from '../../shared/TrackScreen';
import {RouteMenuButton} from '../RouteMenuButton';
import {useRouteActions} from '../useRouteActions';
import {ClimbsRow} from './ClimbsRow';
import {CueSheetRow} from './CueSheetRow';
import {NavigateButton} from './NavigateButton';
import {RouteSummaryCard} from './RouteSummaryCard';
import {RoutingConsentCard} from './RoutingConsentCard';

export function RouteDetailScreen({
  navigation,
  route: {params},
}: RootScreenProps<'RouteDetail'>): ReactElement {
  const {t} = useTranslation('routes');
  const query = useGetRouteQuery(params.routeId);
  const {editRoute} = useRouteActions(params.routeId);

  const route = query.currentData;
  if (query.isError || !route) {
    return <DetailFallback namespace="routes" query={query} />;
  }
  return (
    <TrackScreen
      title={route.name}
      polylines={[{id: 'route', points: route.points, color: 'primary'}]}
      markers={listEndpointMarkers(route.points)}
      renderActions={variant => (
        <RouteMenuButton
          route={route}
          variant={variant}
          onDeleted={navigation.goBack}
        />
      )}
      footer={<NavigateButton route={route} />}>
      <RouteSummaryCard route={route} />
      {route.plan?.isSnapped === false && (
        <Banner
          icon="vector-line"
          title={t('detail.unsnappedTitle')}
          message={t('detail.unsnappedMessage')}
          action={{label: t('builder.snap'), onPress: editRoute}}
        />
      )}
      <RoutingConsentCard />
      <Card>
        <RowGroup>
          {route.climbs.length > 0 && <ClimbsRow route={route} />}
          <OfflineAreaRow route={route} />
          <CueSheetRow route={route} />
        </RowGroup>
      </Card>
    </TrackScreen>
  );
}
