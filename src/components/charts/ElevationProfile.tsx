import clamp from 'lodash/clamp';
import {type ReactElement, useMemo} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import type {ProfilePoint} from '../../domain/activity/grade';
import {useTheme} from '../../theme/theme';
import {useLayoutSize} from '../useLayoutSize';
import {
  type DistanceRange,
  layOutProfile,
  MARKER_RADIUS,
} from './layOutProfile';

const COMPLETED_OVERLAY_OPACITY = 0.7;

interface Props {
  /** At least two points, in ascending order of distance. */
  profile: readonly ProfilePoint[];
  /** The part to draw, such as a `Climb`. The default is all of it. */
  range?: DistanceRange;
  /** Draws a marker here and dims what lies before it. */
  positionM?: number;
  label: string;
  /** Must give the chart a height. It is drawn on the `surface` color. */
  style: StyleProp<ViewStyle>;
}

/** Elevation over distance, colored by grade. */
export function ElevationProfile({
  profile,
  range,
  positionM,
  label,
  style,
}: Props): ReactElement {
  const {colors} = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const startM = range?.startM ?? profile[0].distanceM;
  const endM = range?.endM ?? profile[profile.length - 1].distanceM;
  const layout = useMemo(
    () => size && layOutProfile(profile, {startM, endM}, size),
    [profile, startM, endM, size],
  );
  const marker =
    positionM === undefined ? undefined : layout?.projectDistance(positionM);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={style}>
      {size && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {layout?.areas.map(({color, path}) => (
            <Path key={color} d={path} fill={color} />
          ))}
          {marker && (
            <>
              <Rect
                width={marker.x}
                height={size.height}
                fill={colors.surface}
                opacity={COMPLETED_OVERLAY_OPACITY}
              />
              <Circle
                cx={clamp(marker.x, MARKER_RADIUS, size.width - MARKER_RADIUS)}
                cy={marker.y}
                r={MARKER_RADIUS}
                fill={colors.text}
                stroke={colors.surface}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      )}
    </View>
  );
}
