// Rows whose date is not printed in them, but follows from the rows above.
import { ANY_WEEKDAY, parseWeekday } from '../dates/names';
import { compilePattern } from '../text/patterns';
import { END_WORD, EVENT_NAME, GENERIC_HEADING, MASTHEAD_WORD, WEEK_HEADING } from '../vocabulary';
import { hasHeadingCue } from './headings';

const DAYS_PER_WEEK = 7;
const MAX_WEEK_HEADING_DISTANCE = 12;
const MAX_EXTRA_EVENT_COUNT = 7;
const WEEKDAY_ROW = compilePattern()`^\(?(${ANY_WEEKDAY})(?:曜日?|\.)?\)?(?=$|[\t:]| [-–]|(?<![a-z]) )`;
const NEXT_WEEK = /来週|らいしゅう|next week|week ahead/i;

const getFirstToken = (statement) => statement?.dateGroups[0]?.tokens[0];
const isDatedRow = (statement) =>
  getFirstToken(statement)?.start === 0 && !statement.isSentence && !statement.label;

function addDate(statement, end, parts) {
  const token = { year: null, month: null, day: null, weekday: null, ...parts, start: 0, end };
  statement.dateGroups = [{ start: 0, end, tokens: [token] }];
}

/** Returns the token parts that place a weekday in the week that `statement` announces, or null. */
function readWeekHeading({ text, dateGroups, isSentence, label, previous }) {
  if (isSentence || label) return null;
  const tokens = dateGroups[0]?.tokens;
  if (!tokens) return WEEK_HEADING.test(text) ? { weekOffset: Number(NEXT_WEEK.test(text)) } : null;
  const rest = (text.slice(0, dateGroups[0].start) + text.slice(dateGroups[0].end)).replace(
    /^[\s(の]+|[\s)]+$/g,
    '',
  );
  const isUnderWeekHeading =
    rest === '' &&
    previous &&
    (WEEK_HEADING.test(previous.text) || MASTHEAD_WORD.test(previous.text));
  const isWeek =
    WEEK_HEADING.test(rest) ||
    (tokens.at(-1).isRangeEnd && (isUnderWeekHeading || GENERIC_HEADING.test(rest)));
  return isWeek && tokens[0].month !== null ? { weekStart: tokens[0] } : null;
}

/**
 * Dates the rows that show only a weekday: from the row above, whose successor's number OCR missed,
 * or from a heading such as "Week of June 7", which is not an event itself.
 */
export function dateWeekdayRows(statements) {
  let previousToken = null;
  let week = null;
  for (const statement of statements.filter(({ startsParagraph }) => startsParagraph)) {
    const weekParts = readWeekHeading(statement);
    if (weekParts && (weekParts.weekStart || !week?.parts.weekStart))
      week = { parts: weekParts, index: statement.index };
    if (weekParts) statement.dateGroups = [];
    const match =
      statement.dateGroups.length === 0 && !statement.label && WEEKDAY_ROW.exec(statement.text);
    const weekday = match ? parseWeekday(match[1]) : null;
    if (match && previousToken && match[1].length === 1) {
      const dayCount = ((weekday - previousToken.weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK) + 1;
      addDate(statement, match[0].length, { weekday, day: previousToken.day + dayCount });
    } else if (match && week && statement.index - week.index <= MAX_WEEK_HEADING_DISTANCE) {
      addDate(statement, match[0].length, { weekday, ...week.parts });
      week.index = statement.index;
    }
    const token = getFirstToken(statement);
    previousToken =
      token?.start === 0 && token.weekday !== null && token.day !== null ? token : null;
  }
}

function isAlone({ text, dateGroups }) {
  return !/[A-Za-z]{3}|[ぁ-ヺ一-鿿]{2}/.test(text.slice(dateGroups[0].end));
}

function isUndatedLine(statement) {
  return (
    statement?.dateGroups.length === 0 &&
    !statement.isSentence &&
    (!statement.label || (statement.label.role === 'title' && statement.text === '')) &&
    !statement.monthHeading &&
    statement.marker !== '※' &&
    !hasHeadingCue(statement)
  );
}

function listUndatedLinesBelow(row) {
  const lines = [];
  let line = row.next;
  while (isUndatedLine(line) && line.startsParagraph && lines.length <= MAX_EXTRA_EVENT_COUNT) {
    lines.push(line);
    line = line.next;
  }
  return lines;
}

function hasTitleAbove({ previous }) {
  return (
    previous?.dateGroups.length === 0 &&
    EVENT_NAME.test(previous.text) &&
    !isDatedRow(previous.previous) &&
    !previous.marker
  );
}

/** An undated event between two rows of a schedule is a further event on the first row's day. */
export function dateFurtherEvents(statements) {
  for (const row of statements.filter(isDatedRow)) {
    const lines = listUndatedLinesBelow(row);
    const nextRow = lines.at(-1)?.next;
    if (!isDatedRow(nextRow) || row.dateGroups.length > 1) continue;
    if (isAlone(row) !== isAlone(nextRow) || (isAlone(row) && hasTitleAbove(row))) continue;
    // Below a date that is alone on its line, the first line is that date's own title.
    for (const line of lines.slice(isAlone(row) ? 1 : 0)) {
      if (EVENT_NAME.test(line.text) && !END_WORD.test(line.text))
        addDate(line, 0, { ...getFirstToken(row), isBare: false });
    }
  }
}
