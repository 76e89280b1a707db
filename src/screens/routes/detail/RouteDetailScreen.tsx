import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import type {ActivityMapProps} from '../../../components/map/ActivityMap';
import {MapScreen} from '../../../components/map/MapScreen';
import {listEndpointMarkers} from '../../../components/map/mapContent';
import {useGetRouteQuery} from '../../../core/queries/routes.queries';
import type {Route} from '../../../domain/routes/route';
import {useMapSource} from '../../../hooks/useMapSource';
import type {RootScreenProps} from '../../../navigation/types';
import {OfflineAreaRow} from '../../offlineMaps/OfflineAreaRow';
import {TrackFallback} from '../../shared/TrackFallback';
import {RouteMenuButton} from '../RouteMenuButton';
import {useRouteActions} from '../useRouteActions';
import {ClimbsRow} from './ClimbsRow';
import {CueSheetRow} from './CueSheetRow';
import {NavigateButton} from './NavigateButton';
import {RouteSummaryCard} from './RouteSummaryCard';
import {RoutingConsentCard} from './RoutingConsentCard';

function createMapContent({points}: Route): Omit<ActivityMapProps, 'source'> {
  return {
    camera: {mode: 'fit', points},
    polylines: [{id: 'route', points, color: 'primary'}],
    markers: listEndpointMarkers(points),
  };
}

export function RouteDetailScreen({
  navigation,
  route: {params},
}: RootScreenProps<'RouteDetail'>): ReactElement {
  const {t} = useTranslation('routes');
  const source = useMapSource();
  const {
    currentData: route,
    isError,
    refetch,
  } = useGetRouteQuery(params.routeId);
  const {editRoute} = useRouteActions(params.routeId);
  const mapContent = useMemo(() => route && createMapContent(route), [route]);

  if (route === null) {
    return (
      <Screen title={t('detail.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      </Screen>
    );
  }
  if (isError || !route || !mapContent) {
    return (
      <TrackFallback
        title={t('detail.title')}
        errorTitle={t('detail.loadFailed')}
        isError={isError}
        onRetry={refetch}
      />
    );
  }
  return (
    <MapScreen
      title={route.name}
      map={{...mapContent, source}}
      onBack={navigation.goBack}
      actions={
        <RouteMenuButton
          route={route}
          variant="surface"
          onDeleted={navigation.goBack}
        />
      }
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
    </MapScreen>
  );
}
