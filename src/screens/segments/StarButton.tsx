import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Segment} from '../../../contract/segments';
import {StarToggle} from '../../components/StarToggle';
import {selectStarredIds, toggleStar} from '../../core/slices/segments.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

export function StarButton({
  segment: {id, name},
}: {
  segment: Segment;
}): ReactElement {
  const {t} = useTranslation('segments');
  const dispatch = useAppDispatch();
  const isStarred = useAppSelector(state =>
    selectStarredIds(state).includes(id),
  );
  return (
    <StarToggle
      label={t(isStarred ? 'unstar' : 'star', {name})}
      isStarred={isStarred}
      onPress={() => dispatch(toggleStar(id))}
    />
  );
}
