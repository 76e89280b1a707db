import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {WorkoutGraph} from '../../../components/workout/WorkoutGraph';
import type {WorkoutEntry} from '../../../domain/workouts/search';
import type {Workout} from '../../../domain/workouts/workout';
import {formatWorkoutSummary} from '../../../i18n/formatWorkout';
import {joinDetails} from '../../../i18n/joinDetails';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/sizes';
import {FavoriteButton} from './FavoriteButton';

interface Props {
  entry: WorkoutEntry;
  onPress(workout: Workout): void;
}

export const WorkoutCard = memo(({entry, onPress}: Props): ReactElement => {
  const {t} = useTranslation('training');
  const {workout, timeline, targets} = entry;
  return (
    <View style={styles.item}>
      <Touchable onPress={() => onPress(workout)}>
        <Card>
          <View style={styles.texts}>
            <Text variant="cardTitle" numberOfLines={2}>
              {workout.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails([
                formatWorkoutSummary(entry),
                ...targets.map(target => t(`targets.${target}`)),
              ])}
            </Text>
          </View>
          <WorkoutGraph steps={timeline} height={50} />
        </Card>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton workout={workout} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  item: {marginBottom: SPACING.m},
  texts: {paddingRight: TOUCH_TARGET_SIZE},
  favorite: {position: 'absolute', right: SPACING.s, top: SPACING.m},
});
