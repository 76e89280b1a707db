import deburr from 'lodash/deburr';

/** Removes what a search ignores: case, accents and the curly apostrophe of iOS keyboards. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase().replaceAll('’', "'");
}

export function listSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}
