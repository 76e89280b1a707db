import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {TilePanel} from '../../components/tiles/TilePanel';
import {ZoneColumns} from '../../components/tiles/ZoneColumns';
import {selectSnapshot} from '../../core/slices/live.slice';
import {ESTIMATED_POWER_ZONE_SOURCE} from '../../domain/metrics/families/estimatedPower';
import {HEART_RATE_ZONE_SOURCE} from '../../domain/metrics/families/heartRate';
import {POWER_ZONE_SOURCE} from '../../domain/metrics/families/power';
import {
  getCurrentZoneIndex,
  listZoneDurationsS,
  type ZoneSource,
} from '../../domain/metrics/zoneMetrics';
import {useAppSelector} from '../../hooks/useStore';
import {formatDuration} from '../../i18n/formatNumber';
import {getMetricLabel} from '../../i18n/metricText';
import {LiveValueTile} from './LiveValueTile';
import type {TileProps} from './tileProps';

const ZONE_SOURCES: Record<string, ZoneSource> = {
  heartRateZoneBars: HEART_RATE_ZONE_SOURCE,
  powerZoneBars: POWER_ZONE_SOURCE,
  estPowerZoneBars: ESTIMATED_POWER_ZONE_SOURCE,
};

export function ZoneBarsTile({metricKey, size}: TileProps): ReactElement {
  const {t} = useTranslation('dataScreens');
  const source = ZONE_SOURCES[metricKey];
  const durationsS = useAppSelector(state => {
    const snapshot = selectSnapshot(state);
    return snapshot && listZoneDurationsS(snapshot, source);
  }, shallowEqual);
  const zoneIndex = useAppSelector(state => {
    const snapshot = selectSnapshot(state);
    return snapshot && getCurrentZoneIndex(snapshot, source);
  });

  if (durationsS === undefined) {
    return <LiveValueTile metricKey={metricKey} size={size} />;
  }
  const detail =
    zoneIndex === undefined
      ? undefined
      : t('tiles.zoneTime', {
          zoneNumber: zoneIndex + 1,
          duration: formatDuration(durationsS[zoneIndex]),
        });
  return (
    <TilePanel size={size} label={getMetricLabel(metricKey)} detail={detail}>
      {body => (
        <ZoneColumns
          body={body}
          durationsS={durationsS}
          zoneIndex={zoneIndex}
        />
      )}
    </TilePanel>
  );
}
