import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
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

  const hasFailed = status === 'failed';
  const hint = hasFailed ? t('scan.failedHint') : t('scan.hint');
  const hintText = (
    <Text variant="caption" color="textSecondary" align="center">
      {hint}
    </Text>
  );
  const scanButton = (
    <Button label={t('scan.again')} onPress={() => pairing.startScan()} />
  );
  if (hasDevices) {
    return (
      <Card style={styles.footer}>
        {hintText}
        {status !== 'scanning' && scanButton}
      </Card>
    );
  }
  if (status === 'scanning') {
    return (
      <Card>
        <ListSkeleton rowCount={2} />
        {hintText}
      </Card>
    );
  }
  return (
    <EmptyState
      icon={hasFailed ? 'alert-circle-outline' : 'access-point-off'}
      iconColor={hasFailed ? 'danger' : 'textSecondary'}
      title={hasFailed ? t('scan.failed') : t('scan.nothingFound')}
      message={hint}>
      {scanButton}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: SPACING.m},
});
