import mean from 'lodash/mean';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AreaChart} from '../../components/charts/AreaChart';
import {TilePanel} from '../../components/tiles/TilePanel';
import {getMetricAppearance} from '../../components/tiles/metricAppearance';
import {selectSnapshot} from '../../core/slices/live.slice';
import type {ChartField} from '../../domain/metrics/analysis/liveAnalyzer';
import {CHART_DURATION_S} from '../../domain/metrics/analysis/liveChartSeries';
import {getMetric} from '../../domain/metrics/catalog';
import {convertSpeedToPace} from '../../domain/units';
import {useAppSelector} from '../../hooks/useStore';
import {formatQuantity} from '../../i18n/formatQuantity';
import {getMetricLabel} from '../../i18n/metricText';
import {useUnits} from '../../i18n/unitsContext';
import {LiveValueTile} from './LiveValueTile';
import type {TileProps} from './tileProps';

/** A narrower tile has room for either the time span or the average, and the average matters more. */
const MIN_WIDTH_FOR_TIME_SPAN = 280;

interface Chart {
  /** The metric whose label names the chart. */
  labelKey: string;
  field: ChartField;
  minSpan: number;
}

const CHARTS: Record<string, Chart> = {
  speedChart: {labelKey: 'speed', field: 'speedMs', minSpan: 3},
  paceChart: {labelKey: 'pace', field: 'speedMs', minSpan: 1},
  heartRateChart: {labelKey: 'heartRate', field: 'hr', minSpan: 20},
  powerChart: {labelKey: 'power', field: 'powerW', minSpan: 80},
  estPowerChart: {labelKey: 'estPower', field: 'estPowerW', minSpan: 80},
  cadenceChart: {labelKey: 'cadence', field: 'cadence', minSpan: 20},
  stepRateChart: {labelKey: 'stepRate', field: 'cadence', minSpan: 20},
};

export function ChartTile({metricKey, size}: TileProps): ReactElement {
  const {t} = useTranslation('dataScreens');
  const units = useUnits();
  const {labelKey, field, minSpan} = CHARTS[metricKey];
  const values = useAppSelector(
    state => selectSnapshot(state)?.analysis?.charts[field],
  );

  const readings = values?.filter(value => value !== null) ?? [];
  if (values === undefined || readings.length < 2) {
    return <LiveValueTile metricKey={metricKey} size={size} />;
  }
  const metric = getMetric(metricKey);
  const label = getMetricLabel(labelKey);
  const average =
    metric.quantity === 'pace'
      ? convertSpeedToPace(mean(readings))
      : mean(readings);
  return (
    <TilePanel
      size={size}
      label={
        size.width < MIN_WIDTH_FOR_TIME_SPAN
          ? label
          : t('tiles.chartLabel', {label, minutes: CHART_DURATION_S / 60})
      }
      detail={t('tiles.average', {
        value: formatQuantity(metric.quantity, average, units),
      })}>
      {() => (
        <AreaChart
          values={values}
          color={getMetricAppearance(metric).color}
          baseline={Math.min(...readings) - minSpan / 2}
          minSpan={minSpan}
        />
      )}
    </TilePanel>
  );
}
