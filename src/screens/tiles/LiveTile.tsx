import {memo, type ReactElement} from 'react';
import {ValueTile} from '../../components/tiles/ValueTile';
import {selectMetricText} from '../../core/selectors/metrics';
import type {TileFrame} from '../../domain/dataScreens/tileLayout';
import {getMetric} from '../../domain/metrics/catalog';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {getMetricLabel} from '../../i18n/metricText';
import {QUANTITY_FORMATS} from '../../i18n/quantityFormats';
import {useUnits} from '../../i18n/unitsContext';

interface Props {
  metricKey: string;
  frame: TileFrame;
}

export const LiveTile = memo(({metricKey, frame}: Props): ReactElement => {
  const units = useUnits();
  const text = useAppSelector(state => selectMetricText(state, metricKey));
  const {quantity} = getMetric(metricKey);
  return (
    <ValueTile
      frame={frame}
      label={getMetricLabel(metricKey)}
      unit={getUnitLabel(quantity, units)}
      text={text}
      widestText={QUANTITY_FORMATS[quantity].widestText}
    />
  );
});
