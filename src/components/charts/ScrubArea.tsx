import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useLayoutSize} from '../useLayoutSize';

const DRAG_THRESHOLD = 6;
/** A drag that first moves this far vertically scrolls the screen instead. */
const SCROLL_THRESHOLD = 10;

export interface ScrubAreaProps extends ViewProps {
  itemCount: number;
  onScrub(index: number): void;
}

/** Reports which of `itemCount` equal columns is tapped or dragged over. */
export function ScrubArea({
  itemCount,
  onScrub,
  ...viewProps
}: ScrubAreaProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();

  function handleTouch({x}: {x: number}): void {
    if (size) {
      const index = Math.floor((x / size.width) * itemCount);
      onScrub(clamp(index, 0, itemCount - 1));
    }
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onUpdate: handleTouch,
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: handleTouch,
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} {...viewProps} />
    </GestureDetector>
  );
}
