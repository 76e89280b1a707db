import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {Text} from '../Text';
import {type ChartLine, getStrokeProps} from './LineChart';

interface Props {
  lines: readonly ChartLine[];
}

export function ChartLegend({lines}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.legend}>
      {lines.map(line => (
        <View key={line.label} style={styles.entry}>
          <Svg width={18} height={4}>
            <Line
              x2={18}
              y1={2}
              y2={2}
              stroke={colors[line.color]}
              {...getStrokeProps(line)}
            />
          </Svg>
          <Text variant="caption" color="textSecondary">
            {line.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: SPACING.l,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: SPACING.xs,
  },
  entry: {alignItems: 'center', flexDirection: 'row', gap: 6},
});
