import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {SPACING} from '../../theme/sizes';

export function SensorChips(): ReactElement {
  const {t} = useTranslation('home');
  return (
    <View style={styles.row}>
      <Chip icon="bluetooth" iconColor="textSecondary" label={t('noSensors')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s},
});
