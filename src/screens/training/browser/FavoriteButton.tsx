import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StarToggle} from '../../../components/StarToggle';
import {
  selectFavoriteIds,
  toggleFavorite,
} from '../../../core/slices/training.slice';
import type {Workout} from '../../../domain/workouts/workout';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

export function FavoriteButton({
  workout: {id, name},
}: {
  workout: Workout;
}): ReactElement {
  const {t} = useTranslation('training');
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector(state =>
    selectFavoriteIds(state).includes(id),
  );
  return (
    <StarToggle
      label={t(isFavorite ? 'browser.removeFavorite' : 'browser.addFavorite', {
        name,
      })}
      isStarred={isFavorite}
      onPress={() => dispatch(toggleFavorite(id))}
    />
  );
}
