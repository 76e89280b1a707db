import {useState} from 'react';
import type {GeoPoint} from '../../../domain/geo/point';
import type {MapCamera} from '../../../domain/map/camera';
import {useInitialMapCenter} from '../../../hooks/useInitialMapCenter';
import {useLocationWatch} from '../../../hooks/useLocationWatch';

const ZOOM = 14;

interface BuilderCamera {
  camera: MapCamera;
  /** The first fix since the builder opened. */
  userPosition?: GeoPoint;
  showPoints(points: GeoPoint[]): void;
  /** Stops a late fix or response from moving the map while the user draws. */
  freezeCamera(): void;
}

function createCamera(points: GeoPoint[]): MapCamera {
  return points.length === 1
    ? {mode: 'center', center: points[0], zoom: ZOOM}
    : {mode: 'fit', points};
}

/** Opens on `initialWaypoints`, else on the user's position, else on the backend's region. */
export function useBuilderCamera(initialWaypoints: GeoPoint[]): BuilderCamera {
  const initialCenter = useInitialMapCenter();
  const [userPosition, setUserPosition] = useState<GeoPoint>();
  const [chosenCamera, setChosenCamera] = useState(
    initialWaypoints.length > 0 ? createCamera(initialWaypoints) : undefined,
  );
  useLocationWatch(userPosition === undefined, setUserPosition);

  const center = userPosition ?? initialCenter;
  const camera = chosenCamera ?? createCamera(center ? [center] : []);
  const revision = (camera.revision ?? 0) + 1;
  return {
    camera,
    userPosition,
    showPoints: points => setChosenCamera({...createCamera(points), revision}),
    freezeCamera: () => setChosenCamera(camera),
  };
}
