import {type ReactElement, useState} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
  View,
} from 'react-native';
import {CONTROL_HEIGHT, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {FONTS, MAX_FONT_SCALE} from '../../theme/typography';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

const BORDER_WIDTH = 2;

export interface TextInputProps extends Omit<
  NativeTextInputProps,
  'style' | 'onFocus'
> {
  /** Names the input for screen readers. */
  label: string;
  icon?: IconName;
  unit?: string;
  hasError?: boolean;
}

export function TextInput({
  label,
  icon,
  unit,
  hasError,
  onBlur,
  ...inputProps
}: TextInputProps): ReactElement {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.surfaceMuted;
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: isFocused ? colors.surface : colors.surfaceMuted,
          borderColor: hasError ? colors.danger : borderColor,
        },
      ]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <NativeTextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {color: colors.text},
        ]}
        {...inputProps}
      />
      {unit !== undefined && <Text color="textSecondary">{unit}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: BORDER_WIDTH,
    flexDirection: 'row',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
  },
  input: {
    flex: 1,
    fontFamily: FONTS.regular,
    fontSize: 16,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    minWidth: 0,
    padding: 0,
  },
  multiline: {
    minHeight: 88,
    paddingVertical: SPACING.m,
    textAlignVertical: 'top',
  },
});
