import {useEffect, useState} from 'react';
import {selectPermissions} from '../../../core/slices/deviceStatus.slice';
import {type GeoPoint, measureDistanceM} from '../../../domain/geo/point';
import {useLocationWatch} from '../../../hooks/useLocationWatch';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppSelector} from '../../../hooks/useStore';

/** Keeps the list and the map from moving with every fix. */
const MIN_MOVEMENT_M = 200;

/** Returns the position that the list is sorted by, and downloads the segments around it. */
export function useListPosition(): GeoPoint | undefined {
  const {location, segmentDownloader} = useRuntime();
  const permissions = useAppSelector(selectPermissions);
  const [position, setPosition] = useState<GeoPoint | undefined>(() =>
    location.getLastFix(),
  );

  useLocationWatch(true, fix => {
    if (!position || measureDistanceM(position, fix) >= MIN_MOVEMENT_M) {
      setPosition(fix);
    }
  });
  useEffect(() => {
    if (position) {
      segmentDownloader.updatePosition(position);
    } else {
      segmentDownloader.downloadMissingSegments();
    }
  }, [position, segmentDownloader]);

  return permissions.location === 'granted' ? position : undefined;
}
