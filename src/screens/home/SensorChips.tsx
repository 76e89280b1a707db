import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {selectBluetoothStatus} from '../../core/selectors/sensors';
import {selectSensors} from '../../core/slices/sensors.slice';
import {appliesToSport} from '../../domain/sensors/sources';
import {useSensorStatusWatch} from '../../hooks/useSensorStatusWatch';
import {useSettings} from '../../hooks/useSettings';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../theme/sizes';
import {SensorChip} from '../sensors/SensorChip';

/** Beside this many chips, only an icon fits into the row. */
const FULL_ROW_CHIP_COUNT = 3;

/** The live values of the sensors that apply to the selected sport. */
export function SensorChips(): ReactElement {
  const {t} = useTranslation(['sensors', 'home']);
  const navigation = useNavigation();
  const [{sport}] = useSettings();
  const sensors = useAppSelector(selectSensors);
  const status = useAppSelector(selectBluetoothStatus);
  useSensorStatusWatch();

  function openSensors(): void {
    navigation.navigate('Sensors');
  }

  if (status === 'denied' || status === 'off') {
    return (
      <View style={styles.row}>
        <Chip
          icon="bluetooth-off"
          label={t(`bluetooth.${status}.title`)}
          variant="warning"
          onPress={openSensors}
        />
      </View>
    );
  }
  const sportSensors = sensors.filter(({type}) => appliesToSport(type, sport));
  return (
    <View style={styles.row}>
      {sensors.length === 0 && (
        <Chip
          icon="bluetooth"
          iconColor="textSecondary"
          label={t('home:noSensors')}
        />
      )}
      {sportSensors.map(sensor => (
        <SensorChip key={sensor.id} sensor={sensor} onPress={openSensors} />
      ))}
      <Chip
        icon="plus"
        label={
          sportSensors.length < FULL_ROW_CHIP_COUNT ? t('title') : undefined
        }
        accessibilityLabel={t('title')}
        variant="action"
        onPress={openSensors}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.s,
  },
});
