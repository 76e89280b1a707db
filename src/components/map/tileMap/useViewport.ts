import {useEffect, useEffectEvent, useState} from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {CAMERA_ANIMATION, type MapViewProps} from '../../../device/mapView';
import {unwrapAngleDeg} from '../../../domain/geo/angle';
import {projectPoint, unprojectPoint} from '../../../domain/geo/projection';
import {
  type MapFrame,
  measureDisplacement,
  type Viewport,
} from '../../../domain/map/viewport';
import {OVERSCAN} from '../../../domain/map/visiblePath';

/** Leaves a third of the overscan for the movement during a render. */
const RENDER_DISPLACEMENT = (OVERSCAN * 2) / 3;

/** What a layer needs to stay in position on the UI thread. */
export interface LayerProps {
  frame: MapFrame;
  viewport: SharedValue<Viewport>;
}

export interface RenderedLayerProps extends LayerProps {
  /** The viewport that tiles and lines were last rendered for. */
  renderedViewport: Viewport;
}

/** Its functions are worklets. */
export interface ViewportControl extends RenderedLayerProps {
  setViewport(destination: Viewport): void;
  animateViewport(destination: Viewport, config: WithTimingConfig): void;
}

/** Keeps the viewport on the UI thread, and renders again only when it has moved far or stopped. */
export function useViewport(
  {target, onCenterChange}: MapViewProps,
  frame: MapFrame,
): ViewportControl {
  const {lat, lon, zoom, headingDeg, isFollowing, revision} = target;
  const [renderedViewport, setRenderedViewport] = useState<Viewport>({
    ...projectPoint(target),
    zoom,
    headingDeg,
  });
  const viewport = useSharedValue(renderedViewport);
  const requestedViewport = useSharedValue(renderedViewport);
  // A following camera must not interrupt the user's zoom halfway.
  const destinationZoom = useSharedValue(zoom);

  function handleRest(current: Viewport): void {
    setRenderedViewport(current);
    onCenterChange?.(unprojectPoint(current));
  }

  const setViewport = (destination: Viewport): void => {
    'worklet';
    destinationZoom.set(destination.zoom);
    viewport.set(destination);
  };

  const animateViewport = (
    destination: Viewport,
    config: WithTimingConfig,
  ): void => {
    'worklet';
    destinationZoom.set(destination.zoom);
    viewport.set(
      withTiming(destination, config, isFinished => {
        // A following camera stops every second, which needs no render.
        const hasZoomed = destination.zoom !== requestedViewport.get().zoom;
        if (isFinished && (hasZoomed || !isFollowing)) {
          requestedViewport.set(destination);
          scheduleOnRN(handleRest, destination);
        }
      }),
    );
  };

  useAnimatedReaction(
    () => viewport.get(),
    current => {
      if (
        measureDisplacement(requestedViewport.get(), current, frame) >
        RENDER_DISPLACEMENT
      ) {
        requestedViewport.set(current);
        scheduleOnRN(setRenderedViewport, current);
      }
    },
  );

  const moveToTarget = useEffectEvent(() => {
    const current = viewport.get();
    const {x, y} = projectPoint(target);
    animateViewport(
      {
        x: x - Math.round(x - current.x),
        y,
        zoom: target.keepsZoom ? destinationZoom.get() : zoom,
        headingDeg: unwrapAngleDeg(headingDeg, current.headingDeg),
      },
      CAMERA_ANIMATION,
    );
  });
  useEffect(
    () => moveToTarget(),
    [lat, lon, zoom, headingDeg, isFollowing, revision],
  );

  return {frame, viewport, renderedViewport, setViewport, animateViewport};
}
