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
  RAIN_WORD,
  SUPPLY_NAME,
} from '../vocabulary';

const MAX_HEADING_WIDTH = 64;
const LARGE_TEXT_RATIO = 1.12;
const HEADING_MARKER = /[■◆◇◎★☆▼#]/;
const NUMBERED_FIELD = /^\(?(\d)[.)、]?\s?([^\s\d:]{2,8}(?=[\s:]+\S)|[^\s\d:]{2,3}$)/;
const FURTHER_DATE_PREFIX = /^(?:第?\d[回日]目?|(?:day|session) \d|and|or)?[\s:]*$/i;
const LIST_MARKER = /[・•□☐-]/;
const NON_HEADING = /^[(\d\s:~-]+\)?$|^\(.*\)$|\d ?円| ・|[$£]\d/;
const ORGANIZATION_SUFFIX = /(?:父母の|保護者|後援|育成|子ども|自治|町内|教育委員)会$/;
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

function hasHeadingCue({ text, marker, sizeRatio }) {
  return (
    sizeRatio > LARGE_TEXT_RATIO ||
    HEADING_MARKER.test(marker) ||
    BRACKETED_HEADING.test(text) ||
    NOTICE_SUFFIX.test(removeParentheses(text)) ||
    GENERIC_HEADING.test(text)
  );
}

const getMarkerKind = (marker) => marker.replace(/\d+/, '0');

function continuesSupplyList(statement, list, nextStatement) {
  const { text, marker, isSentence, label, dateGroups } = statement;
  if (label || isSentence || marker === '※' || dateGroups.some((group) => !isBareGroup(group)))
    return false;
  if (list.itemMarker)
    return (
      getMarkerKind(marker) === list.itemMarker ||
      (!marker && !hasHeadingCue(statement) && isSupplyList(text))
    );
  if (list.isEmpty) return !NOTICE_SUFFIX.test(text);
  if (hasHeadingCue(statement) || BOILERPLATE.test(text)) return false;
  if (isSupplyList(text)) return true;
  const headsNextStatement =
    nextStatement &&
    !nextStatement.marker &&
    !SUPPLY_NAME.test(removeParentheses(nextStatement.text));
  return (
    list.isVertical &&
    !marker &&
    !EVENT_NAME.test(text) &&
    !headsNextStatement &&
    !statement.paragraph.lines[0].followsBlankLine
  );
}

/** A value may go on with a further date, or with the next item of a numbered list. */
function continuesValue(
  { label, text, marker, isSentence, dateGroups, startsParagraph },
  previous,
) {
  if (label || isSentence || !previous?.label || !startsParagraph) return false;
  if (previous.label.role === 'other')
    return (
      marker !== '' &&
      dateGroups.length === 0 &&
      previous.label.isInherited &&
      getMarkerKind(marker) === getMarkerKind(previous.marker)
    );
  return (
    previous.label.role === 'date' &&
    dateGroups.length > 0 &&
    FURTHER_DATE_PREFIX.test(text.slice(0, dateGroups[0].start)) &&
    !EVENT_NAME.test(text) &&
    !RAIN_WORD.test(text)
  );
}

/** Gives a label's role to the lines that hold or continue its value. */
export function markLabelValues(statements) {
  let list = null;
  statements.forEach((statement, index) => {
    const previous = statements[index - 1];
    if (list && continuesSupplyList(statement, list, statements[index + 1])) {
      if (list.isEmpty) list.itemMarker = getMarkerKind(statement.marker);
      list.isEmpty = false;
      Object.assign(statement, {
        label: list.label,
        dateGroups: [],
        isListItem: true,
        monthHeading: null,
      });
      return;
    }
    // A sentence may introduce the items: 次のものを用意してください。
    if (list?.isEmpty && statement.isSentence && !statement.label && previous.label) return;
    const announcesList =
      statement.isSentence &&
      /(?:次|以下|下記)の(?:もの|物|書類|品)|the following|(?:bring|need|pack|send in):$/i.test(
        statement.text,
      ) &&
      /持|用意|準備|提出|bring|need|pack|send/i.test(statement.text);
    if (statement.label?.role === 'supplies' || announcesList) {
      const isEmpty = announcesList || statement.text === '';
      list = {
        label: statement.label ?? { role: 'supplies', name: '' },
        isEmpty,
        isVertical: isEmpty,
        itemMarker: /^[•□・]/.exec(statement.text)?.[0],
      };
      return;
    }
    list = null;
    const isValue =
      previous?.label && previous.text === '' && !statement.label && !statement.monthHeading;
    if (isValue ? previous.label.role !== 'title' : continuesValue(statement, previous))
      statement.label = { ...previous.label, isInherited: true };
  });
}

/** An item numbered in sequence with 日時 or 場所 is a field too, even if its label is unknown. */
export function markNumberedFields(statements) {
  let nextNumber = null;
  for (const statement of statements.filter(({ startsParagraph }) => startsParagraph)) {
    const match = NUMBERED_FIELD.exec(statement.paragraph.text);
    if (!match) continue;
    if (
      !statement.label &&
      Number(match[1]) === nextNumber &&
      statement.dateGroups.every(isBareGroup)
    ) {
      Object.assign(statement, { label: { role: 'other', name: match[2] }, dateGroups: [] });
    }
    nextNumber = statement.label ? Number(match[1]) + 1 : null;
  }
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
      const isOtherLine =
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
