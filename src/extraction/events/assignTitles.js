import { containsJapanese } from '../text/patterns';
import { containsKey, createTitleKey } from '../titles/compareTitles';
import { isPlace, readRowTitle } from '../titles/rowTitle';
import { readSentenceTitle } from '../titles/sentenceTitle';
import { DEADLINE_NAME, DEADLINE_WORD, EVENT_NAME, GENERIC_HEADING } from '../vocabulary';
import { findContextTitle, isNearHeading, takeTitleFromNextLine } from './contextTitle';
import { createTitle, TITLE_SOURCE } from './title';

const ROW_START = /^\uE001(?: ?\([^()]*\))?(?:\t| ?[-–:] ?| (?![a-zにはのかまよ]))/;
const DEADLINE_ACTION = /提出|申し?込み?|回答|支払い?|日|date|by/gi;
const DEADLINE_SUFFIXES = { ja: '締切', en: 'deadline' };

function isOnlyMention({ statement, role }) {
  return statement.section.mentionCounts[role] === 1;
}

function readOwnRowTitle({ text, statement: { label, isSentence } }) {
  if (label && !['title', 'other'].includes(label.role) && !EVENT_NAME.test(text)) return null;
  if (isSentence && !ROW_START.test(text)) return null;
  const title = readRowTitle(text);
  return title && (EVENT_NAME.test(title) || !GENERIC_HEADING.test(title)) ? title : null;
}

/** "締切" or "申込" alone does not say what is due. */
function isBareDeadline(title) {
  return title.replace(DEADLINE_WORD, '').replace(DEADLINE_ACTION, '').trim() === '';
}

function isNoteUnderHeading(mention, rowTitle) {
  const { section, previous, isTableRow } = mention.statement;
  if (mention.role !== 'event' || !section.title || isTableRow || EVENT_NAME.test(rowTitle))
    return false;
  if (isPlace(rowTitle)) return section.isEventName || previous === section.heading;
  return section.isEventName && previous === section.heading && isOnlyMention(mention);
}

function maskDates({ text, dateGroups }) {
  return dateGroups.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}\uE001${result.slice(end)}`,
    text,
  );
}

function chooseSentenceTitle(mention) {
  const { statement } = mention;
  const { section } = statement;
  const isDeadline = mention.role === 'deadline';
  const name =
    readSentenceTitle(mention.text, isDeadline) ??
    (statement.dateGroups.length > 1 ? readSentenceTitle(maskDates(statement), isDeadline) : null);
  if (!name) return findContextTitle(mention);
  if (!isDeadline && section.isEventName) {
    const isNamedByHeading = containsKey(createTitleKey(section.title), createTitleKey(name.text));
    const isExplainedByHeading =
      name.isGeneric && isOnlyMention(mention) && isNearHeading(statement);
    if (isNamedByHeading || isExplainedByHeading)
      return createTitle(section.title, TITLE_SOURCE.heading);
  }
  if (name.isCertain && !name.isBare) return createTitle(name.text, TITLE_SOURCE.sentence);
  const prefersContext = name.isBare || (section.title && isOnlyMention(mention));
  return (
    (prefersContext && findContextTitle(mention)) || createTitle(name.text, TITLE_SOURCE.context)
  );
}

/** A deadline that borrows an event's name must not look like the event itself. */
function qualifyDeadlineTitle(title, ownWords) {
  if (ownWords) return createTitle(`${title?.text ?? ''} ${ownWords}`.trim(), TITLE_SOURCE.context);
  if (
    !title ||
    !EVENT_NAME.test(title.text) ||
    DEADLINE_NAME.test(title.text) ||
    DEADLINE_WORD.test(title.text)
  )
    return title;
  return {
    ...title,
    text: `${title.text} ${DEADLINE_SUFFIXES[containsJapanese(title.text) ? 'ja' : 'en']}`,
  };
}

function chooseTitle(mention) {
  const { label, isSentence, isTableRow, dateGroups } = mention.statement;
  const rowTitle = readOwnRowTitle(mention);
  if (rowTitle && !isBareDeadline(rowTitle) && !isNoteUnderHeading(mention, rowTitle))
    return createTitle(rowTitle, TITLE_SOURCE.row);
  if (mention.role === 'deadline') {
    return isSentence
      ? qualifyDeadlineTitle(chooseSentenceTitle(mention))
      : qualifyDeadlineTitle(findContextTitle(mention), rowTitle ?? label?.name);
  }
  if (isSentence) return chooseSentenceTitle(mention);
  if (label) return findContextTitle(mention);
  const isEmptyRow = isTableRow || dateGroups.length > 1;
  if (isEmptyRow) return null;
  // In a schedule of days, a day with nothing beside or below it is empty.
  const isScheduleDay =
    dateGroups[0].tokens[0].month === null && !mention.statement.section.isEventName;
  return (
    takeTitleFromNextLine(mention) ??
    (isScheduleDay && mention.statement.previous !== mention.statement.section.heading
      ? null
      : findContextTitle(mention))
  );
}

/** Sets `title` on each mention: from its own row or sentence, or else from what surrounds it. */
export function assignTitles(mentions) {
  for (const mention of mentions) {
    if (mention.role === 'rainDate' || mention.role === 'cancelled') continue;
    mention.title = chooseTitle(mention);
    mention.titleKey = mention.title && createTitleKey(mention.title.text);
  }
}
