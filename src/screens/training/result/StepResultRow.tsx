import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../../components/Figure';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {ZoneBadge} from '../../../components/ZoneBadge';
import type {StepResult} from '../../../domain/workouts/result';
import {
  getEffortZoneIndex,
  getTargetStatus,
} from '../../../domain/workouts/targets';
import {isOpenStep} from '../../../domain/workouts/workout';
import {getUnitLabel} from '../../../i18n/formatQuantity';
import {
  formatStepLength,
  formatStepTitle,
  formatTargetBand,
  formatTargetStatus,
  formatTargetValue,
  TARGET_QUANTITIES,
} from '../../../i18n/formatWorkout';
import {joinDetails} from '../../../i18n/joinDetails';
import {useUnits} from '../../../i18n/unitsContext';
import {STATUS_COLORS} from '../statusColors';

export function StepResultRow({result}: {result: StepResult}): ReactElement {
  const {t} = useTranslation('training');
  const units = useUnits();

  const {step, band, average, elapsedS, distanceM, comparedS} = result;
  const {target} = step;
  const planned = formatStepLength(step, units);
  const done = formatStepLength(
    step.distM ? {distM: Math.round(distanceM)} : {durS: elapsedS},
    units,
  );
  const status =
    band &&
    comparedS > 0 &&
    average !== undefined &&
    getTargetStatus(target, average, band);
  return (
    <ListRow
      title={formatStepTitle(step)}
      subtitle={joinDetails([
        done === planned || isOpenStep(step)
          ? done
          : t('result.partial', {done, planned}),
        band
          ? formatTargetBand({target, mode: 'steady'}, band, units)
          : t('step.byFeel'),
      ])}
      leading={<ZoneBadge zoneIndex={getEffortZoneIndex(step)} />}
      trailing={
        <View style={styles.outcome}>
          <Figure
            text={formatTargetValue(target, average, units)}
            unit={getUnitLabel(TARGET_QUANTITIES[target], units)}
            size={20}
          />
          {status && (
            <Text variant="tab" color={STATUS_COLORS[status]}>
              {formatTargetStatus(target, status)}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  outcome: {alignItems: 'flex-end'},
});
