import {useNavigation} from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsTile} from '../../components/SettingsTile';
import {selectOfflineAreas} from '../../core/slices/offlineAreas.slice';
import {useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {formatSize} from './formatSize';

export function OfflineMapsTile(): ReactElement {
  const {t} = useTranslation('maps');
  const navigation =
    useNavigation<SettingsScreenProps<'Settings'>['navigation']>();
  const areas = useAppSelector(selectOfflineAreas);
  return (
    <SettingsTile
      icon="map-outline"
      title={t('offline.title')}
      status={
        areas.length > 0
          ? formatSize(sumBy(areas, 'sizeMb'))
          : t('offline.none')
      }
      onPress={() => navigation.navigate('OfflineMaps')}
    />
  );
}
