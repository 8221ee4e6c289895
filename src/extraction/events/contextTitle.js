import { isPlace, readRowTitle } from '../titles/rowTitle';
import { readSentenceTitle } from '../titles/sentenceTitle';
import { BOILERPLATE, EVENT_NAME, GENERIC_HEADING } from '../vocabulary';
import { createTitle, TITLE_SOURCE } from './title';

const MAX_LOOKBACK_SECTION_COUNT = 6;
const MAX_LOOKBACK_STATEMENT_COUNT = 8;
const PAST_REPORT = /(?<!計画し|企画し|ことになり)ました$|でした$|\b(?:thank|was|were|last)\b/i;
const MAX_HEADING_DISTANCE = 3;

export function isNearHeading({ index, section }) {
  return section.heading !== null && index - section.heading.index <= MAX_HEADING_DISTANCE;
}

/** Finds the event in the sentences before a date: "遠足を行います。日時は5月20日です。" */
function findNameInPrecedingSentences({ statement, role }) {
  let other = statement.previous;
  for (
    let count = 0;
    other?.section === statement.section && count < MAX_LOOKBACK_STATEMENT_COUNT;
    count += 1
  ) {
    if (other.dateGroups.length > 0 && other.paragraph !== statement.paragraph) return null;
    const isCandidate = other.isSentence && !other.label && !PAST_REPORT.test(other.text);
    const name = isCandidate && readSentenceTitle(other.text, role === 'deadline');
    if (
      name &&
      ((name.isCertain && !name.isBare) ||
        (name.isLesson && other.paragraph === statement.paragraph))
    )
      return name.text;
    other = other.previous;
  }
  return null;
}

/** Finds the event in an undated sentence of the same paragraph, just before or after the date. */
export function findNameInParagraph({ previous, next, paragraph }) {
  for (const other of [previous, previous?.previous, next]) {
    if (
      other?.paragraph !== paragraph ||
      other.dateGroups.length > 0 ||
      PAST_REPORT.test(other.text)
    )
      continue;
    const name = other.isSentence && readSentenceTitle(other.text);
    if (name?.isCertain && !name.isBare) return name.text;
  }
  return null;
}

/** Finds the heading of the notice that a field such as 日時 belongs to, past its subheadings. */
function findNoticeTitle(section) {
  let other = section;
  for (let count = 0; other && count < MAX_LOOKBACK_SECTION_COUNT; count += 1) {
    const hasOwnEvent = other.mentions.some(
      ({ statement, role }) => role === 'event' && !statement.isSentence,
    );
    if (other !== section && hasOwnEvent) return null;
    if (other.isEventName || other.isNotice) return other.title;
    other = other.previous;
  }
  return null;
}

/** Returns the title that a date takes from the headings and sentences before it, or null. */
export function findContextTitle(mention) {
  const { statement } = mention;
  const { section } = statement;
  if (section.heading?.isTaken && !statement.isSentence && !statement.label) return null;
  if (section.isEventName || section.isNotice) {
    return createTitle(
      section.title,
      statement.isSentence ? TITLE_SOURCE.context : TITLE_SOURCE.heading,
    );
  }
  const text = statement.isSentence
    ? (isNearHeading(statement) && section.title) ||
      findNameInPrecedingSentences(mention) ||
      section.title ||
      findNoticeTitle(section)
    : (statement.previous === section.heading && !statement.label && section.title) ||
      findNoticeTitle(section) ||
      findNameInPrecedingSentences(mention) ||
      section.title;
  return createTitle(text, TITLE_SOURCE.context);
}

/**
 * A date alone on its line belongs to the heading above it, or else to the line below it. Returns
 * the title in the line below, and marks that line as taken.
 */
export function takeTitleFromNextLine(mention) {
  const { previous, next, section } = mention.statement;
  const isSiblingItem = Boolean(next?.marker) && next.marker === previous?.marker;
  const hasEventAbove =
    previous?.isHeading &&
    !previous.isTaken &&
    section.isEventName &&
    !(isSiblingItem && section.previous.hasTitlesBelowDates);
  if (
    !next ||
    hasEventAbove ||
    (next.label && next.label.role !== 'title') ||
    next.monthHeading ||
    next.dateGroups.length > 0
  )
    return null;
  const text = !next.isSentence && !BOILERPLATE.test(next.text) && readRowTitle(next.text);
  const continuesList = section.hasTitlesBelowDates || !section.title;
  if (
    !text ||
    GENERIC_HEADING.test(text) ||
    !(continuesList || next.label || EVENT_NAME.test(text))
  )
    return null;
  if (isPlace(text) && !section.hasTitlesBelowDates) return null;
  next.isTaken = true;
  next.section.hasTitlesBelowDates = true;
  if (next.section !== section) next.section.mentions.unshift(mention);
  return createTitle(text, TITLE_SOURCE.row);
}
