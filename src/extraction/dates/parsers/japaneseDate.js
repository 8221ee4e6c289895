import { compilePattern, findMatches } from '../../text/patterns';
import { JAPANESE_WEEKDAY, parseEraYear, parseWeekday } from '../names';
import { createToken } from './dateToken';

const PATTERN = compilePattern('g')`
  (?:(令和|平成|昭和|[RH])?(\d{4}|\d{1,2}|元)(?:\([^()]{2,6}\))?年(?:\([^()]{2,6}\))? ?)?
  (?<!\d)(\d{1,2})月 ?(\d{1,2})(?:日(?!間)|(?=\(${JAPANESE_WEEKDAY}\)|[・、,~-]\d{1,2}[日・、,]))
  (?:\((${JAPANESE_WEEKDAY})\))?`;

function parseYear(eraName, yearText) {
  if (eraName) return parseEraYear(eraName, yearText);
  return yearText?.length === 4 ? Number(yearText) : null;
}

/** Parses 5月12日, with an optional year and weekday. */
export function parseJapaneseDates(text) {
  if (!text.includes('月')) return [];
  return findMatches(PATTERN, text).map((match) =>
    createToken(match, {
      year: parseYear(match[1], match[2]),
      eraYear: !match[1] && match[2]?.length < 4 ? Number(match[2]) : undefined,
      month: Number(match[3]),
      day: Number(match[4]),
      weekday: parseWeekday(match[5]),
    }),
  );
}
