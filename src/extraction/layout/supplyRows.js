// A table without dates, whose rows pair an event's name with its supplies.
import { flatMap } from '../flatMap';
import { isSupplyList } from '../supplies/splitSupplyList';
import { splitMarker } from '../text/labels';
import { isSentence } from '../text/sentences';
import { EVENT_NAME } from '../vocabulary';

const MAX_NAME_LENGTH = 24;

function isSupplyRow(row) {
  if (row.length !== 2 || row[0].text.length > MAX_NAME_LENGTH) return false;
  return (
    row.every(
      ({ text, dateCell }) => !dateCell && !splitMarker(text).marker && !isSentence(text),
    ) &&
    EVENT_NAME.test(row[0].text) &&
    isSupplyList(row[1].text)
  );
}

/** Flattens `rows`, joining each supply row as "name: supplies". A lone one may be two text columns. */
export function joinSupplyRows(rows, joinLines) {
  const matches = rows.map(isSupplyRow);
  return flatMap(rows, (row, index) =>
    matches[index] && (matches[index - 1] || matches[index + 1])
      ? { ...joinLines(...row), text: `${row[0].text}: ${row[1].text}` }
      : row,
  );
}
