import {MAP_THEMES} from '../../../contract/tiles';
import {selectOfflineAreas} from '../../core/slices/offlineAreas.slice';
import {downsampleEvenly} from '../../domain/downsample';
import type {GeoPoint} from '../../domain/geo/point';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';

const CHECKED_POINT_COUNT = 500;

/** Whether ready areas hold the route's map, as they do after it was reversed. */
export function useIsRouteCovered(points: readonly GeoPoint[]): boolean {
  const {tiles} = useRuntime().offlineMaps;
  const readyAreaCount = useAppSelector(
    state =>
      selectOfflineAreas(state).filter(area => area.state === 'ready').length,
  );
  return (
    readyAreaCount > 0 &&
    downsampleEvenly(points, CHECKED_POINT_COUNT).every(point =>
      MAP_THEMES.every(theme => tiles.coversPoint(point, theme)),
    )
  );
}
