import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectActiveWorkout} from '../../../core/selectors/workouts';
import type {UnitSystem} from '../../../domain/units';
import {
  type ActiveWorkout,
  getCurrentStep,
  getStepRemainingM,
  getStepRemainingS,
} from '../../../domain/workouts/progress';
import {getEffortZoneIndex} from '../../../domain/workouts/targets';
import {isOpenStep, type Step} from '../../../domain/workouts/workout';
import {useAppSelector} from '../../../hooks/useStore';
import {formatDuration} from '../../../i18n/formatNumber';
import {formatValue, getUnitLabel} from '../../../i18n/formatQuantity';
import {
  formatStepTitle,
  getEffortZoneName,
  isTrackDistance,
} from '../../../i18n/formatWorkout';
import {useUnits} from '../../../i18n/unitsContext';
import {ZONE_COLORS} from '../../../theme/colors';
import {CompletionPanel} from './CompletionPanel';
import {FigurePanel} from './FigurePanel';

/** A step that ends with the lap button counts up. */
function formatCountdown(
  workout: ActiveWorkout,
  {distM}: Step,
  units: UnitSystem,
): {text: string; unit?: string} {
  if (distM === undefined) {
    return {
      text: formatDuration(
        getStepRemainingS(workout) ?? workout.progress.totals.elapsedS,
      ),
    };
  }
  const [quantity, system] = isTrackDistance(distM)
    ? (['shortDistance', 'metric'] as const)
    : (['distance', units] as const);
  return {
    text: formatValue(quantity, getStepRemainingM(workout), system),
    unit: getUnitLabel(quantity, system),
  };
}

export function CountdownPanel(): ReactElement | null {
  const {t} = useTranslation('training');
  const units = useUnits();
  const workout = useAppSelector(selectActiveWorkout);

  if (workout === undefined) {
    return null;
  }
  const step = getCurrentStep(workout);
  if (step === undefined) {
    return <CompletionPanel compliance={workout.progress} />;
  }
  return (
    <FigurePanel
      label={formatStepTitle(step)}
      status={
        isOpenStep(step) ? t('interval.pressLap') : getEffortZoneName(step)
      }
      statusColor="onZone"
      color="onZone"
      {...formatCountdown(workout, step, units)}
      style={[
        styles.panel,
        {backgroundColor: ZONE_COLORS[getEffortZoneIndex(step)]},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {flex: 3.2},
});
