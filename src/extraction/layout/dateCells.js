import { findDateGroups, isBareGroup } from '../dates/findDateGroups';
import { splitMarker } from '../text/labels';
import { isSentence } from '../text/sentences';

const DATE_START =
  /^\W?\s?(?:\d+(?![\d,]*(?:[円名人個回%]|:\d|時|年[生の]))|令和|[RH]\d|[A-Z][A-Za-z]{2,8}\.?,? (?:\d|[A-Z][A-Za-z]{2,8}\.? \d))/;

// The date then opens a sentence, whose verb may be in the next line.
const PARTICLE = /^(?:[にはの]|から|より|まで)(?:[^ぁ-ゖ]|[にはの])/;
const MAX_DATE_LENGTH = 48;

function classify(text) {
  if (/^\d{1,2}$/.test(text)) {
    const day = Number(text);
    return day >= 1 && day <= 31 ? { isBare: true, isAlone: true, day } : null;
  }
  if (!DATE_START.test(text)) return null;
  const { body } = splitMarker(text);
  const [group] = findDateGroups(body.slice(0, MAX_DATE_LENGTH));
  if (!group || group.start > 0) return null;
  const isAlone = /^[\s~–:,.-]*(?:まで)?$/.test(body.slice(group.end));
  if (!isAlone && (isSentence(body) || PARTICLE.test(body.slice(group.end)))) return null;
  return { isBare: isBareGroup(group), isAlone, day: group.tokens[0].day };
}

/**
 * Sets `dateCell` on each line that starts with a date: `{ day, isBare, isAlone }`, where `isBare`
 * means only a number, and `isAlone` that no text follows the date.
 */
export function markDateCells(lines) {
  for (const line of lines) line.dateCell = classify(line.text);
  return lines;
}
