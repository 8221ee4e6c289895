import { measureTextWidth } from '../../../src/extraction/text/patterns';

const LINE_HEIGHT = 30;

/** Builds a recognition from `[text, left, top, height]` tuples, one block for each. */
export function createPage(lines) {
  return {
    blocks: lines.map(([text, left, top, height = LINE_HEIGHT]) => ({
      lines: [{ text, frame: { left, top, width: (measureTextWidth(text) * height) / 2, height } }],
    })),
  };
}

/** Lays out `rows` of cell texts at the given column positions, leaving out empty cells. */
export function layOutTable(rows, lefts, top) {
  return rows
    .flatMap((cells, rowIndex) =>
      cells.map((text, index) => [text, lefts[index], top + 2 * LINE_HEIGHT * rowIndex]),
    )
    .filter(([text]) => text !== '');
}
