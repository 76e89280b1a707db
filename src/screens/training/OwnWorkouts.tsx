import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../../components/QueryFallback';
import type {ScreenScrollProps} from '../../components/Screen';
import {useListOwnWorkoutsQuery} from '../../core/queries/workouts.queries';
import type {Workout} from '../../domain/workouts/workout';
import {WorkoutBrowser} from './browser/WorkoutBrowser';

interface Props {
  scrollProps: ScreenScrollProps;
  onSelect(workout: Workout): void;
  onAdd(): void;
}

export function OwnWorkouts({onAdd, ...browserProps}: Props): ReactElement {
  const {t} = useTranslation('training');
  const query = useListOwnWorkoutsQuery();

  if (query.data?.length) {
    return <WorkoutBrowser workouts={query.data} {...browserProps} />;
  }
  return (
    <ScrollView {...browserProps.scrollProps}>
      {query.data ? (
        <EmptyState
          icon="lightning-bolt"
          title={t('own.empty.title')}
          message={t('own.empty.message')}>
          <Button label={t('own.empty.action')} onPress={onAdd} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} errorTitle={t('own.loadFailed')} />
      )}
    </ScrollView>
  );
}
