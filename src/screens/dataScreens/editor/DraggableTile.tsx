import {type PropsWithChildren, type ReactElement, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Touchable} from '../../../components/Touchable';
import {getTileRadius} from '../../../components/tiles/getTileRadius';
import type {TileFrame} from '../../../domain/dataScreens/tileLayout';
import {useTheme} from '../../../theme/theme';

const MIN_DRAG_DISTANCE = 10;
const DRAG_OPACITY = 0.85;

/** Relative to the top left corner of the grid. */
export interface GridPoint {
  x: number;
  y: number;
}

interface Props extends PropsWithChildren {
  frame: TileFrame;
  label: string;
  isHighlighted: boolean;
  onPress(): void;
  onDrag(pointer: GridPoint): void;
  onDrop(pointer: GridPoint): void;
}

export function DraggableTile({
  frame,
  label,
  isHighlighted,
  onPress,
  onDrag,
  onDrop,
  children,
}: Props): ReactElement {
  const {colors} = useTheme();
  const start = useSharedValue({x: 0, y: 0});
  const translation = useSharedValue<GridPoint | null>(null);
  // The tile stays under the pointer, so the end of a drag can also arrive as a press.
  const hasDraggedRef = useRef(false);

  function handleDrag(pointer: GridPoint): void {
    hasDraggedRef.current = true;
    onDrag(pointer);
  }

  const pan = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    onBegin: ({x, y}) => {
      'worklet';
      start.set({x: frame.left + x, y: frame.top + y});
    },
    onUpdate: ({translationX: x, translationY: y}) => {
      'worklet';
      translation.set({x, y});
      scheduleOnRN(handleDrag, {x: start.get().x + x, y: start.get().y + y});
    },
    onDeactivate: ({translationX: x, translationY: y}) => {
      'worklet';
      translation.set(null);
      scheduleOnRN(onDrop, {x: start.get().x + x, y: start.get().y + y});
    },
  });

  const dragStyle = useAnimatedStyle(() => {
    const offset = translation.get();
    return {
      opacity: offset ? DRAG_OPACITY : 1,
      transform: [{translateX: offset?.x ?? 0}, {translateY: offset?.y ?? 0}],
      zIndex: offset ? 1 : 0,
    };
  });

  const borderRadius = getTileRadius(frame);
  const backgroundColor = isHighlighted
    ? colors.primaryTint
    : colors.surfaceMuted;
  return (
    <Animated.View style={[styles.frame, frame, dragStyle]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>
          <Touchable
            aria-label={label}
            onPressIn={() => (hasDraggedRef.current = false)}
            onPress={() => !hasDraggedRef.current && onPress()}
            style={[
              styles.tile,
              {backgroundColor, borderRadius, height: frame.height},
            ]}>
            <View aria-hidden>{children}</View>
            {isHighlighted && (
              <View
                style={[
                  styles.outline,
                  {borderColor: colors.primary, borderRadius},
                ]}
              />
            )}
          </Touchable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute'},
  tile: {overflow: 'hidden'},
  outline: {borderWidth: 2, inset: 0, position: 'absolute'},
});
