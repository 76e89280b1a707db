import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {selectSensors} from '../../core/slices/sensors.slice';
import {useAppSelector} from '../../hooks/useStore';

interface Props {
  /** Closes the recording menu. */
  onClose(): void;
}

export function SensorsMenuRow({onClose}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const navigation = useNavigation();
  const count = useAppSelector(state => selectSensors(state).length);

  function handlePress(): void {
    onClose();
    navigation.navigate('Sensors');
  }

  return (
    <ListRow
      title={t('title')}
      subtitle={t('pairedCount', {count})}
      leading={<IconBadge icon="bluetooth" />}
      onPress={handlePress}
    />
  );
}
