import type {
  CircleOverlay,
  LineOverlay,
  MarkerOverlay,
} from '../../device/mapView';
import {applyOpacity} from '../../theme/applyOpacity';
import type {ColorName, Colors} from '../../theme/colors';
import {MarkerSymbol} from './MarkerSymbol';
import type {MapCircle, MapMarker, MapPolyline} from './mapContent';

const DEFAULT_LINE_WIDTH = 4;
const CASING_WIDTH = 1.5;
const CIRCLE_FILL_OPACITY = 0.18;
const MARKER_COLORS: Partial<Record<MapMarker['kind'], ColorName>> = {
  start: 'success',
  end: 'text',
};

/** Solid lines lie on casings that separate them from the roads underneath. */
export function createLineOverlays(
  polylines: readonly MapPolyline[],
  colors: Colors,
): LineOverlay[] {
  const lines = polylines
    // Google on iOS keeps the previous path when it is given an empty one.
    .filter(({points}) => points.length > 1)
    .map(({isDashed, width = DEFAULT_LINE_WIDTH, ...polyline}) => ({
      ...polyline,
      width,
      color: colors[polyline.color],
      dashPattern: isDashed ? [width * 1.5, width * 2] : undefined,
    }));
  const casings = lines
    .filter(line => line.dashPattern === undefined)
    .map(line => ({
      ...line,
      id: `${line.id}-casing`,
      color: colors.surface,
      width: line.width + 2 * CASING_WIDTH,
    }));
  return [...casings, ...lines];
}

export function createCircleOverlay(
  {color = 'primary', ...circle}: MapCircle,
  colors: Colors,
): CircleOverlay {
  return {
    ...circle,
    strokeColor: colors[color],
    fillColor: applyOpacity(colors[color], CIRCLE_FILL_OPACITY),
  };
}

export function createMarkerOverlay(
  marker: MapMarker,
  colors: Colors,
): MarkerOverlay {
  const {kind} = marker;
  const color = colors[marker.color ?? MARKER_COLORS[kind] ?? 'primary'];
  const headingDeg = kind === 'rider' ? marker.headingDeg : undefined;
  const symbolProps = {
    kind,
    color,
    number: kind === 'waypoint' ? marker.number : undefined,
    icon: kind === 'icon' ? marker.icon : undefined,
    hasHeading: headingDeg !== undefined,
  };
  return {
    ...marker,
    color,
    headingDeg,
    isAnimated: kind === 'rider',
    symbol: <MarkerSymbol key={JSON.stringify(symbolProps)} {...symbolProps} />,
  };
}
