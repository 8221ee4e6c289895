import { foldText } from '../utils/text';

// Records are immutable, so the folded text of one version can be kept for as long as it lives.
const foldedTexts = new WeakMap();

function getFoldedText(record, getTexts) {
  if (!foldedTexts.has(record)) foldedTexts.set(record, getTexts(record).map(foldText).join('\n'));
  return foldedTexts.get(record);
}

/** Splits a query into folded terms, all of which must match. */
export function parseSearchTerms(query) {
  return query.split(/\s+/).map(foldText).filter(Boolean);
}

export function containsAnyTerm(text, terms) {
  const foldedText = foldText(text);
  return terms.some((term) => foldedText.includes(term));
}

export function doesEventMatch(event, supplies, terms) {
  const eventText = getFoldedText(event, ({ title, note }) => [title, note]);
  const supplyText = getFoldedText(supplies, () => supplies.map((supply) => supply.label));
  return terms.every((term) => eventText.includes(term) || supplyText.includes(term));
}

export function doesNewsletterMatch(newsletter, terms) {
  const text = getFoldedText(newsletter, ({ recognizedText }) => [recognizedText]);
  return terms.every((term) => text.includes(term));
}
