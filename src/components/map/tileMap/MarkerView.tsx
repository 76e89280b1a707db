import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {CAMERA_ANIMATION, type MarkerOverlay} from '../../../device/mapView';
import {unwrapAngleDeg} from '../../../domain/geo/angle';
import {
  type PlanePoint,
  projectPoint,
  unprojectPoint,
} from '../../../domain/geo/projection';
import {convertFromScreen, convertToScreen} from '../../../domain/map/viewport';
import {MARKER_SIZE} from '../MarkerSymbol';
import type {LayerProps} from './useViewport';

const PRESSED_SCALE = 1.25;
const DRAG_MIN_DISTANCE = 6;

type Pose = {x: number; y: number; headingDeg: number};
type Props = MarkerOverlay & LayerProps;

function MarkerControl({
  label,
  pose,
  frame,
  viewport,
  onPress,
  onDragEnd,
  children,
}: PropsWithChildren<Props & {pose: SharedValue<Pose>}>): ReactElement {
  const isPressed = useSharedValue(false);

  function handlePress(): void {
    onPress?.();
  }

  function handleDragEnd(point: PlanePoint): void {
    onDragEnd?.(unprojectPoint(point));
  }

  const drag = usePanGesture({
    enabled: onDragEnd !== undefined,
    minDistance: DRAG_MIN_DISTANCE,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {x, y} = convertToScreen(pose.get(), viewport.get(), frame);
      const screenPoint = {x: x + changeX, y: y + changeY};
      pose.set({
        ...pose.get(),
        ...convertFromScreen(screenPoint, viewport.get(), frame),
      });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(handleDragEnd, pose.get());
    },
  });
  const tap = useTapGesture({
    onBegin: () => {
      'worklet';
      isPressed.set(true);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(handlePress);
    },
    onFinalize: () => {
      'worklet';
      isPressed.set(false);
    },
  });
  const gesture = useCompetingGestures(drag, tap);
  const pressedStyle = useAnimatedStyle(() => ({
    transform: [{scale: isPressed.get() ? PRESSED_SCALE : 1}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={handlePress}>
        <Animated.View style={pressedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

export function MarkerView(props: Props): ReactElement {
  const {point, symbol, label, headingDeg, isAnimated, frame, viewport} = props;
  const {x, y} = projectPoint(point);
  const pose = useSharedValue<Pose>({x, y, headingDeg: headingDeg ?? 0});
  const isUpright = headingDeg === undefined;

  useEffect(() => {
    const destination = {
      x,
      y,
      headingDeg: unwrapAngleDeg(headingDeg ?? 0, pose.get().headingDeg),
    };
    pose.set(
      isAnimated ? withTiming(destination, CAMERA_ANIMATION) : destination,
    );
  }, [x, y, headingDeg, isAnimated, pose]);

  const positionStyle = useAnimatedStyle(() => {
    const center = convertToScreen(pose.get(), viewport.get(), frame);
    const rotationDeg = isUpright
      ? 0
      : pose.get().headingDeg - viewport.get().headingDeg;
    return {
      transform: [
        {translateX: center.x - MARKER_SIZE / 2},
        {translateY: center.y - MARKER_SIZE / 2},
        {rotate: `${rotationDeg}deg`},
      ],
    };
  });

  if (props.onPress || props.onDragEnd) {
    return (
      <Animated.View style={[styles.marker, positionStyle]}>
        <MarkerControl {...props} pose={pose}>
          {symbol}
        </MarkerControl>
      </Animated.View>
    );
  }
  return (
    <Animated.View
      accessible={label !== undefined}
      aria-label={label}
      style={[styles.marker, styles.inert, positionStyle]}>
      {symbol}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {left: 0, position: 'absolute', top: 0},
  inert: {pointerEvents: 'none'},
});
