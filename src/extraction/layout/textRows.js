// Text without frames: one row a line.
import { markDateCells } from './dateCells';
import { joinStackedCells } from './stackedCells';
import { createHeaderRow } from './tableRow';
import { createTextLine, readHeader, readTableLine, readTimetable } from './textTables';

const RULE_LINE = /^[\s|:=_─━-]*$/;
const MAX_TIMETABLE_LINE_COUNT = 30;

function createRow(rawTexts, index) {
  const row = createTextLine(rawTexts[index]);
  row.followsBlankLine = index > 0 && rawTexts[index - 1].trim() === '';
  return markDateCells([row]);
}

export function readTextRows(text) {
  const rawTexts = text.split(/\r\n|[\n\r\u2028\u2029]/);
  const rows = [];
  let header = null;
  for (let index = 0; index < rawTexts.length; index += 1) {
    if (RULE_LINE.test(rawTexts[index])) continue;
    const newHeader = readHeader(rawTexts[index]);
    if (newHeader?.dayCells) {
      const timetable = readTimetable(
        rawTexts.slice(index + 1, index + MAX_TIMETABLE_LINE_COUNT),
        newHeader,
      );
      rows.push(...timetable.rows);
      index += timetable.lineCount;
    } else if (newHeader) {
      header = newHeader;
      rows.push(createHeaderRow(header.cells));
    } else {
      rows.push(
        ...((header && readTableLine(rawTexts[index], header)) ?? createRow(rawTexts, index)),
      );
    }
  }
  return joinStackedCells(rows);
}
