import range from 'lodash/range';
import type {ZoneDurations} from '../activity/statistics';
import {findZoneIndex, type ZoneKind} from '../zones';
import type {MetricDefinition} from './metric';
import type {MetricContext} from './metricContext';

/** A reading that has zones. */
export interface ZoneSource {
  kind: ZoneKind;
  getValue(context: MetricContext): number | undefined;
  /** Absent until the reading has had a value. */
  getDurations(context: MetricContext): ZoneDurations | undefined;
}

/** Absent until the athlete has set a maximum heart rate or an FTP. */
export function getZoneBounds(
  {activity: {athlete}}: MetricContext,
  kind: ZoneKind,
): number[] | undefined {
  return kind === 'hr' ? athlete.hrZones : athlete.powerZones;
}

export function getCurrentZoneIndex(
  context: MetricContext,
  {kind, getValue}: Pick<ZoneSource, 'kind' | 'getValue'>,
): number | undefined {
  const bounds = getZoneBounds(context, kind);
  const value = getValue(context);
  return bounds && value !== undefined
    ? findZoneIndex(bounds, value)
    : undefined;
}

/** Returns the time in each zone, if the athlete has zones and the reading has had a value. */
export function listZoneDurationsS(
  context: MetricContext,
  source: ZoneSource,
): number[] | undefined {
  const durations = source.getDurations(context);
  return (
    durations &&
    getZoneBounds(context, source.kind)?.map(
      (_, index) => durations[index] ?? 0,
    )
  );
}

function getZoneDurationS(
  context: MetricContext,
  source: ZoneSource,
  zoneIndex: number | undefined,
): number | undefined {
  return zoneIndex === undefined
    ? undefined
    : listZoneDurationsS(context, source)?.[zoneIndex];
}

/** Defines `<prefix>Zone`, `<prefix>ZoneTime` and `<prefix>ZoneBars`. */
export function defineCurrentZone(
  prefix: string,
  source: ZoneSource,
): MetricDefinition[] {
  const getValue = (context: MetricContext): number | undefined =>
    getZoneDurationS(context, source, getCurrentZoneIndex(context, source));
  return [
    {
      key: `${prefix}Zone`,
      quantity: 'count',
      getValue: context => {
        const zoneIndex = getCurrentZoneIndex(context, source);
        return zoneIndex === undefined ? undefined : zoneIndex + 1;
      },
    },
    {key: `${prefix}ZoneBars`, quantity: 'duration', graphic: 'bars', getValue},
    {key: `${prefix}ZoneTime`, quantity: 'duration', getValue},
  ];
}

/** Defines `<prefix>Zone1Time` and so on. */
export function defineZoneTimes(
  prefix: string,
  source: ZoneSource,
  zoneCount: number,
): MetricDefinition[] {
  return range(zoneCount).map(zoneIndex => ({
    key: `${prefix}Zone${zoneIndex + 1}Time`,
    quantity: 'duration',
    getValue: context => getZoneDurationS(context, source, zoneIndex),
  }));
}
