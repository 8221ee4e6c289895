import { assertInputSize } from './inputLimits';
import { readRows } from './layout/readRows';

/**
 * Returns the page's text in reading order, one row a line.
 *
 * @throws {InputTooLargeError}
 */
export function getRecognizedText(recognition) {
  assertInputSize(recognition);
  return readRows(recognition)
    .map(({ printedText }) => printedText)
    .filter(Boolean)
    .join('\n');
}
