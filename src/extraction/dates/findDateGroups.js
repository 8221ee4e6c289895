import { flatMap } from '../flatMap';
import { compilePattern, containsJapanese } from '../text/patterns';
import { ORDINAL_SUFFIXES } from '../vocabulary/en/grammar';
import { parseBareDays } from './parsers/bareDay';
import { createToken } from './parsers/dateToken';
import { parseEnglishDates } from './parsers/englishDate';
import { parseJapaneseDates } from './parsers/japaneseDate';
import { parseJapaneseDays } from './parsers/japaneseDay';
import { parseNumericDates } from './parsers/numericDate';
import { parseRelativeDates } from './parsers/relativeDate';

const pattern = compilePattern('i');

const RANGE_WORD =
  '(?:[~–-]|から|より|to|until|till|through|thru|and (?:will )?(?:conclude|end|finish|run|continue|return)s?(?: on| until| through| to)?)';
const LIST_WORD = '(?:[・、,&/.と]|,? ?and|or|及び|および)';
const RANGE_GAP = pattern`^(?:\s?[\d:]{4,5})?\s?${RANGE_WORD}、?\s?(?:the )?$`;
const LIST_GAP = pattern`^ ?${LIST_WORD} ?$`;
const PRECEDING_DAY = pattern`
  (?<![\w:/.]|(?:years?|grades?|term|week) )(\d{1,2})${ORDINAL_SUFFIXES}?(?=(?:[~–・、,&-]| ?[&–-] | (?:and|to) |(?<=[a-z]), )$)`;
const FOLLOWING_DAY = pattern`
  (?<=^(?:[~–・、,&-]| ?[&–~-] | (?:and|to|through) |, (?=\d+(?:${ORDINAL_SUFFIXES}|,| &| and))))
  (\d{1,2})${ORDINAL_SUFFIXES}?(?=$|[\s,&・、)]|\.(?!\d)|:\s)(?! ?[ap]\.?m| (?:grade|noon))`;
const NEIGHBOR_LENGTH = 12;
const MAX_DAY = 31;
const MAX_MONTH = 12;

function parseTokens(text) {
  const wordTokens = containsJapanese(text)
    ? [...parseJapaneseDates(text), ...parseJapaneseDays(text)]
    : parseEnglishDates(text);
  const tokens = [...wordTokens, ...parseNumericDates(text)];
  const bareTokens = parseBareDays(text).filter((bare) =>
    tokens.every(
      ({ start, end }) =>
        start >= bare.end || end <= bare.start || (!bare.isBare && end <= bare.end),
    ),
  );
  return [...tokens, ...bareTokens];
}

/** Of overlapping tokens keeps the one that starts first, then the longest. */
function removeOverlaps(tokens) {
  let end = 0;
  return tokens
    .sort((first, second) => first.start - second.start || second.end - first.end)
    .filter((token) => {
      if (token.start < end) return false;
      end = token.end;
      return true;
    });
}

function isInRange({ month, day, isOrderAmbiguous }) {
  if (day < 1 || day > MAX_DAY || month === 0) return false;
  return month <= MAX_MONTH || (isOrderAmbiguous && day <= MAX_MONTH && month <= MAX_DAY);
}

function matchNeighborDay(dayPattern, text, start, end) {
  const match = dayPattern.exec(text.slice(start, end));
  if (!match) return null;
  match.index += start;
  return createToken(match, { day: Number(match[1]), isWeak: true });
}

/** Adds the bare numbers of "8・22日" and "April 6-10" around `token`. */
function addNeighborDays(token, text) {
  const tokens = [token];
  while (token.isDayFirst && tokens[0].start > 1 && tokens.length < MAX_DAY) {
    const { start } = tokens[0];
    const neighbor = matchNeighborDay(
      PRECEDING_DAY,
      text,
      Math.max(0, start - NEIGHBOR_LENGTH),
      start,
    );
    if (!neighbor) break;
    tokens.unshift(neighbor);
  }
  const mayContinue =
    !token.isDayFirst && (token.month !== null || /[a-z]/.test(text[token.end - 1]));
  while (mayContinue && tokens.length < MAX_DAY) {
    const { end, day } = tokens.at(-1);
    const neighbor = matchNeighborDay(FOLLOWING_DAY, text, end, end + 2 * NEIGHBOR_LENGTH);
    if (!neighbor || neighbor.day <= day) break;
    tokens.push(neighbor);
  }
  return tokens;
}

function groupTokens(tokens, text) {
  const groups = [];
  for (const token of tokens) {
    const group = groups.at(-1);
    const gap = group && text.slice(group.end, token.start);
    const isRangeEnd =
      Boolean(group) &&
      (RANGE_GAP.test(gap) || (gap === ' and ' && /between $/i.test(text.slice(0, group.start))));
    if (isRangeEnd || (group && LIST_GAP.test(gap))) {
      token.isRangeEnd = isRangeEnd;
      group.tokens.push(token);
      group.end = token.end;
    } else {
      groups.push({ start: token.start, end: token.end, tokens: [token] });
    }
  }
  return groups;
}

/**
 * Finds the dates in `text`. The dates of one range or list form one group,
 * `{ start, end, tokens }`.
 */
export function findDateGroups(text) {
  if (!/\d/.test(text)) return groupTokens(removeOverlaps(parseRelativeDates(text)), text);
  const printedTokens = removeOverlaps(parseTokens(text)).filter(isInRange);
  // A relative word beside a printed date ("tomorrow, 5 May") only repeats it.
  const relativeTokens = parseRelativeDates(text).filter(({ start, end }) =>
    printedTokens.every((token) => token.start > end + 3 || token.end < start - 3),
  );
  if (printedTokens.length + relativeTokens.length === 0) return [];
  const listedTokens = flatMap(printedTokens, (token) => addNeighborDays(token, text)).filter(
    isInRange,
  );
  return groupTokens(removeOverlaps([...listedTokens, ...relativeTokens]), text).filter(
    ({ tokens }) => tokens.some((token) => !token.isWeak || token.isBare),
  );
}

export function isRelativeGroup({ tokens }) {
  return tokens[0].day === null;
}

export function isBareGroup({ tokens }) {
  return tokens.length === 1 && tokens[0].isBare === true;
}
