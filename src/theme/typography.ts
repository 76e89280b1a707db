import type {TextStyle} from 'react-native';
import {scaleSize} from './sizes';

/** Each weight is its own family, because Android ignores `fontWeight` on these. */
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  figure: 'BarlowSemiCondensed-SemiBold',
  figureUnit: 'BarlowSemiCondensed-Medium',
} as const;

export const MAX_FONT_SCALE = 1.4;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {fontFamily, fontSize, lineHeight};
}

export const TYPOGRAPHY = {
  title: createTextStyle(FONTS.semiBold, scaleSize(25), scaleSize(32)),
  heading: createTextStyle(FONTS.semiBold, scaleSize(20), scaleSize(27)),
  cardTitle: createTextStyle(FONTS.semiBold, 16, 22),
  label: createTextStyle(FONTS.semiBold, 14, 20),
  control: createTextStyle(FONTS.medium, 14, 20),
  body: createTextStyle(FONTS.regular, 14, 20),
  chip: createTextStyle(FONTS.medium, 13, 18),
  caption: createTextStyle(FONTS.regular, 12, 17),
  captionStrong: createTextStyle(FONTS.semiBold, 12, 17),
  tab: createTextStyle(FONTS.medium, 11, 16),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
