import { normalizeText } from '../text/normalizeText';
import { containsJapanese } from '../text/patterns';
import { isWrapped } from './lineWrap';

const MAX_DATE_LENGTH = 12;

/** Joins a wrapped line to its continuation, with a space only where the language has one. */
export function concatenateLines(text, nextText) {
  const needsSpace = !containsJapanese(text.slice(-3) + nextText.slice(0, 3)) && !/\w-$/.test(text);
  return text + (needsSpace ? ' ' : '') + nextText;
}

/** A date that breaks across the two lines is normalized once it is whole. */
function appendLine(text, nextText) {
  const dateStart = text.slice(-MAX_DATE_LENGTH).search(/\d[\d 月日(]*$/);
  if (dateStart < 0) return concatenateLines(text, nextText);
  const index = Math.max(0, text.length - MAX_DATE_LENGTH) + dateStart;
  return text.slice(0, index) + normalizeText(concatenateLines(text.slice(index), nextText));
}

/** Joins wrapped rows into paragraphs: `{ text, lines, lineEnds }`, with each line's end index. */
export function joinParagraphs(rows) {
  const paragraphs = [];
  rows.forEach((row, index) => {
    const paragraph = paragraphs.at(-1);
    if (paragraph && isWrapped(rows, index - 1, paragraph)) {
      paragraph.text = appendLine(paragraph.text, row.text);
      paragraph.lines.push(row);
      paragraph.lineEnds.push(paragraph.text.length);
    } else {
      paragraphs.push({ text: row.text, lines: [row], lineEnds: [row.text.length] });
    }
  });
  return paragraphs;
}
