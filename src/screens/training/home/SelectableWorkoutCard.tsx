import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {WorkoutGraph} from '../../../components/workout/WorkoutGraph';
import {selectActiveRecording} from '../../../core/slices/recording.slice';
import {clearWorkoutSelection} from '../../../core/slices/training.slice';
import type {WorkoutSelection} from '../../../domain/workouts/progress';
import {getWorkoutSport} from '../../../domain/workouts/workout';
import {useRuntime} from '../../../hooks/useRuntime';
import {useSettings} from '../../../hooks/useSettings';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {formatWorkoutSummary} from '../../../i18n/formatWorkout';
import {joinDetails} from '../../../i18n/joinDetails';
import {SPACING} from '../../../theme/sizes';
import {ThresholdSheet} from '../ThresholdSheet';
import {useWorkoutEntry} from '../useWorkoutEntry';
import {useWorkoutPrerequisites} from '../useWorkoutPrerequisites';

interface Props {
  selection: WorkoutSelection;
  caption: string;
  isSelected: boolean;
}

export function SelectableWorkoutCard({
  selection,
  caption,
  isSelected,
}: Props): ReactElement {
  const {workout, planDayId} = selection;
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {workouts} = useRuntime();
  const [{sport}, updateSettings] = useSettings();
  const isRecording = useAppSelector(selectActiveRecording) !== undefined;
  const entry = useWorkoutEntry(workout);
  const {checkPrerequisites, thresholdSheetProps} = useWorkoutPrerequisites(
    workout,
    handleSelect,
  );

  function handleSelect(): void {
    if (getWorkoutSport(sport) !== workout.sport) {
      updateSettings({sport: workout.sport});
    }
    workouts.selectWorkout(selection);
  }

  function openDetail(): void {
    navigation.navigate('WorkoutDetail', {workoutId: workout.id, planDayId});
  }

  const {name} = workout;
  const button = isSelected ? (
    <Button
      icon="check"
      label={t('home.selected')}
      accessibilityLabel={t('home.deselectLabel', {name})}
      size="small"
      onPress={() => dispatch(clearWorkoutSelection())}
    />
  ) : (
    <Button
      label={t('home.select')}
      accessibilityLabel={t('home.selectLabel', {name})}
      size="small"
      variant="tinted"
      onPress={checkPrerequisites}
    />
  );
  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          hitSlop={SPACING.xs}
          onPress={openDetail}
          style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
        </Touchable>
        {!isRecording && button}
      </View>
      <Touchable onPress={openDetail} style={styles.graph}>
        <WorkoutGraph steps={entry.timeline} height={48} />
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            formatWorkoutSummary(entry),
            isSelected && t(`home.startsWith.${workout.sport}`),
          ])}
        </Text>
      </Touchable>
      <ThresholdSheet {...thresholdSheetProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
  texts: {flex: 1},
  graph: {gap: SPACING.s},
});
