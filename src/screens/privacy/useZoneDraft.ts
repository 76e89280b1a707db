import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import type {ActivityMapProps} from '../../components/map/ActivityMap';
import type {GeoPoint} from '../../domain/geo/point';
import {
  createCenterOffset,
  getHiddenCircle,
  type PrivacyZone,
  type PrivacyZoneRadius,
} from '../../domain/privacyZones';
import {useInitialMapCenter} from '../../hooks/useInitialMapCenter';

const DEFAULT_RADIUS_M = 400;
const ZOOM_BY_RADIUS_M = {200: 14.5, 400: 14, 800: 13.4, 1600: 12.6};

interface ZoneDraft {
  /** Absent until there is a center. */
  zone?: Omit<PrivacyZone, 'name'>;
  radiusM: PrivacyZoneRadius;
  isChanged: boolean;
  mapProps: Omit<ActivityMapProps, 'source'>;
  setRadiusM(radiusM: PrivacyZoneRadius): void;
  /** Moves both the zone and the camera. */
  focusPoint(point: GeoPoint): void;
}

export function useZoneDraft(savedZone?: PrivacyZone): ZoneDraft {
  const {t} = useTranslation('privacy');
  const initialCenter = useInitialMapCenter();
  const [{id, offset}] = useState(
    () => savedZone ?? {id: createUuid(), offset: createCenterOffset()},
  );
  const initialRadiusM = savedZone?.radiusM ?? DEFAULT_RADIUS_M;
  const [radiusM, setRadiusM] = useState<PrivacyZoneRadius>(initialRadiusM);
  const [editedCenter, setCenter] = useState<GeoPoint>();
  const [cameraCenter = initialCenter, setCameraCenter] = useState(
    savedZone?.center,
  );

  function focusPoint(point: GeoPoint): void {
    setCenter(point);
    setCameraCenter(point);
  }

  const center = editedCenter ?? savedZone?.center ?? initialCenter;
  const zone = center && {
    id,
    offset,
    radiusM,
    center: {lat: center.lat, lon: center.lon},
  };
  return {
    zone,
    radiusM,
    isChanged: editedCenter !== undefined || radiusM !== initialRadiusM,
    mapProps: {
      camera: cameraCenter
        ? {
            mode: 'center',
            center: cameraCenter,
            zoom: ZOOM_BY_RADIUS_M[radiusM],
          }
        : {mode: 'fit', points: []},
      circles: zone && [
        {id: 'hidden', ...getHiddenCircle(zone), color: 'textSecondary'},
        {id: 'zone', center: zone.center, radiusM},
      ],
      markers: zone && [
        {
          id: 'center',
          kind: 'icon',
          icon: 'home',
          label: t('editor.center'),
          point: zone.center,
          onDragEnd: setCenter,
        },
      ],
      onPress: cameraCenter ? setCenter : focusPoint,
    },
    setRadiusM(value) {
      setRadiusM(value);
      setCameraCenter(center);
    },
    focusPoint,
  };
}
