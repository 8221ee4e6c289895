import { flatMap } from '../flatMap';
import { hasUnclosedBracket, removeParentheses } from '../text/brackets';
import { parseLabel, splitMarker } from '../text/labels';
import { containsJapanese } from '../text/patterns';
import { EVENT_NAME, SUPPLY_NAME } from '../vocabulary';
import { uniteFrames } from './geometry';
import { concatenateLines } from './paragraphs';

const LIST_SEPARATOR = /[、,・]/;
const MIN_WRAPPED_LENGTH = 5;
const ROLE_ORDER = ['month', 'date', 'weekday', 'title', 'time', 'notes', 'deadline', 'supplies'];
const SOURCE_ROLES = ['date', 'title', 'supplies'];
const ROLE_PREFIXES = { supplies: 'Bring: ', deadline: 'Deadline: ', notes: '※' };

function isWrappedListLine(text, nextText) {
  if (!LIST_SEPARATOR.test(text)) return /\ban? \w+$/.test(text) && !SUPPLY_NAME.test(text);
  const lastItem = removeParentheses(text).split(LIST_SEPARATOR).at(-1);
  const nextItem = removeParentheses(nextText).split(LIST_SEPARATOR)[0];
  return !(SUPPLY_NAME.test(lastItem) && SUPPLY_NAME.test(nextItem));
}

function isWrappedCellLine(text, nextText, role) {
  if (hasUnclosedBracket(text) || /^[(a-zー]/.test(nextText) || role === 'date') return true;
  if (
    splitMarker(nextText).marker ||
    parseLabel(nextText) ||
    /^(?:Bring|Wear|Please)\b/.test(nextText)
  )
    return false;
  if (role === 'supplies' || parseLabel(text)) return isWrappedListLine(text, nextText);
  // "Lego Masters" above "Build a bridge" is a title above its description.
  if (!containsJapanese(text))
    return (
      !/^[$£]/.test(nextText) &&
      !(/^[A-Z].* [A-Z]\S+$/.test(text) && /^[A-Z][a-z]+ [a-z]+ ?/.test(nextText))
    );
  return (
    text.length >= Math.max(MIN_WRAPPED_LENGTH, nextText.length) &&
    !EVENT_NAME.test(text.slice(-4)) &&
    !/[。)]$/.test(text)
  );
}

function joinCellLines({ lines, role }) {
  const separator = role === 'supplies' ? '、' : '\t';
  return lines
    .slice(1)
    .reduce(
      (text, line, index) =>
        isWrappedCellLine(lines[index].text, line.text, role)
          ? concatenateLines(text, line.text)
          : text + separator + line.text,
      lines[0].text,
    );
}

function createRow(cells) {
  const filledCells = cells.filter(({ lines }) => lines.length > 0);
  const keptCells = filledCells
    .filter(({ role }) => ROLE_ORDER.includes(role))
    .sort((first, second) => ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role));
  const text = keptCells
    .map((cell) => {
      const prefix = ROLE_PREFIXES[cell.role] ?? '';
      const separator = ['month', 'date', 'weekday'].includes(cell.role) ? ' ' : '\t';
      return separator + prefix + joinCellLines(cell);
    })
    .join('')
    .trim();
  const sourceCells = keptCells.filter(({ role }) => SOURCE_ROLES.includes(role));
  return {
    text: text
      .replace(/^(\S*\d日) ([日月火水木金土])(?=\s|$)/, '$1($2)')
      .replace(/^(\d+月) (?=\d+日)/, '$1'),
    printedText: flatMap(filledCells, ({ lines }) => lines.map((line) => line.printedText))
      .filter(Boolean)
      .join(' '),
    frame: uniteFrames(flatMap(sourceCells, ({ lines }) => lines)),
    isTableRow: true,
    hasTitleCell: cells.some(({ role }) => role === 'title'),
  };
}

/**
 * Rewrites a table row as a line of text that starts with its date, so that later stages read
 * tables and schedule lists alike. Each cell is `{ role, lines }`; a role outside ROLE_ORDER, such
 * as a dismissal time, is left out of the text.
 */
export function createTableRows(cells) {
  const row = createRow(cells);
  const titleCells = cells.filter(({ role, lines }) => role === 'title' && lines.length > 0);
  if (titleCells.length < 2) return [row];
  // Each title cell, such as one grade's column, is an event of its own.
  return titleCells.map((titleCell, index) => ({
    ...createRow(cells.filter((cell) => cell === titleCell || !titleCells.includes(cell))),
    printedText: index === 0 ? row.printedText : '',
  }));
}

/** Returns a line that the table implies but does not print in the row, such as its month. */
export function createImpliedLine(text) {
  return { text, printedText: '', frame: null };
}

/** Returns a header row, which belongs to the page's text but holds no event. */
export function createHeaderRow(lines) {
  return { text: '', printedText: lines.map((line) => line.printedText).join(' '), frame: null };
}
