import {memo, type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/theme';
import {useLayoutSize} from '../useLayoutSize';
import {
  type ChartValues,
  createAreaPaths,
  type ValueAxis,
} from './createAreaPaths';

interface Props extends ValueAxis {
  values: ChartValues;
  color: ColorName;
  /** By default the chart fills its parent. */
  height?: number;
  /** For screen readers. Without it the chart is decoration. */
  label?: string;
}

/** A line over a fading fill. It is redrawn only when a prop changes. */
export const AreaChart = memo(
  ({values, color, height, label, ...axis}: Props): ReactElement => {
    const {colors} = useTheme();
    const gradientId = useId();
    const [size, handleLayout] = useLayoutSize();
    const paths = size && createAreaPaths(values, size, axis);
    return (
      <View
        accessible={label !== undefined}
        role="img"
        aria-label={label}
        onLayout={handleLayout}
        style={height === undefined ? styles.fill : {height}}>
        {paths && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={colors[color]} stopOpacity={0.4} />
                <Stop offset={1} stopColor={colors[color]} stopOpacity={0.03} />
              </LinearGradient>
            </Defs>
            <Path d={paths.areaPath} fill={`url(#${gradientId})`} />
            <Path
              d={paths.linePath}
              fill="none"
              stroke={colors[color]}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeWidth={1.6}
            />
          </Svg>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  fill: {alignSelf: 'stretch', flex: 1},
});
