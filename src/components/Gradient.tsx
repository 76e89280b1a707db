import {type ReactElement, useId} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../theme/theme';

const HEIGHT = 430;
const STOPS = [
  {y: 0, color: 'gradientStart'},
  {y: 150, color: 'gradientMiddle'},
  {y: 250, color: 'gradientEnd'},
  {y: HEIGHT, color: 'background'},
] as const;

interface Props {
  /** Stretches the gradient. */
  height?: number;
}

/** The indigo-to-sky backdrop that fades into the page. */
export function Gradient({height = HEIGHT}: Props): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  // react-native-svg does not resolve a percentage again after a resize.
  const {width} = useWindowDimensions();
  return (
    <Svg width={width} height={height} style={styles.backdrop}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {STOPS.map(({y, color}) => (
            <Stop key={y} offset={y / HEIGHT} stopColor={colors[color]} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  backdrop: {left: 0, position: 'absolute', top: 0},
});
