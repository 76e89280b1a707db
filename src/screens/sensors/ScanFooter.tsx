import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Text} from '../../components/Text';
import {selectScanStatus} from '../../core/slices/pairing.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../theme/sizes';

interface Props {
  hasDevices: boolean;
}

export function ScanFooter({hasDevices}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const {pairing} = useRuntime();
  const status = useAppSelector(selectScanStatus);

  const isScanning = status === 'scanning';
  const hasFailed = status === 'failed';
  const hint = hasFailed ? t('scan.failedHint') : t('scan.hint');
  const scanButton = (
    <Button label={t('scan.again')} onPress={() => pairing.startScan()} />
  );
  if (!hasDevices && !isScanning) {
    return (
      <View style={styles.emptyState}>
        <EmptyState
          icon={hasFailed ? 'alert-circle-outline' : 'access-point-off'}
          iconColor={hasFailed ? 'danger' : 'textSecondary'}
          title={hasFailed ? t('scan.failed') : t('scan.nothingFound')}
          message={hint}>
          {scanButton}
        </EmptyState>
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      {!hasDevices && <ListSkeleton rowCount={2} />}
      <Text variant="caption" color="textSecondary" align="center">
        {hint}
      </Text>
      {!isScanning && scanButton}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.m, paddingVertical: SPACING.m},
  // Cancels the padding of the card around it.
  emptyState: {marginHorizontal: -SPACING.l},
});
