import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {selectFollowedRoute} from '../../core/selectors/guidance';
import {setRouteMode} from '../../core/slices/guidance.slice';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

interface Props {
  /** Closes the menu before another sheet opens. */
  onClose(): void;
  onPickerOpen(): void;
}

export function RouteMenuRow({onClose, onPickerOpen}: Props): ReactElement {
  const {t} = useTranslation('guidance');
  const dispatch = useAppDispatch();
  const route = useAppSelector(selectFollowedRoute);
  const isIndoors =
    useAppSelector(selectActiveRecording)?.sport === 'indoorRide';
  const {runIfEntitled} = useEntitlement('routeSimulation');

  function handlePress(): void {
    onClose();
    if (isIndoors) {
      runIfEntitled(() => {
        dispatch(setRouteMode(true));
        onPickerOpen();
      });
    } else {
      onPickerOpen();
    }
  }

  return (
    <ListRow
      title={t('menu.title')}
      subtitle={
        route?.name ?? t(isIndoors ? 'menu.chooseIndoors' : 'menu.choose')
      }
      leading={<IconBadge icon="map-marker-path" />}
      onPress={handlePress}
    />
  );
}
