import escape from 'lodash/escape';

const PREDEFINED_ENTITIES: Record<string, string> = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  quot: '"',
};
const REFERENCE_PATTERN =
  /&(?:(amp|apos|gt|lt|quot)|#(0*\d{1,6}|x0*[\da-fA-F]{1,5}));/g;
// eslint-disable-next-line no-control-regex
const ILLEGAL_CHARACTER_PATTERN = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

/** Escapes element text or an attribute value, and drops the characters that XML 1.0 forbids. */
export function escapeXml(text: string): string {
  return escape(text.replace(ILLEGAL_CHARACTER_PATTERN, ''));
}

/**
 * Entities from a DTD stay unexpanded. The parser's own decoder is not used because
 * it truncates references above U+FFFF, such as emoji.
 */
export function unescapeXml(text: string): string {
  return text.includes('&')
    ? text.replace(REFERENCE_PATTERN, (_match, name, codePoint) =>
        name
          ? PREDEFINED_ENTITIES[name]
          : String.fromCodePoint(Number(`0${codePoint}`)),
      )
    : text;
}
