import type {ComponentType, ReactElement} from 'react';
import type {GeoPoint} from '../domain/geo/point';
import type {Size} from '../domain/geo/projection';
import type {CameraTarget} from '../domain/map/camera';
import type {Insets} from '../domain/map/viewport';

export const CAMERA_ANIMATION = {duration: 300};

export interface LineOverlay {
  id: string;
  points: readonly GeoPoint[];
  color: string;
  width: number;
  /** The lengths of a dash and of a gap, in screen points. */
  dashPattern?: number[];
  onPress?(): void;
}

export interface CircleOverlay {
  id: string;
  center: GeoPoint;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MarkerOverlay {
  id: string;
  point: GeoPoint;
  /** Drawn centered on `point`. Its key changes with its appearance. */
  symbol: ReactElement;
  /** The main color of `symbol`. */
  color: string;
  label?: string;
  /** The compass direction of the symbol's top. Without it the symbol stays upright. */
  headingDeg?: number;
  /** Whether it moves in step with the camera instead of jumping. */
  isAnimated: boolean;
  onPress?(): void;
  onDragEnd?(point: GeoPoint): void;
}

/** What the Google map and the tile map both draw. Later overlays cover earlier ones. */
export interface MapViewProps {
  size: Size;
  insets: Insets;
  target: CameraTarget;
  lines: readonly LineOverlay[];
  circles: readonly CircleOverlay[];
  markers: readonly MarkerOverlay[];
  isDark: boolean;
  isInteractive: boolean;
  onPress?(point: GeoPoint): void;
  onCenterChange?(center: GeoPoint): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
