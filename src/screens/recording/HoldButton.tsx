import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {showToast} from '../../components/Toast';
import {RECORDING_CONTROL_SIZE} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {RoundControlFace, type RoundControlFaceProps} from './RoundControlFace';

const HOLD_DURATION_MS = 1000;
const STROKE_WIDTH = 4;
const CENTER = RECORDING_CONTROL_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// The ring shows how much longer to hold, so it also fills with reduced motion.
const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props extends RoundControlFaceProps {
  /** Shown after a press that was too short. */
  hint: string;
  onHold(): void;
}

/** A control that a bump or a raindrop cannot trigger. */
export function HoldButton({hint, onHold, ...faceProps}: Props): ReactElement {
  const {colors} = useTheme();
  const progress = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - progress.get()) * CIRCUMFERENCE,
  }));
  return (
    <Pressable
      role="button"
      aria-label={faceProps.label}
      // A screen reader's double tap is deliberate already.
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={onHold}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, FILL_ANIMATION))}
      onPressOut={() => progress.set(withTiming(0, {duration: 150}))}
      onPress={() => showToast('info', hint)}
      onLongPress={onHold}>
      <RoundControlFace {...faceProps} />
      <Svg
        width={RECORDING_CONTROL_SIZE}
        height={RECORDING_CONTROL_SIZE}
        style={styles.ring}>
        <AnimatedCircle
          animatedProps={ringProps}
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={colors[faceProps.iconColor]}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    pointerEvents: 'none',
    position: 'absolute',
    transform: [{rotate: '-90deg'}],
  },
});
