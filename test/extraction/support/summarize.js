import { extractCandidates } from '../../../src/extraction';

/** A Monday. */
export const REFERENCE_DATE = '2027-05-10';

export function extractFromText(text, options = {}) {
  return extractCandidates({ text }, { referenceDate: REFERENCE_DATE, ...options }).candidates;
}

/** Formats a candidate as "05-20 遠足 09:00 [水筒, 帽子]", with a year only outside 2027. */
export function formatCandidate({ dueDate, title, time, supplies }) {
  const suppliesText = supplies.length > 0 ? `[${supplies.join(', ')}]` : null;
  return [dueDate.replace('2027-', ''), title, time, suppliesText].filter(Boolean).join(' ');
}

export function summarizeText(text, options) {
  return extractFromText(text, options).map(formatCandidate).join('; ');
}
