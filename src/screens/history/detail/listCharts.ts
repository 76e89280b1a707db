import type {ChartValues} from '../../../components/charts/createAreaPaths';
import type {Activity} from '../../../domain/activity/activity';
import type {
  ChartReadings,
  ChartSeries,
} from '../../../domain/analysis/chartSeries';
import type {Sport} from '../../../domain/sport';
import type {Quantity, UnitSystem} from '../../../domain/units';
import {formatQuantity, formatValue} from '../../../i18n/formatQuantity';
import {i18n} from '../../../i18n/i18n';
import {convertReading} from '../convertReading';

type Field = keyof ChartReadings;

interface ChartSource {
  field: Field;
  quantity: Quantity;
}

const RIDE_SOURCES: ChartSource[] = [
  {field: 'powerW', quantity: 'power'},
  {field: 'estPowerW', quantity: 'power'},
  {field: 'hr', quantity: 'heartRate'},
  {field: 'eleM', quantity: 'elevation'},
  {field: 'speedMs', quantity: 'speed'},
  {field: 'cadence', quantity: 'cadence'},
];

const SOURCES: Record<Sport, ChartSource[]> = {
  ride: RIDE_SOURCES,
  indoorRide: RIDE_SOURCES,
  run: [
    {field: 'speedMs', quantity: 'pace'},
    {field: 'hr', quantity: 'heartRate'},
    {field: 'eleM', quantity: 'elevation'},
    {field: 'cadence', quantity: 'stepRate'},
    {field: 'powerW', quantity: 'power'},
  ],
};

export interface Chart extends ChartSource {
  title: string;
  caption: string;
  values: ChartValues;
}

export function formatReading(
  quantity: Quantity,
  value: number | undefined,
  units: UnitSystem,
): string {
  return formatQuantity(quantity, convertReading(quantity, value), units);
}

function formatCaption(
  {field, quantity}: ChartSource,
  activity: Activity,
  units: UnitSystem,
): string {
  if (field === 'estPowerW') {
    const average = formatReading(quantity, activity.avgEstPowerW, units);
    return i18n.t('history:charts.average', {average});
  }
  const [low, high] = {
    powerW: [activity.avgPowerW, activity.maxPowerW],
    hr: [activity.avgHr, activity.maxHr],
    eleM: [activity.minEleM, activity.maxEleM],
    speedMs: [activity.avgSpeedMs, activity.maxSpeedMs],
    cadence: [activity.avgCadence, activity.maxCadence],
  }[field];
  const key =
    quantity === 'pace' || quantity === 'elevation' ? quantity : 'other';
  return i18n.t(`history:charts.captions.${key}`, {
    low: formatValue(quantity, convertReading(quantity, low), units),
    high: formatReading(quantity, high, units),
  });
}

/** Returns a chart for each reading that the activity has. */
export function listCharts(
  activity: Activity,
  {points}: ChartSeries,
  units: UnitSystem,
): Chart[] {
  return SOURCES[activity.sport]
    .filter(({field}) => points.some(point => point[field] !== undefined))
    .map(source => ({
      ...source,
      title: i18n.t(
        `history:readings.${source.quantity === 'pace' ? 'pace' : source.field}`,
      ),
      caption: formatCaption(source, activity, units),
      values: points.map(point => point[source.field] ?? null),
    }));
}
