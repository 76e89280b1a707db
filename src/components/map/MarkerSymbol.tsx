import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {applyOpacity} from '../../theme/applyOpacity';
import {RADII, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import type {MapMarker} from './mapContent';

export const MARKER_SIZE = TOUCH_TARGET_SIZE + 8;
const ARROW_DIAMETER = 34;
const DIAMETERS = {
  start: 16,
  end: 16,
  scrubber: 18,
  rider: 20,
  waypoint: 28,
  icon: 32,
};
const HALO_OPACITY = 0.25;

interface Props {
  kind: MapMarker['kind'];
  color: string;
  number?: number;
  icon?: IconName;
  hasHeading: boolean;
}

export const MarkerSymbol = memo(
  ({kind, color, number, icon, hasHeading}: Props): ReactElement => {
    const {colors} = useTheme();
    const diameter = hasHeading ? ARROW_DIAMETER : DIAMETERS[kind];
    const discStyle = {
      backgroundColor: hasHeading ? colors.onGradient : color,
      borderColor: hasHeading ? colors.onGradient : colors.surface,
      height: diameter,
      width: diameter,
    };
    return (
      <View
        collapsable={false}
        style={[
          styles.frame,
          kind === 'rider' && {
            backgroundColor: applyOpacity(color, HALO_OPACITY),
          },
        ]}>
        <View style={[styles.disc, discStyle]}>
          {hasHeading && (
            <Icon name="navigation" size={22} color="gradientMiddle" />
          )}
          {icon && <Icon name={icon} size={16} color="surface" />}
          {number !== undefined && (
            <Text
              variant="captionStrong"
              color="surface"
              allowFontScaling={false}>
              {number}
            </Text>
          )}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  disc: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    justifyContent: 'center',
  },
});
