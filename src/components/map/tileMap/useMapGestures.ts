import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {Easing} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {CAMERA_ANIMATION, type MapViewProps} from '../../../device/mapView';
import {type PlanePoint, unprojectPoint} from '../../../domain/geo/projection';
import {findPressedLine} from '../../../domain/map/findPressedLine';
import {
  convertFromScreen,
  panViewport,
  zoomViewport,
} from '../../../domain/map/viewport';
import type {ViewportControl} from './useViewport';

/** A fling continues for the distance that it would cover in this time. */
const FLING_DURATION_S = 0.15;
const FLING_ANIMATION = {duration: 450, easing: Easing.out(Easing.cubic)};
const TAP_MAX_DISTANCE = 10;
const DOUBLE_TAP_MAX_DISTANCE = 30;
const DOUBLE_TAP_MAX_DELAY_MS = 220;

/** Pan, pinch and double tap run on the UI thread; only a press reaches JavaScript. */
export function useMapGestures(
  {target: {isFollowing}, lines, isInteractive, onPress}: MapViewProps,
  {frame, viewport, setViewport, animateViewport}: ViewportControl,
): ReturnType<typeof useSimultaneousGestures> {
  function handlePress(screenPoint: PlanePoint): void {
    const current = viewport.get();
    const pressedLine = findPressedLine(
      lines.filter(line => line.onPress),
      screenPoint,
      {viewport: current, frame},
    );
    if (pressedLine) {
      pressedLine.onPress?.();
    } else {
      onPress?.(unprojectPoint(convertFromScreen(screenPoint, current, frame)));
    }
  }

  const pan = usePanGesture({
    enabled: isInteractive && !isFollowing,
    averageTouches: true,
    minDistance: TAP_MAX_DISTANCE,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      setViewport(panViewport(viewport.get(), {x: changeX, y: changeY}, frame));
    },
    onDeactivate: ({velocityX, velocityY}) => {
      'worklet';
      const translation = {
        x: velocityX * FLING_DURATION_S,
        y: velocityY * FLING_DURATION_S,
      };
      animateViewport(
        panViewport(viewport.get(), translation, frame),
        FLING_ANIMATION,
      );
    },
  });

  const pinch = usePinchGesture({
    enabled: isInteractive,
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const pivot = isFollowing ? frame.focus : {x: focalX, y: focalY};
      setViewport(
        zoomViewport(viewport.get(), {scale: scaleChange, pivot}, frame),
      );
    },
    onDeactivate: () => {
      'worklet';
      animateViewport({...viewport.get()}, {duration: 0});
    },
  });

  const doubleTap = useTapGesture({
    enabled: isInteractive,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MAX_DELAY_MS,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      const pivot = isFollowing ? frame.focus : {x, y};
      animateViewport(
        zoomViewport(viewport.get(), {scale: 2, pivot}, frame),
        CAMERA_ANIMATION,
      );
    },
  });

  const tap = useTapGesture({
    enabled: isInteractive,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(handlePress, {x, y});
    },
  });

  return useSimultaneousGestures(
    pan,
    pinch,
    useExclusiveGestures(doubleTap, tap),
  );
}
