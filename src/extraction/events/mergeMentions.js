import { flatMap } from '../flatMap';
import { foldText } from '../../utils/text';
import { removeParentheses } from '../text/brackets';
import { areKeysSimilar, createTitleKey } from '../titles/compareTitles';
import { EVENT_NAME, OVERNIGHT_EVENT, ROUTINE_DAY } from '../vocabulary';
import { TITLE_SOURCE } from './title';

const RAIN_DATE_SUFFIXES = { ja: '(予備日)', en: ' (rain date)' };
const MAX_UNTITLED_PAGE_DATE_COUNT = 20;
// Keeps the cost linear. No real day has this many events.
const MAX_COMPARED_EVENT_COUNT = 20;
const SUPPLIES_TITLES = { ja: '持ち物', en: 'Things to bring' };

/** A rain date takes the title of the event before it, and none of its supplies. */
function titleRainDates(mentions, language) {
  let mainMention = null;
  for (const mention of mentions) {
    if (mention.role === 'event' && mention.title) mainMention = mention;
    if (mention.role !== 'rainDate' || !mainMention) continue;
    mainMention.supplies.push(...mention.supplies.splice(0));
    const isNamedInRow =
      mainMention.title.source === TITLE_SOURCE.row &&
      mainMention.statement.paragraph !== mention.statement.paragraph &&
      mention.statement.index - mainMention.statement.index > 1;
    if (isNamedInRow || (mention.statement.isSentence && mainMention.statement.isTableRow))
      continue;
    mention.title = {
      text: removeParentheses(mainMention.title.text) + RAIN_DATE_SUFFIXES[language],
      source: TITLE_SOURCE.context,
    };
    mention.titleKey = mainMention.titleKey;
  }
}

function isWorthKeeping({ role, title, supplies, statement, isRelative }, mentionCount) {
  const isBirthday = statement.section.isBirthdayList && !EVENT_NAME.test(title?.text);
  const isReturnTime = !statement.isSentence && /^解散/.test(statement.label?.name);
  if (role === 'cancelled' || isBirthday || isReturnTime) return false;
  if (title && ROUTINE_DAY.test(title.text)) return supplies.length > 0;
  if (isRelative) return supplies.length > 0 || title?.source >= TITLE_SOURCE.sentence;
  if (title || supplies.length > 0) return true;
  // An untitled row of a table or a list is an empty day.
  const hasMonth =
    statement.dateGroups.length === 1 && statement.dateGroups[0].tokens[0].month !== null;
  const isEmptyRow =
    !statement.isSentence &&
    !statement.label &&
    mentionCount > (hasMonth ? MAX_UNTITLED_PAGE_DATE_COUNT : 2);
  return role !== 'rainDate' && !statement.isTableRow && !isEmptyRow;
}

/** The consecutive days of an overnight trip are one event. */
function listEventDates({ dates, title, text }) {
  const isConsecutive = dates.at(-1).date.epochDay - dates[0].date.epochDay === dates.length - 1;
  return isConsecutive && OVERNIGHT_EVENT.test(text + title?.text) ? [dates[0]] : dates;
}

function isSameEvent(event, mention) {
  if (!event.title || !mention.title || mention.statement.section.isReplySlip) return true;
  if (areKeysSimilar(event.titleKey, mention.titleKey)) return true;
  const { section } = mention.statement;
  if (
    section.title &&
    event.section !== section &&
    areKeysSimilar(event.titleKey, createTitleKey(section.title))
  )
    return event.role === mention.role;
  const sources = [event.title.source, mention.title.source];
  if (sources.every((source) => source === TITLE_SOURCE.row)) return false;
  return (
    sources.includes(TITLE_SOURCE.context) ||
    (event.role === mention.role &&
      (event.role === 'deadline' ||
        (event.section === mention.statement.section && !sources.includes(TITLE_SOURCE.row))))
  );
}

function mergeInto(event, mention, { warning }) {
  const isBetterTitle =
    (mention.title?.source ?? 0) > (event.title?.source ?? 0) &&
    !(event.title && mention.statement.section.isReplySlip);
  if (isBetterTitle)
    Object.assign(event, {
      title: mention.title,
      titleKey: mention.titleKey,
      frame: mention.statement.frame,
    });
  if (mention.time && mention.time.rank > (event.time?.rank ?? 0)) event.time = mention.time;
  event.supplies.push(...mention.supplies);
  if (!warning) event.warning = null;
}

function removeDuplicateSupplies(supplies) {
  if (supplies.length < 2) return supplies;
  const keys = new Set();
  return supplies.filter((supply) => {
    const key = foldText(removeParentheses(supply)).replace(/^お/, '');
    return !keys.has(key) && keys.add(key);
  });
}

/** An untitled day of a timetable, or an untitled deadline, is still about its supplies. */
function nameAfterSupplies({ isTableRow, role, supplies }, language) {
  if (isTableRow) return SUPPLIES_TITLES[language];
  return role === 'deadline' ? (supplies[0] ?? null) : null;
}

/** Merges the mentions of each event. Returns `{ date, role, title, time, supplies, frame, warning }`. */
export function mergeMentions(mentions, language) {
  titleRainDates(mentions, language);
  const eventsByDay = new Map();
  for (const mention of mentions.filter((item) => isWorthKeeping(item, mentions.length))) {
    const { role, title, titleKey, time, statement } = mention;
    for (const resolved of listEventDates(mention)) {
      const dayEvents = eventsByDay.get(resolved.date.epochDay) ?? [];
      eventsByDay.set(resolved.date.epochDay, dayEvents);
      const recentEvents = dayEvents.slice(-MAX_COMPARED_EVENT_COUNT);
      const event =
        recentEvents.find(
          (other) => other.title && title && areKeysSimilar(other.titleKey, titleKey),
        ) ?? recentEvents.find((other) => isSameEvent(other, mention));
      if (event) mergeInto(event, mention, resolved);
      else
        dayEvents.push({
          date: resolved.date,
          warning: resolved.warning,
          isYearPrinted: resolved.isYearPrinted,
          isConfirmed: resolved.isConfirmed,
          role,
          title,
          titleKey,
          time,
          supplies: [...mention.supplies],
          frame: statement.frame,
          section: statement.section,
          isTableRow: statement.isTableRow,
        });
    }
  }
  const events = flatMap([...eventsByDay.values()], (dayEvents) => dayEvents);
  for (const event of events) {
    event.supplies = removeDuplicateSupplies(event.supplies);
    event.title = event.title?.text ?? nameAfterSupplies(event, language);
  }
  return events;
}
