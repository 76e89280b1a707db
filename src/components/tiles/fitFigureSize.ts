import type {Size} from '../../domain/geo/projection';

// Advance widths of Barlow Semi Condensed SemiBold, in em.
const DIGIT_WIDTH_EM = 0.53;
const PUNCTUATION_WIDTH_EM = 0.28;
/** The unit is set at 45% of the size, and its widest letters are 0.8 em. */
const UNIT_CHARACTER_WIDTH_EM = 0.36;
const UNIT_GAP_EM = 0.13;
/** Short values count as four digits and a point, so that neighbors match. */
const MIN_WIDTH_EM = 4 * DIGIT_WIDTH_EM + PUNCTUATION_WIDTH_EM;
/** Digits are 0.7 em high, so this leaves a margin above and below. */
const FONT_SIZE_PER_HEIGHT = 0.95;

/** Digits have no descenders, so they sit this far below the middle of their line. */
export const DIGIT_OFFSET_EM = 0.1;

function measureTextEm(text: string): number {
  const punctuationCount = text.match(/[.,: ]/g)?.length ?? 0;
  return (
    (text.length - punctuationCount) * DIGIT_WIDTH_EM +
    punctuationCount * PUNCTUATION_WIDTH_EM
  );
}

/** Returns the largest font size at which each of `texts`, followed by `unit`, fits into `size`. */
export function fitFigureSize(
  texts: string[],
  {width, height}: Size,
  unit = '',
): number {
  const unitWidthEm = unit
    ? UNIT_GAP_EM + unit.length * UNIT_CHARACTER_WIDTH_EM
    : 0;
  const widthEm = Math.max(
    MIN_WIDTH_EM,
    ...texts.map(text => measureTextEm(text) + unitWidthEm),
  );
  return Math.max(
    1,
    Math.floor(Math.min(width / widthEm, height * FONT_SIZE_PER_HEIGHT)),
  );
}
