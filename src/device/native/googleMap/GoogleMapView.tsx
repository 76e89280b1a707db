import {type ReactElement, useEffect, useRef, useState} from 'react';
import MapView, {
  type MapPressEvent,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import {projectDistance} from '../../../domain/geo/projection';
import {getWorldSize} from '../../../domain/map/viewport';
import {CAMERA_ANIMATION, type MapViewProps} from '../../mapView';
import {nativeLogger} from '../logger';
import {GoogleCircle, GoogleLine, GoogleMarker} from './GoogleOverlays';
import {convertFromLatLng, convertToLatLng} from './coordinates';

function ThemedMapView({
  size,
  insets,
  target,
  lines,
  circles,
  markers,
  isDark,
  isInteractive,
  onPress,
  onCenterChange,
}: MapViewProps): ReactElement {
  const {lat, lon, zoom, headingDeg, isFollowing, keepsZoom, revision} = target;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [visibleZoom, setVisibleZoom] = useState(zoom);
  const [initialCamera] = useState({
    center: convertToLatLng(target),
    heading: headingDeg,
    pitch: 0,
    zoom,
  });

  useEffect(() => {
    if (isReady) {
      const camera = {center: convertToLatLng({lat, lon}), heading: headingDeg};
      mapRef.current?.animateCamera(
        keepsZoom ? camera : {...camera, zoom},
        CAMERA_ANIMATION,
      );
    }
  }, [isReady, lat, lon, zoom, headingDeg, keepsZoom, revision]);

  function handlePress({nativeEvent}: MapPressEvent): void {
    // Android also reports a press on a marker to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertFromLatLng(nativeEvent.coordinate));
    }
  }

  function handleRegionChange(region: Region): void {
    onCenterChange?.(convertFromLatLng(region));
    mapRef.current?.getCamera().then(
      camera => setVisibleZoom(camera.zoom ?? zoom),
      error => nativeLogger.logError('Reading the map camera failed', error),
    );
  }

  // The latitude is rounded so that following the rider does not render the lines again.
  const metersPerPoint =
    1 / (projectDistance(1, Math.round(lat)) * getWorldSize(visibleZoom));
  return (
    <MapView
      ref={mapRef}
      initialCamera={initialCamera}
      mapPadding={insets}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPoiClick={event =>
        onPress?.(convertFromLatLng(event.nativeEvent.coordinate))
      }
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}
      paddingAdjustmentBehavior="never"
      pitchEnabled={false}
      provider={PROVIDER_GOOGLE}
      rotateEnabled={false}
      scrollEnabled={isInteractive && !isFollowing}
      showsCompass={false}
      style={size}
      toolbarEnabled={false}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      zoomControlEnabled={false}
      zoomEnabled={isInteractive}>
      {circles.map(circle => (
        <GoogleCircle key={circle.id} {...circle} />
      ))}
      {lines.map((line, index) => (
        <GoogleLine
          key={line.id}
          {...line}
          metersPerPoint={metersPerPoint}
          zIndex={1 + index}
        />
      ))}
      {markers.map((marker, index) => (
        <GoogleMarker
          key={marker.id + marker.symbol.key}
          {...marker}
          metersPerPoint={metersPerPoint}
          zIndex={1 + lines.length + index}
        />
      ))}
    </MapView>
  );
}

/** Mounting it in a build without an API key crashes natively. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  // Android reads `userInterfaceStyle` only when it creates the view.
  return <ThemedMapView key={String(props.isDark)} {...props} />;
}
