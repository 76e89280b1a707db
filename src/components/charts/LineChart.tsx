import {scaleLinear} from 'd3-scale';
import {curveMonotoneX, line} from 'd3-shape';
import {Fragment, memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Path, Text} from 'react-native-svg';
import {formatDecimal} from '../../i18n/formatNumber';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/theme';
import {FONTS} from '../../theme/typography';
import {useLayoutSize} from '../useLayoutSize';
import type {ChartValues} from './createAreaPaths';
import {getAxisFraction} from './getAxisFraction';

/** The tick labels lie left of the chart's frame, so its parent needs this margin. */
export const VALUE_AXIS_WIDTH = 32;
const TICK_SPACING = 50;
const TICK_FONT_SIZE = 12;

export interface ChartLine {
  label: string;
  values: ChartValues;
  color: ColorName;
  isDashed?: boolean;
}

export function getStrokeProps({isDashed}: ChartLine): {
  strokeWidth: number;
  strokeDasharray?: number[];
} {
  return isDashed
    ? {strokeWidth: 1.5, strokeDasharray: [3, 4]}
    : {strokeWidth: 2.5};
}

export interface LineChartProps {
  /** Later lines cover earlier ones. */
  lines: readonly ChartLine[];
  height: number;
  formatTick?(value: number): string;
}

function formatWholeTick(value: number): string {
  return formatDecimal(value, 0);
}

/** Lines on a shared value axis. It is redrawn only when a prop changes. */
export const LineChart = memo(
  ({
    lines,
    height,
    formatTick = formatWholeTick,
  }: LineChartProps): ReactElement => {
    const {colors} = useTheme();
    const [size, handleLayout] = useLayoutSize();
    const width = size?.width ?? 0;
    const readings = lines
      .flatMap(({values}) => values)
      .filter(value => value !== null);
    const tickCount = Math.round(height / TICK_SPACING);
    const min = Math.min(...readings);
    // A smaller range would have fractional ticks.
    const max = Math.max(...readings, min + tickCount);
    const scaleY = scaleLinear(
      [min, max],
      [height - TICK_FONT_SIZE, TICK_FONT_SIZE],
    ).nice(tickCount);
    const createPath = line<number | null>()
      .defined(value => value !== null)
      .x(
        (_value, index, {length}) =>
          VALUE_AXIS_WIDTH + width * getAxisFraction(index, length),
      )
      .y(value => scaleY(Number(value)))
      .curve(curveMonotoneX);

    return (
      <View onLayout={handleLayout} style={{height}}>
        <Svg
          width={VALUE_AXIS_WIDTH + width}
          height={height}
          style={styles.canvas}>
          {scaleY.ticks(tickCount).map(tick => (
            <Fragment key={tick}>
              <Line
                x1={VALUE_AXIS_WIDTH}
                x2={VALUE_AXIS_WIDTH + width}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={tick === 0 ? colors.inactive : colors.border}
              />
              <Text
                y={scaleY(tick) + TICK_FONT_SIZE / 3}
                fill={colors.textSecondary}
                fontFamily={FONTS.figureUnit}
                fontSize={TICK_FONT_SIZE}>
                {formatTick(tick)}
              </Text>
            </Fragment>
          ))}
          {lines.map(chartLine => (
            <Path
              key={chartLine.label}
              d={createPath(chartLine.values) ?? ''}
              fill="none"
              stroke={colors[chartLine.color]}
              strokeLinecap="round"
              {...getStrokeProps(chartLine)}
            />
          ))}
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  canvas: {left: -VALUE_AXIS_WIDTH, position: 'absolute'},
});
