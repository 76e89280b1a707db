import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../../components/QueryFallback';
import {Screen} from '../../../components/Screen';
import {useAddPlanDayMutation} from '../../../core/queries/plans.queries';
import {useListOwnWorkoutsQuery} from '../../../core/queries/workouts.queries';
import {listBuiltInWorkouts} from '../../../domain/workouts/library';
import type {Workout} from '../../../domain/workouts/workout';
import {formatCalendarDate} from '../../../i18n/formatCalendarDate';
import type {TrainingScreenProps} from '../../../navigation/types';
import {awaitWrite} from '../awaitWrite';
import {WorkoutBrowser} from '../browser/WorkoutBrowser';

/** Adds one of the user's or the library's workouts to a date. */
export function WorkoutPickerScreen({
  navigation,
  route,
}: TrainingScreenProps<'WorkoutPicker'>): ReactElement {
  const {date} = route.params;
  const {t} = useTranslation('training');
  const query = useListOwnWorkoutsQuery();
  const [addPlanDay, {isLoading, isSuccess}] = useAddPlanDayMutation();
  const workouts = useMemo(
    () => query.data && [...query.data, ...listBuiltInWorkouts()],
    [query.data],
  );

  async function handleSelect({id: workoutId}: Workout): Promise<void> {
    const isRepeatedTap = isLoading || isSuccess;
    if (!isRepeatedTap && (await awaitWrite(addPlanDay({date, workoutId})))) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('calendar.addTo', {date: formatCalendarDate(date)})}
      onBack={navigation.goBack}>
      {workouts ? (
        scrollProps => (
          <WorkoutBrowser
            workouts={workouts}
            scrollProps={scrollProps}
            onSelect={handleSelect}
          />
        )
      ) : (
        <QueryFallback query={query} errorTitle={t('own.loadFailed')} />
      )}
    </Screen>
  );
}
