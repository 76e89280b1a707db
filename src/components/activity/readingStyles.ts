import type {ChartReadings} from '../../domain/analysis/chartSeries';
import type {ColorName} from '../../theme/colors';
import type {ValueAxis} from '../charts/createAreaPaths';

/** The `AreaChart` props of each reading, in its stored unit. */
export const READING_STYLES: Record<
  keyof ChartReadings,
  ValueAxis & {color: ColorName}
> = {
  powerW: {color: 'power', baseline: 0, minSpan: 100},
  estPowerW: {color: 'power', baseline: 0, minSpan: 100},
  hr: {color: 'heartRate', minSpan: 30},
  eleM: {color: 'elevation', minSpan: 50},
  speedMs: {color: 'speed', minSpan: 1.5},
  cadence: {color: 'cadence', minSpan: 30},
};
