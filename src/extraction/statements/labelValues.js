import { isBareGroup } from '../dates/findDateGroups';
import { getMarkerKind } from '../text/labels';
import { EVENT_NAME, RAIN_WORD } from '../vocabulary';

const NUMBERED_FIELD = /^\(?(\d)[.)、]?\s?([^\s\d:]{2,8}(?=[\s:]+\S)|[^\s\d:]{2,3}$)/;
const FURTHER_DATE_PREFIX = /^(?:第?\d[回日]目?|(?:day|session) \d|and|or)?[\s:]*$/i;

function isFurtherItem({ marker, dateGroups, previous }) {
  return (
    marker !== '' &&
    dateGroups.length === 0 &&
    previous.label.isInherited &&
    getMarkerKind(marker) === getMarkerKind(previous.marker)
  );
}

function isFurtherDate({ text, dateGroups }) {
  return (
    dateGroups.length > 0 &&
    FURTHER_DATE_PREFIX.test(text.slice(0, dateGroups[0].start)) &&
    !EVENT_NAME.test(text) &&
    !RAIN_WORD.test(text)
  );
}

function isValueOfPreviousLabel(statement) {
  const { label, text } = statement.previous;
  if (text === '')
    return !statement.monthHeading && label.role !== 'title' && label.role !== 'supplies';
  if (statement.isSentence || !statement.startsParagraph) return false;
  return label.role === 'other'
    ? isFurtherItem(statement)
    : label.role === 'date' && isFurtherDate(statement);
}

/** Gives a label such as 日時 or 場所 to the lines below it that hold or continue its value. */
export function markLabelValues(statements) {
  for (const statement of statements) {
    if (statement.label || !statement.previous?.label || !isValueOfPreviousLabel(statement))
      continue;
    statement.label = { ...statement.previous.label, isInherited: true };
  }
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
