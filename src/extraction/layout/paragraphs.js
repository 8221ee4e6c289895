import { isKnownSupply } from '../supplies/splitSupplyList';
import { hasUnclosedBracket } from '../text/brackets';
import { parseLabel, splitMarker } from '../text/labels';
import { normalizeText } from '../text/normalizeText';
import {
  compileEnding,
  compilePattern,
  containsJapanese,
  measureTextWidth,
} from '../text/patterns';
import { countWords, isSentence } from '../text/sentences';
import { FUNCTION_WORDS, MONTHS, WEEKDAYS } from '../vocabulary/en/grammar';
import { getHeight, getWidth, overlapsHorizontally } from './geometry';

const pattern = compilePattern();

const SENTENCE_END = compileEnding`(?:[。!?♪]|(?<!\b${MONTHS}|\b${WEEKDAYS})\.|:|ます|ください|です)[)」"]?`;
const OPEN_END = compileEnding`(?:[、,~&]|\d月|(?:\d{4}|[和成]\d+)年|\b(?:${FUNCTION_WORDS}|${WEEKDAYS})|[^ぁ-ゖ][をがはにので]|までに)`;
const DEPENDENT_START =
  /^(?:[、。ーっゃゅょァィゥェォッャュョん)」を]|\([日月火水木金土]\)|[日月][(\d]|まで|[ぁ-ゖ]{1,2}。|[にはがので][、一-鿿])/;
const PROSE_WORD = pattern`[、。,]|[^ぁ-ゖ][をがは]|\b${FUNCTION_WORDS}\b.*\b${FUNCTION_WORDS}\b`;
const SENTENCE_START =
  /^(?:Please|We|The|This|Students|Children|Bring|Wear|If|All|Our|Your?) [a-z]/;
const UNFINISHED_CLAUSE = /(?:[ぁ-ゖ)後]、|。)[^、。]*[ぁ-ゖ][^、。]{0,4}$/;
const JAPANESE_CLAUSE = /[^ぁ-ゖ][はを].+[にへをで]/;
const SALUTATION =
  /^(?:dear|hello|hi|kia ora|good \w+|yours|sincerely|(?:\w+ )?(?:regards|wishes|thanks))\b[^.!,]{0,40},$/i;
const MIN_FULL_LINE_WIDTH = 28;
const MIN_FULL_LINE_SHARE = 0.8;
const NEIGHBOR_LINE_COUNT = 3;
const MAX_LINE_GAP_RATIO = 1.2;
const MAX_DATE_LENGTH = 12;
const MAX_SIZE_DIFFERENCE = 0.35;
const MAX_HEIGHT_RATIO = 1.6;

/** Joins a wrapped line to its continuation, with a space only where the language has one. */
export function concatenateLines(text, nextText) {
  const needsSpace = !containsJapanese(text.slice(-3) + nextText.slice(0, 3)) && !/\w-$/.test(text);
  return text + (needsSpace ? ' ' : '') + nextText;
}

function isDirectlyBelow(line, nextLine) {
  if (line.top === undefined) return !nextLine.followsBlankLine;
  const [height, nextHeight] = [getHeight(line), getHeight(nextLine)];
  return (
    overlapsHorizontally(line, nextLine) &&
    Math.abs(line.sizeRatio - nextLine.sizeRatio) < MAX_SIZE_DIFFERENCE &&
    nextLine.top > line.top &&
    nextLine.top - line.bottom < MAX_LINE_GAP_RATIO * Math.max(height, nextHeight) &&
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
  if (/^[A-Z][a-z]+(?: |$)/.test(nextText) && !nextText.includes(',')) return true;
  return !/[、,・/]/.test(nextText) && !nextText.startsWith('(') && isKnownSupply(text);
}

/** Whether a list breaks inside a known word: "水筒、お弁" above "当". */
function splitsSupplyName(text, nextText) {
  const lastItem = /[、/・]([^、/・]{1,12})$/.exec(text)?.[1];
  if (!lastItem || isKnownSupply(lastItem)) return false;
  const [nextItem] = nextText.split(/[、/・]/);
  return isKnownSupply(lastItem + nextItem) && (!isKnownSupply(nextItem) || nextItem.length === 1);
}

function isWrapped(rows, index, paragraph) {
  const [line, nextLine] = [rows[index], rows[index + 1]];
  const [text, nextText] = [line.text, nextLine.text];
  if (line.isTableRow || nextLine.isTableRow || !isDirectlyBelow(line, nextLine)) return false;
  if (SALUTATION.test(text) || (text.length < 30 && parseLabel(text)?.value === '')) return false;
  if (
    /[^\d\s] ?\d{1,2} ?月$/.test(text) &&
    /[はに、。]/.test(text) &&
    /^\d{1,2} ?日/.test(nextText)
  )
    return true;
  if (hasUnclosedBracket(text) && /^[^(]*[)」]/.test(nextText)) return true;
  if (
    SENTENCE_END.test(text) ||
    splitMarker(nextText).marker ||
    /^[【〈《≪<[]/.test(nextText) ||
    parseLabel(nextText)
  )
    return false;
  if (line.dateCell?.isAlone && /^20\d\d\b(?![/.年-])/.test(nextText)) return true;
  if (line.dateCell?.isAlone && /^[~–]\s?\d/.test(nextText)) return true;
  if (/^[\d\s]+$/.test(nextText) && !/(?:月|[A-Z][a-z]+,?|\d(?:st|nd|rd|th),?)$/.test(text))
    return false;
  if (DEPENDENT_START.test(nextText) && !/^[日月]\(曜/.test(nextText)) return true;
  if (paragraph.lines[0].dateCell && nextLine.dateCell)
    return /[~–-]$/.test(text) && line.dateCell?.isAlone;
  if (OPEN_END.test(text) && /[、,]$|.{12}/.test(text) && !/\d(?:時|分|:\d\d)~$/.test(text))
    return true;
  if (splitsSupplyName(text, nextText)) return true;
  if (SENTENCE_START.test(nextText)) return false;
  if (
    UNFINISHED_CLAUSE.test(text) &&
    !parseLabel(splitMarker(paragraph.text).body) &&
    !isSentence(text.slice(-6)) &&
    (isSentence(nextText) || /[、]/.test(nextText)) &&
    !nextLine.dateCell
  )
    return true;
  const isRunningText =
    paragraph.lines[0].dateCell ||
    isSentence(paragraph.text) ||
    (countWords(text) > 3 && !isKnownSupply(text));
  if (isRunningText && /^[a-z]+(?![\w.]*@|\.\w)\b/.test(nextText)) return true;
  if (!isFullLine(rows, index)) return false;
  if (/^[a-z]/.test(nextText)) return PROSE_WORD.test(paragraph.text) || !isKnownSupply(text);
  const { body } = splitMarker(paragraph.text);
  if (parseLabel(body)?.role === 'supplies')
    return (
      !nextLine.dateCell &&
      !endsListItem(text, nextText) &&
      !isSentence(nextText) &&
      !JAPANESE_CLAUSE.test(nextText)
    );
  if (nextLine.dateCell || paragraph.lines[0].dateCell || parseLabel(body))
    return isSentence(text) || (/[^ぁ-ゖ][をがは]/.test(text) && isSentence(nextText));
  return (
    PROSE_WORD.test(paragraph.text) &&
    (isSentence(paragraph.text) || isSentence(nextText) || /。|[a-z][,.]/.test(text + nextText))
  );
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
