import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {selectFollowedRoute} from '../../core/selectors/guidance';
import {selectCurrentSport} from '../../core/selectors/recording';
import {useAppSelector} from '../../hooks/useStore';
import {useRouteChoice} from './useRouteChoice';

interface Props {
  /** Closes the menu before another sheet opens. */
  onClose(): void;
  onPickerOpen(): void;
}

export function RouteMenuRow({onClose, onPickerOpen}: Props): ReactElement {
  const {t} = useTranslation('guidance');
  const route = useAppSelector(selectFollowedRoute);
  const {hint, chooseRoute} = useRouteChoice(
    useAppSelector(selectCurrentSport),
  );

  function handlePress(): void {
    onClose();
    chooseRoute(onPickerOpen);
  }

  return (
    <ListRow
      title={t('menuTitle')}
      subtitle={route?.name ?? hint}
      leading={<IconBadge icon="map-marker-path" />}
      onPress={handlePress}
    />
  );
}
