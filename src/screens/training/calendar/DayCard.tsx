import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Text} from '../../../components/Text';
import {WorkoutGraph} from '../../../components/workout/WorkoutGraph';
import type {ScheduledWorkout} from '../../../core/queries/plans.queries';
import type {CalendarDate} from '../../../domain/calendarDate';
import {getDayStatus} from '../../../domain/plans/planDay';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {formatRelativeDate} from '../../../i18n/formatCalendarDate';
import {formatWorkoutSummary} from '../../../i18n/formatWorkout';
import {joinDetails} from '../../../i18n/joinDetails';
import type {TrainingScreenProps} from '../../../navigation/types';
import {SPACING} from '../../../theme/sizes';
import {useWorkoutEntry} from '../useWorkoutEntry';
import {DayMenuButton} from './DayMenuButton';

interface Props {
  date: CalendarDate;
  today: CalendarDate;
  days: ScheduledWorkout[];
}

export function DayCard({date, today, days}: Props): ReactElement {
  const {t} = useTranslation('training');
  const navigation =
    useNavigation<TrainingScreenProps<'Training'>['navigation']>();
  const {runIfEntitled} = useEntitlement('workouts');
  return (
    <Card
      title={formatRelativeDate(date, today)}
      accessory={
        <Button
          label={t('calendar.add')}
          variant="tinted"
          size="small"
          onPress={() =>
            runIfEntitled(() => navigation.navigate('WorkoutPicker', {date}))
          }
        />
      }>
      {days.length === 0 ? (
        <Text color="textSecondary">{t('calendar.restDay')}</Text>
      ) : (
        <RowGroup>
          {days.map(day => (
            <DayRow key={day.id} day={day} today={today} />
          ))}
        </RowGroup>
      )}
    </Card>
  );
}

function DayRow({
  day,
  today,
}: {
  day: ScheduledWorkout;
  today: CalendarDate;
}): ReactElement {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const entry = useWorkoutEntry(day.workout);

  function handlePress(): void {
    const {id: planDayId, activityId, workoutId} = day;
    if (activityId) {
      navigation.navigate('ActivityDetail', {activityId});
    } else {
      navigation.navigate('WorkoutDetail', {workoutId, planDayId});
    }
  }

  return (
    <View style={styles.day}>
      <ListRow
        title={day.workout.name}
        subtitle={joinDetails([
          t(`calendar.statuses.${getDayStatus(day, today)}`),
          formatWorkoutSummary(entry),
        ])}
        trailing={false}
        accessory={<DayMenuButton day={day} />}
        onPress={handlePress}
      />
      <WorkoutGraph steps={entry.timeline} height={36} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: {paddingBottom: SPACING.m},
});
