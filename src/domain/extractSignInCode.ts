import {CODE_LENGTH} from '../../contract/accounts';

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Returns the code in a pasted sentence, or else the first digits of `text`. */
export function extractSignInCode(text: string): string {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  const normalizedText = text.normalize('NFKC');
  return (
    normalizedText.match(CODE_PATTERN)?.[0] ??
    normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}
