import type {PlanePoint, Size} from '../geo/projection';

// The functions marked 'worklet' also run on the UI thread. They are not hoisted.

/** The side of a tile at its own zoom level, in screen points. */
export const TILE_SIZE = 256;
const MIN_ZOOM = 2;
const MAX_ZOOM = 19;

/** What a map shows: the point of the unit square at the frame's focus. */
export type Viewport = {
  x: number;
  y: number;
  zoom: number;
  /** The compass direction that points up. */
  headingDeg: number;
};

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapFrame extends Size {
  /** The center of the area that the insets leave uncovered. */
  focus: PlanePoint;
}

export function createMapFrame(size: Size, insets: Insets): MapFrame {
  return {
    ...size,
    focus: {
      x: (size.width + insets.left - insets.right) / 2,
      y: (size.height + insets.top - insets.bottom) / 2,
    },
  };
}

/** Returns the side of the unit square in screen points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

function rotateVector(x: number, y: number, angleDeg: number): PlanePoint {
  'worklet';
  const cos = Math.cos((angleDeg * Math.PI) / 180);
  const sin = Math.sin((angleDeg * Math.PI) / 180);
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

export function convertToScreen(
  point: PlanePoint,
  viewport: Viewport,
  {focus}: MapFrame,
): PlanePoint {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  const deltaX = point.x - viewport.x;
  // The world repeats horizontally; this takes the nearest copy of the point.
  const offset = rotateVector(
    (deltaX - Math.round(deltaX)) * worldSize,
    (point.y - viewport.y) * worldSize,
    -viewport.headingDeg,
  );
  return {x: focus.x + offset.x, y: focus.y + offset.y};
}

export function convertFromScreen(
  screenPoint: PlanePoint,
  viewport: Viewport,
  {focus}: MapFrame,
): PlanePoint {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  const offset = rotateVector(
    (screenPoint.x - focus.x) / worldSize,
    (screenPoint.y - focus.y) / worldSize,
    viewport.headingDeg,
  );
  return {x: viewport.x + offset.x, y: viewport.y + offset.y};
}

/** Moves the map's content by `translation` screen points. */
export function panViewport(
  viewport: Viewport,
  translation: PlanePoint,
  frame: MapFrame,
): Viewport {
  'worklet';
  const {x, y} = convertFromScreen(
    {x: frame.focus.x - translation.x, y: frame.focus.y - translation.y},
    viewport,
    frame,
  );
  return {...viewport, x, y: Math.min(Math.max(y, 0), 1)};
}

/** Magnifies by `scale`, keeping the content under the screen point `pivot` fixed. */
export function zoomViewport(
  viewport: Viewport,
  {scale, pivot}: {scale: number; pivot: PlanePoint},
  frame: MapFrame,
): Viewport {
  'worklet';
  const zoom = clampZoom(viewport.zoom + Math.log2(scale));
  return panViewport(
    {...viewport, ...convertFromScreen(pivot, viewport, frame), zoom},
    {x: pivot.x - frame.focus.x, y: pivot.y - frame.focus.y},
    frame,
  );
}

export function listCorners(
  {width, height}: Size,
  margin: number,
): PlanePoint[] {
  'worklet';
  return [
    {x: -margin, y: -margin},
    {x: width + margin, y: -margin},
    {x: -margin, y: height + margin},
    {x: width + margin, y: height + margin},
  ];
}

/** Returns the farthest that a corner of the frame moves between two viewports, in screen points. */
export function measureDisplacement(
  from: Viewport,
  to: Viewport,
  frame: MapFrame,
): number {
  'worklet';
  let displacement = 0;
  for (const corner of listCorners(frame, 0)) {
    const {x, y} = convertToScreen(
      convertFromScreen(corner, to, frame),
      from,
      frame,
    );
    displacement = Math.max(
      displacement,
      Math.hypot(x - corner.x, y - corner.y),
    );
  }
  return displacement;
}
