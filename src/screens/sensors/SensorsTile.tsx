import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsTile} from '../../components/SettingsTile';
import {selectSensors} from '../../core/slices/sensors.slice';
import {useAppSelector} from '../../hooks/useStore';

export function SensorsTile(): ReactElement {
  const {t} = useTranslation('sensors');
  const navigation = useNavigation();
  const count = useAppSelector(state => selectSensors(state).length);
  return (
    <SettingsTile
      icon="bluetooth"
      title={t('title')}
      status={t('pairedCount', {count})}
      onPress={() => navigation.navigate('Sensors')}
    />
  );
}
