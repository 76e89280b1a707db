const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" is one or a thousand, depending on who typed it. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a typed number with a decimal point or comma. Returns NaN if invalid. */
export function parseDecimal(text: string): number {
  const numberText = text.normalize('NFKC').trim();
  return DECIMAL_PATTERN.test(numberText) && !AMBIGUOUS_PATTERN.test(numberText)
    ? Number(numberText.replace(',', '.'))
    : NaN;
}
