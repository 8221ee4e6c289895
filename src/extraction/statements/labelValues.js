import { isBareGroup } from '../dates/findDateGroups';
import { isKnownSupply, isSupplyList, splitSupplyList } from '../supplies/splitSupplyList';
import { BOILERPLATE, EVENT_NAME, NOTICE_SUFFIX, RAIN_WORD } from '../vocabulary';
import { hasHeadingCue } from './headings';

const NUMBERED_FIELD = /^\(?(\d)[.)、]?\s?([^\s\d:]{2,8}(?=[\s:]+\S)|[^\s\d:]{2,3}$)/;
const FURTHER_DATE_PREFIX = /^(?:第?\d[回日]目?|(?:day|session) \d|and|or)?[\s:]*$/i;

const getMarkerKind = (marker) => marker.replace(/\d+/, '0');

function continuesSupplyList(statement, list, nextStatement) {
  const { text, marker, isSentence, label, dateGroups } = statement;
  const isClause = isSentence && !(text.endsWith('です') && isSupplyList(text));
  if (label || isClause || marker === '※' || dateGroups.some((group) => !isBareGroup(group)))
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
    nextStatement && !nextStatement.marker && !isKnownSupply(nextStatement.text);
  return (
    list.isVertical &&
    !marker &&
    !EVENT_NAME.test(text) &&
    !headsNextStatement &&
    !statement.paragraph.lines[0].followsBlankLine
  );
}

/** Under a supplies label, a row may say what to bring on one day: "13日(火) 体操服". */
function isDatedSupplyList({ text, label, isSentence, dateGroups }) {
  if (label || isSentence || dateGroups.length !== 1) return false;
  const rest = text.slice(dateGroups[0].end);
  return !EVENT_NAME.test(rest) && (isSupplyList(rest) || rest.startsWith('):'));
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
      if (list.isEmpty && splitSupplyList(statement.text).length > 0)
        Object.assign(list, { isEmpty: false, itemMarker: getMarkerKind(statement.marker) });
      Object.assign(statement, {
        label: list.label,
        dateGroups: [],
        isListItem: true,
        monthHeading: null,
      });
      return;
    }
    if (list && isDatedSupplyList(statement)) {
      statement.label = { ...list.label };
      return;
    }
    // A sentence may introduce the items: 次のものを用意してください。
    if (list?.isEmpty && statement.isSentence && !statement.label && previous.label) return;
    const announcesList =
      statement.isSentence &&
      /(?:次|以下|下記)の(?:もの|物|書類|品)|the following|\b(?:bring|need|pack|send in)\b[^:]{0,30}:$/i.test(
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
