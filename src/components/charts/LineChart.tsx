import {scaleLinear} from 'd3-scale';
import {curveMonotoneX, line} from 'd3-shape';
import {Fragment, memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Path, Text} from 'react-native-svg';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/theme';
import {FONTS} from '../../theme/typography';
import {useLayoutSize} from '../useLayoutSize';
import type {ChartValues} from './createAreaPaths';
import {getAxisFraction} from './getAxisFraction';

const TICK_COUNT = 3;
const TICK_FONT_SIZE = 12;
/** The gap between a grid line and its label, and the room for a stroke at the bottom. */
const PADDING = 3;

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

interface Props {
  /** Later lines cover earlier ones. */
  lines: readonly ChartLine[];
  height: number;
  formatTick?(value: number): string;
}

/** Lines on a shared value axis. It is redrawn only when a prop changes. */
export const LineChart = memo(
  ({lines, height, formatTick = String}: Props): ReactElement => {
    const {colors} = useTheme();
    const [size, handleLayout] = useLayoutSize();
    const width = size?.width ?? 0;
    const readings = lines
      .flatMap(({values}) => values)
      .filter(value => value !== null);
    const scaleY = scaleLinear(
      [Math.min(...readings), Math.max(...readings)],
      [height - PADDING, TICK_FONT_SIZE + PADDING],
    ).nice(TICK_COUNT);
    const createPath = line<number | null>()
      .defined(value => value !== null)
      .x((_value, index, {length}) => width * getAxisFraction(index, length))
      .y(value => scaleY(Number(value)))
      .curve(curveMonotoneX);

    return (
      <View onLayout={handleLayout} style={{height}}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {scaleY.ticks(TICK_COUNT).map(tick => (
            <Fragment key={tick}>
              <Line
                x2={width}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={tick === 0 ? colors.inactive : colors.border}
              />
              <Text
                y={scaleY(tick) - PADDING}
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
