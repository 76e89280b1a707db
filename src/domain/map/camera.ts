import type {GeoPoint} from '../geo/point';
import {
  calculateFitScale,
  getBoundsCenter,
  type Size,
  unprojectPoint,
} from '../geo/projection';
import {getPathIndex} from './pathIndex';
import {clampZoom, type Insets, TILE_SIZE} from './viewport';

const FIT_PADDING = 24;
const MAX_FIT_ZOOM = 16;
const WORLD_VIEW = {center: {lat: 30, lon: 0}, zoom: 2};

/** The map moves when the values change. In between, the user's own view stays. */
export type MapCamera = {
  /** Change it to return to an otherwise unchanged camera. */
  revision?: number;
} & (
  | {mode: 'fit'; points: readonly GeoPoint[]}
  | {mode: 'center'; center: GeoPoint; zoom: number}
  /** Disables panning. `zoom` is only the initial value. */
  | {mode: 'follow'; center: GeoPoint; zoom: number; headingDeg?: number}
  /** Allows panning after `follow`, at the zoom that the user has set. */
  | {mode: 'pan'; center: GeoPoint; zoom: number}
);

export interface CameraTarget extends GeoPoint {
  zoom: number;
  headingDeg: number;
  isFollowing: boolean;
  /** Whether `zoom` applies only when the map is mounted. */
  keepsZoom: boolean;
  revision?: number;
}

function fitCamera(
  points: readonly GeoPoint[],
  {width, height}: Size,
  insets: Insets,
): {center: GeoPoint; zoom: number} {
  if (points.length === 0) {
    return WORLD_VIEW;
  }
  const {bounds} = getPathIndex(points);
  const worldSize = calculateFitScale(bounds, {
    width: width - insets.left - insets.right - 2 * FIT_PADDING,
    height: height - insets.top - insets.bottom - 2 * FIT_PADDING,
  });
  return {
    center: unprojectPoint(getBoundsCenter(bounds)),
    zoom: Math.min(Math.log2(worldSize / TILE_SIZE), MAX_FIT_ZOOM),
  };
}

export function resolveCamera(
  camera: MapCamera,
  size: Size,
  insets: Insets,
): CameraTarget {
  const {center, zoom} =
    camera.mode === 'fit' ? fitCamera(camera.points, size, insets) : camera;
  return {
    lat: center.lat,
    lon: center.lon,
    zoom: clampZoom(zoom),
    headingDeg: camera.mode === 'follow' ? (camera.headingDeg ?? 0) : 0,
    isFollowing: camera.mode === 'follow',
    keepsZoom: camera.mode === 'follow' || camera.mode === 'pan',
    revision: camera.revision,
  };
}
