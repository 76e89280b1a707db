import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {selectScanStatus} from '../../core/slices/pairing.slice';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../theme/sizes';

export function ScanHeader(): ReactElement {
  const {t} = useTranslation('sensors');
  const isScanning = useAppSelector(selectScanStatus) === 'scanning';
  return (
    <View style={styles.header}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {t('scan.title')}
      </Text>
      {isScanning && (
        <>
          <Icon name="bluetooth-audio" size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('scan.scanning')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingVertical: SPACING.m,
  },
  title: {flex: 1},
});
