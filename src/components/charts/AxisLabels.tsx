import type {ReactElement} from 'react';
import {StyleSheet, type TextStyle, View} from 'react-native';
import {Text} from '../Text';
import type {AxisTick} from './axisTicks';

const LABEL_WIDTH = 64;

interface Props {
  ticks: AxisTick[];
}

function getLabelStyle(fraction: number): TextStyle {
  if (fraction === 0 || fraction === 1) {
    return {textAlign: fraction === 0 ? 'left' : 'right'};
  }
  return {
    left: `${100 * fraction}%`,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
    width: LABEL_WIDTH,
  };
}

/** The labels below a chart. Each is centered on its tick, except at the edges. */
export function AxisLabels({ticks}: Props): ReactElement {
  return (
    <View>
      {ticks.map(({fraction, label}, index) => (
        // The first label gives the axis its height.
        <View key={fraction} style={index > 0 && StyleSheet.absoluteFill}>
          <Text
            variant="caption"
            color="textSecondary"
            style={getLabelStyle(fraction)}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
