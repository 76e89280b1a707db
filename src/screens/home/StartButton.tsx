import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {RADII, scaleSize} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';

export const RING_SIZE = scaleSize(150);

const BUTTON_SIZE = RING_SIZE * 0.69;
const CENTER = RING_SIZE / 2;
const RADIUS = RING_SIZE * 0.415;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: 9,
};

interface Props {
  label: string;
  icon: IconName;
  /** The completed part of the weekly goal; 1 or more closes the ring. */
  goalFraction: number;
  onPress(): void;
}

export function StartButton({
  label,
  icon,
  goalFraction,
  onPress,
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.disc, styles.ring, {backgroundColor: colors.surface}]}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.border} />
        {goalFraction > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.goal}
            strokeDasharray={[goalFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.disc, styles.button, {backgroundColor: colors.text}]}>
        <Icon name={icon} size={BUTTON_SIZE / 2} color="surface" />
        <Text
          variant="cardTitle"
          color="surface"
          allowFontScaling={false}
          style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
  ring: {height: RING_SIZE, width: RING_SIZE},
  button: {height: BUTTON_SIZE, width: BUTTON_SIZE},
  label: {marginBottom: 6, marginTop: -4},
});
