/** NUL counts as whitespace, because SQLite would end the text there. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\0]+/g, ' ').trim();
}
