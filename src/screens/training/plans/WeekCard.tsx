import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Text} from '../../../components/Text';
import type {PlanWeek} from '../../../domain/plans/plan';
import type {Workout} from '../../../domain/workouts/workout';
import {formatWorkoutSummary} from '../../../i18n/formatWorkout';
import {joinDetails} from '../../../i18n/joinDetails';
import {useWorkoutEntry} from '../useWorkoutEntry';

interface Props {
  week: PlanWeek;
  weekNumber: number;
}

export const WeekCard = memo(({week, weekNumber}: Props): ReactElement => {
  const {t} = useTranslation('training');
  return (
    <Card
      title={t('plans.week', {weekNumber})}
      accessory={
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            t(`plans.phases.${week.phase}`),
            t('loadValue', {load: week.load}),
          ])}
        </Text>
      }>
      <RowGroup>
        {week.workouts.map((workout, index) => (
          <WorkoutRow key={index} workout={workout} />
        ))}
      </RowGroup>
    </Card>
  );
});

function WorkoutRow({workout}: {workout: Workout}): ReactElement {
  const navigation = useNavigation();
  const entry = useWorkoutEntry(workout);
  return (
    <ListRow
      title={workout.name}
      subtitle={formatWorkoutSummary(entry)}
      onPress={() =>
        navigation.navigate('WorkoutDetail', {workoutId: workout.id})
      }
    />
  );
}
