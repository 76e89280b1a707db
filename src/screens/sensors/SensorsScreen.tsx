import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {CardListItem} from '../../components/CardListItem';
import {Screen} from '../../components/Screen';
import {selectBluetoothStatus} from '../../core/selectors/sensors';
import {selectFoundDevices} from '../../core/slices/pairing.slice';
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
import {ScanHeader} from './ScanHeader';
import {SourcesCard} from './SourcesCard';
import {useSensorScan} from './useSensorScan';

export function SensorsScreen({
  navigation,
}: RootScreenProps<'Sensors'>): ReactElement {
  const {t} = useTranslation('sensors');
  const canScan = useAppSelector(selectBluetoothStatus) === 'ready';
  const foundDevices = useAppSelector(selectFoundDevices);
  useSensorStatusWatch();
  useSensorScan(canScan);

  const devices = sortBy(canScan ? foundDevices : [], ({type}) =>
    SENSOR_TYPES.indexOf(type),
  );
  // The scan's header, the devices and its footer are the rows of one card.
  const rowCount = devices.length + 2;
  const header = (
    <>
      <View style={styles.header}>
        <BluetoothBanner />
        <RadarLockedBanner />
        <PairedSensorCards />
        <SourcesCard />
      </View>
      {canScan && (
        <CardListItem index={0} itemCount={rowCount}>
          <ScanHeader />
        </CardListItem>
      )}
    </>
  );
  const footer = (
    <CardListItem index={rowCount - 1} itemCount={rowCount}>
      <ScanFooter hasDevices={devices.length > 0} />
    </CardListItem>
  );
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={devices}
          renderItem={({item, index}) => (
            <CardListItem index={index + 1} itemCount={rowCount}>
              <FoundDeviceRow device={item} />
            </CardListItem>
          )}
          ListHeaderComponent={header}
          ListFooterComponent={canScan ? footer : null}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.m, marginBottom: SPACING.m},
});
