// Decides whether a line continues in the next one.
import { isKnownSupply } from '../supplies/splitSupplyList';
import { hasUnclosedBracket } from '../text/brackets';
import { isBareLabel, parseLabel, splitMarker } from '../text/labels';
import { compileEnding, compilePattern } from '../text/patterns';
import { countWords, isSentence } from '../text/sentences';
import {
  FUNCTION_WORDS,
  MONTHS,
  SALUTATIONS,
  SENTENCE_OPENERS,
  WEEKDAYS,
} from '../vocabulary/en/grammar';
import { isDirectlyBelow, isFullLine } from './lineFit';

const SALUTATION = compilePattern('i')`^${SALUTATIONS}\b[^.!,]{0,40},$`;
const DATED_BYLINE = /^(?:令和\d+|20\d\d)年\d+月\d+日\S{0,3} [^、。を]*$/;
const SENTENCE_START = compilePattern()`^${SENTENCE_OPENERS} [a-z]`;
const SENTENCE_END = compileEnding`(?:[。!?♪:]|(?<!\b${MONTHS}|\b${WEEKDAYS})\.|ます|ください|です)[)」"]?`;
// No line ends like this, or starts like that, unless it is wrapped.
const OPEN_END = compileEnding`
  (?:[、,]|.{11}(?:[~&・](?<![時分\d]~)|\d月|\d{4}年|[和成]\d+年|\b(?:${FUNCTION_WORDS}|${WEEKDAYS})|[^ぁ-ゖ][をがはにので]|までに))`;
const DEPENDENT_START = compilePattern()`
  ^(?:[、。ーっゃゅょァィゥェォッャュョん)」を]|\([日月火水木金土]\)|[日月](?:\((?!曜)|\d)|まで|[ぁ-ゖ]{1,2}。|[にはがので][、一-鿿])`;
const LOWERCASE_WORD = /^[a-z]+(?![\w.]*@|\.\w)\b/;
const PROSE_WORD = compilePattern()`[、。,]|[^ぁ-ゖ][をがは]|\b${FUNCTION_WORDS}\b.*\b${FUNCTION_WORDS}\b`;
const UNFINISHED_CLAUSE = /(?:[ぁ-ゖ)後]、|。)[^、。]*[ぁ-ゖ][^、。]{0,4}$/;
const JAPANESE_CLAUSE = /[^ぁ-ゖ][はを].+[にへをで]/;
const MONTH_IN_SENTENCE = /[はに、。].*?\d{1,2} ?月$/;
const INCOMPLETE_DATE = /(?:月|[A-Z][a-z]+,?|\d(?:st|nd|rd|th),?)$/;
const YEAR_OR_RANGE_END = /^(?:20\d\d\b(?![/.年-])|[~–]\s?\d)/;
const MIN_RUNNING_WORD_COUNT = 4;
const PREDICATE_LENGTH = 6;

const getLabel = (paragraph) => parseLabel(splitMarker(paragraph.text).body);
const isDatedRow = (paragraph) => Boolean(paragraph.lines[0].dateCell);

function standsAlone({ text }) {
  return SALUTATION.test(text) || isBareLabel(text) || DATED_BYLINE.test(text);
}

function breaksInsideBrackets({ text, nextText }) {
  return hasUnclosedBracket(text) && /^[^(]*[)」]/.test(nextText);
}

function breaksInsideDate({ line, text, nextText }) {
  if (line.dateCell?.isAlone) return YEAR_OR_RANGE_END.test(nextText) || /[~–-]$/.test(text);
  return /^\d{1,2} ?日/.test(nextText) && MONTH_IN_SENTENCE.test(text);
}

