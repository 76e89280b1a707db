import {getMetric} from '../../domain/metrics/catalog';
import {formatValue} from '../../i18n/formatQuantity';
import type {RootState} from '../rootReducer';
import {selectSnapshot} from '../slices/live.slice';
import {selectUnits} from '../slices/profile.slice';

/** Returns a string, so that a tile renders only when its text changes. */
export function selectMetricText(state: RootState, metricKey: string): string {
  const snapshot = selectSnapshot(state);
  const {quantity, getValue} = getMetric(metricKey);
  return formatValue(
    quantity,
    snapshot && getValue(snapshot),
    selectUnits(state),
  );
}
