import { isBareGroup } from '../dates/findDateGroups';

const MIN_RUN_LENGTH = 2;
const MIN_SENTENCE_RUN_LENGTH = 4;
const MAX_SKIPPED_STATEMENT_COUNT = 4;

const PAGE_NUMBER = /(?:^|\d{3}\s|裏面.{0,12}|ページ|page )[(\s-]*([1-4]) ?\/ ?([1-4])[)\s-]*$/i;

const getFirstToken = (statement) => statement.dateGroups[0]?.tokens[0];

function isRowWithBareDay(statement) {
  return statement.dateGroups.length > 0 && isBareGroup(statement.dateGroups[0]);
}

/** 1, 2, 3 … counts items, unless it runs on as only the rows of a whole month do. */
function isItemNumbering(run) {
  return (
    run.length < 10 && run.every((statement, index) => getFirstToken(statement).day === index + 1)
  );
}

function followsMonthHeading(statements, firstIndex) {
  return statements
    .slice(Math.max(0, firstIndex - MAX_SKIPPED_STATEMENT_COUNT), firstIndex)
    .some(({ monthHeading }) => monthHeading);
}

function continuesRun(statement, previous, statements) {
  if (statement.index - previous.index > MAX_SKIPPED_STATEMENT_COUNT) return false;
  const crossesMonth = statements
    .slice(previous.index, statement.index)
    .some(({ monthHeading }) => monthHeading);
  return !crossesMonth && getFirstToken(statement).day >= getFirstToken(previous).day;
}

function isSchedule(run, statements) {
  const [{ label, previous, isTableRow, index }] = run;
  if (label || (run.length < MIN_SENTENCE_RUN_LENGTH && run.some(({ isSentence }) => isSentence)))
    return false;
  if (isTableRow && previous?.dateGroups[0]?.start === 0) return true;
  if (previous?.monthHeading && (run.length === 1 || !previous.isMasthead)) return true;
  return (
    run.length >= MIN_RUN_LENGTH && followsMonthHeading(statements, index) && !isItemNumbering(run)
  );
}

/** Keeps a bare number as a day only in an ascending run of rows under a month heading. */
export function filterBareDays(statements) {
  const runs = [];
  for (const statement of statements.filter(isRowWithBareDay)) {
    const run = runs.at(-1);
    if (run && continuesRun(statement, run.at(-1), statements)) run.push(statement);
    else runs.push([statement]);
  }
  for (const run of runs.filter((other) => !isSchedule(other, statements))) {
    run.forEach(({ dateGroups }) => dateGroups.shift());
  }
}

/** "1/2" alone on its line is a page number. */
export function dropPageNumbers(statements) {
  for (const statement of statements) {
    const match = !statement.label && PAGE_NUMBER.exec(statement.text);
    if (match && match[1] <= match[2]) statement.dateGroups = [];
  }
}
