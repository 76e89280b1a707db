import {memo, type ReactElement, useEffect, useMemo, useState} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Circle, Marker, Polyline} from 'react-native-maps';
import {simplifyPath} from '../../../domain/map/simplifyPath';
import {MAX_DRAWN_POINT_COUNT} from '../../../domain/map/visiblePath';
import type {CircleOverlay, LineOverlay, MarkerOverlay} from '../../mapView';
import {convertFromLatLng, convertToLatLng} from './coordinates';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
/** Android redraws a marker's bitmap every 40 ms for as long as it tracks the view. */
const VIEW_TRACKING_DURATION_MS = 500;
/** In screen points. Every symbol is larger. */
const BACKING_CIRCLE_RADIUS = 6;

interface Placement {
  zIndex: number;
  metersPerPoint: number;
}

export const GoogleLine = memo(
  ({
    points,
    color,
    width,
    dashPattern,
    onPress,
    zIndex,
    metersPerPoint,
  }: LineOverlay & Placement): ReactElement => {
    // The native side rebuilds every point when this array changes.
    const coordinates = useMemo(
      () => simplifyPath(points, MAX_DRAWN_POINT_COUNT).map(convertToLatLng),
      [points],
    );
    // Dash lengths are meters on iOS and pixels on Android.
    const dashScale = Platform.OS === 'ios' ? metersPerPoint : PixelRatio.get();
    return (
      <Polyline
        coordinates={coordinates}
        // Android draws a dash with a round cap as a dot.
        lineCap={dashPattern ? 'butt' : 'round'}
        lineDashPattern={dashPattern?.map(length => length * dashScale)}
        onPress={() => onPress?.()}
        strokeColor={color}
        strokeWidth={width}
        tappable={onPress !== undefined}
        zIndex={zIndex}
      />
    );
  },
);

export function GoogleCircle({
  center,
  radiusM,
  fillColor,
  strokeColor,
}: CircleOverlay): ReactElement {
  return (
    <Circle
      center={convertToLatLng(center)}
      fillColor={fillColor}
      radius={radiusM}
      strokeColor={strokeColor}
      strokeWidth={2}
    />
  );
}

/** Mount it anew when its symbol changes. */
export function GoogleMarker({
  point,
  symbol,
  color,
  label,
  headingDeg,
  onPress,
  onDragEnd,
  zIndex,
  metersPerPoint,
}: MarkerOverlay & Placement): ReactElement {
  const [isTrackingView, setIsTrackingView] = useState(true);
  useEffect(() => {
    const timerId = setTimeout(
      () => setIsTrackingView(false),
      VIEW_TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, []);

  const coordinate = convertToLatLng(point);
  return (
    <>
      {/* Markers can fail to render on iOS (react-native-maps issue 5973). */}
      {Platform.OS === 'ios' && (
        <Circle
          center={coordinate}
          fillColor={color}
          radius={BACKING_CIRCLE_RADIUS * metersPerPoint}
          strokeColor={color}
          zIndex={zIndex}
        />
      )}
      <Marker
        accessibilityLabel={label}
        anchor={CENTER_ANCHOR}
        coordinate={coordinate}
        draggable={onDragEnd !== undefined}
        flat={headingDeg !== undefined}
        onDragEnd={event =>
          onDragEnd?.(convertFromLatLng(event.nativeEvent.coordinate))
        }
        onPress={() => onPress?.()}
        rotation={headingDeg ?? 0}
        tracksViewChanges={isTrackingView}
        zIndex={zIndex}>
        {symbol}
      </Marker>
    </>
  );
}