function breaksBetweenItems({ text, nextText }) {
  if (SENTENCE_END.test(text) || splitMarker(nextText).marker || /^[【〈《≪<[]/.test(nextText))
    return true;
  return (
    parseLabel(nextText) !== null || (/^[\d\s]+$/.test(nextText) && !INCOMPLETE_DATE.test(text))
  );
}

function startsMidPhrase({ nextText }) {
  return DEPENDENT_START.test(nextText);
}

function separatesDatedRows({ paragraph, nextLine }) {
  return isDatedRow(paragraph) && Boolean(nextLine.dateCell);
}

function endsMidPhrase({ text }) {
  return OPEN_END.test(text);
}

/** "水筒、お弁" above "当". */
function breaksInsideSupplyName({ text, nextText }) {
  const lastItem = /[、/・]([^、/・]{1,12})$/.exec(text)?.[1];
  if (!lastItem || isKnownSupply(lastItem)) return false;
  const [nextItem] = nextText.split(/[、/・]/);
  return isKnownSupply(lastItem + nextItem) && (!isKnownSupply(nextItem) || nextItem.length === 1);
}

function startsSentence({ text, nextText }) {
  return (
    SENTENCE_START.test(nextText) || (/^[A-Z][a-z]+ [a-z]/.test(nextText) && / 20\d\d$/.test(text))
  );
}

function continuesJapaneseClause({ paragraph, text, nextLine, nextText }) {
  if (nextLine.dateCell || !UNFINISHED_CLAUSE.test(text) || getLabel(paragraph)) return false;
  return (
    !isSentence(text.slice(-PREDICATE_LENGTH)) && (isSentence(nextText) || nextText.includes('、'))
  );
}

function continuesEnglishClause({ paragraph, text, nextText }) {
  if (!LOWERCASE_WORD.test(nextText)) return false;
  return (
    isDatedRow(paragraph) ||
    isSentence(text) ||
    (countWords(text) >= MIN_RUNNING_WORD_COUNT && !isKnownSupply(text))
  );
}

// The first rule that applies decides, whatever the width of the line.
const WORDING_RULES = [
  { applies: standsAlone, isWrap: false },
  { applies: breaksInsideBrackets, isWrap: true },
  { applies: breaksInsideDate, isWrap: true },
  { applies: breaksBetweenItems, isWrap: false },
  { applies: startsMidPhrase, isWrap: true },
  { applies: separatesDatedRows, isWrap: false },
  { applies: endsMidPhrase, isWrap: true },
  { applies: breaksInsideSupplyName, isWrap: true },
  { applies: startsSentence, isWrap: false },
  { applies: continuesJapaneseClause, isWrap: true },
  { applies: continuesEnglishClause, isWrap: true },
];

function continuesSupplyList({ text, nextLine, nextText }) {
  if (nextLine.dateCell || isSentence(nextText) || JAPANESE_CLAUSE.test(nextText)) return false;
  if (/^[A-Z][a-z]+(?: |$)/.test(nextText)) return nextText.includes(',');
  return /[、,・/]|^\(/.test(nextText) || !isKnownSupply(text);
}

/** A line that fills its column is wrapped if it is prose, or a list of supplies. */
function continuesFullLine(lineBreak) {
  const { paragraph, text, nextLine, nextText } = lineBreak;
  if (/^[a-z]/.test(nextText)) return PROSE_WORD.test(text) || !isKnownSupply(text);
  const label = getLabel(paragraph);
  if (label?.role === 'supplies') return continuesSupplyList(lineBreak);
  if (label || nextLine.dateCell || isDatedRow(paragraph)) {
    return isSentence(text) || (/[^ぁ-ゖ][をがは]/.test(text) && isSentence(nextText));
  }
  const recentText = (paragraph.lines.at(-2)?.text ?? '') + text;
  return (
    PROSE_WORD.test(recentText) &&
    (isSentence(recentText) || isSentence(nextText) || /。|[a-z][,.]/.test(text + nextText))
  );
}

/** Whether `rows[index]`, the last line of `paragraph` so far, continues in the next row. */
export function isWrapped(rows, index, paragraph) {
  const [line, nextLine] = [rows[index], rows[index + 1]];
  if (line.isTableRow || nextLine.isTableRow || !isDirectlyBelow(line, nextLine)) return false;
  const lineBreak = { paragraph, line, nextLine, text: line.text, nextText: nextLine.text };
  const rule = WORDING_RULES.find(({ applies }) => applies(lineBreak));
  return rule ? rule.isWrap : isFullLine(rows, index) && continuesFullLine(lineBreak);
}
