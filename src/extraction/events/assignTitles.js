import { isSentence } from '../text/sentences';
import { cleanTitle } from '../titles/cleanTitle';
import { areKeysSimilar, createTitleKey } from '../titles/compareTitles';
import { readRowTitle } from '../titles/rowTitle';
import { readSentenceTitle } from '../titles/sentenceTitle';
import { BOILERPLATE, DEADLINE_WORD, EVENT_NAME, GENERIC_HEADING } from '../vocabulary';
import { DATE_MASK } from './readMentions';

const MAX_LOOKBACK_SECTION_COUNT = 6;
const MAX_LOOKBACK_SENTENCE_COUNT = 4;
const ROW_START = new RegExp(`^${DATE_MASK}(?:\\t| ?[-–:] ?| (?![a-z])(?![にはのかまよ]))`);

/** Where a title came from. When mentions merge, the higher source wins. */
export const TITLE_SOURCE = { context: 1, sentence: 2, heading: 3, row: 4 };

function createTitle(text, source) {
  return text ? { text, source } : null;
}

function readOwnRowTitle({ text, statement }) {
  if (
    statement.label &&
    statement.label.role !== 'title' &&
    statement.label.role !== 'other' &&
    !EVENT_NAME.test(text)
  )
    return null;
  if (statement.isSentence && !ROW_START.test(text)) return null;
  const title = readRowTitle(text);
  if (!title || (GENERIC_HEADING.test(title) && !EVENT_NAME.test(title))) return null;
  // "締切" or "Deadline" alone does not say what is due.
  return title
    .replace(DEADLINE_WORD, '')
    .replace(/提出|申し?込み?|日|date/gi, '')
    .trim() === ''
    ? null
    : title;
}

/** Finds the event in the sentences before a date: "遠足を行います。日時は5月20日です。" */
function findNameInPrecedingSentences({ statement, role }) {
  const sentences = statement.section.statements.filter(
    (other) => other.index < statement.index && other.isSentence && !other.label,
  );
  for (const sentence of sentences.slice(-MAX_LOOKBACK_SENTENCE_COUNT).reverse()) {
    const name =
      !/ました$/.test(sentence.text) && readSentenceTitle(sentence.text, role === 'deadline');
    if (name?.isCertain) return name.text;
  }
  return null;
}

/** Finds the heading of the notice that a field such as 日時 belongs to, past its subheadings. */
function findNoticeTitle(section) {
  const sections = [];
  for (
    let other = section;
    other && sections.length < MAX_LOOKBACK_SECTION_COUNT;
    other = other.previous
  ) {
    if (
      other !== section &&
      other.mentions.some(({ statement, role }) => role === 'event' && !statement.isSentence)
    )
      break;
    sections.push(other);
  }
  return sections.find(({ isEventName, isNotice }) => isEventName || isNotice)?.title ?? null;
}

/** A date alone on its line belongs to the heading above it, or else to the line below it. */
function readAdjacentTitle({ statement }, statements, claimedStatements) {
  const [previous, next] = [statements[statement.index - 1], statements[statement.index + 1]];
  const isFreeHeading = (other) =>
    other?.isHeading && other.section.title && !claimedStatements.has(other);
  const hasEventAbove = isFreeHeading(previous) && previous.section.isEventName;
  const isFreeLine =
    next &&
    !next.label &&
    next.dateGroups.length === 0 &&
    !next.monthHeading &&
    !isSentence(next.text);
  const nextTitle =
    isFreeLine && !hasEventAbove && !BOILERPLATE.test(next.text) && readRowTitle(next.text);
  const followsDatedPair = claimedStatements.has(previous) || !statement.section.title;
  if (
    !nextTitle ||
    GENERIC_HEADING.test(nextTitle) ||
    !(EVENT_NAME.test(nextTitle) || followsDatedPair)
  )
    return null;
  claimedStatements.add(next);
  return nextTitle;
}

function chooseSentenceTitle(mention) {
  const { section } = mention.statement;
  const isDeadline = mention.role === 'deadline';
  const name =
    readSentenceTitle(mention.text, isDeadline) ??
    (mention.statement.dateGroups.length > 1
      ? readSentenceTitle(mention.statement.text, isDeadline)
      : null);
  if (!name) return null;
  if (
    section.title &&
    !isDeadline &&
    areKeysSimilar(createTitleKey(section.title), createTitleKey(name.text))
  ) {
    return section.isEventName
      ? createTitle(section.title, TITLE_SOURCE.heading)
      : createTitle(name.text, TITLE_SOURCE.sentence);
  }
  const isOnlyDate = section.mentions.filter(({ role }) => role === mention.role).length === 1;
  if (name.isCertain) return createTitle(name.text, TITLE_SOURCE.sentence);
  return section.title && isOnlyDate ? null : createTitle(name.text, TITLE_SOURCE.context);
}

function chooseContextTitle(mention) {
  const { section, isSentence: isInSentence } = mention.statement;
  if (section.title && (section.isEventName || section.isNotice))
    return createTitle(section.title, isInSentence ? TITLE_SOURCE.context : TITLE_SOURCE.heading);
  const text = isInSentence
    ? (section.title ?? findNameInPrecedingSentences(mention) ?? findNoticeTitle(section))
    : (findNoticeTitle(section) ?? findNameInPrecedingSentences(mention) ?? section.title);
  return createTitle(text, TITLE_SOURCE.context);
}

function chooseTitle(mention, statements, claimedStatements) {
  const { statement, role } = mention;
  const rowTitle = readOwnRowTitle(mention);
  if (rowTitle) return createTitle(rowTitle, TITLE_SOURCE.row);
  if (statement.isSentence) return chooseSentenceTitle(mention) ?? chooseContextTitle(mention);
  const isEmptyRow = statement.isTableRow || (!statement.label && statement.dateGroups.length > 1);
  if (isEmptyRow && statement.startsParagraph && !statement.label) return null;
  const adjacentTitle =
    !statement.label && readAdjacentTitle(mention, statements, claimedStatements);
  if (adjacentTitle) return createTitle(adjacentTitle, TITLE_SOURCE.row);
  const title = chooseContextTitle(mention);
  if (role !== 'deadline' || !statement.label) return title;
  return createTitle(
    cleanTitle(`${title?.text ?? ''} ${statement.label.name}`),
    TITLE_SOURCE.context,
  );
}

/** Sets `title` on each mention: from its own row or sentence, or else from what surrounds it. */
export function assignTitles(mentions, statements) {
  const claimedStatements = new Set();
  for (const mention of mentions) {
    if (mention.role !== 'rainDate')
      mention.title = chooseTitle(mention, statements, claimedStatements);
    const next = statements[mention.statement.index + 1];
    if (claimedStatements.has(next) && next.isHeading) next.section.mentions.unshift(mention);
  }
}
