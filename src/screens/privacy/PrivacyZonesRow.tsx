import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {useAppSelector} from '../../hooks/useStore';

export function PrivacyZonesRow(): ReactElement {
  const {t} = useTranslation('privacy');
  const navigation = useNavigation();
  const zones = useAppSelector(selectPrivacyZones);
  return (
    <ListRow
      title={t('zones.title')}
      subtitle={t('zoneCount', {count: zones.length})}
      leading={<IconBadge icon="shield-lock-outline" />}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
