import type {Tier} from '../../../contract/entitlements';
import type {Statistics} from '../activity/statistics';
import {type Sport, SPORTS} from '../sport';
import type {Quantity} from '../units';
import type {ZoneKind} from '../zones';
import type {MetricContext} from './metricContext';

export const METRIC_FAMILIES = [
  'time',
  'distance',
  'speed',
  'pace',
  'heartRate',
  'power',
  'estimatedPower',
  'pedaling',
  'cadence',
  'elevation',
  'climb',
  'navigation',
  'workout',
  'trainer',
  'segment',
  'radar',
  'shifting',
  'tires',
  'weather',
  'energy',
  'device',
] as const;

export type MetricFamily = (typeof METRIC_FAMILIES)[number];

/** The shape of a graphical tile. It sets the tile's height and its picture in the editor. */
export type GraphicKind =
  'map' | 'profile' | 'chart' | 'bars' | 'dial' | 'gears';

export interface Metric {
  /** Stored in data screens, and the key of its text in the `metrics` namespace. */
  key: string;
  family: MetricFamily;
  quantity: Quantity;
  sports: readonly Sport[];
  tier: Tier;
  /** The metric that a tile shows in place of this one on a run. */
  runKey?: string;
  /** Present if a component in `GRAPHIC_TILES` draws the tile; `getValue` is then its main figure. */
  graphic?: GraphicKind;
  /** The zones that the tile shows as a bar under the value. */
  zoneKind?: ZoneKind;
  /** Returns the value in the stored unit of `quantity`, if it has a source. */
  getValue(context: MetricContext): number | undefined;
  /** Replaces the formatted value where that is not one number, as in "34×25". */
  getText?(context: MetricContext): string | undefined;
}

/** Unless stated otherwise, a metric is free and applies to every sport. */
export type MetricDefinition = Omit<Metric, 'family' | 'sports' | 'tier'> &
  Partial<Pick<Metric, 'sports' | 'tier'>>;

export function defineFamily(
  defaults: Pick<Metric, 'family'> & Partial<Pick<Metric, 'sports' | 'tier'>>,
  definitions: MetricDefinition[],
): Metric[] {
  return definitions.map(definition => ({
    sports: SPORTS,
    tier: 'free',
    ...defaults,
    ...definition,
  }));
}

function appendKeySuffix(
  {key, runKey}: Pick<Metric, 'key' | 'runKey'>,
  suffix: string,
): Pick<Metric, 'key' | 'runKey'> {
  return {key: key + suffix, runKey: runKey && runKey + suffix};
}

/** Defines `<key>` and `<key>Chart`. */
export function defineWithChart(
  definition: MetricDefinition,
): MetricDefinition[] {
  return [
    definition,
    {...definition, ...appendKeySuffix(definition, 'Chart'), graphic: 'chart'},
  ];
}

interface WindowedDefinition extends Omit<MetricDefinition, 'getValue'> {
  getValue(windowS: number, context: MetricContext): number | undefined;
}

/** Defines one metric per window, with keys such as `<key>30s` and `<key>5min`. */
export function definePerWindow(
  windowsS: readonly number[],
  definition: WindowedDefinition,
): MetricDefinition[] {
  return windowsS.map(windowS => ({
    ...definition,
    ...appendKeySuffix(
      definition,
      windowS < 60 ? `${windowS}s` : `${windowS / 60}min`,
    ),
    getValue: context => definition.getValue(windowS, context),
  }));
}

interface ScopedDefinition extends Omit<MetricDefinition, 'getValue'> {
  getValue(statistics: Statistics, context: MetricContext): number | undefined;
}

export const SCOPES = [
  {keySuffix: '', field: 'activityStatistics'},
  {keySuffix: 'Lap', field: 'lapStatistics'},
  {keySuffix: 'LastLap', field: 'lastLapStatistics'},
] as const;

/** Defines `<key>` for the activity, `<key>Lap` and `<key>LastLap`. */
export function definePerScope(
  definition: ScopedDefinition,
): MetricDefinition[] {
  return SCOPES.map(({keySuffix, field}) => ({
    ...definition,
    ...appendKeySuffix(definition, keySuffix),
    getValue: context => {
      const statistics = context.recording[field];
      return statistics && definition.getValue(statistics, context);
    },
  }));
}
