import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Logo} from '../../components/Logo';
import {LIGHT_COLORS} from '../../theme/colors';

const SIZE = 64;

export function AppIcon(): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.icon}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset={0} stopColor={LIGHT_COLORS.gradientStart} />
            <Stop offset={1} stopColor={LIGHT_COLORS.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={SIZE} height={SIZE} rx={18} fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Logo size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    alignItems: 'center',
    alignSelf: 'center',
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
});
