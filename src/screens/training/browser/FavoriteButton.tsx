import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {
  selectFavoriteIds,
  toggleFavorite,
} from '../../../core/slices/training.slice';
import type {Workout} from '../../../domain/workouts/workout';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {TOUCH_TARGET_SIZE} from '../../../theme/sizes';

const ICON_SIZE = 24;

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
    <Touchable
      aria-label={t(
        isFavorite ? 'browser.removeFavorite' : 'browser.addFavorite',
        {name},
      )}
      onPress={() => dispatch(toggleFavorite(id))}
      style={styles.button}>
      <Icon
        name={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'highlight' : 'textSecondary'}
        size={ICON_SIZE}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {padding: (TOUCH_TARGET_SIZE - ICON_SIZE) / 2},
});
