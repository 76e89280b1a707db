import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsTile} from '../../components/SettingsTile';
import {selectCurrentShare} from '../../core/selectors/liveTracking';
import {useAppSelector} from '../../hooks/useStore';

export function LiveTrackingTile(): ReactElement {
  const {t} = useTranslation(['liveTracking', 'common']);
  const navigation = useNavigation();
  const share = useAppSelector(selectCurrentShare);
  return (
    <SettingsTile
      icon="access-point"
      title={t('title')}
      status={share?.isActive ? t('common:on') : t('common:off')}
      onPress={() => navigation.navigate('LiveTracking')}
    />
  );
}
