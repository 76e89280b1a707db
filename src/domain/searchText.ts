import deburr from 'lodash/deburr';

/** Removes what a search ignores: case, accents, character width, subscripts and the curly apostrophe of iOS. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD')).toLowerCase().replaceAll('’', "'");
}

export function listSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}
