import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {applyOpacity} from '../theme/applyOpacity';
import type {ColorName} from '../theme/colors';
import {RADII} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Icon, type IconName} from './Icon';

const TINT_OPACITY = 0.14;

interface Props {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconBadge({
  icon,
  color = 'primary',
  size = 44,
}: Props): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = applyOpacity(colors[color], TINT_OPACITY);
  return (
    <View style={[styles.badge, {backgroundColor, height: size, width: size}]}>
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
});
