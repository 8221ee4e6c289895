import {
  MAX_CANDIDATE_COUNT,
  MAX_SUPPLY_COUNT,
  MAX_SUPPLY_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { truncateCharacters } from '../../utils/text';
import { formatIsoDate } from '../dates/calendar';
import { FAR_FUTURE_DAY_COUNT } from '../dates/resolveDate';
import { EVENT_NAME, PUBLIC_HOLIDAY } from '../vocabulary';

const DEFAULT_TITLES = { ja: '学校行事', en: 'School event' };

const SUPPLIES_TITLES = { ja: '持ち物', en: 'Things to bring' };

const WARNING_CONFIDENCES = {
  weekdayMismatch: 0.3,
  ambiguousDateOrder: 0.35,
  monthGuessed: 0.4,
  pastDate: 0.4,
  farFutureDate: 0.4,
  titleMissing: 0.45,
};
const CONFIDENCES_BY_EVIDENCE_COUNT = [0.7, 0.8, 0.9, 1];

/** An untitled day of a timetable, or an untitled deadline, is still about its supplies. */
function getTitle({ title, isTableRow, role, supplies }, language) {
  if (title) return title.text;
  if (isTableRow) return SUPPLIES_TITLES[language];
  return role === 'deadline' ? (supplies[0] ?? null) : null;
}

function getWarning({ date, warning, isYearPrinted }, title, referenceDate) {
  const dayOffset = date.epochDay - referenceDate.epochDay;
  if (warning) return warning;
  if (dayOffset < 0) return 'pastDate';
  if (dayOffset > FAR_FUTURE_DAY_COUNT && !isYearPrinted) return 'farFutureDate';
  return title ? null : 'titleMissing';
}

function scoreConfidence({ time, supplies, isConfirmed }, title) {
  const evidence = [isConfirmed, EVENT_NAME.test(title), time !== null || supplies.length > 0];
  return CONFIDENCES_BY_EVIDENCE_COUNT[evidence.filter(Boolean).length];
}

/** Lower is more useful: upcoming before past, and events before rain dates and holidays. */
function rankUsefulness({ date, title, role }, referenceDate) {
  if (date.epochDay < referenceDate.epochDay) return 3;
  if (title && PUBLIC_HOLIDAY.test(title.text)) return 2;
  return role === 'rainDate' || !title ? 1 : 0;
}

/** Removes the cell separators and date placeholders that bracketed text may still hold. */
function formatField(text, maxLength) {
  return truncateCharacters(
    text
      .replace(/\uE001/g, '')
      .replace(/\s+/g, ' ')
      .trim(),
    maxLength,
  ).trim();
}

function createCandidate(event, referenceDate, language) {
  const title = formatField(getTitle(event, language) ?? '', MAX_TITLE_LENGTH);
  const warning = getWarning(event, title, referenceDate);
  return {
    dueDate: formatIsoDate(event.date),
    title: title || DEFAULT_TITLES[language],
    supplies: event.supplies
      .slice(0, MAX_SUPPLY_COUNT)
      .map((label) => formatField(label, MAX_SUPPLY_LABEL_LENGTH))
      .filter(Boolean),
    time: event.time?.value ?? null,
    confidence: warning ? WARNING_CONFIDENCES[warning] : scoreConfidence(event, title),
    sourceFrame: event.frame,
    warning,
  };
}

const compareByDate = (first, second) => first.date.epochDay - second.date.epochDay;

function selectMostUseful(events, referenceDate) {
  if (events.length <= MAX_CANDIDATE_COUNT) return events;
  const getDistance = ({ date }) => Math.abs(date.epochDay - referenceDate.epochDay);
  return events
    .map((event) => ({ event, rank: rankUsefulness(event, referenceDate) }))
    .sort(
      (first, second) =>
        first.rank - second.rank || getDistance(first.event) - getDistance(second.event),
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ event }) => event);
}

export function createCandidates(events, referenceDate, language) {
  const keptEvents = selectMostUseful(events, referenceDate).sort(compareByDate);
  return {
    candidates: keptEvents.map((event) => createCandidate(event, referenceDate, language)),
    omittedCount: events.length - keptEvents.length,
  };
}
