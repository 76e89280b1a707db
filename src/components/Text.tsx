import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps, type TextStyle} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/theme';
import {
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
