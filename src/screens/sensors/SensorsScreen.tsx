import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {CardListItem} from '../../components/CardListItem';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {selectBluetoothStatus} from '../../core/selectors/sensors';
import {
  selectFoundDevices,
  selectScanStatus,
} from '../../core/slices/pairing.slice';
import {SENSOR_TYPES} from '../../domain/sensors/sensor';
import {useSensorStatusWatch} from '../../hooks/useSensorStatusWatch';
import {useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/types';
import {SPACING} from '../../theme/sizes';
import {BluetoothBanner} from './BluetoothBanner';
import {FoundDeviceRow} from './FoundDeviceRow';
import {PairedSensorCards} from './PairedSensorCards';
import {RadarLockedBanner} from './RadarLockedBanner';
import {ScanFooter} from './ScanFooter';
import {SourcesCard} from './SourcesCard';
import {useSensorScan} from './useSensorScan';

export function SensorsScreen({
  navigation,
}: RootScreenProps<'Sensors'>): ReactElement {
  const {t} = useTranslation('sensors');
  const canScan = useAppSelector(selectBluetoothStatus) === 'ready';
  const isScanning = useAppSelector(selectScanStatus) === 'scanning';
  const foundDevices = useAppSelector(selectFoundDevices);
  useSensorStatusWatch();
  useSensorScan(canScan);

  const devices = sortBy(canScan ? foundDevices : [], ({type}) =>
    SENSOR_TYPES.indexOf(type),
  );
  const header = (
    <View style={styles.header}>
      <BluetoothBanner />
      <RadarLockedBanner />
      <PairedSensorCards />
      <SourcesCard />
      {canScan && (
        <SectionHeader
          title={t('scan.title')}
          detail={isScanning ? t('scan.scanning') : undefined}
        />
      )}
    </View>
  );
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={devices}
          renderItem={({item, index}) => (
            <CardListItem index={index} itemCount={devices.length}>
              <FoundDeviceRow device={item} />
            </CardListItem>
          )}
          ListHeaderComponent={header}
          ListFooterComponent={
            canScan ? <ScanFooter hasDevices={devices.length > 0} /> : null
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.m, marginBottom: SPACING.m},
});
