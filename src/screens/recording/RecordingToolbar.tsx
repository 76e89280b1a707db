import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PageDots} from '../../components/PageDots';
import {Touchable} from '../../components/Touchable';
import {useSheet} from '../../hooks/useSheet';
import {SPACING, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {LiveTrackingButton} from '../liveTracking/LiveTrackingButton';
import {RecordingMenu} from './RecordingMenu';

interface Props {
  isLocked: boolean;
  pageCount: number;
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  onLock(): void;
}

export function RecordingToolbar({
  isLocked,
  pageCount,
  pageIndex,
  onPageChange,
  onLock,
}: Props): ReactElement {
  const {t} = useTranslation('recording');
  const navigation = useNavigation();
  const {openSheet, sheetProps} = useSheet();
  return (
    <View style={styles.toolbar}>
      <View style={styles.side}>
        <IconButton
          icon="chevron-down"
          label={t('minimize')}
          isDisabled={isLocked}
          onPress={navigation.goBack}
        />
        <IconButton
          icon="lock-outline"
          label={t('lock')}
          isDisabled={isLocked}
          onPress={onLock}
        />
      </View>
      <Touchable
        aria-label={t('nextScreen')}
        disabled={isLocked}
        onPress={() => onPageChange((pageIndex + 1) % pageCount)}
        style={styles.dots}>
        <PageDots pageCount={pageCount} pageIndex={pageIndex} />
      </Touchable>
      <View style={[styles.side, styles.end]}>
        <LiveTrackingButton isDisabled={isLocked} />
        <IconButton
          icon="dots-horizontal"
          label={t('menu.title')}
          isDisabled={isLocked}
          onPress={openSheet}
        />
      </View>
      <RecordingMenu {...sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row'},
  side: {flex: 1, flexDirection: 'row'},
  end: {justifyContent: 'flex-end'},
  dots: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.s,
  },
});
