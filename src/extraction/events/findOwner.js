import {
  areKeysSimilar,
  containsKey,
  createTitleKey,
  haveSameEnding,
} from '../titles/compareTitles';
import { readSentenceTitle } from '../titles/sentenceTitle';
import { CLOSURE } from '../vocabulary';
import { findEventByKeyword } from './eventKeywords';
import { TITLE_SOURCE } from './title';

const MAX_REQUEST_DISTANCE = 2;
const SAME_DAY_WORD = /当日|お越し|ご?来[場校園]|on the day/i;
const DAILY_ROUTINE = /毎日|\bevery day\b|\bdaily\b/i;
const PAGE_TITLE_SIZE_RATIO = 1.4;

const isEvent = ({ role, title }) => role === 'event' && !CLOSURE.test(title?.text);
const hasDateLabel = ({ statement }) => statement.label?.role === 'date';

function findClosestInLength(events, key) {
  const getCost = ({ titleKey }) => Math.abs(titleKey.length - key.length);
  return events.reduce(
    (best, event) => (!best || getCost(event) < getCost(best) ? event : best),
    null,
  );
}

/** Finds the event that a sentence names. One title may list several: 着任式・始業式. */
function findEventInText(text, events) {
  const key = createTitleKey(text);
  const isNamed = (event) => {
    event.titlePartKeys ??= event.title.text.split(/[・、]/).map(createTitleKey);
    return event.titlePartKeys.some((partKey) => containsKey(key, partKey));
  };
  return findClosestInLength(events.filter(isNamed), key);
}

/** Finds the event that a heading names, in full or in part. */
function findEventByName(name, events) {
  const key = createTitleKey(name);
  const findBest = (matches) =>
    findClosestInLength(
      events.filter(({ titleKey }) => matches(titleKey, key)),
      key,
    );
  return (
    findBest(containsKey) ??
    findEventInText(name, events) ??
    findBest(areKeysSimilar) ??
    findBest(haveSameEnding) ??
    findEventByKeyword(name, events)
  );
}

function findEventBySubject(sentence, events) {
  const name = readSentenceTitle(sentence);
  return name?.isCertain ? findEventByName(name.text, events) : null;
}

/** Finds the event that a request names in passing, or that the sentences before it name. */
function findEventInParagraph(statement, events) {
  let other = statement;
  for (let distance = 0; distance <= MAX_REQUEST_DISTANCE; distance += 1) {
    const event = findEventInText(other.text, events) ?? findEventByKeyword(other.text, events);
    if (event || other.startsParagraph) return event;
    other = other.previous;
  }
  return null;
}

function findPrecedingMention({ section, index, paragraph, marker, label, isSentence }) {
  const last = section.mentions.findLast(
    ({ statement, role }) => statement.index < index && (role === 'event' || role === 'deadline'),
  );
  if (last?.statement.paragraph === paragraph && (!last.statement.isSentence || isEvent(last)))
    return last;
  const findLastEvent = (predicate) =>
    section.mentions.findLast(
      (mention) => mention.statement.index < index && isEvent(mention) && predicate(mention),
    );
  const event = findLastEvent(hasDateLabel) ?? findLastEvent(() => true);
  if (!event || label) return event;
  // Items of one bulleted list, and later paragraphs below a schedule, are about other things.
  const isSiblingItem =
    /^[^\d※]$/.test(marker) && event.statement.paragraph.text.startsWith(marker);
  const isFar =
    isSentence &&
    !section.isEventName &&
    !hasDateLabel(event) &&
    section.mentionCounts.event > 1 &&
    index - event.statement.index > MAX_REQUEST_DISTANCE &&
    event.statement.paragraph !== paragraph;
  return isSiblingItem || isFar ? null : event;
}

function findFollowingMention({ section, index, label, paragraph }) {
  const event = section.mentions.find(
    (mention) =>
      mention.statement.index > index &&
      (isEvent(mention) || mention.statement.paragraph === paragraph),
  );
  if (!event) return null;
  const isSectionTopic =
    hasDateLabel(event) ||
    event.title?.text === section.title ||
    event.title?.source === TITLE_SOURCE.heading;
  return isSectionTopic || (!label && event.statement.paragraph === paragraph) ? event : null;
}

function namesOneEvent(events) {
  return events.every(({ titleKey }) => areKeysSimilar(titleKey, events[0].titleKey));
}

function isNamedInPageTitle({ title, statement: { section } }) {
  return title.text === section.title && section.heading.sizeRatio >= PAGE_TITLE_SIZE_RATIO;
}

/** In a notice about one event, later subheadings such as 持ち物 or お願い still belong to it. */
function findNoticeEvent({ index }, events) {
  if (namesOneEvent(events)) return events[0];
  const precedingEvents = events.filter((event) => event.statement.index < index && isEvent(event));
  const last = precedingEvents.at(-1);
  return (
    precedingEvents.findLast(hasDateLabel) ??
    precedingEvents.find(isNamedInPageTitle) ??
    (last?.statement.section.mentionCounts.event === 1 ? last : null)
  );
}

/** Returns the mention that an undated statement's supplies or time belong to, or null. */
export function findOwner(statement, titledEvents) {
  const { section, label, text, paragraph, isSentence, marker } = statement;
  const subject = label?.subject && findEventByName(label.subject, titledEvents);
  if (subject) return subject;
  if (
    DAILY_ROUTINE.test(label?.subject ?? text) &&
    !section.isEventName &&
    statement.paragraph !== statement.previous?.paragraph
  )
    return null;
  const preceding = findPrecedingMention(statement);
  if (preceding?.statement.paragraph === paragraph) return preceding;
  const following = findFollowingMention(statement);
  const owner =
    ((isSentence || marker === '※') && findEventInText(text, titledEvents)) ||
    (following?.statement.paragraph === paragraph && following) ||
    (isSentence &&
      !preceding &&
      !section.isEventName &&
      !following &&
      findEventInParagraph(statement, titledEvents)) ||
    (isSentence &&
      !statement.startsParagraph &&
      !preceding &&
      findEventInText(statement.previous.text, titledEvents)) ||
    preceding ||
    following ||
    (section.title && findEventByName(section.title, titledEvents)) ||
    (isSentence && findEventBySubject(text, titledEvents));
  if (owner) return owner;

  const deadline = section.mentions.find(
    (mention) =>
      mention.role === 'deadline' &&
      (section.title || label || mention.statement.paragraph === paragraph),
  );
  const isSubsection = !section.title || (label && (statement.isListItem || !section.isEventName));
  const isListForDeadline = statement.isListItem && label.name === '';
  if (deadline && (!isSubsection || isListForDeadline)) return deadline;
  const belongsToNotice =
    isSubsection &&
    (label ||
      !isSentence ||
      SAME_DAY_WORD.test(text + section.heading?.text) ||
      namesOneEvent(titledEvents));
  return (belongsToNotice && findNoticeEvent(statement, titledEvents)) || deadline || null;
}
