import range from 'lodash/range';
import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {CODE_LENGTH} from '../../../contract/accounts';
import {Figure} from '../../components/Figure';
import {RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';

interface Props {
  label: string;
  code: string;
  hasError: boolean;
  onChangeText(text: string): void;
}

/** One box per digit, under a single invisible input that takes typing, pasting and autofill. */
export function CodeInput({
  label,
  code,
  hasError,
  onChangeText,
}: Props): ReactElement {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const idleBorderColor = hasError ? colors.danger : colors.border;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(CODE_LENGTH).map(index => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length
                ? {borderColor: colors.primary}
                : {
                    backgroundColor: colors.surfaceMuted,
                    borderColor: idleBorderColor,
                  },
            ]}>
            <Figure text={code.charAt(index)} size={28} />
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        keyboardAppearance={isDark ? 'dark' : 'light'}
        keyboardType="number-pad"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: SPACING.s},
  box: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    borderWidth: 2,
    flex: 1,
    height: 58,
    justifyContent: 'center',
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: {color: 'transparent', opacity: 0.02},
});
