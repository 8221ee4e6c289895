import { compilePattern, containsJapanese } from '../text/patterns';
import { containsKey, createTitleKey } from '../titles/compareTitles';
import { isPlace, readRowTitle } from '../titles/rowTitle';
import { BARE_NAME, readSentenceTitle } from '../titles/sentenceTitle';
import { DEADLINE_NAME, DEADLINE_WORD, EVENT_NAME, GENERIC_HEADING } from '../vocabulary';
import { EVENT_NOUNS } from '../vocabulary/ja/events';
import {
  findContextTitle,
  findNameInParagraph,
  isNearHeading,
  takeTitleFromNextLine,
} from './contextTitle';
import { createTitle, TITLE_SOURCE } from './title';

const ROW_START = /^\uE001(?: ?\([^()]*\))?(?:\t| ?[-–:] ?| (?![a-zにはのかまよ]))/;
// A cell's title may run straight into its description: "2避難訓練火事のときの…".
const GLUED_TITLE = compilePattern()`^\uE001(?![にはのかまよでをもと、~\d])([^はをがにで、。]{1,12}?${EVENT_NOUNS})(?!${EVENT_NOUNS}|[のをはがにでとへもや、])`;
const SESSION_NUMBER = /^(?:第?\d+回目?|session \d)[\s:]*\uE001/i;
const SESSION_SEPARATOR = /^(?:,| and| &|、) ?\uE001/;
const DEADLINE_ACTION = /提出|申し?込み?|回答|支払い?|日|date|by/gi;
const DEADLINE_SUFFIXES = { ja: '締切', en: 'deadline' };

function isOnlyMention({ statement, role }) {
  return statement.section.mentionCounts[role] === 1;
}

function readOwnRowTitle({ text, statement: { label, isSentence } }) {
  if (label && label.role !== 'title' && !EVENT_NAME.test(text)) return null;
  const isGlued = (isSentence || /^\uE001[^\s(]{18}/.test(text)) && !ROW_START.test(text);
  if (isGlued && (isSentence || GLUED_TITLE.test(text))) return GLUED_TITLE.exec(text)?.[1] ?? null;
  const title = readRowTitle(text);
  return title && (EVENT_NAME.test(title) || !GENERIC_HEADING.test(title)) ? title : null;
}

/** "締切" or "申込" alone does not say what is due. */
function isBareDeadline(title) {
  return title.replace(DEADLINE_WORD, '').replace(DEADLINE_ACTION, '').trim() === '';
}

function isNoteUnderHeading(mention, rowTitle) {
  const { section, previous, isTableRow } = mention.statement;
  if (mention.role !== 'event' || !section.title || isTableRow) return false;
  if (EVENT_NAME.test(rowTitle))
    return section.isEventName && previous === section.heading && BARE_NAME.test(rowTitle);
  if (section.isEventName && SESSION_NUMBER.test(mention.text)) return true;
  if (isPlace(rowTitle)) return section.isEventName || previous === section.heading;
  return section.isEventName && previous === section.heading && isOnlyMention(mention);
}

function maskDates({ text, dateGroups }) {
  return dateGroups.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}\uE001${result.slice(end)}`,
    text,
  );
}

function readOwnName({ text, statement, role }) {
  const name = readSentenceTitle(text, role === 'deadline');
  if (name || statement.dateGroups.length === 1) return name;
  return readSentenceTitle(maskDates(statement), role === 'deadline');
}

/** The heading is the fuller name: "Easter Hat Parade" above "The parade starts…". */
function isNamedByHeading(name, mention) {
  const { statement } = mention;
  if (mention.role === 'deadline' || !statement.section.isEventName) return false;
  const [headingKey, nameKey] = [statement.section.title, name.text].map(createTitleKey);
  if (containsKey(headingKey, nameKey)) return true;
  return (
    name.isGeneric &&
    isOnlyMention(mention) &&
    isNearHeading(statement) &&
    !containsKey(nameKey, headingKey)
  );
}

function chooseSentenceTitle(mention) {
  const { statement, role } = mention;
  const { section } = statement;
  const name = readOwnName(mention);
  if (name && isNamedByHeading(name, mention))
    return createTitle(section.title, TITLE_SOURCE.heading);
  if (name?.isCertain && !name.isBare) return createTitle(name.text, TITLE_SOURCE.sentence);

  const isHeadingCloser = isNearHeading(statement) && (section.isEventName || !name);
  const paragraphName = role !== 'deadline' && !isHeadingCloser && findNameInParagraph(statement);
  if (paragraphName) return createTitle(paragraphName, TITLE_SOURCE.context);
  const prefersContext =
    !name || name.isBare || (section.title && isOnlyMention(mention) && isNearHeading(statement));
  return (
    (prefersContext && findContextTitle(mention)) || createTitle(name?.text, TITLE_SOURCE.context)
  );
}

function qualifyTitle(title, qualifier) {
  return createTitle(`${title?.text ?? ''} ${qualifier}`.trim(), TITLE_SOURCE.context);
}

/** A deadline that borrows an event's name must not look like the event itself. */
function qualifyDeadlineTitle(title) {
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

/** Chooses the title of a row that has a date and no title of its own. */
function chooseBareRowTitle(mention) {
  const { section, paragraph, previous, isTableRow, dateGroups } = mention.statement;
  // A table without a column of titles lists the dates of the event in its heading.
  if (isTableRow)
    return !paragraph.lines[0].hasTitleCell && section.isEventName
      ? findContextTitle(mention)
      : null;
  if (dateGroups.length > 1) return null;
  const isScheduleDay =
    dateGroups[0].tokens[0].month === null && !section.isEventName && previous !== section.heading;
  return takeTitleFromNextLine(mention) ?? (isScheduleDay ? null : findContextTitle(mention));
}

function chooseTitle(mention) {
  const { label, isSentence } = mention.statement;
  const rowTitle = readOwnRowTitle(mention);
  if (rowTitle && !isBareDeadline(rowTitle) && !isNoteUnderHeading(mention, rowTitle))
    return createTitle(rowTitle, TITLE_SOURCE.row);
  if (mention.role === 'deadline') {
    if (isSentence) return qualifyDeadlineTitle(chooseSentenceTitle(mention));
    const [title, ownWords] = [findContextTitle(mention), rowTitle ?? label?.name];
    return ownWords ? qualifyTitle(title, ownWords) : qualifyDeadlineTitle(title);
  }
  if (isSentence) return chooseSentenceTitle(mention);
  if (!label) return chooseBareRowTitle(mention);
  if (label.role === 'other') return qualifyTitle(findContextTitle(mention), label.name);
  return (
    findContextTitle(mention) ??
    createTitle(
      label.role === 'title' && EVENT_NAME.test(label.name) && label.name,
      TITLE_SOURCE.context,
    )
  );
}

/** Sets `title` on each mention: from its own row or sentence, or else from what surrounds it. */
export function assignTitles(mentions) {
  mentions.forEach((mention, index) => {
    if (mention.role === 'rainDate' || mention.role === 'cancelled') return;
    // "Nativity: 7 December at 9.30am and 8 December at 2pm" names its event once.
    const previous = mentions[index - 1];
    const sharesTitle =
      previous?.statement === mention.statement && SESSION_SEPARATOR.test(mention.text);
    mention.title = chooseTitle(mention) ?? (sharesTitle ? previous.title : null);
    mention.titleKey = mention.title && createTitleKey(mention.title.text);
  });
}
