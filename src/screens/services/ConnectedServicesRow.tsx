import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {selectServices} from '../../core/slices/services.slice';
import {useAppSelector} from '../../hooks/useStore';

export function ConnectedServicesRow(): ReactElement {
  const {t} = useTranslation('sharing');
  const navigation = useNavigation();
  const connectedNames = useAppSelector(selectServices)
    .filter(({isConnected}) => isConnected)
    .map(({name}) => name);
  return (
    <ListRow
      title={t('services.title')}
      subtitle={connectedNames.join(', ') || t('services.subtitle')}
      leading={<IconBadge icon="link-variant" />}
      onPress={() => navigation.navigate('ConnectedServices')}
    />
  );
}
