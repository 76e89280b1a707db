import uniq from 'lodash/uniq';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {listSportOptions} from '../../../components/commonOptions';
import {SearchInput} from '../../../components/form/SearchInput';
import {
  WORKOUT_LENGTHS,
  type WorkoutFilter,
} from '../../../domain/workouts/search';
import {
  TARGET_TYPES,
  WORKOUT_GOALS,
  WORKOUT_SPORTS,
} from '../../../domain/workouts/workout';
import {SPACING} from '../../../theme/sizes';
import {FilterChip} from './FilterChip';

export interface BrowserFilter extends Omit<WorkoutFilter, 'workoutIds'> {
  isFavoritesOnly?: boolean;
}

interface Props {
  workoutCount: number;
  filter: BrowserFilter;
  onChange(filter: BrowserFilter): void;
}

export function SearchCard({
  workoutCount,
  filter,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation(['training', 'common']);

  function updateFilter(changes: BrowserFilter): void {
    onChange({...filter, ...changes});
  }

  const sports = filter.sport ? [filter.sport] : WORKOUT_SPORTS;
  const goals = uniq(sports.flatMap(sport => WORKOUT_GOALS[sport]));
  const targets = uniq(sports.flatMap(sport => TARGET_TYPES[sport]));
  return (
    <Card style={styles.card}>
      <SearchInput
        label={t('browser.search')}
        placeholder={t('browser.searchPlaceholder', {count: workoutCount})}
        value={filter.query ?? ''}
        onChangeText={query => updateFilter({query})}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}>
        <FilterChip
          label={t('browser.sport')}
          options={listSportOptions(WORKOUT_SPORTS)}
          value={filter.sport}
          onChange={sport =>
            updateFilter({sport, goal: undefined, target: undefined})
          }
        />
        <FilterChip
          label={t('browser.goal')}
          options={goals.map(value => ({value, label: t(`goals.${value}`)}))}
          value={filter.goal}
          onChange={goal => updateFilter({goal})}
        />
        <FilterChip
          label={t('browser.length')}
          options={WORKOUT_LENGTHS.map(value => ({
            value,
            label: t(`lengths.${value}`),
          }))}
          value={filter.length}
          onChange={length => updateFilter({length})}
        />
        <Chip
          accessibilityLabel={t('browser.favorites')}
          icon={filter.isFavoritesOnly ? 'star' : 'star-outline'}
          variant={filter.isFavoritesOnly ? 'selected' : 'muted'}
          onPress={() =>
            updateFilter({isFavoritesOnly: !filter.isFavoritesOnly})
          }
        />
        <FilterChip
          label={t('browser.target')}
          options={targets.map(value => ({
            value,
            label: t(`targets.${value}`),
          }))}
          value={filter.target}
          onChange={target => updateFilter({target})}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, padding: SPACING.m, paddingBottom: SPACING.s},
  scroller: {marginHorizontal: -SPACING.m},
  chips: {gap: 6, paddingHorizontal: SPACING.m, paddingVertical: SPACING.xs},
});
