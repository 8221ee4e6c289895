import { assertInputSize } from './inputLimits';
import { readRows } from './layout/readRows';
import { isSentence } from './text/sentences';
import { NOTICE_SUFFIX } from './vocabulary';

const HEADER_ROW_COUNT = 8;
const TITLE_SIZE_RATIO = 1.4;
const SAME_SIZE_SHARE = 0.85;

/** A reader starts at the page's title, even where a date or an addressee is printed above it. */
function findTitleRow(rows) {
  const headerRows = rows
    .slice(0, HEADER_ROW_COUNT)
    .filter(({ isTableRow, text }) => !isTableRow && text.length > 1);
  const maxSizeRatio = Math.max(...headerRows.map(({ sizeRatio }) => sizeRatio ?? 1));
  if (maxSizeRatio < TITLE_SIZE_RATIO)
    return headerRows.find(
      ({ text, frame }) => frame && NOTICE_SUFFIX.test(text) && !isSentence(text),
    );
  // Of a title in two lines, the first one counts.
  return headerRows.find(({ sizeRatio }) => sizeRatio >= SAME_SIZE_SHARE * maxSizeRatio);
}

/**
 * Returns the page's text in reading order, one row a line, starting with its title.
 *
 * @throws {InputTooLargeError}
 */
export function getRecognizedText(recognition) {
  assertInputSize(recognition);
  const rows = readRows(recognition).filter(({ printedText }) => printedText);
  const titleRow = findTitleRow(rows);
  const orderedRows = titleRow ? [titleRow, ...rows.filter((row) => row !== titleRow)] : rows;
  return orderedRows.map(({ printedText }) => printedText).join('\n');
}
