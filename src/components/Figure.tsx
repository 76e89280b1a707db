import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {MISSING_VALUE_TEXT} from '../i18n/formatQuantity';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/theme';
import {FONTS} from '../theme/typography';

const MIN_UNIT_FONT_SIZE = 13;

export interface FigureProps {
  text: string;
  unit?: string;
  size?: number;
  color?: ColorName;
}

/** A number in the figure typeface. It is large already and ignores the text size setting. */
export function Figure({
  text,
  unit,
  size = 26,
  color = 'text',
}: FigureProps): ReactElement {
  const {colors} = useTheme();
  const lineHeight = Math.ceil(size * 1.2);
  const isMissing = text === MISSING_VALUE_TEXT;
  const secondaryColor = colors[color === 'text' ? 'textSecondary' : color];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.figure,
        {color: colors[color], fontSize: size, height: lineHeight, lineHeight},
        // Without spacing, the two hyphens merge into one dash.
        isMissing && {color: secondaryColor, letterSpacing: size / 14},
      ]}>
      {text}
      {unit && !isMissing ? (
        <Text
          style={[
            styles.unit,
            {
              color: secondaryColor,
              fontSize: Math.max(MIN_UNIT_FONT_SIZE, size * 0.45),
            },
          ]}>
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: {
    fontFamily: FONTS.figure,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  unit: {fontFamily: FONTS.figureUnit},
});
