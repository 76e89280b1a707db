import {useMemo} from 'react';
import {getTilePath, MAX_TILE_ZOOM, MIN_TILE_ZOOM} from '../../contract/tiles';
import type {MapSource} from '../components/map/mapContent';
import {selectIsOnline} from '../core/slices/deviceStatus.slice';
import {selectAreaLoadStatus} from '../core/slices/offlineAreas.slice';
import type {GeoPoint} from '../domain/geo/point';
import type {Tile} from '../domain/map/tile';
import {useTheme} from '../theme/theme';
import {useEntitlement} from './useEntitlement';
import {useRuntime} from './useRuntime';
import {useAppSelector} from './useStore';

/**
 * Chooses between Google Maps and tiles. During a recording, pass `riderPosition`:
 * an offline area that covers it wins, because a weak signal still counts as online.
 */
export function useMapSource(riderPosition?: GeoPoint): MapSource {
  const {device, offlineMaps} = useRuntime();
  const {serverUrl, hasGoogleMapsKey} = device.buildConfiguration;
  const theme = useTheme().isDark ? 'dark' : 'light';
  const isOnline = useAppSelector(selectIsOnline);
  const isLoaded = useAppSelector(selectAreaLoadStatus) === 'loaded';
  const {isEntitled} = useEntitlement('offlineMaps');
  const tiles = isLoaded && isEntitled ? offlineMaps.tiles : undefined;

  const tileSource = useMemo((): MapSource => {
    function getServerUri(tile: Tile): string | undefined {
      const isServed = tile.zoom >= MIN_TILE_ZOOM && tile.zoom <= MAX_TILE_ZOOM;
      return isOnline && serverUrl && isServed
        ? serverUrl + getTilePath({...tile, theme})
        : undefined;
    }
    return {
      kind: 'tiles',
      locateTile: tile =>
        tiles?.findTileUri({...tile, theme}) ?? getServerUri(tile),
    };
  }, [isOnline, serverUrl, theme, tiles]);

  const isRiderCovered =
    riderPosition && tiles?.coversPoint(riderPosition, theme);
  return device.GoogleMapView && hasGoogleMapsKey && isOnline && !isRiderCovered
    ? {kind: 'google', MapView: device.GoogleMapView}
    : tileSource;
}
