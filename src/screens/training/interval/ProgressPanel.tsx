import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {WorkoutGraph} from '../../../components/workout/WorkoutGraph';
import {selectActiveWorkout} from '../../../core/selectors/workouts';
import {
  getCurrentStep,
  getNextStep,
  getPositionS,
  getRemainingS,
} from '../../../domain/workouts/progress';
import {useAppSelector} from '../../../hooks/useStore';
import {formatDuration} from '../../../i18n/formatNumber';
import {formatEffort, formatStepLength} from '../../../i18n/formatWorkout';
import {useUnits} from '../../../i18n/unitsContext';
import {RADII, SPACING} from '../../../theme/sizes';
import {WorkoutControls} from './WorkoutControls';

const GRAPH_HEIGHT_FRACTION = 0.06;

interface Props {
  showsGraph: boolean;
  showsNextStep: boolean;
}

export function ProgressPanel({
  showsGraph,
  showsNextStep,
}: Props): ReactElement | null {
  const {t} = useTranslation('training');
  const {height} = useWindowDimensions();
  const units = useUnits();
  const workout = useAppSelector(selectActiveWorkout);

  if (workout === undefined) {
    return null;
  }
  const {session, progress} = workout;
  const nextStep = getNextStep(workout);
  const isComplete = getCurrentStep(workout) === undefined;
  const nextText = nextStep
    ? t('interval.next', {
        length: formatStepLength(nextStep, units),
        effort: formatEffort(nextStep, session.thresholds, units),
      })
    : t('interval.lastStep');
  return (
    <Card style={styles.panel}>
      {showsNextStep && !isComplete && (
        <View style={styles.texts}>
          <Text
            variant="chip"
            color="textSecondary"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.next}>
            {nextText}
          </Text>
          <Text variant="chip" color="textSecondary" allowFontScaling={false}>
            {t('interval.timeLeft', {
              duration: formatDuration(getRemainingS(workout)),
            })}
          </Text>
        </View>
      )}
      {showsGraph && (
        <WorkoutGraph
          steps={session.steps}
          height={height * GRAPH_HEIGHT_FRACTION}
          positionS={getPositionS(workout)}
        />
      )}
      <WorkoutControls
        intensityPct={progress.intensityPct}
        isComplete={isComplete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADII.tile,
    gap: SPACING.s,
    padding: SPACING.m,
    paddingVertical: SPACING.s,
  },
  texts: {flexDirection: 'row', gap: SPACING.s},
  next: {flex: 1},
});
