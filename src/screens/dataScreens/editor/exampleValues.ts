import type {Metric} from '../../../domain/metrics/metric';
import type {Quantity, UnitSystem} from '../../../domain/units';
import {formatValue} from '../../../i18n/formatQuantity';

export const EXAMPLE_ZONE_INDEX = 2;

/** Typical values in stored units, so that the preview shows how large each figure will be. */
const QUANTITY_EXAMPLES: Partial<Record<Quantity, number>> = {
  angle: 12,
  cadence: 92,
  calories: 860,
  compassPoint: 315,
  coordinate: 42.5562,
  count: 3,
  distance: 41_700,
  duration: 5048,
  elevation: 846,
  force: 285,
  grade: 7.8,
  heartRate: 152,
  pace: 0.312,
  percent: 82,
  power: 248,
  powerPerMass: 3.42,
  pressure: 480_000,
  ratio: 0.86,
  seconds: 7,
  shortDistance: 60,
  speed: 9,
  stepRate: 172,
  strideLength: 1.12,
  temperature: 18,
  timeGap: -12,
  timeOfDay: new Date(2026, 0, 1, 9, 41).getTime(),
  torque: 25.7,
  verticalSpeed: 0.25,
  windSpeed: 3.9,
  work: 860_000,
  workReserve: 14_200,
};

/** Totals of a lap are smaller than those of the activity. */
const LAP_EXAMPLES: Partial<Record<Quantity, number>> = {
  calories: 128,
  distance: 6200,
  duration: 751,
  elevation: 112,
  work: 128_000,
};

/** For the metrics to which the example of their quantity does not apply. */
const METRIC_EXAMPLES: Partial<Record<string, number>> = {
  dusk: new Date(2026, 0, 1, 20, 24).getTime(),
  pausedTime: 372,
  sunrise: new Date(2026, 0, 1, 6, 48).getTime(),
  sunset: new Date(2026, 0, 1, 19, 52).getTime(),
};

/** For the metrics whose text is not one number. */
const TEXT_EXAMPLES: Partial<Record<string, string>> = {gear: '34×25'};

export function formatExampleValue(
  {key, quantity}: Metric,
  units: UnitSystem,
): string {
  const lapValue = key.endsWith('Lap') ? LAP_EXAMPLES[quantity] : undefined;
  const value = METRIC_EXAMPLES[key] ?? lapValue ?? QUANTITY_EXAMPLES[quantity];
  return TEXT_EXAMPLES[key] ?? formatValue(quantity, value, units);
}
