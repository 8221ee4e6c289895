import { readSupplies } from '../supplies/readSupplies';
import { findTimes, selectStartTime, TIME_RANK } from '../times/findTimes';
import { areKeysSimilar, containsKey, createTitleKey } from '../titles/compareTitles';
import { EVENT_NAME, NOTIFICATION_WORD, RAIN_WORD } from '../vocabulary';

const MAX_LOOKBACK_SECTION_COUNT = 6;

function readTime(statement) {
  const { label, text, isSentence, isHeading } = statement;
  if (isHeading || (label && !['time', 'date'].includes(label.role) && !/集合/.test(label.name)))
    return null;
  const time = selectStartTime(findTimes(label ? `${label.name} ${text}` : text));
  if (!time || label) return time;
  if (NOTIFICATION_WORD.test(text) || RAIN_WORD.test(text)) return null;
  return isSentence && time.rank === TIME_RANK.plain && !/から|より|\b(?:at|from)\b/.test(text)
    ? null
    : time;
}

/** Finds the event whose title appears in `text`, or the reverse; the closest length wins. */
function findNamedMention(text, namedMentions, allowsPartialName) {
  const key = createTitleKey(text);
  const getCost = (mention) => Math.abs(mention.titleKey.length - key.length);
  const exactMatches = namedMentions.filter(
    ({ titleKey, titlePartKeys }) =>
      titlePartKeys.some((partKey) => containsKey(key, partKey)) ||
      (allowsPartialName && containsKey(titleKey, key)),
  );
  const matches =
    exactMatches.length > 0 || !allowsPartialName
      ? exactMatches
      : namedMentions.filter(({ titleKey }) => areKeysSimilar(titleKey, key));
  return matches.reduce(
    (best, mention) => (!best || getCost(mention) < getCost(best) ? mention : best),
    null,
  );
}

function findInSection({ section, index, paragraph }) {
  const precedingMentions = section.mentions.filter(
    ({ statement, role }) => statement.index < index && role !== 'rainDate' && role !== 'cancelled',
  );
  const last = precedingMentions.at(-1);
  if (last?.statement.paragraph === paragraph && !last.statement.isSentence) return last;
  const events = precedingMentions.filter(({ role }) => role === 'event');
  return (
    events.findLast(({ statement }) => statement.label?.role === 'date') ??
    events.at(-1) ??
    section.mentions.find(({ role }) => role === 'event')
  );
}

/** In a notice about one event, later subheadings such as 持ち物 or お願い still belong to it. */
function findNoticeMention(section, mentions) {
  const events = mentions.filter(({ role, title }) => role === 'event' && title);
  if (
    events.length > 0 &&
    events.every(({ titleKey }) => areKeysSimilar(titleKey, events[0].titleKey))
  )
    return events[0];
  let other = section.previous;
  for (
    let count = 0;
    other && count < MAX_LOOKBACK_SECTION_COUNT;
    count += 1, other = other.previous
  ) {
    const ownEvents = other.mentions.filter(({ role }) => role === 'event');
    if (ownEvents.length > 0)
      return (
        ownEvents.find(({ statement }) => statement.label?.role === 'date') ??
        (ownEvents.length === 1 ? ownEvents[0] : null)
      );
  }
  return null;
}

function findOwner(statement, mentions, namedMentions) {
  const { section, label, text, paragraph, isSentence } = statement;
  const subject = label?.subject && findNamedMention(label.subject, namedMentions, true);
  if (subject) return subject;
  const sectionMention = findInSection(statement);
  if (sectionMention?.statement.paragraph === paragraph) return sectionMention;
  const named =
    (isSentence || statement.marker === '※') && findNamedMention(text, namedMentions, false);
  if (named) return named;
  if (sectionMention) {
    // A request in a later paragraph of a list or a letter is about something else.
    const isFar =
      isSentence &&
      !label &&
      section.mentions.filter(({ role }) => role === 'event').length > 1 &&
      !section.isEventName &&
      statement.index - sectionMention.statement.index > 2;
    return isFar ? null : sectionMention;
  }
  const headed = section.title && findNamedMention(section.title, namedMentions, true);
  if (headed) return headed;
  const deadline = section.mentions.find(({ role }) => role === 'deadline');
  const isSubsection = !section.title || (label && !EVENT_NAME.test(section.title));
  if (deadline && (!isSubsection || (statement.isListItem && label.name === ''))) return deadline;
  return (
    (isSubsection &&
      (label || !isSentence || /当日|on the day/i.test(text)) &&
      findNoticeMention(section, mentions)) ||
    deadline
  );
}

/** Gives the supplies and times of undated statements to the mention that they belong to. */
export function attachDetails(mentions, statements) {
  const namedMentions = mentions.filter(({ title }) => title);
  for (const mention of namedMentions) {
    mention.titleKey = createTitleKey(mention.title.text);
    mention.titlePartKeys = mention.title.text.split(/[・、]/).map(createTitleKey);
  }
  const namedEvents = namedMentions.filter(({ role }) => role === 'event');
  let listOwner = null;
  for (const statement of statements) {
    if (statement.dateGroups.length > 0) continue;
    const supplies = readSupplies(statement.text, statement);
    const time = readTime(statement);
    if (supplies.length === 0 && !time) continue;
    const owner =
      statement.isListItem && listOwner?.label === statement.label
        ? listOwner.owner
        : findOwner(statement, mentions, namedEvents);
    listOwner = { label: statement.label, owner };
    if (!owner) continue;
    owner.supplies.push(...supplies);
    const isBetterTime =
      time &&
      (!owner.time ||
        (time.rank === TIME_RANK.meeting && owner.time.rank < time.rank) ||
        (owner.time.rank === TIME_RANK.reception && time.rank > owner.time.rank));
    if (isBetterTime && owner.role === 'event') owner.time = time;
  }
}
