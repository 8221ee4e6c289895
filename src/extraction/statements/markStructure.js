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
  SUPPLY_NAME,
} from '../vocabulary';

const MAX_HEADING_WIDTH = 64;
const LARGE_TEXT_RATIO = 1.12;
const HEADING_MARKER = /[■◆◇◎★☆▼#]/;
const BRACKETED_HEADING = /^[【〈《≪<[].*[】〉》≫>\]]$/;

function isStandalone(statement, statements) {
  return statement.startsParagraph && statements[statement.index + 1]?.startsParagraph !== false;
}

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
    NOTICE_SUFFIX.test(text) ||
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
    if (isValue && previous.label.role !== 'title') statement.label = previous.label;
  });
}

/** Marks the lines that start a section. */
export function markHeadings(statements) {
  for (const statement of statements) {
    const { text, label, isSentence, dateGroups, marker, isTableRow } = statement;
    if (
      label ||
      isTableRow ||
      dateGroups.length > 0 ||
      marker === '※' ||
      !isStandalone(statement, statements)
    )
      continue;
    if (
      text.length < 2 ||
      measureTextWidth(text) > MAX_HEADING_WIDTH ||
      /^[(\d\s:~-]+\)?$|^\(.*\)$|\d円|[$£]\d/.test(text)
    )
      continue;
    const hasCue = hasHeadingCue(statement);
    const endsWithStop = /[。.]$/.test(statement.paragraph.text);
    if (endsWithStop || (isSentence && !hasCue) || findTimes(text).length > 0) continue;
    if (
      !hasCue &&
      (PLACE.test(text) ||
        (isSupplyList(text) && !EVENT_NAME.test(text) && (marker || /[、,]/.test(text))))
    )
      continue;
    statement.isHeading =
      hasCue ||
      !BOILERPLATE.test(text) ||
      EVENT_NAME.test(text.replace(/(?:父母の|保護者|委員)会$/, ''));
  }
}
