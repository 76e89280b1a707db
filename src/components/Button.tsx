import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../theme/colors';
import {CONTROL_HEIGHT, RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const BUTTON_COLORS = {
  primary: {background: 'primary', content: 'onPrimary'},
  tinted: {background: 'primaryTint', content: 'primary'},
  muted: {background: 'surfaceMuted', content: 'text'},
  surface: {background: 'surface', content: 'text'},
  danger: {background: 'dangerTint', content: 'danger'},
  inverse: {background: 'text', content: 'surface'},
  link: {background: 'transparent', content: 'primary'},
  plain: {background: 'transparent', content: 'textSecondary'},
  header: {background: 'gradientControl', content: 'onGradient'},
  headerPrimary: {background: 'onGradient', content: 'brand'},
} satisfies Record<string, {background: ColorName; content: ColorName}>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

/** What a component needs to render a button of its own. */
export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isDisabled,
  isLoading,
  style,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {background, content} = BUTTON_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        {backgroundColor: colors[background]},
        style,
      ]}>
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? 18 : 22} color={content} />
      )}
      <Text
        variant={isSmall ? 'label' : 'cardTitle'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: SPACING.s,
    justifyContent: 'center',
  },
  regular: {minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.xl},
  small: {minHeight: 36, paddingHorizontal: SPACING.l},
  label: {flexShrink: 1},
});
