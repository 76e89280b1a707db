import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {isHighThreat, type RadarCar} from '../../../domain/sensors/radar';
import {LIGHT_COLORS} from '../../../theme/colors';

const RADAR_RANGE_M = 150;
const MARKER_SIZE = 28;
/** Leaves room for the rider's arrow. */
const TOP_OFFSET = 32;
const BOTTOM_OFFSET = 2;
const MOVE_ANIMATION = {duration: 250, easing: Easing.linear};

interface Props {
  car: RadarCar;
  stripHeight: number;
}

export function CarMarker({car, stripHeight}: Props): ReactElement {
  const trackLength = stripHeight - TOP_OFFSET - MARKER_SIZE - BOTTOM_OFFSET;
  const offset = Math.min(1, car.distanceM / RADAR_RANGE_M) * trackLength;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateY: withTiming(offset, MOVE_ANIMATION)}],
  }));
  const isThreat = isHighThreat(car);
  return (
    <Animated.View
      style={[styles.marker, isThreat && styles.threat, positionStyle]}>
      <Icon name="car" size={17} color={isThreat ? 'onGradient' : 'onZone'} />
    </Animated.View>
  );
}

// The strip has the same colors in both themes.
const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    backgroundColor: LIGHT_COLORS.surface,
    borderColor: LIGHT_COLORS.surface,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    height: MARKER_SIZE,
    justifyContent: 'center',
    position: 'absolute',
    top: TOP_OFFSET,
    width: MARKER_SIZE,
  },
  threat: {backgroundColor: LIGHT_COLORS.danger},
});
