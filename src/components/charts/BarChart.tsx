import {scaleBand, scaleLinear} from 'd3-scale';
import range from 'lodash/range';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {useLayoutSize} from '../useLayoutSize';

const HEIGHT = 84;
/** A value of 0 keeps a stub, so that its period can be seen and selected. */
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 7;
const GAP_FRACTION = 0.24;

interface Props {
  values: readonly number[];
  selectedIndex: number;
}

export function BarChart({values, selectedIndex}: Props): ReactElement {
  const {colors} = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const scaleX = scaleBand(range(values.length), [0, width]).paddingInner(
    GAP_FRACTION,
  );
  const scaleHeight = scaleLinear(
    [0, Math.max(...values, 1)],
    [MIN_BAR_HEIGHT, HEIGHT],
  );
  return (
    <View onLayout={handleLayout} style={styles.chart}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {values.map((value, index) => (
          <Rect
            key={index}
            x={scaleX(index)}
            y={HEIGHT - scaleHeight(value)}
            width={scaleX.bandwidth()}
            height={scaleHeight(value)}
            rx={Math.min(BAR_RADIUS, scaleHeight(value) / 2)}
            fill={index === selectedIndex ? colors.primary : colors.primarySoft}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: HEIGHT, marginBottom: SPACING.xs},
});
