import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {SettingsTile} from '../../components/SettingsTile';
import {selectBikes} from '../../core/slices/bikes.slice';
import {selectProfile} from '../../core/slices/profile.slice';
import {useSettings} from '../../hooks/useSettings';
import {useAppSelector} from '../../hooks/useStore';
import {formatQuantity} from '../../i18n/formatQuantity';
import type {SettingsScreenProps} from '../../navigation/types';
import {DataScreensTile} from '../dataScreens/DataScreensTile';
import {LiveTrackingTile} from '../liveTracking/LiveTrackingTile';
import {OfflineMapsTile} from '../offlineMaps/OfflineMapsTile';
import {PrivacyTile} from '../privacy/PrivacyTile';
import {SensorsTile} from '../sensors/SensorsTile';

export function SettingsGrid(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation =
    useNavigation<SettingsScreenProps<'Settings'>['navigation']>();
  const {weightKg, ftpW, maxHr, units} = useAppSelector(selectProfile);
  const bikes = useAppSelector(selectBikes);
  const [{isVoiceEnabled}] = useSettings();

  const hrStatus = maxHr ? t('zones.hrStatus', {maxHr}) : t('zones.notSet');
  return (
    <Card style={styles.grid}>
      <SettingsTile
        icon="account-outline"
        title={t('profile.title')}
        status={formatQuantity('mass', weightKg, units)}
        onPress={() => navigation.navigate('Profile')}
      />
      <SettingsTile
        icon="heart-pulse"
        title={t('zones.title')}
        status={ftpW ? t('zones.ftpStatus', {ftpW}) : hrStatus}
        onPress={() => navigation.navigate('Zones')}
      />
      <SettingsTile
        icon="bike"
        title={t('bikes.title')}
        status={t('bikes.count', {count: bikes.length})}
        onPress={() => navigation.navigate('Bikes')}
      />
      <DataScreensTile />
      <SensorsTile />
      <SettingsTile
        icon="volume-high"
        title={t('voice.title')}
        status={isVoiceEnabled ? t('common:on') : t('common:off')}
        onPress={() => navigation.navigate('Voice')}
      />
      <OfflineMapsTile />
      <PrivacyTile />
      <LiveTrackingTile />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 7},
});
