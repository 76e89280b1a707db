import type {MapViewComponent} from '../../device/mapView';
import type {GeoPoint} from '../../domain/geo/point';
import type {TileLocator} from '../../domain/map/visibleTiles';
import type {ColorName} from '../../theme/colors';
import type {IconName} from '../Icon';

export type MapSource =
  | {kind: 'google'; MapView: MapViewComponent}
  | {kind: 'tiles'; locateTile: TileLocator};

export interface MapPolyline {
  id: string;
  /** Of any length. Keep the array's identity between renders: its projection is cached. */
  points: readonly GeoPoint[];
  color: ColorName;
  width?: number;
  isDashed?: boolean;
  onPress?(): void;
}

export interface MapCircle {
  id: string;
  center: GeoPoint;
  radiusM: number;
  color?: ColorName;
}

export type MapMarker = {
  id: string;
  point: GeoPoint;
  color?: ColorName;
  /** The accessible name, which a pressable marker needs. */
  label?: string;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(point: GeoPoint): void;
} & (
  | {kind: 'start' | 'end' | 'scrubber'}
  | {kind: 'waypoint'; number: number}
  | {kind: 'icon'; icon: IconName}
  | {kind: 'rider'; headingDeg?: number}
);

/** The start is last, so that it stays visible on a loop. */
export function listEndpointMarkers(points: readonly GeoPoint[]): MapMarker[] {
  if (points.length === 0) {
    return [];
  }
  return [
    {id: 'end', kind: 'end', point: points[points.length - 1]},
    {id: 'start', kind: 'start', point: points[0]},
  ];
}
