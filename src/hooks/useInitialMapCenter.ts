import {useState} from 'react';
import type {GeoPoint} from '../domain/geo/point';
import {useGetMapRegionQuery} from '../services/region.api';
import {useRuntime} from './useRuntime';

/** Returns where a map without content opens: the last fix, else the center of the region. */
export function useInitialMapCenter(): GeoPoint | undefined {
  const {location} = useRuntime();
  const [lastFix] = useState(() => location.getLastFix());
  const {data: region} = useGetMapRegionQuery(undefined, {
    skip: lastFix !== undefined,
  });
  return lastFix ?? region?.center;
}
