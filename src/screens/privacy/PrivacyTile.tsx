import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsTile} from '../../components/SettingsTile';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {useAppSelector} from '../../hooks/useStore';

export function PrivacyTile(): ReactElement {
  const {t} = useTranslation('privacy');
  const navigation = useNavigation();
  const zones = useAppSelector(selectPrivacyZones);
  return (
    <SettingsTile
      icon="shield-lock-outline"
      title={t('title')}
      status={t('zoneCount', {count: zones.length})}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
