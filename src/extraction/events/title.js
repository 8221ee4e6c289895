/** Where a title came from. When mentions merge, the higher source wins. */
export const TITLE_SOURCE = { context: 1, sentence: 2, heading: 3, row: 4 };

export function createTitle(text, source) {
  return text ? { text, source } : null;
}
