import {weakMapMemoize} from '@reduxjs/toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import type {ScreenScrollProps} from '../../../components/Screen';
import {selectProfile} from '../../../core/slices/profile.slice';
import {selectFavoriteIds} from '../../../core/slices/training.slice';
import {
  createWorkoutEntry,
  searchWorkouts,
} from '../../../domain/workouts/search';
import type {Workout, WorkoutSport} from '../../../domain/workouts/workout';
import {useAppSelector} from '../../../hooks/useStore';
import {SPACING} from '../../../theme/sizes';
import {type BrowserFilter, SearchCard} from './SearchCard';
import {WorkoutCard} from './WorkoutCard';

interface Props {
  workouts: readonly Workout[];
  initialSport?: WorkoutSport;
  scrollProps: ScreenScrollProps;
  onSelect(workout: Workout): void;
}

/** The cache outlives the list, so the library is indexed only once. */
const getWorkoutEntry = weakMapMemoize(createWorkoutEntry);

/** A list of workouts with search, filters and favorites. */
export function WorkoutBrowser({
  workouts,
  initialSport,
  scrollProps,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation('training');
  const {thresholdSpeedMs} = useAppSelector(selectProfile);
  const favoriteIds = useAppSelector(selectFavoriteIds);
  const [filter, setFilter] = useState<BrowserFilter>({sport: initialSport});
  const entries = workouts.map(workout =>
    getWorkoutEntry(workout, thresholdSpeedMs),
  );

  const workoutIds = filter.isFavoritesOnly ? favoriteIds : undefined;
  return (
    <FlatList
      {...scrollProps}
      data={searchWorkouts(entries, {...filter, workoutIds})}
      keyExtractor={entry => entry.workout.id}
      initialNumToRender={5}
      windowSize={5}
      keyboardDismissMode="on-drag"
      renderItem={({item}) => <WorkoutCard entry={item} onPress={onSelect} />}
      ListHeaderComponent={
        <SearchCard
          workoutCount={workouts.length}
          filter={filter}
          onChange={setFilter}
        />
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('browser.noMatch.title')}
          message={t('browser.noMatch.message')}>
          <Button
            label={t('browser.noMatch.action')}
            variant="tinted"
            onPress={() => setFilter({})}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: SPACING.m},
});
