import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailSkeleton} from '../../../components/DetailSkeleton';
import {ErrorState} from '../../../components/ErrorState';
import {Screen} from '../../../components/Screen';
import {useGetWorkoutQuery} from '../../../core/queries/workouts.queries';
import type {RootScreenProps} from '../../../navigation/types';
import {ScheduleButton} from './ScheduleButton';
import {StartWorkoutButton} from './StartWorkoutButton';
import {StepsCard} from './StepsCard';
import {WorkoutMenuButton} from './WorkoutMenuButton';
import {WorkoutOverviewCard} from './WorkoutOverviewCard';

export function WorkoutDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutDetail'>): ReactElement {
  const {workoutId, planDayId} = route.params;
  const {t} = useTranslation('training');
  const query = useGetWorkoutQuery(workoutId);
  const workout = query.currentData;

  if (workout === undefined) {
    return (
      <Screen title={t('detail.title')} onBack={navigation.goBack}>
        {query.isError ? (
          <ErrorState title={t('detail.loadFailed')} onRetry={query.refetch} />
        ) : (
          <DetailSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('detail.title')}
      onBack={navigation.goBack}
      actions={
        <>
          <ScheduleButton workoutId={workout.id} />
          <WorkoutMenuButton workout={workout} />
        </>
      }
      footer={<StartWorkoutButton selection={{workout, planDayId}} />}>
      <WorkoutOverviewCard workout={workout} />
      <StepsCard items={workout.steps} />
    </Screen>
  );
}
