import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADII, TOUCH_TARGET_SIZE} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {type Action, BUTTON_COLORS, type ButtonVariant} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props extends Action {
  icon: IconName;
  /** `surface` has a shadow, to float over a map. */
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {background, content} = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[background]},
        variant === 'surface' && {
          boxShadow: `0 0 0 1px ${colors.border}, 0 2px 10px ${colors.shadow}`,
        },
      ]}>
      <Icon name={icon} size={24} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
  },
});
