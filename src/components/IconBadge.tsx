import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {RADII} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Icon, type IconName} from './Icon';

/** 14% as the alpha channel of a hex color. */
const TINT_ALPHA = '24';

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
  const backgroundColor = colors[color] + TINT_ALPHA;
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
