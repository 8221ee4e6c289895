import { isBareGroup } from '../dates/findDateGroups';
import { isKnownSupply, isSupplyList, splitSupplyList } from '../supplies/splitSupplyList';
import { getMarkerKind } from '../text/labels';
import { BOILERPLATE, EVENT_NAME, NOTICE_SUFFIX } from '../vocabulary';
import { hasHeadingCue } from './headings';

const LIST_REFERENCE =
  /(?:次|以下|下記)の(?:もの|物|書類|品)|the following|(?::|\b(?:bring|need|pack))$/i;
const REQUEST_WORD = /持|用意|準備|提出|\b(?:bring|need|pack|send)\b/i;
const NAMED_LIST =
  /^[【〈《≪<[]?([^:、,]{2,24}?)(?:の日| kit| gear)? ?(?:[:\t→⇒】〉》≫>\]]|\.{2,}|・{2,}| [-–] |(?<=[^ -~] )|$) ?(.*)$/;

/** Returns the list that a supplies label, or a sentence such as 次のものを用意してください, opens. */
function openList({ label, text, isSentence }) {
  const announcesList = isSentence && LIST_REFERENCE.test(text) && REQUEST_WORD.test(text);
  if (label?.role !== 'supplies' && !announcesList) return null;
  const isEmpty = announcesList || text === '';
  return {
    label: label ?? { role: 'supplies', name: '' },
    isEmpty,
    hasOneItemPerLine: isEmpty,
    markerKind: /^[•□・]/.exec(text)?.[0],
  };
}

function canBeItem({ text, marker, isSentence, label, dateGroups }) {
  const isClause = isSentence && !(text.endsWith('です') && isSupplyList(text));
  return !label && !isClause && marker !== '※' && dateGroups.every(isBareGroup);
}

/** An unknown word is an item unless it heads the text below it. */
function isUnknownItem({ text, marker, next, paragraph }) {
  const isFollowedByItem =
    next &&
    (isKnownSupply(next.text) || (canBeItem(next) && next.next && isKnownSupply(next.next.text)));
  const headsNext = next && !next.marker && !isFollowedByItem && !next.label;
  return !marker && !headsNext && !EVENT_NAME.test(text) && !paragraph.lines[0].followsBlankLine;
}

function isItem(statement, list) {
  const { text, marker } = statement;
  if (!canBeItem(statement)) return false;
  if (list.markerKind && marker) return getMarkerKind(marker) === list.markerKind;
  if (list.isEmpty) return !NOTICE_SUFFIX.test(text);
  if (hasHeadingCue(statement) || BOILERPLATE.test(text)) return false;
  return (
    isSupplyList(text) || (list.hasOneItemPerLine && !list.markerKind && isUnknownItem(statement))
  );
}

/** Under a supplies label, a row may say what to bring on one day: "13日(火) 体操服". */
function isDatedItem({ text, label, isSentence, dateGroups }) {
  if (label || isSentence || dateGroups.length !== 1) return false;
  const rest = text.slice(dateGroups[0].end);
  return !EVENT_NAME.test(rest) && (isSupplyList(rest) || rest.startsWith('):'));
}

function addItem(statement, list) {
  if (list.isEmpty && splitSupplyList(statement.text).length > 0) {
    Object.assign(list, { isEmpty: false, markerKind: getMarkerKind(statement.marker) });
  }
  Object.assign(statement, {
    label: list.label,
    dateGroups: [],
    isListItem: true,
    monthHeading: null,
  });
}

/** Labels a line that names its own event, as in "遠足:水筒、帽子". Returns whether it does. */
function markNamedList(statement, isInList) {
  const { text, label, isSentence, dateGroups } = statement;
  if (label || isSentence || dateGroups.length > 0) return false;
  // Outside a list, "運動会 出欠票" is the title of a form.
  const match = (isInList || /[:、,・.–-]/.test(text)) && NAMED_LIST.exec(text);
  if (!match || !EVENT_NAME.test(match[1]) || isKnownSupply(match[1])) return false;
  // A name alone is a subheading of the list that it interrupts.
  const isList =
    match[2] === ''
      ? isInList && statement.next && canBeItem(statement.next) && isSupplyList(statement.next.text)
      : isSupplyList(match[2]) || (isInList && text.includes(':'));
  if (!isList) return false;
  Object.assign(statement, {
    label: { role: 'supplies', name: '', subject: match[1] },
    text: match[2],
  });
  return true;
}

/** Gives a supplies label to the lines that continue its list. */
export function markSupplyLists(statements) {
  let list = null;
  for (const statement of statements) {
    const introducesItems =
      list?.isEmpty && statement.isSentence && !statement.label && statement.previous.label;
    if (markNamedList(statement, list !== null)) list = openList(statement);
    else if (list && isItem(statement, list)) addItem(statement, list);
    else if (list && isDatedItem(statement)) statement.label = { ...list.label };
    else if (!introducesItems) list = openList(statement);
  }
}
