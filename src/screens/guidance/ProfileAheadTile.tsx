import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ElevationProfile} from '../../components/charts/ElevationProfile';
import {TilePanel} from '../../components/tiles/TilePanel';
import {selectNavigation} from '../../core/selectors/guidance';
import type {ProgressRange} from '../../domain/guidance/course';
import type {RoutePosition} from '../../domain/guidance/navigation';
import {hasProfile, measureAscentM} from '../../domain/guidance/routeTerrain';
import {useAppSelector} from '../../hooks/useStore';
import {formatDistanceAhead} from '../../i18n/formatGuidance';
import {formatQuantity} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';
import {LiveValueTile} from '../tiles/LiveValueTile';
import type {TileProps} from '../tiles/tileProps';

const LOOKAHEAD_M = 5000;
/** The range moves in steps, so that the chart is not laid out again every second. */
const RANGE_STEP_M = 250;

function getVisibleRange({route, progressM}: RoutePosition): ProgressRange {
  const stepEndM = RANGE_STEP_M * Math.ceil(progressM / RANGE_STEP_M);
  const endM = Math.min(stepEndM + LOOKAHEAD_M, route.distanceM);
  return {startM: Math.max(0, endM - LOOKAHEAD_M - 2 * RANGE_STEP_M), endM};
}

export function ProfileAheadTile({metricKey, size}: TileProps): ReactElement {
  const {t} = useTranslation(['guidance', 'common']);
  const units = useUnits();
  const navigation = useAppSelector(selectNavigation);

  if (navigation === undefined || !hasProfile(navigation.route)) {
    return <LiveValueTile metricKey={metricKey} size={size} />;
  }
  const {route, progressM, status} = navigation;
  const endM = Math.min(progressM + LOOKAHEAD_M, route.distanceM);
  const distance = formatDistanceAhead(endM - progressM, units);
  const ascentM = measureAscentM(navigation, endM);
  const ascent = formatQuantity('elevation', ascentM, units);
  const hasArrived = status === 'arrived';
  const label = hasArrived ? t('tiles.complete') : t('tiles.ahead', {distance});
  return (
    <TilePanel
      size={size}
      label={label}
      detail={hasArrived ? undefined : t('common:ascentUp', {ascent})}>
      {({width, height}) => (
        <ElevationProfile
          profile={route.profile}
          range={getVisibleRange(navigation)}
          positionM={progressM}
          label={label}
          style={{width, height}}
        />
      )}
    </TilePanel>
  );
}
