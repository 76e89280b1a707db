import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {REQUIRED_TIERS} from '../../../contract/entitlements';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {TierChip} from '../../components/TierChip';
import {selectOfflineAreas} from '../../core/slices/offlineAreas.slice';
import type {GeoPoint} from '../../domain/geo/point';
import {encodePolyline} from '../../domain/geo/polyline';
import {simplifyPath} from '../../domain/map/simplifyPath';
import {useAppSelector} from '../../hooks/useStore';
import type {AreaExtent} from '../../services/offlineMaps.api';
import {AreaStatusRow} from './AreaStatusRow';
import {DownloadSheet} from './DownloadSheet';
import {STATUS_BADGES} from './describeArea';
import {useDownloadAccess} from './useDownloadAccess';
import {useIsRouteCovered} from './useIsRouteCovered';

/** Keeps the request small. The error stays far below the width of the corridor. */
const MAX_CORRIDOR_POINT_COUNT = 5000;

interface Props {
  route: {id: string; name: string; points: readonly GeoPoint[]};
}

/** Offers the download of a route's map, and then shows its state. */
export function OfflineAreaRow({route}: Props): ReactElement {
  const {t} = useTranslation('maps');
  const {status, runIfAllowed} = useDownloadAccess();
  const [extent, setExtent] = useState<AreaExtent>();
  const isCovered = useIsRouteCovered(route.points) && status !== 'locked';
  const area = useAppSelector(state =>
    selectOfflineAreas(state).find(({routeId}) => routeId === route.id),
  );

  function openSheet(): void {
    setExtent({
      polyline: encodePolyline(
        simplifyPath(route.points, MAX_CORRIDOR_POINT_COUNT),
      ),
    });
  }

  return (
    <>
      {area && <AreaStatusRow area={area} />}
      {!area && isCovered && (
        <ListRow
          title={t('offline.states.ready')}
          subtitle={t('offline.offer.covered')}
          leading={<IconBadge {...STATUS_BADGES.ready} />}
        />
      )}
      {!area && !isCovered && (
        <ListRow
          title={t('offline.offer.title')}
          subtitle={t(`offline.offer.${status}`)}
          leading={<IconBadge icon="download" />}
          trailing={
            status === 'locked' ? (
              <TierChip tier={REQUIRED_TIERS.offlineMaps} />
            ) : undefined
          }
          onPress={() => runIfAllowed(openSheet)}
        />
      )}
      {extent && (
        <DownloadSheet
          details={{routeId: route.id, name: route.name}}
          extent={extent}
          onClose={() => setExtent(undefined)}
        />
      )}
    </>
  );
}
