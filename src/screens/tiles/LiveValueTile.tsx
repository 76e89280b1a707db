import type {ReactElement} from 'react';
import {ValueTile} from '../../components/tiles/ValueTile';
import {
  selectMetricText,
  selectMetricZoneCount,
  selectMetricZoneIndex,
} from '../../core/selectors/metrics';
import {getMetric} from '../../domain/metrics/catalog';
import {useAppSelector} from '../../hooks/useStore';
import type {TileProps} from './tileProps';

/** Shows a metric as a figure. A graphical tile without data renders it to show "--". */
export function LiveValueTile({metricKey, size}: TileProps): ReactElement {
  const text = useAppSelector(state => selectMetricText(state, metricKey));
  const zoneCount = useAppSelector(state =>
    selectMetricZoneCount(state, metricKey),
  );
  const zoneIndex = useAppSelector(state =>
    selectMetricZoneIndex(state, metricKey),
  );
  return (
    <ValueTile
      metric={getMetric(metricKey)}
      size={size}
      text={text}
      zoneCount={zoneCount}
      zoneIndex={zoneIndex}
    />
  );
}
