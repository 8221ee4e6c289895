import { isBareGroup } from '../dates/findDateGroups';
import { parseMonthHeading } from '../dates/monthHeading';
import { isSupplyList } from '../supplies/splitSupplyList';
import { removeParentheses } from '../text/brackets';
import { measureTextWidth } from '../text/patterns';
import { findTimes } from '../times/findTimes';
import {
  BOILERPLATE,
  EVENT_NAME,
  GENERIC_HEADING,
  MASTHEAD_WORD,
  NOTICE_SUFFIX,
  PLACE,
} from '../vocabulary';

const MAX_HEADING_WIDTH = 64;
const LARGE_TEXT_RATIO = 1.12;
const MIN_LIST_LENGTH = 2;
const HEADING_MARKER = /[■◆◇◎★☆▼#]/;
const LIST_MARKER = /[・•□☐-]/;
const NON_HEADING =
  /^[(\d\s:~-]+\)?$|^\(.*\)$|^(?:(?:[日月火水木金土]|[A-Z][a-z]{2}) ){3}|[、,]$|\d ?円| ・|[$£]\d/;
const ORGANIZATION_SUFFIX = /(?:父母の|保護者|後援|育成|子ども|自治|町内|教育委員)会$/;
const CAPITALIZED_HEADING = /^[A-Z]{3}[A-Z\d '&!-]{4,}$/;
const TIME_LINE = /^\d{1,2}[:.時][\d\s:.~–時分apm-]+$/i;
const BRACKETED_HEADING = /^[【〈《≪<[].*[】〉》≫>\]]$/;

function readMonthHeading({ text, isSentence, dateGroups, isTableRow }) {
  if (isSentence || isTableRow || measureTextWidth(text) > MAX_HEADING_WIDTH) return null;
  if (!dateGroups.every(isBareGroup) && !text.includes('月号')) return null;
  const heading = parseMonthHeading(text);
  // "March Book Fair" names an event, not the month of the rows below.
  const namesEvent =
    heading &&
    EVENT_NAME.test(text) &&
    !/予定|行事/.test(text) &&
    !MASTHEAD_WORD.test(text) &&
    !GENERIC_HEADING.test(text);
  return namesEvent ? null : heading;
}

export function markMonthHeadings(statements) {
  for (const statement of statements) {
    statement.monthHeading = readMonthHeading(statement);
    statement.isMasthead = statement.monthHeading !== null && MASTHEAD_WORD.test(statement.text);
  }
}

export function hasHeadingCue({ text, marker, sizeRatio }) {
  return (
    sizeRatio > LARGE_TEXT_RATIO ||
    HEADING_MARKER.test(marker) ||
    BRACKETED_HEADING.test(text) ||
    (CAPITALIZED_HEADING.test(text) && !marker) ||
    NOTICE_SUFFIX.test(removeParentheses(text)) ||
    GENERIC_HEADING.test(text)
  );
}

function canBeHeading(statement) {
  const { text, label, dateGroups, marker, isTableRow, startsParagraph, paragraph, next } =
    statement;
  if (label || isTableRow || dateGroups.length > 0 || marker === '※') return false;
  const fillsParagraph = startsParagraph && next?.startsParagraph !== false;
  if (!fillsParagraph || text.length < 2 || measureTextWidth(text) > MAX_HEADING_WIDTH)
    return false;
  return !NON_HEADING.test(text) && !/[。.]$/.test(paragraph.text) && findTimes(text).length === 0;
}

function introducesText({ marker, next }) {
  if (!next || (LIST_MARKER.test(marker) && next.marker === marker)) return false;
  return next.isSentence || next.label !== null || next.dateGroups.length > 0;
}

function isDetailLine({ text, marker, previous }) {
  const isVenue = PLACE.test(text) || TIME_LINE.test(previous?.text);
  return (
    isVenue ||
    BOILERPLATE.test(text) ||
    ((marker !== '' || /[、,]/.test(text)) && isSupplyList(text))
  );
}

/** Without a cue, only its neighbors tell a heading from an item of a list or a table. */
function isPlainHeading(statement, precedingPlainLineCount) {
  const { text, marker, paragraph } = statement;
  if (EVENT_NAME.test(text.replace(ORGANIZATION_SUFFIX, '')))
    return !LIST_MARKER.test(marker) || introducesText(statement);
  const endsList =
    precedingPlainLineCount >= MIN_LIST_LENGTH && !paragraph.lines[0].followsBlankLine;
  return !endsList && introducesText(statement) && !isDetailLine(statement);
}

/** Marks the lines that start a section. */
export function markHeadings(statements) {
  let plainLineCount = 0;
  for (const statement of statements) {
    const isEligible = canBeHeading(statement);
    if (!isEligible || hasHeadingCue(statement)) {
      statement.isHeading = isEligible;
      plainLineCount = 0;
    } else if (!statement.isSentence) {
      statement.isHeading = isPlainHeading(statement, plainLineCount);
      if (!BOILERPLATE.test(statement.text)) plainLineCount += 1;
    }
  }
}
