import {getMetric} from '../../domain/metrics/catalog';
import {formatValue, MISSING_VALUE_TEXT} from '../../i18n/formatQuantity';
import type {RootState} from '../rootReducer';
import {selectSnapshot} from '../slices/live.slice';
import {selectUnits} from '../slices/profile.slice';

/** Returns a string, so that a tile renders only when its text changes. */
export function selectMetricText(state: RootState, metricKey: string): string {
  const snapshot = selectSnapshot(state);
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
