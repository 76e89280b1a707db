import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {showToast} from '../../components/Toast';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/types';
import {SPACING, TILE_GAP} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {SegmentPanel} from '../segments/live/SegmentPanel';
import {RecordingSensorFrame} from '../sensors/RecordingSensorFrame';
import {DataErrorBoundary} from './DataErrorBoundary';
import {Pager} from './Pager';
import {RecordingBanners} from './RecordingBanners';
import {RecordingControls} from './RecordingControls';
import {RecordingToolbar} from './RecordingToolbar';
import {UnlockControl} from './UnlockControl';
import {usePageIndex} from './usePageIndex';
import {useRecordingPages} from './useRecordingPages';

export function RecordingScreen({
  navigation,
}: RootScreenProps<'Recording'>): ReactElement | null {
  const {t} = useTranslation('recording');
  const {colors, isDark} = useTheme();
  const {recorder} = useRuntime();
  const {width, height} = useWindowDimensions();
  const isFocused = useIsFocused();
  const recording = useAppSelector(selectActiveRecording);
  const pages = useRecordingPages();
  const [pageIndex, setPageIndex] = usePageIndex(pages);
  const [isLocked, setIsLocked] = useState(false);
  usePreventRemove(isLocked, () => showToast('info', t('holdToUnlock')));

  function handleFinish(): void {
    recorder.finishRecording();
    navigation.replace('SaveActivity');
  }

  if (recording === undefined) {
    return null;
  }
  const isLandscape = width > height;
  return (
    <SafeAreaView
      style={[styles.screen, {backgroundColor: colors.recordingBackground}]}>
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      <View style={[styles.data, isLocked && styles.locked]}>
        <DataErrorBoundary>
          <RecordingBanners recording={recording} isLandscape={isLandscape} />
          <RecordingSensorFrame sport={recording.sport}>
            <Pager
              pages={pages}
              pageIndex={pageIndex}
              onPageChange={setPageIndex}
            />
          </RecordingSensorFrame>
          <SegmentPanel />
        </DataErrorBoundary>
      </View>
      <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
        <View style={isLandscape && styles.half}>
          <RecordingToolbar
            isLocked={isLocked}
            pageCount={pages.length}
            pageIndex={pageIndex}
            onPageChange={setPageIndex}
            onLock={() => setIsLocked(true)}
          />
        </View>
        <View style={isLandscape && styles.half}>
          {isLocked ? (
            <UnlockControl onUnlock={() => setIsLocked(false)} />
          ) : (
            <RecordingControls recording={recording} onFinish={handleFinish} />
          )}
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  data: {flex: 1, gap: TILE_GAP, paddingHorizontal: 6, paddingTop: TILE_GAP},
  locked: {pointerEvents: 'none'},
  footer: {paddingBottom: SPACING.s, paddingHorizontal: SPACING.l},
  landscapeFooter: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xxl,
    paddingTop: SPACING.s,
  },
  half: {flex: 1},
});
