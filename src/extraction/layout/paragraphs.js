import { isKnownSupply } from '../supplies/splitSupplyList';
import { hasUnclosedBracket } from '../text/brackets';
import { parseLabel, splitMarker } from '../text/labels';
import { compilePattern, containsJapanese, measureTextWidth } from '../text/patterns';
import { isSentence } from '../text/sentences';
import { FUNCTION_WORDS, MONTHS, WEEKDAYS } from '../vocabulary/en/grammar';
import { getHeight, getWidth, overlapsHorizontally } from './geometry';

const pattern = compilePattern();

const SENTENCE_END = pattern`(?:[。!?♪]|(?<!\b${MONTHS}|\b${WEEKDAYS})\.|:|ます|ください|です)[)」"]?$`;
const OPEN_END = pattern`(?:[、,~&]|\d[月年]|\b(?:${FUNCTION_WORDS}|${WEEKDAYS})|[^ぁ-ゖ][をがはにので]|までに)$`;
const DEPENDENT_START =
  /^(?:[、。ーっゃゅょァィゥェォッャュョん)」を]|\([日月火水木金土]\)|[日月][(\d]|まで|[にはがので][、一-鿿])/;
const PROSE_WORD = pattern`[、。,]|[^ぁ-ゖ][をがは]|\b${FUNCTION_WORDS}\b.*\b${FUNCTION_WORDS}\b`;
const SALUTATION =
  /^(?:dear|hello|hi|kia ora|good \w+|yours|sincerely|(?:\w+ )?(?:regards|wishes|thanks))\b[^.!,]{0,40},$/i;
const MIN_FULL_LINE_WIDTH = 28;
const MIN_FULL_LINE_SHARE = 0.8;
const NEIGHBOR_LINE_COUNT = 3;
const MAX_LINE_GAP_RATIO = 1.2;
const MAX_HEIGHT_RATIO = 1.25;

/** Joins a wrapped line to its continuation, with a space only where the language has one. */
export function concatenateLines(text, nextText) {
  const needsSpace = !containsJapanese(text.slice(-2) + nextText.slice(0, 2)) && !/\w-$/.test(text);
  return text + (needsSpace ? ' ' : '') + nextText;
}

function isDirectlyBelow(line, nextLine) {
  if (line.top === undefined) return !nextLine.followsBlankLine;
  const [height, nextHeight] = [getHeight(line), getHeight(nextLine)];
  return (
    overlapsHorizontally(line, nextLine) &&
    nextLine.top > line.top &&
    nextLine.top - line.bottom < MAX_LINE_GAP_RATIO * height &&
    Math.max(height, nextHeight) < MAX_HEIGHT_RATIO * Math.min(height, nextHeight)
  );
}

/** Whether the line reaches the right edge of its column, as far as its neighbors show that edge. */
function isFullLine(rows, index) {
  const line = rows[index];
  if (measureTextWidth(line.text) < MIN_FULL_LINE_WIDTH) return false;
  const neighbors = rows.slice(
    Math.max(0, index - NEIGHBOR_LINE_COUNT),
    index + NEIGHBOR_LINE_COUNT + 1,
  );
  if (line.top === undefined) {
    return (
      measureTextWidth(line.text) >= MIN_FULL_LINE_SHARE * measureTextWidth(rows[index + 1].text) &&
      (neighbors.every(
        ({ text }) => measureTextWidth(line.text) >= MIN_FULL_LINE_SHARE * measureTextWidth(text),
      ) ||
        isSentence(rows[index + 1].text))
    );
  }
  const edge = Math.max(
    ...neighbors
      .filter(
        (other) =>
          other.top !== undefined &&
          Math.abs(other.left - line.left) < 8 * getHeight(line) &&
          getWidth(other) < 1.7 * getWidth(line),
      )
      .map(({ right }) => right),
  );
  return getWidth(line) >= MIN_FULL_LINE_SHARE * (edge - line.left);
}

function endsListItem(text, nextText) {
  return !/[、,・/]/.test(nextText) && !nextText.startsWith('(') && isKnownSupply(text);
}

function isWrapped(rows, index, paragraph) {
  const [line, nextLine] = [rows[index], rows[index + 1]];
  const [text, nextText] = [line.text, nextLine.text];
  if (line.isTableRow || nextLine.isTableRow || !isDirectlyBelow(line, nextLine)) return false;
  if (SALUTATION.test(text)) return false;
  if (hasUnclosedBracket(text) && /^[^(]*[)」]/.test(nextText)) return true;
  if (
    SENTENCE_END.test(text) ||
    splitMarker(nextText).marker ||
    /^[【〈《≪<[]/.test(nextText) ||
    parseLabel(nextText)
  )
    return false;
  if (DEPENDENT_START.test(nextText) && !/^[日月]\(曜/.test(nextText)) return true;
  if (paragraph.lines[0].dateCell && nextLine.dateCell)
    return /[~–-]$/.test(text) && line.dateCell?.isAlone;
  if (OPEN_END.test(text) && /[、,]$|.{12}/.test(text) && !/\d(?:時|分|:\d\d)~$/.test(text))
    return true;
  if (!isFullLine(rows, index)) return false;
  if (/^[a-z]/.test(nextText)) return PROSE_WORD.test(paragraph.text) || !isKnownSupply(text);
  const { body } = splitMarker(paragraph.text);
  if (
    !isSentence(text) &&
    /[、/・].*[、/・]/.test(text) &&
    !isKnownSupply(text) &&
    isKnownSupply(text.slice(-6) + nextText.split(/[、/・]/)[0]) &&
    !isKnownSupply(nextText)
  )
    return true;
  if (parseLabel(body)?.role === 'supplies')
    return !nextLine.dateCell && !endsListItem(text, nextText) && !isSentence(nextText);
  if (nextLine.dateCell || paragraph.lines[0].dateCell || parseLabel(body))
    return isSentence(text) || (/[^ぁ-ゖ][をがは]/.test(text) && isSentence(nextText));
  return (
    PROSE_WORD.test(paragraph.text) &&
    (isSentence(paragraph.text) || isSentence(nextText) || /。|[a-z][,.]/.test(text + nextText))
  );
}

/** Joins wrapped rows into paragraphs: `{ text, lines, lineEnds }`, with each line's end index. */
export function joinParagraphs(rows) {
  const paragraphs = [];
  rows.forEach((row, index) => {
    const paragraph = paragraphs.at(-1);
    if (paragraph && isWrapped(rows, index - 1, paragraph)) {
      paragraph.text = concatenateLines(paragraph.text, row.text);
      paragraph.lines.push(row);
      paragraph.lineEnds.push(paragraph.text.length);
    } else {
      paragraphs.push({ text: row.text, lines: [row], lineEnds: [row.text.length] });
    }
  });
  return paragraphs;
}
