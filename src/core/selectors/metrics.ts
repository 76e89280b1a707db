import {getMetric} from '../../domain/metrics/catalog';
import {
  getCurrentZoneIndex,
  getZoneBounds,
} from '../../domain/metrics/zoneMetrics';
import {formatValue, MISSING_VALUE_TEXT} from '../../i18n/formatQuantity';
import type {RootState} from '../rootReducer';
import {selectSnapshot} from '../slices/live.slice';
import {selectUnits} from '../slices/profile.slice';

/** Returns a string, so that a tile renders only when its text changes. */
export function selectMetricText(
  state: RootState,
  metricKey: string,
  snapshot = selectSnapshot(state),
): string {
  const {quantity, getValue, getText} = getMetric(metricKey);
  if (getText) {
    return (snapshot && getText(snapshot)) ?? MISSING_VALUE_TEXT;
  }
  return formatValue(
    quantity,
    snapshot && getValue(snapshot),
    selectUnits(state),
  );
}

/** Absent if the metric has no zones or the athlete has not set them. */
export function selectMetricZoneCount(
  state: RootState,
  metricKey: string,
): number | undefined {
  const snapshot = selectSnapshot(state);
  const {zoneKind} = getMetric(metricKey);
  return snapshot && zoneKind && getZoneBounds(snapshot, zoneKind)?.length;
}

export function selectMetricZoneIndex(
  state: RootState,
  metricKey: string,
): number | undefined {
  const snapshot = selectSnapshot(state);
  const {zoneKind: kind, getValue} = getMetric(metricKey);
  return snapshot && kind && getCurrentZoneIndex(snapshot, {kind, getValue});
}
