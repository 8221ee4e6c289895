import { readSupplies } from '../supplies/readSupplies';
import { findStartTime, TIME_RANK } from '../times/startTime';
import { NOTIFICATION_WORD, RAIN_WORD } from '../vocabulary';
import { findOwner } from './findOwner';
import { TITLE_SOURCE } from './title';

// Keeps the cost of finding an event by its name linear. A month's table has far fewer.
const MAX_SEARCHED_EVENT_COUNT = 200;
const MAX_TIME_DISTANCE = 2;
const TIME_PREPOSITION = /から|より|時[間刻]は|出発|登[校園]|\b(?:at|from|by)\b/;

function readTime({ label, text, isSentence, isHeading }) {
  if (isHeading || (label && !['time', 'date'].includes(label.role) && !/集合/.test(label.name)))
    return null;
  const time = findStartTime(label ? `${label.name} ${text}` : text);
  if (!time || label) return time;
  if (NOTIFICATION_WORD.test(text) || RAIN_WORD.test(text)) return null;
  return isSentence && time.rank === TIME_RANK.plain && !TIME_PREPOSITION.test(text) ? null : time;
}

/** A line with only a plain time, such as opening hours, counts only next to its event. */
function isStrayTime(time, { label, isSentence, index, text, section }, { statement }) {
  if (label || isSentence || time.rank !== TIME_RANK.plain) return false;
  if (statement.label?.role === 'date') return statement.section !== section;
  return (
    Math.abs(index - statement.index) > MAX_TIME_DISTANCE || /^\D{8,}:|^[1-6][\d・~]*年/.test(text)
  );
}

/** The time beside the date stands, unless it is a reception time or a meeting time is given. */
function isBetterTime(time, currentTime) {
  if (!currentTime) return true;
  return (
    time.rank > currentTime.rank &&
    (time.rank === TIME_RANK.meeting || currentTime.rank === TIME_RANK.reception)
  );
}

/** Dates that take their title from one heading share its supplies and time. */
function listSessions(owner) {
  const isSession = ({ role, title, titleKey, statement }) =>
    role === 'event' &&
    titleKey === owner.titleKey &&
    !statement.isSentence &&
    title?.source !== TITLE_SOURCE.row;
  return isSession(owner) ? owner.statement.section.mentions.filter(isSession) : [owner];
}

/** Gives the supplies and times of undated statements to the mention that they belong to. */
export function attachDetails(mentions, statements) {
  const titledEvents = mentions
    .filter(({ title, role }) => title && role === 'event')
    .slice(0, MAX_SEARCHED_EVENT_COUNT);
  const ownersByLabel = new Map();
  for (const statement of statements.filter(
    ({ dateGroups, section, label }) => dateGroups.length === 0 && (label || !section.isReplySlip),
  )) {
    const supplies = readSupplies(statement.text, statement);
    const time = readTime(statement);
    if (supplies.length === 0 && !time) continue;
    const owner = ownersByLabel.get(statement.label) ?? findOwner(statement, titledEvents);
    if (!owner || (supplies.length === 0 && isStrayTime(time, statement, owner))) continue;
    if (statement.label) ownersByLabel.set(statement.label, owner);
    for (const mention of owner.statement.paragraph === statement.paragraph
      ? [owner]
      : listSessions(owner)) {
      mention.supplies.push(...supplies);
      if (
        time &&
        mention.role === 'event' &&
        isBetterTime(time, mention.time) &&
        (mention === owner || !mention.time)
      )
        mention.time = time;
    }
  }
}
