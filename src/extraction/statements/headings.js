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
const HEADING_MARKER = /[■◆◇◎★☆▼#]/;
const LIST_MARKER = /[・•□☐-]/;
const NON_HEADING =
  /^[(\d\s:~-]+\)?$|^\(.*\)$|^(?:(?:[日月火水木金土]|[A-Z][a-z]{2}) ){3}|[、,]$|\d ?円| ・|[$£]\d/;
const ORGANIZATION_SUFFIX = /(?:父母の|保護者|後援|育成|子ども|自治|町内|教育委員)会$/;
const CAPITALIZED_HEADING = /^[A-Z]{3}[A-Z\d '&!-]{4,}$/;
const TIME_LINE = /^\d{1,2}[:.時][\d\s:.~–時分apm-]+$/i;
const BRACKETED_HEADING = /^[【〈《≪<[].*[】〉》≫>\]]$/;

export function markMonthHeadings(statements) {
  for (const statement of statements) {
    const { text, isSentence, dateGroups, isTableRow } = statement;
    const isMasthead = MASTHEAD_WORD.test(text);
    const hasDate = dateGroups.some((group) => !isBareGroup(group));
    if (
      isSentence ||
      isTableRow ||
      (hasDate && !/月号/.test(text)) ||
      measureTextWidth(text) > MAX_HEADING_WIDTH
    )
      continue;
    const heading = parseMonthHeading(text);
    if (
      !heading ||
      (EVENT_NAME.test(text) &&
        !isMasthead &&
        !GENERIC_HEADING.test(text) &&
        !/予定|行事/.test(text))
    )
      continue;
    Object.assign(statement, { monthHeading: heading, isMasthead });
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

/** Marks the lines that start a section. */
export function markHeadings(statements) {
  let plainLineCount = 0;
  for (const statement of statements) {
    const { text, marker, next } = statement;
    if (!canBeHeading(statement)) {
      plainLineCount = 0;
    } else if (hasHeadingCue(statement)) {
      statement.isHeading = true;
      plainLineCount = 0;
    } else if (!statement.isSentence) {
      // Without a cue, only what follows tells a heading from an item of a list or a table.
      const headsText =
        next &&
        (next.isSentence || next.label || next.dateGroups.length > 0) &&
        (!LIST_MARKER.test(marker) || next.marker !== marker);
      const isEventName = EVENT_NAME.test(text.replace(ORGANIZATION_SUFFIX, ''));
      const isVenue = TIME_LINE.test(statement.previous?.text);
      const isOtherLine =
        isVenue ||
        PLACE.test(text) ||
        BOILERPLATE.test(text) ||
        ((/[、,]/.test(text) || marker) && isSupplyList(text));
      statement.isHeading = isEventName
        ? headsText || !LIST_MARKER.test(marker)
        : headsText &&
          !isOtherLine &&
          (plainLineCount < 2 || statement.paragraph.lines[0].followsBlankLine);
      if (!BOILERPLATE.test(text)) plainLineCount += 1;
    }
  }
}
