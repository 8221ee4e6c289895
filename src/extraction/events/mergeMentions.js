import { foldText } from '../../utils/text';
import { removeParentheses } from '../text/brackets';
import {
  areKeysSimilar,
  containsKey,
  createTitleKey,
  MIN_SIMILARITY,
} from '../titles/compareTitles';
import { OVERNIGHT_EVENT } from '../vocabulary';
import { TITLE_SOURCE } from './title';

// Keeps the cost linear. No real day has this many events.
const MAX_COMPARED_EVENT_COUNT = 20;

/** The consecutive days of an overnight trip are one event. */
function listEventDates({ dates, title, text }) {
  const dayCount = dates.at(-1).date.epochDay - dates[0].date.epochDay + 1;
  const isOvernight =
    dates.length > 1 && dayCount === dates.length && OVERNIGHT_EVENT.test(text + title?.text);
  return isOvernight ? [dates[0]] : dates;
}

function hasSameTitle(event, { title, titleKey }) {
  if (!event.title || !title) return false;
  // Two rows are two events however alike they read, as 内科検診 and 歯科検診 do.
  if (event.title.source === TITLE_SOURCE.row && title.source === TITLE_SOURCE.row) {
    return containsKey(event.titleKey, titleKey) || containsKey(titleKey, event.titleKey);
  }
  return areKeysSimilar(event.titleKey, titleKey, MIN_SIMILARITY.sameEvent);
}

/** Whether a mention of the same day, under another name or none, is still about `event`. */
function refersTo(event, { title, role, statement: { section } }) {
  if (!event.title || !title || section.isReplySlip) return true;
  const sources = [event.title.source, title.source];
  const isInOtherSection = section.title && event.section !== section;
  if (isInOtherSection && areKeysSimilar(event.titleKey, createTitleKey(section.title)))
    return event.role === role;
  if (sources.includes(TITLE_SOURCE.context)) return true;
  if (event.role !== role || sources.every((source) => source === TITLE_SOURCE.row)) return false;
  return role === 'deadline' || (event.section === section && !sources.includes(TITLE_SOURCE.row));
}

function createEvent(
  { role, title, titleKey, time, statement },
  { date, warning, isYearPrinted, isConfirmed },
) {
  const { frame, section, isTableRow } = statement;
  return {
    date,
    warning,
    isYearPrinted,
    isConfirmed,
    role,
    title,
    titleKey,
    time,
    supplies: [],
    frame,
    section,
    isTableRow,
  };
}

function mergeInto(event, { title, titleKey, time, statement }, { warning }) {
  const isBetterTitle =
    title &&
    (!event.title || (title.source > event.title.source && !statement.section.isReplySlip));
  if (isBetterTitle) Object.assign(event, { title, titleKey, frame: statement.frame });
  if (time && time.rank > (event.time?.rank ?? 0)) event.time = time;
  if (!warning) event.warning = null;
}

function removeDuplicateSupplies(supplies) {
  if (supplies.length < 2) return supplies;
  const suppliesByKey = new Map();
  for (const supply of supplies) {
    const key = foldText(removeParentheses(supply)).replace(/^お/, '');
    if (!suppliesByKey.has(key)) suppliesByKey.set(key, supply);
  }
  return [...suppliesByKey.values()];
}

/** Merges the mentions of each event, keeping the best title and time and all supplies. */
export function mergeMentions(mentions) {
  const events = [];
  const eventsByDay = new Map();
  for (const mention of mentions) {
    for (const resolvedDate of listEventDates(mention)) {
      const dayEvents = eventsByDay.get(resolvedDate.date.epochDay) ?? [];
      let event =
        dayEvents.find((other) => hasSameTitle(other, mention)) ??
        dayEvents.find((other) => refersTo(other, mention));
      if (event) {
        mergeInto(event, mention, resolvedDate);
      } else {
        event = createEvent(mention, resolvedDate);
        events.push(event);
        eventsByDay.set(
          resolvedDate.date.epochDay,
          [...dayEvents, event].slice(-MAX_COMPARED_EVENT_COUNT),
        );
      }
      event.supplies.push(...mention.supplies);
    }
  }
  for (const event of events) event.supplies = removeDuplicateSupplies(event.supplies);
  return events;
}
