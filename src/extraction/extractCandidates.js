import { parseIsoDate } from './dates/calendar';
import { createDateContext } from './dates/dateContext';
import { resolvePageDates } from './dates/resolvePageDates';
import { assignTitles } from './events/assignTitles';
import { attachDetails } from './events/attachDetails';
import { createCandidates } from './events/createCandidates';
import { dropEmptyMentions } from './events/dropEmptyMentions';
import { mergeMentions } from './events/mergeMentions';
import { assignRainDates } from './events/rainDates';
import { readMentions } from './events/readMentions';
import { addMentionsToSections, groupIntoSections } from './events/sections';
import { flatMap } from './flatMap';
import { assertInputSize } from './inputLimits';
import { joinParagraphs } from './layout/paragraphs';
import { readRows } from './layout/readRows';
import { markHeadings, markMonthHeadings } from './statements/headings';
import { dateFurtherEvents, dateWeekdayRows } from './statements/impliedDates';
import { markLabelValues, markNumberedFields } from './statements/labelValues';
import { readStatements } from './statements/readStatements';
import { dropPageNumbers, filterBareDays } from './statements/scheduleRuns';
import { markSupplyLists } from './statements/supplyLists';
import { containsJapanese } from './text/patterns';

// Each refiner annotates the statements in place, and relies on the ones before it.
const STATEMENT_REFINERS = [
  markMonthHeadings,
  markNumberedFields,
  markSupplyLists,
  markLabelValues,
  dropPageNumbers,
  filterBareDays,
  dateWeekdayRows,
  dateFurtherEvents,
  markHeadings,
  groupIntoSections,
];

function detectLanguage(rows) {
  const japaneseRowCount = rows.filter(({ printedText }) => containsJapanese(printedText)).length;
  return japaneseRowCount > rows.length / 4 ? 'ja' : 'en';
}

/**
 * Reads the events of one newsletter.
 *
 * @param {object} recognition ML Kit's result, or `{ text }` alone.
 * @param {object} options
 * @param {string} options.referenceDate The day of the scan, as YYYY-MM-DD.
 * @param {?string} [options.region] The device's region code, the last resort for reading 3/4.
 * @returns {{ candidates: object[], omittedCount: number }} Candidates sorted by date.
 * @throws {InputTooLargeError}
 */
export function extractCandidates(recognition, { referenceDate: referenceText, region }) {
  const referenceDate = parseIsoDate(referenceText);
  if (!referenceDate)
    throw new RangeError(`referenceDate=${referenceText} is not a date in the form YYYY-MM-DD`);
  assertInputSize(recognition);

  const rows = readRows(recognition).filter(({ text }) => text);
  const language = detectLanguage(rows);
  const statements = readStatements(joinParagraphs(rows));
  for (const refine of STATEMENT_REFINERS) refine(statements);

  const context = createDateContext(statements, {
    referenceDate,
    region,
    isJapanese: language === 'ja',
  });
  resolvePageDates(statements, context);

  const mentions = flatMap(statements, (statement) => readMentions(statement, context));
  addMentionsToSections(mentions);
  assignTitles(mentions);
  attachDetails(mentions, statements);
  assignRainDates(mentions, language);
  return createCandidates(mergeMentions(dropEmptyMentions(mentions)), referenceDate, language);
}
