import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {MapViewProps} from '../../device/mapView';
import type {GeoPoint} from '../../domain/geo/point';
import {type MapCamera, resolveCamera} from '../../domain/map/camera';
import type {Insets} from '../../domain/map/viewport';
import {useTheme} from '../../theme/theme';
import {useLayoutSize} from '../useLayoutSize';
import type {MapCircle, MapMarker, MapPolyline, MapSource} from './mapContent';
import {
  createCircleOverlay,
  createLineOverlays,
  createMarkerOverlay,
} from './overlays';
import {TileMapView} from './tileMap/TileMapView';

export interface ActivityMapProps {
  /** From `useMapSource`. */
  source: MapSource;
  camera: MapCamera;
  /** If this and `circles` are memoized, moving a marker redraws neither. */
  polylines?: readonly MapPolyline[];
  circles?: readonly MapCircle[];
  markers?: readonly MapMarker[];
  /** The edges that other views cover. The center, fitted points and the attribution avoid them. */
  insets?: Partial<Insets>;
  isInteractive?: boolean;
  onPress?(point: GeoPoint): void;
  /** Called when the map comes to rest. */
  onCenterChange?(center: GeoPoint): void;
  /** By default the map fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function ActivityMap({
  source,
  camera,
  polylines,
  circles,
  markers = [],
  insets: partialInsets,
  isInteractive = true,
  style = styles.fill,
  ...handlers
}: ActivityMapProps): ReactElement {
  const {t} = useTranslation('maps');
  const {colors, isDark} = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const shapes = useMemo(
    () => ({
      lines: createLineOverlays(polylines ?? [], colors),
      circles: (circles ?? []).map(circle =>
        createCircleOverlay(circle, colors),
      ),
    }),
    [polylines, circles, colors],
  );

  const insets = {top: 0, right: 0, bottom: 0, left: 0, ...partialInsets};
  const viewProps: MapViewProps | undefined = size && {
    ...shapes,
    ...handlers,
    size,
    insets,
    isDark,
    isInteractive,
    target: resolveCamera(camera, size, insets),
    markers: markers.map(marker => createMarkerOverlay(marker, colors)),
  };

  return (
    <View
      aria-label={t('map')}
      onLayout={handleLayout}
      style={[
        styles.map,
        !isInteractive && styles.inert,
        {backgroundColor: colors.surfaceMuted},
        style,
      ]}>
      {viewProps && source.kind === 'google' && (
        <source.MapView {...viewProps} />
      )}
      {viewProps && source.kind === 'tiles' && (
        <TileMapView {...viewProps} locateTile={source.locateTile} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden'},
  fill: {flex: 1},
  inert: {pointerEvents: 'none'},
});
