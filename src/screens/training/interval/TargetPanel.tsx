import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectSnapshot} from '../../../core/slices/live.slice';
import {
  getCurrentBand,
  getCurrentStep,
} from '../../../domain/workouts/progress';
import {
  getCurrentStatus,
  getSmoothedReading,
  isPowerEstimated,
} from '../../../domain/workouts/targetReading';
import {useAppSelector} from '../../../hooks/useStore';
import {getUnitLabel} from '../../../i18n/formatQuantity';
import {
  formatTargetStatus,
  formatTargetValue,
  TARGET_QUANTITIES,
} from '../../../i18n/formatWorkout';
import {useUnits} from '../../../i18n/unitsContext';
import {useTheme} from '../../../theme/theme';
import {STATUS_COLORS} from '../statusColors';
import {FigurePanel} from './FigurePanel';
import {TargetGauge} from './TargetGauge';

export function TargetPanel(): ReactElement | null {
  const {t} = useTranslation('training');
  const {colors} = useTheme();
  const units = useUnits();
  const {workout, recording} = useAppSelector(selectSnapshot) ?? {};

  const step = workout && getCurrentStep(workout);
  if (!workout || !recording || !step) {
    return null;
  }
  const {target} = step;
  const band = getCurrentBand(workout);
  const value = getSmoothedReading(recording, target);
  const status = getCurrentStatus(workout, recording);
  const isEstimated = target === 'power' && isPowerEstimated(recording.sample);
  const missingStatusText = band ? t('interval.noReading') : t('step.byFeel');
  return (
    <FigurePanel
      label={t(`interval.readings.${isEstimated ? 'estimatedPower' : target}`)}
      status={status ? formatTargetStatus(target, status) : missingStatusText}
      statusColor={status ? STATUS_COLORS[status] : 'textSecondary'}
      text={formatTargetValue(target, value, units)}
      unit={getUnitLabel(TARGET_QUANTITIES[target], units)}
      style={[styles.panel, {backgroundColor: colors.surface}]}>
      {band && <TargetGauge target={target} band={band} value={value} />}
    </FigurePanel>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 4.3},
});
