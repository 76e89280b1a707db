import {useState} from 'react';
import type {GeoPoint} from '../../../domain/geo/point';
import type {MapCamera} from '../../../domain/map/camera';
import {useLocationWatch} from '../../../hooks/useLocationWatch';
import {useRuntime} from '../../../hooks/useRuntime';
import {useGetMapRegionQuery} from '../../../services/region.api';

const ZOOM = 14;

interface BuilderCamera {
  camera: MapCamera;
  /** Where the user was when the builder opened. */
  userPosition?: GeoPoint;
  centerCamera(center: GeoPoint): void;
  /** Stops a late fix or response from moving the map while the user draws. */
  freezeCamera(): void;
}

/** Opens on the edited route, else on the user's position, else on the backend's region. */
export function useBuilderCamera(editedWaypoints?: GeoPoint[]): BuilderCamera {
  const {location} = useRuntime();
  const {data: region} = useGetMapRegionQuery();
  const [userPosition, setUserPosition] = useState<GeoPoint | undefined>(
    location.getLastFix(),
  );
  const [chosenCamera, setChosenCamera] = useState<MapCamera | undefined>(
    editedWaypoints && {mode: 'fit', points: editedWaypoints},
  );
  useLocationWatch(userPosition === undefined, setUserPosition);

  const defaultCenter = userPosition ?? region?.center;
  const defaultCamera: MapCamera = defaultCenter
    ? {mode: 'center', center: defaultCenter, zoom: ZOOM}
    : {mode: 'fit', points: []};
  const camera = chosenCamera ?? defaultCamera;
  const revision = (camera.revision ?? 0) + 1;
  return {
    camera,
    userPosition,
    centerCamera: center =>
      setChosenCamera({mode: 'center', center, zoom: ZOOM, revision}),
    freezeCamera: () => setChosenCamera(camera),
  };
}
