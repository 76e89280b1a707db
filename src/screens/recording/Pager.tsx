import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLayoutSize} from '../../components/useLayoutSize';
import {SPACING} from '../../theme/sizes';
import {SwipeLockContext} from '../tiles/swipeLock';
import {DataErrorBoundary} from './DataErrorBoundary';

const PAGE_GAP = SPACING.m;
const SNAP_ANIMATION = {duration: 200};
/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_S = 0.2;
/** The part of a page that a swipe must cover to turn it. */
const TURN_FRACTION = 0.25;

export interface Page {
  key: string;
  content: ReactElement;
}

interface Props {
  pages: Page[];
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}

/** Swipes between pages on the UI thread. Only the current page and its neighbors are mounted. */
export function Pager({pages, pageIndex, onPageChange}: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const position = useSharedValue(pageIndex);
  const stride = (size?.width ?? 0) + PAGE_GAP;
  const lastIndex = pages.length - 1;
  const [lockedPageKey, setLockedPageKey] = useState<string>();

  useEffect(() => {
    position.set(withTiming(pageIndex, SNAP_ANIMATION));
  }, [pageIndex, position]);

  const pan = usePanGesture({
    activeOffsetX: [-12, 12],
    enabled: lockedPageKey !== pages[pageIndex]?.key,
    onUpdate: ({translationX}) => {
      'worklet';
      position.set(clamp(pageIndex - translationX / stride, 0, lastIndex));
    },
    onDeactivate: ({translationX, velocityX}) => {
      'worklet';
      const fraction = -(translationX + velocityX * FLICK_DURATION_S) / stride;
      const step = Math.abs(fraction) > TURN_FRACTION ? Math.sign(fraction) : 0;
      const targetIndex = clamp(pageIndex + step, 0, lastIndex);
      position.set(withTiming(targetIndex, SNAP_ANIMATION));
      scheduleOnRN(onPageChange, targetIndex);
    },
  });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -position.get() * stride}],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View
          style={[styles.track, {width: stride * pages.length}, trackStyle]}>
          {pages.map(
            (page, index) =>
              size &&
              Math.abs(index - pageIndex) <= 1 && (
                <View
                  key={page.key}
                  aria-hidden={index !== pageIndex}
                  style={[
                    styles.page,
                    {left: index * stride, width: size.width},
                  ]}>
                  <SwipeLockContext
                    value={isLocked =>
                      setLockedPageKey(isLocked ? page.key : undefined)
                    }>
                    <DataErrorBoundary>{page.content}</DataErrorBoundary>
                  </SwipeLockContext>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  track: {flex: 1},
  page: {bottom: 0, position: 'absolute', top: 0},
});
