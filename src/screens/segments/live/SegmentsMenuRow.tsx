import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {selectActiveRecording} from '../../../core/slices/recording.slice';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useAppSelector} from '../../../hooks/useStore';

interface Props {
  /** Closes the menu before another screen opens. */
  onClose(): void;
}

export function SegmentsMenuRow({onClose}: Props): ReactElement | null {
  const {t} = useTranslation('segments');
  const navigation = useNavigation();
  const {runIfEntitled} = useEntitlement('liveSegments');
  const recording = useAppSelector(selectActiveRecording);

  function handlePress(): void {
    onClose();
    runIfEntitled(() => navigation.navigate('LiveSegments'));
  }

  if (recording?.sport === 'indoorRide') {
    return null;
  }
  return (
    <ListRow
      title={t('title')}
      subtitle={t('live.menuHint')}
      leading={<IconBadge icon="flag-checkered" />}
      onPress={handlePress}
    />
  );
}
