import type {Size} from '../../domain/geo/projection';

// Advance widths of Barlow Semi Condensed SemiBold, in em.
const DIGIT_WIDTH_EM = 0.53;
const PUNCTUATION_WIDTH_EM = 0.28;
/** Short values count as four digits and a point, so that neighbors match. */
const MIN_WIDTH_EM = 4 * DIGIT_WIDTH_EM + PUNCTUATION_WIDTH_EM;
/** Digits are 0.7 em high, so this leaves a margin above and below. */
const FONT_SIZE_PER_HEIGHT = 0.95;

function measureTextEm(text: string): number {
  const punctuationCount = text.match(/[.,: ]/g)?.length ?? 0;
  return (
    (text.length - punctuationCount) * DIGIT_WIDTH_EM +
    punctuationCount * PUNCTUATION_WIDTH_EM
  );
}

/** Returns the largest font size at which each of `texts` fits into `size`. */
export function fitFigureSize(texts: string[], {width, height}: Size): number {
  const widthEm = Math.max(MIN_WIDTH_EM, ...texts.map(measureTextEm));
  return Math.max(
    1,
    Math.floor(Math.min(width / widthEm, height * FONT_SIZE_PER_HEIGHT)),
  );
}
