import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {RootState} from '../../../core/rootReducer';
import {
  selectActiveWorkout,
  selectActiveWorkoutName,
} from '../../../core/selectors/workouts';
import {selectActiveRecording} from '../../../core/slices/recording.slice';
import {selectTrainer} from '../../../core/slices/sensorStatus.slice';
import {getCurrentTarget} from '../../../domain/workouts/progress';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppSelector} from '../../../hooks/useStore';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/sizes';

/** Absent unless a connected trainer could follow the current step. */
function selectIsTrainerControlled(state: RootState): boolean | undefined {
  const workout = selectActiveWorkout(state);
  const hasTrainer =
    selectActiveRecording(state)?.sport === 'indoorRide' &&
    selectTrainer(state) !== undefined;
  return workout &&
    hasTrainer &&
    getCurrentTarget(workout, 'power') !== undefined
    ? workout.progress.isTrainerControlled
    : undefined;
}

interface Props {
  /** Hides the header unless it holds the trainer's switch. */
  isCompact: boolean;
}

export function IntervalHeader({isCompact}: Props): ReactElement | null {
  const {t} = useTranslation('training');
  const {workouts} = useRuntime();
  const name = useAppSelector(selectActiveWorkoutName);
  const isControlled = useAppSelector(selectIsTrainerControlled);

  if (isCompact && isControlled === undefined) {
    return null;
  }
  const trainerSwitch = isControlled !== undefined && (
    <Button
      icon={isControlled ? 'lock-outline' : 'lock-open-variant-outline'}
      label={t(isControlled ? 'interval.fixedPower' : 'interval.freeRide')}
      size="small"
      variant="surface"
      onPress={() => workouts.setTrainerControlled(!isControlled)}
    />
  );
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="cardTitle"
        numberOfLines={1}
        style={styles.name}>
        {name}
      </Text>
      {trainerSwitch}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.s,
    height: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.m,
  },
  name: {flex: 1},
});
