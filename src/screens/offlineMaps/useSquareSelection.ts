import {useState} from 'react';
import type {BoundingBox} from '../../../contract/geo';
import type {ActivityMapProps} from '../../components/map/ActivityMap';
import type {GeoPoint} from '../../domain/geo/point';
import {createSquare, listOutlinePoints} from '../../domain/offlineMaps/square';
import {useInitialMapCenter} from '../../hooks/useInitialMapCenter';

interface SquareSelection {
  /** Absent until the map has a center. */
  bbox?: BoundingBox;
  mapProps: Pick<ActivityMapProps, 'camera' | 'polylines' | 'onCenterChange'>;
}

/** Keeps a square at the center of a map, and fits the map to it when `widthM` changes. */
export function useSquareSelection(widthM: number): SquareSelection {
  const initialCenter = useInitialMapCenter();
  const [movedCenter, setMovedCenter] = useState<GeoPoint>();
  const [fit, setFit] = useState<{widthM: number; center?: GeoPoint}>({widthM});
  if (fit.widthM !== widthM) {
    setFit({widthM, center: movedCenter});
  }

  function listPoints(center = initialCenter): GeoPoint[] {
    return center ? listOutlinePoints(createSquare(center, widthM)) : [];
  }

  const center = movedCenter ?? initialCenter;
  return {
    bbox: center && createSquare(center, widthM),
    mapProps: {
      camera: {mode: 'fit', points: listPoints(fit.center)},
      polylines: [
        {id: 'square', points: listPoints(center), color: 'primary', width: 3},
      ],
      onCenterChange: setMovedCenter,
    },
  };
}
