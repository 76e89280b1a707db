import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const PALETTES = {
  muted: {background: 'surfaceMuted', content: 'text'},
  action: {background: 'surfaceMuted', content: 'primary'},
  selected: {background: 'primaryTint', content: 'primary'},
  warning: {background: 'warningSurface', content: 'onWarning'},
} as const;

interface Props {
  /** Without it, give an `icon` and an `accessibilityLabel`. */
  label?: string;
  accessibilityLabel?: string;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  variant?: keyof typeof PALETTES;
  onPress?(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  iconColor,
  trailingIcon,
  variant = 'muted',
  onPress,
}: Props): ReactElement {
  const {colors} = useTheme();
  const palette = PALETTES[variant];
  const style = [styles.chip, {backgroundColor: colors[palette.background]}];
  const content = (
    <>
      {icon && (
        <Icon name={icon} size={17} color={iconColor ?? palette.content} />
      )}
      {label !== undefined && (
        <Text variant="chip" color={palette.content} numberOfLines={1}>
          {label}
        </Text>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} size={17} color={palette.content} />
      )}
    </>
  );
  if (onPress === undefined) {
    return (
      <View accessible aria-label={accessibilityLabel} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={variant === 'selected'}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.m,
  },
});
