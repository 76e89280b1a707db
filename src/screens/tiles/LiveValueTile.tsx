import type {ReactElement} from 'react';
import {ValueTile} from '../../components/tiles/ValueTile';
import {selectMetricText} from '../../core/selectors/metrics';
import {getMetric} from '../../domain/metrics/catalog';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {getMetricLabel} from '../../i18n/metricText';
import {QUANTITY_FORMATS} from '../../i18n/quantityFormats';
import {useUnits} from '../../i18n/unitsContext';
import type {TileProps} from './tileProps';

/** Shows a metric as a figure. A graphical tile without data renders it to show "--". */
export function LiveValueTile({metricKey, size}: TileProps): ReactElement {
  const units = useUnits();
  const text = useAppSelector(state => selectMetricText(state, metricKey));
  const {quantity} = getMetric(metricKey);
  return (
    <ValueTile
      size={size}
      label={getMetricLabel(metricKey)}
      unit={getUnitLabel(quantity, units)}
      text={text}
      widestText={QUANTITY_FORMATS[quantity].widestText}
    />
  );
}
