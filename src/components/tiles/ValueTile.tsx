import type {ReactElement} from 'react';
import type {Size} from '../../domain/geo/projection';
import type {Metric} from '../../domain/metrics/metric';
import {getUnitLabel, MISSING_VALUE_TEXT} from '../../i18n/formatQuantity';
import {getMetricLabel} from '../../i18n/metricText';
import {QUANTITY_FORMATS} from '../../i18n/quantityFormats';
import {useUnits} from '../../i18n/unitsContext';
import {TileFigure} from './TileFigure';
import {TilePanel} from './TilePanel';
import {ZONE_BAR_HEIGHT, ZoneBar} from './ZoneBar';

/** A lower tile needs all its height for the figure. */
const MIN_HEIGHT_FOR_ZONE_BAR = 58;

/** These metrics have a value only while something needs the rider's attention. */
const CAUTION_METRIC_KEYS = ['timeToPass'];

interface Props {
  metric: Metric;
  size: Size;
  text: string;
  zoneCount?: number;
  zoneIndex?: number;
}

export function ValueTile({
  metric,
  size,
  text,
  zoneCount,
  zoneIndex,
}: Props): ReactElement {
  const unit = getUnitLabel(metric.quantity, useUnits());
  const isCaution =
    CAUTION_METRIC_KEYS.includes(metric.key) && text !== MISSING_VALUE_TEXT;
  const hasZoneBar =
    zoneCount !== undefined && size.height >= MIN_HEIGHT_FOR_ZONE_BAR;
  return (
    <TilePanel
      size={size}
      label={getMetricLabel(metric.key)}
      detail={unit}
      spokenValue={`${text} ${unit}`}>
      {({width, height, padding}) => (
        <>
          <TileFigure
            text={text}
            color={isCaution ? 'caution' : 'text'}
            widestText={QUANTITY_FORMATS[metric.quantity].widestText}
            width={width - 2 * padding}
            height={height}
            bottomInset={hasZoneBar ? ZONE_BAR_HEIGHT : undefined}
          />
          {hasZoneBar && (
            <ZoneBar
              width={width - 2 * padding}
              zoneCount={zoneCount}
              zoneIndex={zoneIndex}
            />
          )}
        </>
      )}
    </TilePanel>
  );
}
