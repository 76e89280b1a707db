import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsTile} from '../../components/SettingsTile';
import {selectDataScreens} from '../../core/slices/dataScreens.slice';
import {useAppSelector} from '../../hooks/useStore';

export function DataScreensTile(): ReactElement {
  const {t} = useTranslation('dataScreens');
  const navigation = useNavigation();
  const screens = useAppSelector(selectDataScreens);
  return (
    <SettingsTile
      icon="view-dashboard-outline"
      title={t('title')}
      status={t('count', {count: screens.length})}
      onPress={() => navigation.navigate('DataScreens')}
    />
  );
}
