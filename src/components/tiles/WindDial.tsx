import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../theme/theme';
import {TileFigure} from './TileFigure';
import type {TileBody} from './TilePanel';

/** Points down: a wind from straight ahead blows toward the rider. */
const ARROW_PATH = 'M0 34L-22 -26L0 -14L22 -26Z';
const MAX_WIDTH_FRACTION = 0.33;

interface Props {
  body: TileBody;
  speedText: string;
  /** Where the wind comes from, clockwise from straight ahead. */
  relativeWindDeg: number;
}

export function WindDial({
  body: {width, height, padding},
  speedText,
  relativeWindDeg,
}: Props): ReactElement {
  const {colors} = useTheme();
  const diameter = Math.min(height - padding, width * MAX_WIDTH_FRACTION);
  return (
    <View style={styles.row}>
      <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100">
        <Circle r={50} fill={colors.primaryTint} />
        <Path
          d={ARROW_PATH}
          fill={colors.primary}
          transform={`rotate(${relativeWindDeg})`}
        />
      </Svg>
      <TileFigure
        text={speedText}
        widestText={speedText}
        width={Math.min(2 * diameter, width - diameter - 1.5 * padding)}
        height={height}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
});
